import { Settings } from "luxon";

import { formatWeek, getLocalDate, getWeekStart, listMonthRows, shiftDate } from "../dates";

afterEach(() => {
  Settings.defaultZone = "system";
});

describe("getLocalDate", () => {
  test.each([
    ["Europe/London", "2027-01-09T23:59:59Z", "2027-01-09"],
    ["Europe/London", "2027-01-10T00:00:00Z", "2027-01-10"],
    ["Europe/London", "2027-03-28T23:00:00Z", "2027-03-29"],
    ["America/Los_Angeles", "2027-01-10T03:00:00Z", "2027-01-09"],
    ["Asia/Kolkata", "2027-01-09T18:30:00Z", "2027-01-10"],
  ])("in %s, %s is on %s", (zone, instant, expected) => {
    Settings.defaultZone = zone;
    expect(getLocalDate(Date.parse(instant))).toBe(expected);
  });
});

describe("shiftDate", () => {
  test.each([
    ["a 23-hour day", "Europe/London", "2027-03-28", "2027-03-29"],
    ["a 25-hour day", "Europe/London", "2026-10-25", "2026-10-26"],
    ["a day without a midnight", "America/Santiago", "2026-09-06", "2026-09-07"],
    ["a leap day", "UTC", "2028-02-29", "2028-03-01"],
  ])("steps over %s", (_description, zone, date, expected) => {
    Settings.defaultZone = zone;
    expect(shiftDate(date, { days: 1 })).toBe(expected);
  });

  test("rejects a date that does not exist", () => {
    expect(() => shiftDate("2027-02-30", { days: 1 })).toThrow("Invalid date");
  });
});

test.each([
  ["2027-01-04", "2027-01-04"],
  ["2027-01-10", "2027-01-04"],
  ["2027-01-03", "2026-12-28"],
])("the week of %s starts on Monday %s", (date, expected) => {
  expect(getWeekStart(date)).toBe(expected);
});

describe("listMonthRows", () => {
  test("leaves the cells of other months empty", () => {
    expect(listMonthRows("2027-01-01")[0]).toEqual([
      null,
      null,
      null,
      null,
      "2027-01-01",
      "2027-01-02",
      "2027-01-03",
    ]);
  });

  test.each([
    ["2027-02-01", 4],
    ["2027-01-01", 5],
    ["2026-11-01", 6],
  ])("gives the month of %s %i rows", (monthStart, rowCount) => {
    expect(listMonthRows(monthStart)).toHaveLength(rowCount);
  });
});

test.each([
  ["2027-01-04", "this week"],
  ["2026-12-28", "last week"],
  ["2026-12-21", "the week of 21 Dec"],
])("formatWeek names %s as %s", (weekStart, expected) => {
  expect(formatWeek(weekStart, "2027-01-09")).toBe(expected);
});
