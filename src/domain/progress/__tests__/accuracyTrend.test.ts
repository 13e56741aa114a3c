import { getAccuracyAxis, getLatestAccuracy, listPractisedRanges } from "../accuracyTrend";
import { shiftDate } from "../dates";
import type { WeekSummary } from "../weeks";

function createWeeks(accuracies: (number | null)[]): WeekSummary[] {
  return accuracies.map((accuracy, weeks) => ({
    weekStart: shiftDate("2027-01-04", { weeks }),
    durationSec: 60,
    accuracy,
  }));
}

describe("getLatestAccuracy", () => {
  test("compares the last two practised weeks across gaps", () => {
    expect(getLatestAccuracy(createWeeks([50, 83, null, 87, null]))).toEqual({
      accuracy: 87,
      change: 4,
    });
  });

  test("takes the change between the rounded-down values", () => {
    expect(getLatestAccuracy(createWeeks([70.1, 69.9]))).toEqual({ accuracy: 69, change: -1 });
  });

  test("has no change after one practised week", () => {
    expect(getLatestAccuracy(createWeeks([null, 0]))).toEqual({ accuracy: 0, change: null });
  });

  test("is null without a practised week", () => {
    expect(getLatestAccuracy(createWeeks([null, null]))).toBeNull();
  });
});

test.each([
  [[62, null, 87], { min: 60, max: 90 }],
  [[60, 80], { min: 50, max: 90 }],
  [[84], { min: 70, max: 90 }],
  [[100], { min: 80, max: 100 }],
  [[0], { min: 0, max: 20 }],
])("the axis of %j is %j", (accuracies, expected) => {
  expect(getAccuracyAxis(createWeeks(accuracies))).toEqual(expected);
});

test("a week without practice splits the line, and a week at 0% does not", () => {
  expect(listPractisedRanges(createWeeks([null, 70, 0, null, 80]))).toEqual([
    { startIndex: 1, endIndex: 2 },
    { startIndex: 4, endIndex: 4 },
  ]);
});
