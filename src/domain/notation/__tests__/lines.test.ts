import { listGlyphNames, listShapes } from "@test/engraving";
import { parsePattern } from "@test/patterns";

import type { BarRange, Pattern } from "../../lesson/types";
import { getBar } from "../bars";
import { engravePattern } from "../engraveBar";
import { getFrame } from "../frame";
import { type BarLayout, getTickX } from "../layoutBar";
import { layoutSheet } from "../layoutSheet";
import { breakIntoLines, layoutLine } from "../lines";
import type { ShapeKind } from "../shapes";

const LINE_WIDTH = 80;
const FIVE_BARS = parsePattern(`snare |${" x x x x |".repeat(5)}`);

function layoutInPairs(pattern: Pattern, loop?: BarRange): BarLayout[] {
  const bars = engravePattern(pattern, {});
  return breakIntoLines({ bars, bpm: pattern.bpm, loop }, 2).flatMap((line) =>
    layoutLine(line, 2, LINE_WIDTH, getFrame(bars)),
  );
}

function listBarsWith(kind: ShapeKind, layouts: BarLayout[]): number[] {
  return layouts
    .filter((layout) => listShapes(layout, kind).length > 0)
    .map(({ bar }) => bar.number);
}

test("every line opens with a clef", () => {
  expect(listBarsWith("clef", layoutInPairs(FIVE_BARS))).toEqual([1, 3, 5]);
});

test.each(["timeSignature", "tempo"] as const)("only bar 1 has the %s", (kind) => {
  expect(listBarsWith(kind, layoutInPairs(FIVE_BARS))).toEqual([1]);
});

test("every later bar has its number", () => {
  expect(layoutInPairs(FIVE_BARS).flatMap((layout) => listGlyphNames(layout, "barNumber"))).toEqual(
    ["2", "3", "4", "5"],
  );
});

test("the tempo of 6/8 counts dotted quarters", () => {
  const layout = getBar(layoutInPairs(parsePattern("snare | x x |", "6/8")), 1);

  expect(listGlyphNames(layout, "tempo").join(" ")).toBe(
    "metNoteQuarterUp metAugmentationDot = 1 2 5",
  );
});

test("the last bar ends with a final barline", () => {
  expect(layoutInPairs(FIVE_BARS).map((layout) => listShapes(layout, "barline").length)).toEqual([
    1, 1, 1, 1, 2,
  ]);
});

test("a loop has repeat signs in its first and last bars", () => {
  expect(listBarsWith("repeatDot", layoutInPairs(FIVE_BARS, { firstBar: 2, lastBar: 4 }))).toEqual([
    2, 4,
  ]);
});

test("the bars of a full line fill its width", () => {
  const layouts = layoutInPairs(FIVE_BARS);

  expect(getBar(layouts, 1).width + getBar(layouts, 2).width).toBeCloseTo(LINE_WIDTH);
});

test("time runs on evenly across a barline within a line", () => {
  const layouts = layoutInPairs(FIVE_BARS);
  const first = getBar(layouts, 1);

  expect(getTickX(first, 1920)).toBeCloseTo(first.width + getBar(layouts, 2).downbeatX);
});

test.each([
  { beat: "x", width: 2000, expected: 4 },
  { beat: "x", width: 320, expected: 2 },
  { beat: "xxxx", width: 320, expected: 1 },
])(
  "a sheet of $beat beats has $expected bars a line at $width points",
  ({ beat, width, expected }) => {
    const pattern = parsePattern(`snare |${` ${beat} ${beat} ${beat} ${beat} |`.repeat(8)}`);

    expect(layoutSheet(pattern, width, {}).lines[0]).toHaveLength(expected);
  },
);
