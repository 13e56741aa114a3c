import { useEffect, useLayoutEffect, useMemo, useSyncExternalStore } from "react";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnUI } from "react-native-worklets";

import { METERS, TICKS_PER_QUARTER } from "@/domain/lesson/meter";
import type { BarRange, Pattern } from "@/domain/lesson/types";
import { clamp } from "@/domain/math/clamp";
import type { TimelineAnchor } from "@/domain/run/anchor";
import { createObservable } from "@/domain/run/observable";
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
 * the barline.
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
  const barIndex = useMovingBarIndex(anchor, ticksPerBar) ?? restingBarIndex;
  const position = useSharedValue(barIndex);

  // The animation restarts from the clock in each bar, so that no error accumulates.
  useLayoutEffect(() => {
    if (!anchor) position.set(barIndex);
    else
      scheduleOnUI(animatePosition, position, anchor, ticksPerBar, Date.now() - clock.getTimeMs());
  }, [anchor, barIndex, clock, position, ticksPerBar]);

  return { order, barIndex, position };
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

function getMovingBarIndex(anchor: TimelineAnchor | null, ticksPerBar: number, timeMs: number) {
  if (!anchor) return null;
  const marginMs = BARLINE_MARGIN_TICKS * anchor.tickDurationMs;
  return Math.floor(getPosition(anchor, ticksPerBar, timeMs - marginMs));
}

function useMovingBarIndex(anchor: TimelineAnchor | null, ticksPerBar: number) {
  const { clock } = useServices();
  const barIndex = useMemo(
    () => createObservable(getMovingBarIndex(anchor, ticksPerBar, clock.getTimeMs())),
    [anchor, clock, ticksPerBar],
  );
  useEffect(() => {
    if (!anchor) return;
    const updateBarIndex = () =>
      barIndex.setSnapshot(getMovingBarIndex(anchor, ticksPerBar, clock.getTimeMs()));
    return clock.startInterval(updateBarIndex, BAR_POLL_INTERVAL_MS);
  }, [anchor, barIndex, clock, ticksPerBar]);
  return useSyncExternalStore(barIndex.subscribe, barIndex.getSnapshot);
}
