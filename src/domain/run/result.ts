import type { DrumTiming, ExtraHit, GradeCounts, GradedNote, HitEvent } from "../grading/types";
import { listRangeBars } from "../lesson/barRange";
import type { Lesson } from "../lesson/types";
import type { VoiceSubstitutes } from "../lesson/voices";
import { getLocalDate } from "../progress/dates";
import type { RunRecord } from "../progress/types";
import { getPlayedBpm } from "./tempo";
import type { RunOptions } from "./types";

type RecordedHit = Omit<HitEvent, "timestampMs"> & {
  /** Fractional ticks from the start of its bar; negative for an early hit of the first note. */
  tick: number;
  isFalseTriggerCandidate: boolean;
};

type PlayedNote = GradedNote & {
  /** The matched hit's velocity; null for a missed note. */
  velocity: number | null;
};

/** One pass over one bar. */
export type PlayedBar = {
  bar: number;
  /** From 1. */
  repetitionNumber: number;
  tempoPct: number;
  notes: PlayedNote[];
  extras: ExtraHit[];
  /** The hits matched to this bar's notes, and the unmatched hits that fell in it. */
  hits: RecordedHit[];
  falseTriggerCount: number;
};

export type RepetitionScore = {
  /** From 1. */
  repetitionNumber: number;
  accuracy: number;
  tempoPct: number;
};

/** Why a run cannot pass its lesson. */
export type FailureReason =
  "partialBars" | "partialVoices" | "reducedTempo" | "stoppedEarly" | "lowAccuracy";

/** Plain serializable data. The figures of a loop are summed over its repetitions. */
export type RunResult = {
  id: string;
  startedAtEpochMs: number;
  /** Whole seconds, pauses excluded. */
  durationSec: number;
  /** The options that the run started with. As a `Drill`, they repeat it. */
  options: RunOptions;
  /** The last tempo played. */
  tempoPct: number;
  /** 0 to 100, not rounded. */
  accuracy: number;
  stars: number;
  /** Best accuracy of a repetition over all bars and voices at 100% tempo; null without one. */
  qualifyingAccuracy: number | null;
  /** Null when the run passed. */
  failureReason: FailureReason | null;
  counts: GradeCounts;
  perDrum: DrumTiming[];
  /** The repetitions whose every note was reached. */
  repetitions: RepetitionScore[];
  /** In playing order. */
  playedBars: PlayedBar[];
  hitCount: number;
  strayCount: number;
  falseTriggerCount: number;
  isCalibrated: boolean;
  substitutes: VoiceSubstitutes;
};

export function hasPadHits({ playedBars }: RunResult): boolean {
  return playedBars.some(({ hits }) => hits.some(({ source }) => source === "pad"));
}

/** Returns null for a run without hits, which is not saved. */
export function createRunRecord(lesson: Lesson, result: RunResult): RunRecord | null {
  if (result.hitCount === 0) return null;
  const { loop, profile } = result.options;
  return {
    qualifyingAccuracy: result.qualifyingAccuracy,
    session: {
      id: result.id,
      lessonId: lesson.id,
      lessonTitle: lesson.title,
      profile,
      tempoPct: result.tempoPct,
      bpm: Math.round(getPlayedBpm(lesson.bpm, result.tempoPct)),
      loopBars: loop && listRangeBars(loop),
      startedAt: new Date(result.startedAtEpochMs).toISOString(),
      localDate: getLocalDate(result.startedAtEpochMs),
      durationSec: result.durationSec,
      accuracy: result.accuracy,
      counts: result.counts,
      perDrum: result.perDrum,
    },
  };
}
