import { formatOffsetChange, gradeMeanOffset } from "../timing";

test.each([
  [-14.4, "perfect"],
  [-14.6, "early"],
  [15, "late"],
])("a mean offset of %d ms is %s", (meanOffsetMs, expected) => {
  expect(gradeMeanOffset(meanOffsetMs)).toBe(expected);
});

test.each([
  [-30, -21, "9 ms tighter"],
  [-4, 10, "6 ms looser"],
  [7.2, 6.9, "No change"],
  [-20, 20, "Was early"],
])("a move from %d to %d ms reads %j", (previousOffsetMs, offsetMs, expected) => {
  expect(formatOffsetChange(offsetMs, previousOffsetMs)).toBe(expected);
});
