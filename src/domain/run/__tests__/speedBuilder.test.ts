import { advanceSpeedBuilder, clampStartTempo } from "../speedBuilder";

const START_TEMPO_PCT = 60;

function getTempoAfter(accuracies: number[], tempoPct = 70) {
  return accuracies.reduce(
    (state, accuracy) => advanceSpeedBuilder(state, accuracy, START_TEMPO_PCT),
    {
      tempoPct,
      goodRepetitionCount: 0,
    },
  ).tempoPct;
}

test("two consecutive repetitions at 90% add 5 points of tempo", () => {
  expect(getTempoAfter([90, 90])).toBe(75);
});

test("a repetition under 90% resets the count", () => {
  expect(getTempoAfter([100, 89.9, 100])).toBe(70);
});

test("a tempo change resets the count", () => {
  expect(getTempoAfter([100, 100, 100])).toBe(75);
});

test("a repetition under 60% removes 5 points, and one at 60% does not", () => {
  expect(getTempoAfter([59.9])).toBe(65);
  expect(getTempoAfter([60])).toBe(70);
});

test("the tempo does not fall below the starting tempo", () => {
  expect(getTempoAfter([0, 0, 0])).toBe(START_TEMPO_PCT);
});

test("the tempo does not rise above 100%", () => {
  expect(getTempoAfter([100, 100, 100, 100], 95)).toBe(100);
});

test("the starting tempo lies between 50% and 90%", () => {
  expect([40, 75, 100].map(clampStartTempo)).toEqual([50, 75, 90]);
});
