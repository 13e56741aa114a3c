import type { Pattern } from "../lesson/types";
import type { DrumVoice } from "../lesson/voices";
import type { RunResult } from "../run/result";
import type { BarSummary } from "./barSummaries";

/** What to fix next, with its measured figure. `voice` is the drum most involved. */
export type Fault = { voice: DrumVoice } & (
  | { kind: "uncalibratedLatency"; delayMs: number }
  | { kind: "lowBarAccuracy"; bar: number; accuracy: number }
  | { kind: "wrongVoice"; playedVoice: DrumVoice; replacedCount: number }
  | { kind: "missed"; missedCount: number; noteCount: number }
  | { kind: "extra"; extraCount: number }
  /** `offsetMs` is relative to the mean offset of the other bars. */
  | { kind: "barOffset"; bar: number; offsetMs: number }
  | { kind: "early" | "late"; offsetMs: number }
  | { kind: "inconsistent"; spreadMs: number }
  | { kind: "lowAccuracy"; accuracy: number }
);

/** The faults that per-drum figures alone reveal, so that they also apply to a week of runs. */
export type DrumFault = Extract<Fault, { kind: "missed" | "early" | "late" | "inconsistent" }>;

export type Tip = Fault | { kind: "noInput"; voice: null } | { kind: "noFault"; voice: null };

type TipEvidence = { pattern: Pattern; result: RunResult; bars: BarSummary[] };

/** Returns undefined when its condition does not hold. */
export type FaultDetector = (evidence: TipEvidence) => Fault | undefined;
