import type { DrumTiming } from "../grading/types";
import type { Pattern } from "../lesson/types";
import type { RunResult } from "../run/result";
import { summarizeBars } from "./barSummaries";
import {
  detectExtraHits,
  detectLowAccuracy,
  detectMissedBar,
  detectWeakBar,
  detectWrongVoice,
  findMissedFault,
} from "./noteFaults";
import {
  detectBarOffset,
  detectShiftedHits,
  detectUniformDelay,
  findOffsetFault,
  findSpreadFault,
} from "./timingFaults";
import type { DrumFault, FaultDetector, Tip } from "./types";

/** In order of precedence: a cause comes before the symptoms that it would also produce. */
const FAULT_DETECTORS: FaultDetector[] = [
  detectShiftedHits,
  detectMissedBar,
  detectWrongVoice,
  ({ result }) => findMissedFault(result.perDrum),
  detectExtraHits,
  detectUniformDelay,
  detectBarOffset,
  ({ result }) => findOffsetFault(result.perDrum),
  ({ result }) => findSpreadFault(result.perDrum),
  detectWeakBar,
  detectLowAccuracy,
];

/** Chooses the one thing to fix next. */
export function chooseTip(pattern: Pattern, result: RunResult): Tip {
  if (result.hitCount === 0) return { kind: "noInput", voice: null };
  const evidence = { pattern, result, bars: summarizeBars(result.playedBars) };
  for (const detectFault of FAULT_DETECTORS) {
    const fault = detectFault(evidence);
    if (fault) return fault;
  }
  return { kind: "noFault", voice: null };
}

/** Applies the per-drum conditions of `chooseTip`, in the same order. */
export function findDrumFault(drums: readonly DrumTiming[]): DrumFault | undefined {
  return findMissedFault(drums) ?? findOffsetFault(drums) ?? findSpreadFault(drums);
}
