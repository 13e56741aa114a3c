import type { Profile } from "../grading/types";
import { getWeekStart, type LocalDate, shiftDate } from "./dates";

export const TREND_WEEK_COUNT = 12;
const MIN_TREND_WEEK_COUNT = 6;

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

/**
 * Returns the Mondays that the charts show, ending with that of `today`. A short history omits the
 * weeks before `firstDate`, down to `MIN_TREND_WEEK_COUNT`.
 */
function listTrendWeekStarts(firstDate: LocalDate, today: LocalDate): LocalDate[] {
  const currentWeekStart = getWeekStart(today);
  const firstWeekStart = getWeekStart(firstDate);
  const weekStarts = Array.from({ length: TREND_WEEK_COUNT }, (_, index) =>
    shiftDate(currentWeekStart, { weeks: -index }),
  );
  return weekStarts
    .filter((weekStart, index) => index < MIN_TREND_WEEK_COUNT || weekStart >= firstWeekStart)
    .reverse();
}

export function listTrendWeeks(
  { firstDate, recentWeeks }: { firstDate: LocalDate | null; recentWeeks: readonly WeekTotals[] },
  today: LocalDate,
  filter: ProfileFilter,
): WeekSummary[] {
  const totals = recentWeeks.filter(({ profile }) => filter === "all" || profile === filter);
  return listTrendWeekStarts(firstDate ?? today, today).map((weekStart) =>
    summarizeWeek(totals, weekStart),
  );
}
