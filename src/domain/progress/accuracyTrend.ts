import { floorAccuracy } from "../grading/labels";
import { clamp } from "../math/clamp";
import type { WeekSummary } from "./weeks";

const AXIS_STEP = 10;
/** Keeps a marker off the edges of the plot, which would clip it. */
const AXIS_MARGIN = 1;
/** Keeps a change of a point or two from filling the chart. */
const MIN_AXIS_SPAN = 20;

function listAccuracies(weeks: readonly WeekSummary[]): number[] {
  return weeks.flatMap((week) => week.accuracy ?? []);
}

/**
 * Returns the accuracy of the last practised week, or null without one. `change` is the difference
 * of displayed values from the practised week before it, or null without one.
 */
export function getLatestAccuracy(weeks: readonly WeekSummary[]) {
  const [accuracy, previousAccuracy] = listAccuracies(weeks).map(floorAccuracy).reverse();
  if (accuracy === undefined) return null;
  return { accuracy, change: previousAccuracy === undefined ? null : accuracy - previousAccuracy };
}

/** Returns limits, within 0 to 100, that enclose every accuracy. `weeks` must have one. */
export function getAccuracyAxis(weeks: readonly WeekSummary[]): { min: number; max: number } {
  const accuracies = listAccuracies(weeks);
  const upperLimit = Math.ceil((Math.max(...accuracies) + AXIS_MARGIN) / AXIS_STEP) * AXIS_STEP;
  const lowerLimit = Math.floor((Math.min(...accuracies) - AXIS_MARGIN) / AXIS_STEP) * AXIS_STEP;
  const max = clamp(upperLimit, MIN_AXIS_SPAN, 100);
  return { min: clamp(lowerLimit, 0, max - MIN_AXIS_SPAN), max };
}

/** Returns the inclusive index ranges of consecutive weeks that have an accuracy. */
export function listPractisedRanges(weeks: readonly WeekSummary[]) {
  const ranges: { startIndex: number; endIndex: number }[] = [];
  weeks.forEach((week, index) => {
    if (week.accuracy === null) return;
    const lastRange = ranges.at(-1);
    if (lastRange?.endIndex === index - 1) lastRange.endIndex = index;
    else ranges.push({ startIndex: index, endIndex: index });
  });
  return ranges;
}
