/** A smaller mean offset is not a fault: professionals play about 10 ms early. */
export const MIN_DRIFT_MS = 15;

/** Grades the offset as it is displayed, rounded to a millisecond. */
export function gradeMeanOffset(meanOffsetMs: number): "perfect" | "early" | "late" {
  if (getDisplayedDistanceMs(meanOffsetMs) < MIN_DRIFT_MS) return "perfect";
  return meanOffsetMs < 0 ? "early" : "late";
}

/** Describes the change in distance from the beat, whichever side of it each offset is on. */
export function formatOffsetChange(offsetMs: number, previousOffsetMs: number): string {
  const changeMs = getDisplayedDistanceMs(offsetMs) - getDisplayedDistanceMs(previousOffsetMs);
  if (changeMs === 0) return "No change";
  return `${Math.abs(changeMs)} ms ${changeMs < 0 ? "tighter" : "looser"}`;
}

function getDisplayedDistanceMs(offsetMs: number): number {
  return Math.round(Math.abs(offsetMs));
}
