import type { BarRange } from "@/domain/lesson/types";
import { engravePattern } from "@/domain/notation/engraveBar";
import { getFrame } from "@/domain/notation/frame";
import { getTickX } from "@/domain/notation/layoutBar";
import { parsePattern } from "@test/patterns";

import { type Arrangement, type ArrangementInput, getPlacement } from "../arrangement";
import { arrangeForPhone } from "../phoneArrangement";
import { arrangeForTablet } from "../tabletArrangement";

type Setup = { width: number; height: number; beat?: string; loop?: BarRange };

const BAR_COUNT = 16;
const TABLET = { width: 1146, height: 380 };

function createInput({ width, height, beat = "xx", loop }: Setup): ArrangementInput {
  const pattern = parsePattern(
    `hhClosed |${` ${beat}`.repeat(4)} |\n kick | x . x . |\n\n`.repeat(BAR_COUNT),
  );
  const bars = engravePattern(pattern, { hasCounting: true });
  return {
    score: { bars, bpm: pattern.bpm, loop },
    frame: getFrame(bars, { hasTimingStrip: true }),
    order: { range: loop ?? { firstBar: 1, lastBar: BAR_COUNT }, isLooping: loop !== undefined },
    width,
    height,
  };
}

/** Returns the placed systems at `position`, from those that were mounted for `barIndex`. */
function listPlacedSystems(
  arrangement: Arrangement,
  position: number,
  barIndex = Math.floor(position),
) {
  return arrangement.listSystems(barIndex).flatMap(({ bars, keyframes }) => {
    const placement = getPlacement(keyframes, position);
    return placement ? { ...placement, bars, barNumbers: bars.map(({ bar }) => bar.number) } : [];
  });
}

describe.each([
  { name: "a small phone", width: 286, height: 220 },
  { name: "a phone with pads", width: 356, height: 320 },
  { name: "a phone with a kit", width: 356, height: 540 },
  { name: "a phone in landscape with pads", width: 740, height: 160 },
  { name: "a phone in landscape with a kit", width: 740, height: 270 },
])("$name", (size) => {
  const arrangement = arrangeForPhone(createInput(size), true);

  function isNoteVisible(position: number, barNumber: number, tick: number): boolean {
    return listPlacedSystems(arrangement, position).some(
      ({ bars: [layout], x, y, zoom, height }) => {
        if (layout?.bar.number !== barNumber) return false;
        const noteX = x + zoom * arrangement.scale * getTickX(layout, tick);
        return (
          noteX > 0 && noteX < size.width && y >= 0 && Math.floor(y + zoom * height) <= size.height
        );
      },
    );
  }

  test("shows the whole current bar", () => {
    expect([isNoteVisible(2.5, 3, 0), isNoteVisible(2.5, 3, 1919)]).toEqual([true, true]);
  });

  test("shows at least the first beat of the next bar in advance", () => {
    expect([isNoteVisible(2, 4, 0), isNoteVisible(2, 4, 360)]).toEqual([true, true]);
  });

  test("still shows the last note of the previous bar", () => {
    expect(isNoteVisible(2.5, 2, 1680)).toBe(true);
  });
});

describe("a phone", () => {
  const size = { width: 356, height: 320 };

  test("shows the loop's first bar after its last", () => {
    const arrangement = arrangeForPhone(
      createInput({ ...size, loop: { firstBar: 3, lastBar: 5 } }),
      true,
    );

    expect(listPlacedSystems(arrangement, 2).flatMap(({ barNumbers }) => barNumbers)).toEqual([
      4, 5, 3,
    ]);
  });

  test.each([3, 4, 5])(
    "shows a separate pass in each slot of a loop from bar 3 to %i",
    (lastBar) => {
      const arrangement = arrangeForPhone(
        createInput({ ...size, loop: { firstBar: 3, lastBar } }),
        true,
      );

      const [previous, current, next] = arrangement.listSystems(7);

      expect([previous, current, next].map((system) => system?.playheadIndex)).toEqual([6, 7, 8]);
    },
  );

  test("crosses a barline with the systems that are already mounted", () => {
    const arrangement = arrangeForPhone(createInput(size), true);

    expect(listPlacedSystems(arrangement, 3.1, 2)).toEqual(listPlacedSystems(arrangement, 3.1));
  });

  test("gives a low area to one bar before a run", () => {
    const arrangement = arrangeForPhone(createInput({ ...size, height: 170 }), false);

    expect(listPlacedSystems(arrangement, 0)).toHaveLength(1);
  });
});

describe("a tablet", () => {
  function listVisibleLines(arrangement: Arrangement, position: number): number[][] {
    return listPlacedSystems(arrangement, position)
      .filter(({ y, height }) => y >= 0 && y + height <= TABLET.height)
      .sort((first, second) => first.y - second.y)
      .map(({ barNumbers }) => barNumbers);
  }

  test.each([
    { beat: "xx", width: 1146, expected: [1, 2, 3, 4] },
    { beat: "xxxx", width: 1146, expected: [1, 2, 3] },
    { beat: "xxxx", width: 786, expected: [1, 2] },
  ])(
    "fits bars $expected of $beat beats on a line of $width points",
    ({ beat, width, expected }) => {
      const arrangement = arrangeForTablet(createInput({ ...TABLET, width, beat }));

      expect(listVisibleLines(arrangement, 0)[0]).toEqual(expected);
    },
  );

  test("shows the next line below the one being read", () => {
    expect(listVisibleLines(arrangeForTablet(createInput(TABLET)), 5)).toEqual([
      [5, 6, 7, 8],
      [9, 10, 11, 12],
    ]);
  });

  test("keeps a finished line in view just after its last note", () => {
    expect(listVisibleLines(arrangeForTablet(createInput(TABLET)), 4.15)[0]).toEqual([1, 2, 3, 4]);
  });

  test("never moves a line by more than 5 points in a hundredth of a bar", () => {
    const arrangement = arrangeForTablet(createInput(TABLET));
    const getLineY = (position: number) =>
      listPlacedSystems(arrangement, position).find(({ barNumbers }) => barNumbers.includes(9))
        ?.y ?? NaN;

    const steps = Array.from({ length: 800 }, (_, index) => 5 + index / 100);
    const distances = steps.map((position) =>
      Math.abs(getLineY(position + 0.01) - getLineY(position)),
    );

    expect(Math.max(...distances)).toBeLessThan(5);
  });

  test("stays still through a loop whose lines all fit", () => {
    const arrangement = arrangeForTablet(
      createInput({ ...TABLET, loop: { firstBar: 8, lastBar: 9 } }),
    );

    for (const position of [0, 1.6, 2.6, 101.6]) {
      expect(listVisibleLines(arrangement, position).flat()).toEqual([5, 6, 7, 8, 9, 10, 11, 12]);
    }
  });

  test("shows a long loop's first line below its last", () => {
    const arrangement = arrangeForTablet(
      createInput({ ...TABLET, loop: { firstBar: 2, lastBar: 11 } }),
    );

    expect(listVisibleLines(arrangement, 9)).toEqual([
      [9, 10, 11, 12],
      [1, 2, 3, 4],
    ]);
  });

  test.each([
    { position: 0, x: 450, y: 50, expected: 2 },
    { position: 0, x: 1000, y: 300, expected: 8 },
    { position: 0, x: -20, y: 900, expected: 5 },
    { position: 6, x: 450, y: 50, expected: 6 },
  ])("finds bar $expected at ($x, $y) at position $position", ({ position, x, y, expected }) => {
    expect(arrangeForTablet(createInput(TABLET)).findBarAt(position, x, y)).toBe(expected);
  });
});
