/** Tempi are percentages of the written BPM. */
export const MIN_TEMPO_PCT = 40;
export const FULL_TEMPO_PCT = 100;
export const TEMPO_STEP_PCT = 5;

/** Returns the played tempo, not rounded. */
export function getPlayedBpm(writtenBpm: number, tempoPct: number): number {
  return (writtenBpm * tempoPct) / 100;
}
