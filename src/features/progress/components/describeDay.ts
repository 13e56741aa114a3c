import { formatLongDate, type LocalDate } from "@/domain/progress/dates";
import { formatDuration } from "@/domain/progress/duration";
import { getDayStatus } from "@/domain/progress/streaks";

/** Returns the accessible name of a day. `durationSec` is undefined for a day without a session. */
export function describeDay(date: LocalDate, durationSec: number | undefined): string {
  const practice = durationSec === undefined ? "no practice" : formatDuration(durationSec);
  const suffix = getDayStatus(durationSec) === "goalReached" ? ", streak day" : "";
  return `${formatLongDate(date)}, ${practice}${suffix}`;
}
