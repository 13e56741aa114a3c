import { formatDuration } from "../duration";

test.each([
  [0, "0 min"],
  [23, "23 sec"],
  [299, "4 min"],
  [3840, "64 min"],
])("%i seconds read %j", (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});
