import { DateTime, type DurationLike } from "luxon";

/** A calendar date as `YYYY-MM-DD`, without a zone. String order is date order. */
export type LocalDate = string;

const DAYS_PER_WEEK = 7;

export const WEEKDAY_INITIALS = ["M", "T", "W", "T", "F", "S", "S"];

/** Luxon has English month and weekday names built in; other locales depend on Hermes' `Intl`. */
const LOCALE = "en-US";

/** Uses UTC, in which every date exists and has 24 hours. */
function parseDate(date: LocalDate): DateTime {
  return DateTime.fromISO(date, { zone: "utc", locale: LOCALE });
}

function toLocalDate(dateTime: DateTime): LocalDate {
  const date = dateTime.toISODate();
  if (date === null) throw new Error(`Invalid date: ${dateTime.invalidExplanation}`);
  return date;
}

/** Returns the date at `epochMs` in the device's current zone. */
export function getLocalDate(epochMs: number): LocalDate {
  return toLocalDate(DateTime.fromMillis(epochMs));
}

export function shiftDate(date: LocalDate, duration: DurationLike): LocalDate {
  return toLocalDate(parseDate(date).plus(duration));
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return toLocalDate(parseDate(date).startOf("week"));
}

export function getMonthStart(date: LocalDate): LocalDate {
  return toLocalDate(parseDate(date).startOf("month"));
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(-2));
}

export function listWeekDates(weekStart: LocalDate): LocalDate[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, days) => shiftDate(weekStart, { days }));
}

/** Returns the rows of a month calendar, Monday first, with null in the cells of other months. */
export function listMonthRows(monthStart: LocalDate): (LocalDate | null)[][] {
  const nextMonthStart = shiftDate(monthStart, { months: 1 });
  const isInMonth = (date: LocalDate) => date >= monthStart && date < nextMonthStart;
  const rows = [];
  let weekStart = getWeekStart(monthStart);
  while (weekStart < nextMonthStart) {
    rows.push(listWeekDates(weekStart).map((date) => (isInMonth(date) ? date : null)));
    weekStart = shiftDate(weekStart, { weeks: 1 });
  }
  return rows;
}

/** Returns "9 Jan". */
export function formatShortDate(date: LocalDate): string {
  return parseDate(date).toFormat("d LLL");
}

/** Returns "Saturday 9 January". */
export function formatLongDate(date: LocalDate): string {
  return parseDate(date).toFormat("cccc d LLLL");
}

/** Returns "January 2027". */
export function formatMonth(date: LocalDate): string {
  return parseDate(date).toFormat("LLLL yyyy");
}

/** Returns "this week", "last week" or "the week of 14 Dec". */
export function formatWeek(weekStart: LocalDate, today: LocalDate): string {
  const currentWeekStart = getWeekStart(today);
  if (weekStart === currentWeekStart) return "this week";
  if (weekStart === shiftDate(currentWeekStart, { weeks: -1 })) return "last week";
  return `the week of ${formatShortDate(weekStart)}`;
}

/** Returns "18:05" for an ISO 8601 `instant`, in the device's current zone. */
export function formatTimeOfDay(instant: string): string {
  return DateTime.fromISO(instant, { locale: LOCALE }).toFormat("HH:mm");
}
