const MIN_AGE_MS = -5;
const MAX_AGE_MS = 1000;

/** Returns a touch or MIDI `timestampMs`, or `arrivalMs` if its age shows that it is on another clock. */
export function resolveTimestamp(timestampMs: number, arrivalMs: number): number {
  const ageMs = arrivalMs - timestampMs;
  return ageMs >= MIN_AGE_MS && ageMs <= MAX_AGE_MS ? timestampMs : arrivalMs;
}
