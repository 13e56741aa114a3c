import { formatCount } from "../text/formatCount";
import { type LocalDate, shiftDate } from "./dates";

/** The practice that makes a day count toward a streak. The `extend_streak` trigger repeats it. */
export const DAILY_GOAL_SEC = 300;

/** A maximal range of consecutive days that reached `DAILY_GOAL_SEC`. */
export type Streak = { firstDate: LocalDate; lastDate: LocalDate; dayCount: number };

export type DayStatus = "noPractice" | "belowGoal" | "goalReached";

/** `durationSec` is undefined for a day without a session. */
export function getDayStatus(durationSec: number | undefined): DayStatus {
  if (durationSec === undefined) return "noPractice";
  return durationSec < DAILY_GOAL_SEC ? "belowGoal" : "goalReached";
}

/**
 * A streak that ended yesterday stands until `today` ends. One that starts tomorrow is also
 * current, because travelling west can put the date back by a day.
 */
export function countCurrentStreakDays(streaks: readonly Streak[], today: LocalDate): number {
  const yesterday = shiftDate(today, { days: -1 });
  const tomorrow = shiftDate(today, { days: 1 });
  const streak = streaks.find(
    ({ firstDate, lastDate }) => lastDate >= yesterday && firstDate <= tomorrow,
  );
  return streak?.dayCount ?? 0;
}

/** Says what today still needs. `streakDayCount` includes today once its goal is reached. */
export function describeDailyGoal(streakDayCount: number, todayDurationSec: number): string {
  if (todayDurationSec >= DAILY_GOAL_SEC) return "Today’s 5 minutes are done";
  const minuteCount = Math.ceil((DAILY_GOAL_SEC - todayDurationSec) / 60);
  const remainder = formatCount(minuteCount, todayDurationSec > 0 ? "more minute" : "minute");
  const outcome = streakDayCount > 0 ? `makes it ${streakDayCount + 1}` : "starts it";
  return `${remainder} today ${outcome}`;
}
