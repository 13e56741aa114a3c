export const FLOOD_WINDOW_MS = 250;
/** Above the densest pattern that Compose can write: 13 voices on 24 steps a second. */
const MAX_WINDOW_HIT_COUNT = 100;

/**
 * Returns a function that counts a hit, and returns whether hits are arriving faster than anyone
 * can play, as in a MIDI feedback loop. It uses source timestamps, so a stall is not a flood.
 */
export function createFloodDetector(): (timestampMs: number) => boolean {
  const timestampsMs: number[] = [];
  return function detectFlood(timestampMs) {
    timestampsMs.push(timestampMs);
    if (timestampsMs.length <= MAX_WINDOW_HIT_COUNT) return false;
    return timestampMs - (timestampsMs.shift() ?? -Infinity) < FLOOD_WINDOW_MS;
  };
}
