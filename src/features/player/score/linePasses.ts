import { countBars, getBarNumber } from "@/domain/run/timeline";

import type { PlayOrder } from "./arrangement";

/** One traversal of a line by the cursor. A loop passes over its lines again and again. */
export type LinePass = { lineIndex: number; startPosition: number; endPosition: number };

export type LinePasses = ReturnType<typeof createLinePasses>;

/** Numbers the passes of `order` from 0, over lines of `barsPerLine` bars. */
export function createLinePasses({ range, isLooping }: PlayOrder, barsPerLine: number) {
  const getLineIndex = (bar: number) => Math.floor((bar - 1) / barsPerLine);
  const firstLineIndex = getLineIndex(range.firstBar);
  const lineCount = getLineIndex(range.lastBar) - firstLineIndex + 1;

  function getPassIndex(barIndex: number): number {
    const repetitionIndex = Math.floor(barIndex / countBars(range));
    return (
      repetitionIndex * lineCount + getLineIndex(getBarNumber(range, barIndex)) - firstLineIndex
    );
  }

  /** Returns null before the first pass, and after the last one of a run that does not loop. */
  function findPass(passIndex: number): LinePass | null {
    if (passIndex < 0 || (!isLooping && passIndex >= lineCount)) return null;
    const lineIndex = firstLineIndex + (passIndex % lineCount);
    const repetitionStart = Math.floor(passIndex / lineCount) * countBars(range);
    const lineStart = lineIndex * barsPerLine + 1 - range.firstBar;
    return {
      lineIndex,
      startPosition: repetitionStart + Math.max(0, lineStart),
      endPosition: repetitionStart + Math.min(countBars(range), lineStart + barsPerLine),
    };
  }

  return { firstLineIndex, lineCount, getPassIndex, findPass };
}
