import { floorAccuracy } from "../grading/labels";
import type { Profile } from "../grading/types";
import { getWeekStart, type LocalDate, shiftDate } from "./dates";

export const TREND_WEEK_COUNT = 12;

/** The sums over one week's sessions on one profile. */
export type WeekTotals = {
  weekStart: LocalDate;
  profile: Profile;
  durationSec: number;
  /** Count of expected notes. */
  noteCount: number;
  /** Sum of each session's accuracy times its count of expected notes. */
  accuracySum: number;
};

export type WeekSummary = {
  weekStart: LocalDate;
  durationSec: number;
  /** 0 to 100, weighted by expected notes; null for a week without practice. */
  accuracy: number | null;
};

export type ProfileFilter = Profile | "all";

export function summarizeWeek(totals: readonly WeekTotals[], weekStart: LocalDate): WeekSummary {
  let durationSec = 0;
  let noteCount = 0;
  let accuracySum = 0;
  for (const row of totals.filter((candidate) => candidate.weekStart === weekStart)) {
    durationSec += row.durationSec;
    noteCount += row.noteCount;
    accuracySum += row.accuracySum;
  }
  return { weekStart, durationSec, accuracy: noteCount === 0 ? null : accuracySum / noteCount };
}

/** Returns `TREND_WEEK_COUNT` consecutive weeks, ending with the week of `today`. */
export function listTrendWeeks(
  totals: readonly WeekTotals[],
  today: LocalDate,
  filter: ProfileFilter,
): WeekSummary[] {
  const includedTotals = totals.filter(({ profile }) => filter === "all" || profile === filter);
  const firstWeekStart = shiftDate(getWeekStart(today), { weeks: 1 - TREND_WEEK_COUNT });
  return Array.from({ length: TREND_WEEK_COUNT }, (_, weeks) =>
    summarizeWeek(includedTotals, shiftDate(firstWeekStart, { weeks })),
  );
}

/**
 * Returns the displayed accuracy of `weeks[index]` minus that of the practised week before it,
 * or null when either is missing.
 */
export function getAccuracyChange(weeks: readonly WeekSummary[], index: number): number | null {
  const accuracy = weeks[index]?.accuracy ?? null;
  const previousAccuracy = weeks
    .slice(0, index)
    .flatMap((week) => week.accuracy ?? [])
    .at(-1);
  if (accuracy === null || previousAccuracy === undefined) return null;
  return floorAccuracy(accuracy) - floorAccuracy(previousAccuracy);
}
