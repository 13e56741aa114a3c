import { countCurrentStreakDays, describeDailyGoal, getDayStatus } from "../streaks";

const STREAK = { firstDate: "2027-01-06", lastDate: "2027-01-08", dayCount: 3 };

describe("countCurrentStreakDays", () => {
  test("counts a streak that includes today", () => {
    expect(countCurrentStreakDays([STREAK], "2027-01-08")).toBe(3);
  });

  test("counts a streak that ended yesterday", () => {
    expect(countCurrentStreakDays([STREAK], "2027-01-09")).toBe(3);
  });

  test("is 0 after a whole day without the goal", () => {
    expect(countCurrentStreakDays([STREAK], "2027-01-10")).toBe(0);
  });

  test("keeps every day when a change of zone puts the date back", () => {
    expect(countCurrentStreakDays([STREAK], "2027-01-07")).toBe(3);
  });

  test("ignores a streak that a wrong system time put in the future", () => {
    expect(countCurrentStreakDays([STREAK], "2026-06-01")).toBe(0);
  });
});

test.each([
  [undefined, "noPractice"],
  [0, "belowGoal"],
  [299, "belowGoal"],
  [300, "goalReached"],
])("a day of %s seconds has the status %s", (durationSec, expected) => {
  expect(getDayStatus(durationSec)).toBe(expected);
});

test.each([
  [0, 0, "5 minutes today starts it"],
  [5, 180, "2 more minutes today makes it 6"],
  [5, 299, "1 more minute today makes it 6"],
  [6, 300, "Today’s 5 minutes are done"],
])("a streak of %i days with %i seconds today reads %j", (dayCount, durationSec, expected) => {
  expect(describeDailyGoal(dayCount, durationSec)).toBe(expected);
});
