import { countGrades, getAccuracy } from "../grading/score";
import { listOffsets } from "../grading/statistics";
import type { BarGrades } from "../grading/types";
import { findMaximum } from "../math/comparisons";
import { getMean } from "../math/mean";
import type { PlayedBar, RunResult } from "../run/result";

/** The grades of one written bar over every repetition. */
export type BarSummary = BarGrades & { bar: number; accuracy: number };

/** Returns the played bars that have notes, in written order. */
export function summarizeBars(playedBars: readonly PlayedBar[]): BarSummary[] {
  const barNumbers = Array.from(new Set(playedBars.map(({ bar }) => bar)));
  return barNumbers.flatMap((bar) => {
    const passes = playedBars.filter((playedBar) => playedBar.bar === bar);
    const accuracy = getAccuracy(countGrades(passes));
    if (accuracy === null) return [];
    const notes = passes.flatMap((pass) => pass.notes);
    return [{ bar, accuracy, notes, extras: passes.flatMap((pass) => pass.extras) }];
  });
}

/**
 * Returns the bar with the lowest accuracy; on a tie, the largest mean absolute offset, and then
 * the earliest. Bars without notes are skipped.
 */
export function findWorstBar<Bar extends BarGrades>(bars: readonly Bar[]): Bar | undefined {
  return findMaximum(
    bars.filter((bar) => bar.notes.length > 0),
    (bar) => -(getAccuracy(countGrades([bar])) ?? 0),
    (bar) => getMean(listOffsets(bar.notes).map(Math.abs)),
  );
}

export function getWorstBarNumber(result: RunResult): number {
  const worstBar = findWorstBar(summarizeBars(result.playedBars));
  if (!worstBar) throw new Error(`Run result ${result.id} has no graded note`);
  return worstBar.bar;
}
