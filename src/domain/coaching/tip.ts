import type { Pattern } from "../lesson/types";
import type { RunResult } from "../run/result";
import { summarizeBars } from "./barSummaries";
import {
  detectExtraHits,
  detectLowAccuracy,
  detectMissedBar,
  detectMissedNotes,
  detectWeakBar,
  detectWrongVoice,
} from "./noteFaults";
import {
  detectBarOffset,
  detectInconsistency,
  detectShiftedHits,
  detectUniformDelay,
  detectVoiceOffset,
} from "./timingFaults";
import type { FaultDetector, Tip } from "./types";

/** In order of precedence: a cause comes before the symptoms that it would also produce. */
const FAULT_DETECTORS: FaultDetector[] = [
  detectShiftedHits,
  detectMissedBar,
  detectWrongVoice,
  detectMissedNotes,
  detectExtraHits,
  detectUniformDelay,
  detectBarOffset,
  detectVoiceOffset,
  detectInconsistency,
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
