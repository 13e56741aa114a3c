const FIRST_DELAY_MS = 2_000;
const MAX_DELAY_MS = 120_000;

/** Doubles with each consecutive failure. Jitter spreads out the clients of a restarted server. */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (1 - Math.random() / 2);
}
