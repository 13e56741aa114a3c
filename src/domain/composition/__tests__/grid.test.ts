import { DRUM_VOICES } from "../../lesson/voices";
import { getBarsPerPage, getCount, getStepsPerBar, GRID_ROWS, listPageBars } from "../grid";

test("each of the 13 voices is in exactly one row", () => {
  expect(GRID_ROWS.flat().sort()).toEqual([...DRUM_VOICES].sort());
});

test.each([
  ["4/4", "eighth", "1 & 2 & 3 & 4 &"],
  ["3/4", "sixteenth", "1 e & a 2 e & a 3 e & a"],
  ["3/4", "triplet", "1 trip let 2 trip let 3 trip let"],
  ["6/8", "eighth", "1 2 3 4 5 6"],
  ["6/8", "sixteenth", "1 & 2 & 3 & 4 & 5 & 6 &"],
] as const)("a bar of %s at %s resolution is counted %s", (timeSig, resolution, expected) => {
  const format = { timeSig, resolution };
  const counts = Array.from({ length: getStepsPerBar(format) }, (_, step) =>
    getCount(format, step),
  );

  expect(counts.map(({ number, syllable }) => syllable ?? number).join(" ")).toBe(expected);
});

test.each([
  ["sixteenth", 16, 1],
  ["triplet", 32, 2],
  ["eighth", 32, 4],
] as const)(
  "at %s resolution, a page of %d steps holds %d whole bars",
  (resolution, stepCount, expected) => {
    expect(getBarsPerPage({ timeSig: "4/4", resolution }, stepCount)).toBe(expected);
  },
);

test("the last page ends at the last bar", () => {
  expect(listPageBars(6, 4, 7)).toEqual([5, 6, 7]);
});
