import { splitIntoBars } from "@/domain/notation/bars";
import { fitBar } from "@/domain/notation/fitBar";
import { parsePattern } from "@test/patterns";

import { getLineFitOptions, layoutStaff } from "../components/staffLayout";
import { layoutGrid, splitIntoLines } from "../grid/gridLayout";

const SIXTEENTHS = { timeSig: "4/4", resolution: "sixteenth" } as const;

test("columns keep their minimum width in a narrow viewport", () => {
  const layout = layoutGrid(SIXTEENTHS, [1], { viewportWidth: 280, minColumnWidth: 44 });

  expect(layout.columnWidth).toBe(44);
});

test("a page fills a wide viewport exactly", () => {
  const layout = layoutGrid(SIXTEENTHS, [3, 4], { viewportWidth: 1020, minColumnWidth: 26 });

  expect(layout.width).toBeCloseTo(1020);
});

test("a gap separates two beats", () => {
  const { columns } = layoutGrid(SIXTEENTHS, [1], { viewportWidth: 0, minColumnWidth: 10 });

  expect(columns.slice(2, 6).map(({ left }) => left)).toEqual([20, 30, 44, 54]);
});

test("a wrapped page divides its bars evenly", () => {
  const format = { timeSig: "3/4", resolution: "eighth" } as const;

  expect(splitIntoLines(format, [1, 2, 3, 4], 18)).toEqual([
    [1, 2],
    [3, 4],
  ]);
});

test.each([
  ["a phone", { width: 330, height: 90 }, [[6]]],
  ["a tablet", { width: 1100, height: 120 }, [[5, 6, 7]]],
  ["an upright tablet", { width: 740, height: 260 }, [[5, 6], [7]]],
])("the staff of %s shows bar 6 of 7 with the neighbors that fit", (_device, area, expected) => {
  expect(layoutStaff(6, 7, area).lines).toEqual(expected);
});

test("the staff lines of a dense, tall bar join those of an empty bar", () => {
  const bars = splitIntoBars(parsePattern("hhPedal | XXXX XXXX XXXX XXXX | |"));
  const options = getLineFitOptions(bars, 200, 160);

  const [dense, empty] = bars.map((bar, index) =>
    fitBar(bar, { ...options, hasClef: index === 0 }),
  );

  expect(empty).toMatchObject({
    scale: expect.closeTo(Number(dense?.scale)),
    layout: { frame: dense?.layout.frame },
  });
});
