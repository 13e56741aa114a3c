import { gradeOffset } from "../profiles";

test.each([
  ["easy", 50],
  ["standard", 30],
  ["expert", 18],
] as const)("%s grades up to %d ms on either side as perfect", (profile, limitMs) => {
  const offsetsMs = [-limitMs - 0.001, -limitMs, limitMs, limitMs + 0.001];

  const grades = offsetsMs.map((offsetMs) => gradeOffset(offsetMs, profile));

  expect(grades).toEqual(["early", "perfect", "perfect", "late"]);
});
