import { GRADING_WINDOWS } from "@/domain/grading/profiles";
import type { Grade, Profile } from "@/domain/grading/types";
import { METERS, type TimeSignature } from "@/domain/lesson/meter";
import type { PlayedBar } from "@/domain/run/result";

export const PLOT_HEIGHT = 104;
export const MARK_RADIUS = 2.4;

/** The row under the plot for missed notes and extra hits, which have no offset. */
const UNMATCHED_ROW_HEIGHT = 14;
const EDGE_PADDING = 2 * MARK_RADIUS;
/** The axis reaches at least this multiple of the perfect window. */
const MIN_AXIS_PERFECT_WINDOWS = 2;

export type Point = { x: number; y: number };

export type DriftLayout = {
  /** The played bar numbers, left to right. */
  bars: number[];
  barWidth: number;
  height: number;
  perfectBandHeight: number;
  pointsByGrade: Record<Grade, Point[]>;
};

/**
 * Places every graded note and extra hit by its position in the music, with early above late.
 * The repetitions of a loop are overlaid, and marks that coincide to the point are drawn once.
 */
export function layOutDrift(
  playedBars: readonly PlayedBar[],
  { timeSig, profile, width }: { timeSig: TimeSignature; profile: Profile; width: number },
): DriftLayout {
  const { perfectMs } = GRADING_WINDOWS[profile];
  const bars = Array.from(new Set(playedBars.map(({ bar }) => bar)));
  const barWidth = width / bars.length;
  const axisLimitMs = playedBars
    .flatMap(({ notes }) => notes)
    .reduce(
      (limitMs, { offsetMs }) => Math.max(limitMs, Math.abs(offsetMs ?? 0)),
      MIN_AXIS_PERFECT_WINDOWS * perfectMs,
    );
  const heightPerMs = (PLOT_HEIGHT / 2 - EDGE_PADDING) / axisLimitMs;
  const pointsByGrade: DriftLayout["pointsByGrade"] = {
    perfect: [],
    early: [],
    late: [],
    missed: [],
    extra: [],
  };
  const drawnKeys = new Set<string>();

  function addPoint(bar: number, tick: number, grade: Grade, offsetMs: number | null) {
    const barFraction = tick / METERS[timeSig].ticksPerBar;
    const x = bars.indexOf(bar) * barWidth + MARK_RADIUS + barFraction * (barWidth - MARK_RADIUS);
    const y =
      offsetMs === null
        ? PLOT_HEIGHT + UNMATCHED_ROW_HEIGHT / 2
        : PLOT_HEIGHT / 2 + offsetMs * heightPerMs;
    const key = `${grade}:${Math.round(x)}:${Math.round(y)}`;
    if (!drawnKeys.has(key)) pointsByGrade[grade].push({ x, y });
    drawnKeys.add(key);
  }

  for (const { bar, notes, extras } of playedBars) {
    for (const { tick, grade, offsetMs } of notes) addPoint(bar, tick, grade, offsetMs);
    for (const { tick } of extras) addPoint(bar, tick, "extra", null);
  }
  const hasUnmatched = pointsByGrade.missed.length + pointsByGrade.extra.length > 0;
  return {
    bars,
    barWidth,
    height: PLOT_HEIGHT + (hasUnmatched ? UNMATCHED_ROW_HEIGHT : 0),
    perfectBandHeight: 2 * perfectMs * heightPerMs,
    pointsByGrade,
  };
}
