// Worklets, which run on either thread. A position is defined in arrangement.ts.
import {
  Easing,
  ReduceMotion,
  type SharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";

import { getUnwrappedTicks, type TimelineAnchor } from "@/domain/run/anchor";

/** Stops the playhead just inside the last bar, which therefore stays the current one. */
const END_MARGIN_BARS = 1e-6;

function getMaxPosition(anchor: TimelineAnchor, ticksPerBar: number): number {
  "worklet";
  if (anchor.isLooping) return Infinity;
  return (anchor.rangeEndTick - anchor.rangeStartTick) / ticksPerBar - END_MARGIN_BARS;
}

export function getPosition(anchor: TimelineAnchor, ticksPerBar: number, timeMs: number): number {
  "worklet";
  const position = getUnwrappedTicks(anchor, timeMs) / ticksPerBar;
  return Math.min(position, getMaxPosition(anchor, ticksPerBar));
}

/**
 * Moves `position` evenly to the end of the next bar, so that a stall of the JavaScript thread at a
 * barline does not stop it. `clockOriginMs` is the `Date.now()` of time 0 on the anchor's timeline:
 * that clock is the same on both threads, so a late start on the UI thread loses no time.
 */
export function animatePosition(
  position: SharedValue<number>,
  anchor: TimelineAnchor,
  ticksPerBar: number,
  clockOriginMs: number,
) {
  "worklet";
  const timeMs = Date.now() - clockOriginMs;
  const start = getPosition(anchor, ticksPerBar, timeMs);
  const end = Math.min(Math.floor(start) + 2, getMaxPosition(anchor, ticksPerBar));
  const duration = (end - start) * ticksPerBar * anchor.tickDurationMs;
  const reduceMotion = ReduceMotion.Never;
  const movement = withTiming(end, { duration, easing: Easing.linear, reduceMotion });
  position.set(start);
  position.set(
    timeMs < anchor.startTimeMs
      ? withDelay(anchor.startTimeMs - timeMs, movement, reduceMotion)
      : movement,
  );
}
