import { parsePattern } from "@test/patterns";

import { getDrillRange, getDrillTempoPct, isolateVoice } from "../drills";

const FILL_LESSON = parsePattern(`
  hhClosed | xx xx xx x. | xx xx xx .    | xx xx xx .    |
  hhOpen   | .  .  .  .x | .  .  .  .    | .  .  .  .    |
  snare    | .  x  .  x  | .  x  .  xxxx | .  x  .  xxxx |
  kick     | x  .  x  .  | x  .  x  .    | x  .  x  .    |`);

const SNARE_EXERCISE = parsePattern("snare | xx xx xx xx | xx xx xx xx | xx xx xx xx | x . . . |");

test("a groove bar is drilled alone", () => {
  expect(getDrillRange(FILL_LESSON, 1)).toEqual({ firstBar: 1, lastBar: 1 });
});

test("a fill is drilled with the bar that it lands in", () => {
  expect(getDrillRange(FILL_LESSON, 2)).toEqual({ firstBar: 2, lastBar: 3 });
});

test("a fill in the last bar has no landing", () => {
  expect(getDrillRange(FILL_LESSON, 3)).toEqual({ firstBar: 3, lastBar: 3 });
});

test("a bar of a snare exercise is not a fill", () => {
  expect(getDrillRange(SNARE_EXERCISE, 2)).toEqual({ firstBar: 2, lastBar: 2 });
});

test.each([3, 4])("bar %d of a two-bar figure is drilled with its other half", (bar) => {
  expect(getDrillRange({ ...SNARE_EXERCISE, phraseBars: 2 }, bar)).toEqual({
    firstBar: 3,
    lastBar: 4,
  });
});

test("a drill is slower than the run, down to the slowest tempo", () => {
  expect([100, 75, 45].map(getDrillTempoPct)).toEqual([70, 65, 40]);
});

test("an isolated open hi-hat keeps the closed notes around it", () => {
  expect(isolateVoice(FILL_LESSON, { firstBar: 1, lastBar: 1 }, "hhOpen")).toEqual([
    "hhClosed",
    "hhOpen",
  ]);
});

test("the only voice of a lesson needs no isolation", () => {
  expect(isolateVoice(SNARE_EXERCISE, { firstBar: 1, lastBar: 1 }, "snare")).toBeUndefined();
});
