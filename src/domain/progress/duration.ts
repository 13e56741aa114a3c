/** Rounds down, so that a day reads 5 minutes only once it counts toward a streak. */
export function countWholeMinutes(durationSec: number): number {
  return Math.floor(durationSec / 60);
}

/** Returns "64 min", or "23 sec" for practice of under a minute. */
export function formatDuration(durationSec: number): string {
  const isUnderOneMinute = durationSec > 0 && durationSec < 60;
  return isUnderOneMinute ? `${durationSec} sec` : `${countWholeMinutes(durationSec)} min`;
}
