import { BLANK_CONTENT } from "../draft";
import { changeFormat, clearBar, copyBar, cycleCell, setCellVoice } from "../edits";
import type { GridPosition } from "../grid";
import type { CompositionContent } from "../types";

const SNARE: GridPosition = { row: ["snare", "rimshot", "crossStick"], step: 4 };

/** Two bars of sixteenths in 4/4, with a kick on each of `steps`. */
function createKicks(...steps: number[]): CompositionContent {
  const cells = steps.map((step) => ({ step, voice: "kick" as const, accent: false }));
  return { ...BLANK_CONTENT, bars: 2, cells };
}

function listSteps({ cells }: CompositionContent): number[] {
  return cells.map(({ step }) => step);
}

describe("cells", () => {
  test("an accent keeps the picked voice", () => {
    const content = cycleCell(setCellVoice(BLANK_CONTENT, SNARE, "rimshot"), SNARE);

    expect(content.cells).toEqual([{ step: 4, voice: "rimshot", accent: true }]);
  });

  test("a picked voice replaces the row's note and keeps its accent", () => {
    const accented = cycleCell(cycleCell(BLANK_CONTENT, SNARE), SNARE);

    expect(setCellVoice(accented, SNARE, "crossStick").cells).toEqual([
      { step: 4, voice: "crossStick", accent: true },
    ]);
  });

  test("an open hi-hat replaces a closed one on its step", () => {
    const closed = cycleCell(BLANK_CONTENT, { row: ["hhClosed"], step: 0 });

    expect(cycleCell(closed, { row: ["hhOpen"], step: 0 }).cells).toEqual([
      { step: 0, voice: "hhOpen", accent: false },
    ]);
  });

  test("other rows can share a step", () => {
    expect(listSteps(cycleCell(createKicks(4), SNARE))).toEqual([4, 4]);
  });
});

describe("bars", () => {
  test("a copy replaces the notes of its target", () => {
    expect(listSteps(copyBar(createKicks(0, 6, 20), 1, 2))).toEqual([0, 6, 16, 22]);
  });

  test("a copy after the last bar adds a bar", () => {
    expect(copyBar(createKicks(17), 2, 3)).toMatchObject({
      bars: 3,
      cells: [{ step: 17 }, { step: 33 }],
    });
  });

  test("clearing a bar leaves the others", () => {
    expect(listSteps(clearBar(createKicks(0, 15, 16), 1))).toEqual([16]);
  });
});

describe("changeFormat", () => {
  test.each([
    [{ resolution: "eighth" }, [0, 1, 6, 10]],
    [{ resolution: "triplet" }, [0, 9, 15]],
    [{ timeSig: "3/4" }, [0, 1, 2, 16]],
    [{ timeSig: "6/8" }, [0, 1, 2, 16]],
    [{ bars: 1 }, [0, 1, 2, 12]],
    [{ bars: 8 }, [0, 1, 2, 12, 20]],
  ] as const)("%j keeps the notes whose bar and tick still exist", (changes, expectedSteps) => {
    expect(listSteps(changeFormat(createKicks(0, 1, 2, 12, 20), changes))).toEqual(expectedSteps);
  });

  test("a triplet grid becomes eighths in 6/8", () => {
    const triplets = changeFormat(BLANK_CONTENT, { resolution: "triplet" });

    expect(changeFormat(triplets, { timeSig: "6/8" }).resolution).toBe("eighth");
  });
});
