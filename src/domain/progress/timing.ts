import { MIN_VOICE_OFFSET_MS } from "../coaching/timingFaults";
import { formatOffset } from "../grading/labels";

/** Grades the offset as it is displayed, rounded to a millisecond. */
export function gradeMeanOffset(meanOffsetMs: number): "perfect" | "early" | "late" {
  if (getDisplayedDistanceMs(meanOffsetMs) < MIN_VOICE_OFFSET_MS) return "perfect";
  return meanOffsetMs < 0 ? "early" : "late";
}

/** Describes the change in distance from the beat or, at an equal distance, a change of side. */
export function formatOffsetChange(offsetMs: number, previousOffsetMs: number): string {
  const changeMs = getDisplayedDistanceMs(offsetMs) - getDisplayedDistanceMs(previousOffsetMs);
  if (changeMs !== 0) return `${Math.abs(changeMs)} ms ${changeMs < 0 ? "tighter" : "looser"}`;
  if (formatOffset(offsetMs) === formatOffset(previousOffsetMs)) return "No change";
  return previousOffsetMs < 0 ? "Was early" : "Was late";
}

function getDisplayedDistanceMs(offsetMs: number): number {
  return Math.round(Math.abs(offsetMs));
}
