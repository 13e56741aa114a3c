import { GRADING_WINDOWS } from "@/domain/grading/profiles";
import { countGrades } from "@/domain/grading/score";
import { listOffsets } from "@/domain/grading/statistics";
import type { Grade, Profile } from "@/domain/grading/types";
import { METERS, type TimeSignature } from "@/domain/lesson/meter";
import type { PlayedBar } from "@/domain/run/result";

export const MARK_RADIUS = 2.4;

/** Missed notes and extra hits have no offset, so each has a row under the plot. */
const UNMATCHED_GRADES = ["missed", "extra"] as const;
const UNMATCHED_ROW_HEIGHT = 10;
const EDGE_PADDING = 2 * MARK_RADIUS;
/** The axis reaches at least this multiple of the perfect window. */
const MIN_AXIS_PERFECT_WINDOWS = 2;

export type Point = { x: number; y: number };

type DriftOptions = { timeSig: TimeSignature; profile: Profile; width: number; plotHeight: number };

export type DriftLayout = {
  /** The played bar numbers, left to right. */
  bars: number[];
  barWidth: number;
  width: number;
  height: number;
  /** The line of zero offset. */
  centerY: number;
  perfectBandHeight: number;
  unmatchedGrades: (typeof UNMATCHED_GRADES)[number][];
  pointsByGrade: Record<Grade, Point[]>;
};

/**
 * Positions every graded note and extra hit along the music, with early above late.
 * The repetitions of a loop are overlaid, and marks that coincide to the point are drawn once.
 */
export function layoutDrift(
  playedBars: readonly PlayedBar[],
  { timeSig, profile, width, plotHeight }: DriftOptions,
): DriftLayout {
  const { perfectMs } = GRADING_WINDOWS[profile];
  const bars = Array.from(new Set(playedBars.map(({ bar }) => bar)));
  const barWidth = width / bars.length;
  const counts = countGrades(playedBars);
  const unmatchedGrades = UNMATCHED_GRADES.filter((grade) => counts[grade] > 0);
  const axisLimitMs = listOffsets(playedBars.flatMap(({ notes }) => notes)).reduce(
    (limitMs, offsetMs) => Math.max(limitMs, Math.abs(offsetMs)),
    MIN_AXIS_PERFECT_WINDOWS * perfectMs,
  );
  const centerY = plotHeight / 2;
  const heightPerMs = (centerY - EDGE_PADDING) / axisLimitMs;
  const pointsByGrade: DriftLayout["pointsByGrade"] = {
    perfect: [],
    early: [],
    late: [],
    missed: [],
    extra: [],
  };
  const drawnKeys = new Set<string>();

  function getRowY(grade: Grade): number {
    const rowIndex = unmatchedGrades.findIndex((rowGrade) => rowGrade === grade);
    return plotHeight + (rowIndex + 0.5) * UNMATCHED_ROW_HEIGHT;
  }

  function addPoint(bar: number, tick: number, grade: Grade, offsetMs: number | null) {
    const barFraction = tick / METERS[timeSig].ticksPerBar;
    const x = bars.indexOf(bar) * barWidth + MARK_RADIUS + barFraction * (barWidth - MARK_RADIUS);
    const y = offsetMs === null ? getRowY(grade) : centerY + offsetMs * heightPerMs;
    const key = `${grade}:${Math.round(x)}:${Math.round(y)}`;
    if (!drawnKeys.has(key)) pointsByGrade[grade].push({ x, y });
    drawnKeys.add(key);
  }

  // `width` is 0 until the card is measured, and a long loop has tens of thousands of notes.
  for (const { bar, notes, extras } of width > 0 ? playedBars : []) {
    for (const { tick, grade, offsetMs } of notes) addPoint(bar, tick, grade, offsetMs);
    for (const { tick } of extras) addPoint(bar, tick, "extra", null);
  }
  return {
    bars,
    barWidth,
    width,
    height: plotHeight + unmatchedGrades.length * UNMATCHED_ROW_HEIGHT,
    centerY,
    perfectBandHeight: 2 * perfectMs * heightPerMs,
    unmatchedGrades,
    pointsByGrade,
  };
}
