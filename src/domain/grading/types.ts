import type { DrumVoice } from "../lesson/voices";

export type Profile = "easy" | "standard" | "expert";

export type Grade = "perfect" | "early" | "late" | "missed" | "extra";

export type GradeCounts = Record<Grade, number>;

export type HitEvent = {
  voice: DrumVoice;
  /** 1 to 127. */
  velocity: number;
  /** The source's own timestamp on the `performance.now()` timeline, with no latency subtracted. */
  timestampMs: number;
  source: "midi" | "pad";
};

export type DrumTiming = {
  voice: DrumVoice;
  /** Mean of hit time minus note time; negative is early. 0 when `hits` is 0. */
  meanOffsetMs: number;
  /** Population standard deviation of the offsets. */
  spreadMs: number;
  /** Count of matched notes. */
  hits: number;
  misses: number;
};

/** A written note with its grade. `tick` and `voice` identify it within its bar. */
export type GradedNote = {
  tick: number;
  voice: DrumVoice;
  grade: Exclude<Grade, "extra">;
  /** Hit time minus note time; negative is early. Null for a missed note. */
  offsetMs: number | null;
};

export type ExtraHit = {
  /** Fractional ticks from the start of the bar in which the hit fell. */
  tick: number;
  voice: DrumVoice;
};

/** The grades of one bar, in tick order. A note that has no grade yet has no entry. */
export type BarGrades = { notes: GradedNote[]; extras: ExtraHit[] };
