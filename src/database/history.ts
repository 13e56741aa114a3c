import type { Refusal } from "@/domain/account/refusal";
import type { DrumTiming } from "@/domain/grading/types";
import { getWeekStart, type LocalDate, shiftDate } from "@/domain/progress/dates";
import type { DrumWeek, DurationSecByDate, History } from "@/domain/progress/history";
import type { Streak } from "@/domain/progress/streaks";
import type { PracticeSession } from "@/domain/progress/types";
import { TREND_WEEK_COUNT, type WeekTotals } from "@/domain/progress/weeks";

import type { Sql } from "./database";

export async function readHistory(sql: Sql, ownerId: string, today: LocalDate): Promise<History> {
  // Each range has a margin on both sides, because a change of zone moves the date either way.
  const weekStart = getWeekStart(today);
  const getRelativeWeek = (weeks: number) => shiftDate(weekStart, { weeks });
  const [extremes] = await sql.query<{ firstDate: LocalDate | null; dayCount: number | null }>(
    `SELECT
       (SELECT min(local_date) FROM practice_days WHERE owner_id = ?) AS firstDate,
       (SELECT max(day_count) FROM streaks WHERE owner_id = ?) AS dayCount`,
    [ownerId, ownerId],
  );
  return {
    firstDate: extremes?.firstDate ?? null,
    longestStreakDayCount: extremes?.dayCount ?? 0,
    recentStreaks: await listStreaks(sql, ownerId, shiftDate(today, { days: -2 })),
    recentDays: await readDayDurations(sql, ownerId, getRelativeWeek(-1), getRelativeWeek(2)),
    recentWeeks: await listWeekTotals(sql, ownerId, getRelativeWeek(-TREND_WEEK_COUNT)),
    drumWeeks: await listLastTwoDrumWeeks(sql, ownerId, getRelativeWeek(1)),
  };
}

function listStreaks(sql: Sql, ownerId: string, minLastDate: LocalDate) {
  return sql.query<Streak>(
    `SELECT first_date AS firstDate, last_date AS lastDate, day_count AS dayCount
     FROM streaks WHERE owner_id = ? AND last_date >= ? ORDER BY last_date`,
    [ownerId, minLastDate],
  );
}

export function readMonthDurations(sql: Sql, ownerId: string, monthStart: LocalDate) {
  return readDayDurations(sql, ownerId, monthStart, shiftDate(monthStart, { months: 1 }));
}

/** Covers `startDate` up to, but not including, `endDate`. */
async function readDayDurations(
  sql: Sql,
  ownerId: string,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<DurationSecByDate> {
  const rows = await sql.query<{ date: LocalDate; durationSec: number }>(
    `SELECT local_date AS date, duration_sec AS durationSec
     FROM practice_days WHERE owner_id = ? AND local_date >= ? AND local_date < ?`,
    [ownerId, startDate, endDate],
  );
  return Object.fromEntries(rows.map((row) => [row.date, row.durationSec]));
}

function listWeekTotals(sql: Sql, ownerId: string, minWeekStart: LocalDate) {
  return sql.query<WeekTotals>(
    `SELECT week_start AS weekStart, profile, duration_sec AS durationSec,
       note_count AS noteCount, accuracy_sum AS accuracySum
     FROM practice_weeks WHERE owner_id = ? AND week_start >= ?`,
    [ownerId, minWeekStart],
  );
}

async function listLastTwoDrumWeeks(sql: Sql, ownerId: string, maxWeekStart: LocalDate) {
  const rows = await sql.query<{ weekStart: LocalDate }>(
    `SELECT DISTINCT week_start AS weekStart FROM practice_weeks
     WHERE owner_id = ? AND week_start <= ? ORDER BY week_start DESC LIMIT 2`,
    [ownerId, maxWeekStart],
  );
  const weeks: DrumWeek[] = [];
  for (const { weekStart } of rows) {
    weeks.push({ weekStart, timings: await listDrumTimings(sql, ownerId, weekStart) });
  }
  return weeks;
}

async function listDrumTimings(
  sql: Sql,
  ownerId: string,
  weekStart: LocalDate,
): Promise<DrumTiming[]> {
  const rows = await sql.query<Omit<DrumTiming, "spreadMs"> & { meanSquaredOffset: number }>(
    `SELECT voice, hit_count AS hits, miss_count AS misses,
       offset_sum_ms / max(hit_count, 1) AS meanOffsetMs,
       squared_offset_sum / max(hit_count, 1) AS meanSquaredOffset
     FROM drum_weeks WHERE owner_id = ? AND week_start = ?`,
    [ownerId, weekStart],
  );
  return rows.map(({ meanSquaredOffset, ...timing }) => ({
    ...timing,
    // Rounding can make a variance of 0 slightly negative.
    spreadMs: Math.sqrt(Math.max(0, meanSquaredOffset - timing.meanOffsetMs ** 2)),
  }));
}

export type StoredSession = {
  session: PracticeSession;
  /** True until the server accepts the session. A guest's sessions are never queued. */
  isQueued: boolean;
  refusal: Refusal | null;
};

/** Returns the sessions of `date`, latest first. */
export async function listDaySessions(
  sql: Sql,
  ownerId: string,
  date: LocalDate,
): Promise<StoredSession[]> {
  const rows = await sql.query<{
    json: string;
    sequence: number | null;
    code: string | null;
    field: string | null;
  }>(
    `SELECT sessions.json, queue.sequence, queue.error_code AS code, queue.error_field AS field
     FROM practice_sessions AS sessions
     LEFT JOIN sync_queue AS queue
       ON queue.owner_id = sessions.owner_id AND queue.kind = 'session' AND queue.record_id = sessions.id
     WHERE sessions.owner_id = ? AND sessions.local_date = ?
     ORDER BY sessions.started_at DESC`,
    [ownerId, date],
  );
  return rows.map(({ json, sequence, code, field }) => ({
    session: JSON.parse(json),
    isQueued: sequence !== null,
    refusal: code === null ? null : { code, field },
  }));
}
