import { listTrendWeeks, type WeekTotals } from "../weeks";

const TODAY = "2027-01-09";

const RECENT_WEEKS: WeekTotals[] = [
  {
    weekStart: "2027-01-04",
    profile: "easy",
    durationSec: 60,
    noteCount: 30,
    accuracySum: 30 * 100,
  },
  {
    weekStart: "2027-01-04",
    profile: "standard",
    durationSec: 20,
    noteCount: 10,
    accuracySum: 10 * 60,
  },
];

const HISTORY = { firstDate: "2025-01-01", recentWeeks: RECENT_WEEKS };

test("weights a week's accuracy by expected notes", () => {
  expect(listTrendWeeks(HISTORY, TODAY, "all").at(-1)).toEqual({
    weekStart: "2027-01-04",
    durationSec: 80,
    accuracy: 90,
  });
});

test("filters by profile", () => {
  expect(listTrendWeeks(HISTORY, TODAY, "standard").at(-1)?.accuracy).toBe(60);
});

test("gives a week without practice no accuracy", () => {
  expect(listTrendWeeks(HISTORY, TODAY, "all").at(-2)).toEqual({
    weekStart: "2026-12-28",
    durationSec: 0,
    accuracy: null,
  });
});

test.each([
  ["2027-01-09", 6],
  ["2026-11-22", 8],
  ["2020-01-01", 12],
])("a history from %s shows %i weeks", (firstDate, weekCount) => {
  expect(listTrendWeeks({ ...HISTORY, firstDate }, TODAY, "all")).toHaveLength(weekCount);
});
