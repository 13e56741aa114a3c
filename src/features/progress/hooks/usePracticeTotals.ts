import { getWeekStart, type LocalDate } from "@/domain/progress/dates";
import { countCurrentStreakDays } from "@/domain/progress/streaks";
import { summarizeWeek } from "@/domain/progress/weeks";
import { selectHistory } from "@/store/historySlice";
import { useAppSelector } from "@/store/hooks";

export function usePracticeTotals(today: LocalDate) {
  const { recentStreaks, recentWeeks, longestStreakDayCount } = useAppSelector(selectHistory);
  return {
    streakDayCount: countCurrentStreakDays(recentStreaks, today),
    longestStreakDayCount,
    weekDurationSec: summarizeWeek(recentWeeks, getWeekStart(today)).durationSec,
  };
}
