import type { DrumTiming } from "../grading/types";
import type { LocalDate } from "./dates";
import type { Streak } from "./streaks";
import type { WeekTotals } from "./weeks";

/** Seconds of practice by date. A date without a session has no entry. */
export type DurationSecByDate = Record<LocalDate, number>;

/** Each drum's timing over all the hits of one week. */
export type DrumWeek = { weekStart: LocalDate; timings: DrumTiming[] };

/**
 * What Home and Progress show of one owner's practice. Its size is independent of the session
 * count, and it stays valid when the date advances, or goes back a day with a change of zone.
 */
export type History = {
  /** The date of the earliest session; null without one. */
  firstDate: LocalDate | null;
  longestStreakDayCount: number;
  /** The streaks that can still be current, earliest first. */
  recentStreaks: Streak[];
  /** Covers the current week. */
  recentDays: DurationSecByDate;
  /** Covers the last `TREND_WEEK_COUNT` weeks. */
  recentWeeks: WeekTotals[];
  /** The last two weeks that have a session, latest first. */
  drumWeeks: DrumWeek[];
};

export const EMPTY_HISTORY: History = {
  firstDate: null,
  longestStreakDayCount: 0,
  recentStreaks: [],
  recentDays: {},
  recentWeeks: [],
  drumWeeks: [],
};
