/**
 * Plain data from which the playhead is computed on any thread. Ticks count from the start of
 * bar 1, so the bar number is `Math.floor(tick / ticksPerBar) + 1`.
 */
export type TimelineAnchor = {
  /** The `performance.now()` time at which `startTick` is heard, output latency included. */
  startTimeMs: number;
  startTick: number;
  tickDurationMs: number;
  /** The first tick of the played bars. A loop wraps to it. */
  rangeStartTick: number;
  /** The last barline of the played bars. */
  rangeEndTick: number;
  isLooping: boolean;
};

/** Stays at `startTick` during a count-in, and at `rangeEndTick` after the end without a loop. */
export function getPlayheadTick(anchor: TimelineAnchor, timeMs: number): number {
  "worklet";
  const { startTimeMs, startTick, tickDurationMs, rangeStartTick, rangeEndTick } = anchor;
  const tick = startTick + Math.max(0, timeMs - startTimeMs) / tickDurationMs;
  if (!anchor.isLooping) return Math.min(tick, rangeEndTick);
  return rangeStartTick + ((tick - rangeStartTick) % (rangeEndTick - rangeStartTick));
}
