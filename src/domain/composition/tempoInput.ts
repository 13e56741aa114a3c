import { clamp } from "../math/clamp";

export const MIN_BPM = 40;
export const MAX_BPM = 240;

/** A longer pause, which is slower than `MIN_BPM`, starts a new series of taps. */
const MAX_TAP_INTERVAL_MS = 2000;

/** Older taps are dropped, so that the tempo follows a change of speed. */
const MAX_TAP_COUNT = 8;

export function clampBpm(bpm: number): number {
  return clamp(bpm, MIN_BPM, MAX_BPM);
}

/** Accepts a whole number with optional spaces and unit, such as " 92 bpm". */
export function parseBpm(
  text: string,
): { bpm: number; error?: never } | { bpm?: never; error: string } {
  const digits = /^\s*(-?\d+)\s*(bpm\s*)?$/i.exec(text)?.[1];
  if (digits === undefined) return { error: `Enter a whole number from ${MIN_BPM} to ${MAX_BPM}.` };
  const bpm = Number(digits);
  if (bpm !== clampBpm(bpm)) return { error: `Choose a tempo from ${MIN_BPM} to ${MAX_BPM} BPM.` };
  return { bpm };
}

/** Returns the series of taps that ends at `timeMs`. */
export function addTap(tapTimesMs: readonly number[], timeMs: number): number[] {
  const intervalMs = timeMs - (tapTimesMs.at(-1) ?? -Infinity);
  return intervalMs > MAX_TAP_INTERVAL_MS
    ? [timeMs]
    : [...tapTimesMs, timeMs].slice(-MAX_TAP_COUNT);
}

/** Returns the tempo of the mean interval, or undefined for fewer than two taps. */
export function getTappedBpm(tapTimesMs: readonly number[]): number | undefined {
  if (tapTimesMs.length < 2) return undefined;
  const durationMs = Math.max(...tapTimesMs) - Math.min(...tapTimesMs);
  return clampBpm(Math.round((60_000 * (tapTimesMs.length - 1)) / durationMs));
}
