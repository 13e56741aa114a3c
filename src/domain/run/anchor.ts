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

/** Returns the playhead in ticks from `rangeStartTick`. It neither wraps nor stops at the end. */
export function getUnwrappedTicks(anchor: TimelineAnchor, timeMs: number): number {
  "worklet";
  const elapsedTicks = Math.max(0, timeMs - anchor.startTimeMs) / anchor.tickDurationMs;
  return anchor.startTick - anchor.rangeStartTick + elapsedTicks;
}

/** Stays at `startTick` during a count-in, and at `rangeEndTick` after the end without a loop. */
export function getPlayheadTick(anchor: TimelineAnchor, timeMs: number): number {
  const ticks = getUnwrappedTicks(anchor, timeMs);
  const rangeTicks = anchor.rangeEndTick - anchor.rangeStartTick;
  return (
    anchor.rangeStartTick + (anchor.isLooping ? ticks % rangeTicks : Math.min(ticks, rangeTicks))
  );
}
