import { getTickDurationMs, METERS, type TimeSignature } from "../lesson/meter";
import type { BarRange, Pattern } from "../lesson/types";
import type { TimelineAnchor } from "./anchor";
import { getPlayedBpm } from "./tempo";

/** Half of the 0.001 ms resolution of offsets. A time this close to a barline is on it. */
const BARLINE_TOLERANCE_MS = 0.0005;

/**
 * Uninterrupted playing at one tempo. A bar index counts played bars from 0 and keeps rising when
 * a loop wraps. Every time is computed from `startTimeMs`, never accumulated, so nothing drifts.
 */
export type Timeline = {
  timeSig: TimeSignature;
  range: BarRange;
  isLooping: boolean;
  tempoPct: number;
  countInBars: number;
  /** The first bar after the count-in. */
  startBarIndex: number;
  /** Exclusive; infinite for a loop. */
  endBarIndex: number;
  /** The scheduled time of beat 1 of `startBarIndex`. */
  startTimeMs: number;
  tickDurationMs: number;
  barDurationMs: number;
};

type TimelineOptions = Pick<
  Timeline,
  "range" | "isLooping" | "tempoPct" | "countInBars" | "startBarIndex"
>;

export function countBars(range: BarRange): number {
  return range.lastBar - range.firstBar + 1;
}

export function getBarNumber(range: BarRange, barIndex: number): number {
  return range.firstBar + (barIndex % countBars(range));
}

/** `firstBeatTimeMs` is the time of the first beat of the count-in, if there is one. */
export function createTimeline(
  { timeSig, bpm }: Pick<Pattern, "timeSig" | "bpm">,
  options: TimelineOptions,
  firstBeatTimeMs: number,
): Timeline {
  const tickDurationMs = getTickDurationMs(timeSig, getPlayedBpm(bpm, options.tempoPct));
  const barDurationMs = tickDurationMs * METERS[timeSig].ticksPerBar;
  return {
    ...options,
    timeSig,
    tickDurationMs,
    barDurationMs,
    endBarIndex: options.isLooping ? Infinity : countBars(options.range),
    startTimeMs: firstBeatTimeMs + options.countInBars * barDurationMs,
  };
}

export function getBarTimeMs(timeline: Timeline, barIndex: number): number {
  return timeline.startTimeMs + (barIndex - timeline.startBarIndex) * timeline.barDurationMs;
}

/** Returns the bar index at `timeMs`, with the elapsed fraction of that bar. */
export function getPositionBars(timeline: Timeline, timeMs: number): number {
  return timeline.startBarIndex + (timeMs - timeline.startTimeMs) / timeline.barDurationMs;
}

/** Returns an index below `startBarIndex` in the count-in, and from `endBarIndex` after the end. */
export function getBarIndex(timeline: Timeline, timeMs: number): number {
  return Math.floor(getPositionBars(timeline, timeMs + BARLINE_TOLERANCE_MS));
}

/** Returns the index of the played bar that is closest to `timeMs`. */
export function getNearestBarIndex(timeline: Timeline, timeMs: number): number {
  const barIndex = Math.max(timeline.startBarIndex, getBarIndex(timeline, timeMs));
  return Math.min(barIndex, timeline.endBarIndex - 1);
}

/** Returns the fractional ticks from the start of `barIndex` to `timeMs`. */
export function getTickInBar(timeline: Timeline, barIndex: number, timeMs: number): number {
  return (timeMs - getBarTimeMs(timeline, barIndex)) / timeline.tickDurationMs;
}

/** Returns the beat number within its count-in bar, or null outside the count-in. */
export function getCountInBeat(timeline: Timeline, timeMs: number): number | null {
  const barIndex = getBarIndex(timeline, timeMs);
  const remainingBarCount = timeline.startBarIndex - barIndex;
  if (remainingBarCount < 1 || remainingBarCount > timeline.countInBars) return null;
  const tick = getTickInBar(timeline, barIndex, timeMs + BARLINE_TOLERANCE_MS);
  return Math.floor(tick / METERS[timeline.timeSig].ticksPerBeat) + 1;
}

export function createAnchor(timeline: Timeline, cursorDelayMs: number): TimelineAnchor {
  const { range, startBarIndex, tickDurationMs, isLooping } = timeline;
  const { ticksPerBar } = METERS[timeline.timeSig];
  return {
    startTimeMs: timeline.startTimeMs + cursorDelayMs,
    startTick: (getBarNumber(range, startBarIndex) - 1) * ticksPerBar,
    tickDurationMs,
    rangeStartTick: (range.firstBar - 1) * ticksPerBar,
    rangeEndTick: range.lastBar * ticksPerBar,
    isLooping,
  };
}
