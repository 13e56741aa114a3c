import { countBars, getBarNumber } from "@/domain/run/timeline";

import type { PlayOrder } from "./arrangement";

/** One traversal of a line by the cursor. */
type LinePass = {
  startPosition: number;
  /** The row of the column that is being read. */
  rowIndex: number;
  /** The row that scrolls to the top of the view during the pass. */
  topRowIndex: number;
};

/**
 * Models the lines as a column of rows, of which `visibleRowCount` are in view. When the played
 * lines all fit, the column is the score and stays still. Otherwise it is the lines in playing
 * order, without end on a loop, so that the next line is always below.
 */
export function createLineColumn(
  { range, isLooping }: PlayOrder,
  barsPerLine: number,
  visibleRowCount: number,
) {
  const getLineOfBar = (bar: number) => Math.floor((bar - 1) / barsPerLine);
  const firstLineIndex = getLineOfBar(range.firstBar);
  const lineCount = getLineOfBar(range.lastBar) - firstLineIndex + 1;
  const isScrolling = lineCount > visibleRowCount;
  const passCount = isLooping ? Infinity : lineCount;

  function getPass(passIndex: number): LinePass {
    const lineIndex = firstLineIndex + (passIndex % lineCount);
    const repetitionStart = Math.floor(passIndex / lineCount) * countBars(range);
    const startPosition =
      repetitionStart + Math.max(0, lineIndex * barsPerLine + 1 - range.firstBar);
    return isScrolling
      ? {
          startPosition,
          rowIndex: passIndex,
          topRowIndex: Math.min(passIndex, passCount - visibleRowCount),
        }
      : {
          startPosition,
          rowIndex: lineIndex,
          topRowIndex: Math.max(0, firstLineIndex + lineCount - visibleRowCount),
        };
  }

  /** At either end of a run, the missing neighbour is `current` again. */
  function getPasses(barIndex: number): Record<"previous" | "current" | "next", LinePass> {
    const repetitionIndex = Math.floor(barIndex / countBars(range));
    const passIndex =
      repetitionIndex * lineCount + getLineOfBar(getBarNumber(range, barIndex)) - firstLineIndex;
    return {
      previous: getPass(Math.max(0, passIndex - 1)),
      current: getPass(passIndex),
      next: getPass(Math.min(passCount - 1, passIndex + 1)),
    };
  }

  function getLineIndex(rowIndex: number): number {
    return isScrolling ? firstLineIndex + (rowIndex % lineCount) : rowIndex;
  }

  return { getPasses, getLineIndex };
}
