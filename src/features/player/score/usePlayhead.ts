import { useEffect, useLayoutEffect, useMemo, useSyncExternalStore } from "react";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnUI } from "react-native-worklets";

import { GRADING_WINDOWS } from "@/domain/grading/profiles";
import { METERS, TICKS_PER_QUARTER } from "@/domain/lesson/meter";
import type { BarRange, Pattern } from "@/domain/lesson/types";
import { clamp } from "@/domain/math/clamp";
import type { TimelineAnchor } from "@/domain/run/anchor";
import { createObservable, isShallowEqual } from "@/domain/run/observable";
import { useServices } from "@/services/ServicesContext";

import type { PlayOrder } from "./arrangement";
import { animatePosition, getPosition } from "./playheadPosition";

const BAR_POLL_INTERVAL_MS = 20;

/** Half a sixteenth note: this far from a barline, no note is due. */
const BARLINE_MARGIN_TICKS = TICKS_PER_QUARTER / 8;

/** Where the playhead rests while there is no anchor. */
type RestingPoint = { loop: BarRange | undefined; bar: number };

/**
 * Follows `anchor`. `position` is animated on the UI thread and causes no render. No render
 * coincides with a downbeat: `barIndex`, the integer part of `position`, changes one margin after
 * the barline. On a loop, `isNearBarline` holds from the earliest hit for that downbeat until then.
 */
export function usePlayhead(
  pattern: Pattern,
  anchor: TimelineAnchor | null,
  restingPoint: RestingPoint,
) {
  const { clock } = useServices();
  const { ticksPerBar } = METERS[pattern.timeSig];
  const order = usePlayOrder(pattern, anchor, restingPoint.loop);
  const { firstBar, lastBar } = order.range;
  const restingBarIndex = clamp(restingPoint.bar, firstBar, lastBar) - firstBar;
  const { movingBarIndex, isNearBarline } = useMovingBar(anchor, ticksPerBar);
  const barIndex = movingBarIndex ?? restingBarIndex;
  const position = useSharedValue(barIndex);

  // The animation restarts from the clock in each bar, so that no error accumulates.
  useLayoutEffect(() => {
    if (!anchor) position.set(barIndex);
    else
      scheduleOnUI(animatePosition, position, anchor, ticksPerBar, Date.now() - clock.getTimeMs());
  }, [anchor, barIndex, clock, position, ticksPerBar]);

  return { order, barIndex, isNearBarline, position };
}

function usePlayOrder(
  pattern: Pattern,
  anchor: TimelineAnchor | null,
  loop: BarRange | undefined,
): PlayOrder {
  const { ticksPerBar } = METERS[pattern.timeSig];
  const firstBar = anchor ? anchor.rangeStartTick / ticksPerBar + 1 : (loop?.firstBar ?? 1);
  const lastBar = anchor ? anchor.rangeEndTick / ticksPerBar : (loop?.lastBar ?? pattern.bars);
  const isLooping = anchor ? anchor.isLooping : loop !== undefined;
  return useMemo(
    () => ({ range: { firstBar, lastBar }, isLooping }),
    [firstBar, lastBar, isLooping],
  );
}

/** Returns the least odd multiple of `marginMs` that covers the widest grading window. */
function getLeadMs(marginMs: number): number {
  const sixteenthMs = 2 * marginMs;
  const uncoveredMs = GRADING_WINDOWS.easy.earlyLateMs + BAR_POLL_INTERVAL_MS - marginMs;
  return marginMs + Math.ceil(uncoveredMs / sixteenthMs) * sixteenthMs;
}

function getMovingBar(anchor: TimelineAnchor | null, ticksPerBar: number, timeMs: number) {
  if (!anchor) return { movingBarIndex: null, isNearBarline: false };
  const marginMs = BARLINE_MARGIN_TICKS * anchor.tickDurationMs;
  const movingBarIndex = Math.floor(getPosition(anchor, ticksPerBar, timeMs - marginMs));
  const upcomingPosition = getPosition(anchor, ticksPerBar, timeMs + getLeadMs(marginMs));
  return {
    movingBarIndex,
    isNearBarline: anchor.isLooping && upcomingPosition >= movingBarIndex + 1,
  };
}

function useMovingBar(anchor: TimelineAnchor | null, ticksPerBar: number) {
  const { clock } = useServices();
  const movingBar = useMemo(
    () => createObservable(getMovingBar(anchor, ticksPerBar, clock.getTimeMs()), isShallowEqual),
    [anchor, clock, ticksPerBar],
  );
  useEffect(() => {
    if (!anchor) return;
    const updateBar = () =>
      movingBar.setSnapshot(getMovingBar(anchor, ticksPerBar, clock.getTimeMs()));
    return clock.startInterval(updateBar, BAR_POLL_INTERVAL_MS);
  }, [anchor, movingBar, clock, ticksPerBar]);
  return useSyncExternalStore(movingBar.subscribe, movingBar.getSnapshot);
}
