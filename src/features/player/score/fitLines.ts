import {
  breakIntoLines,
  getBarsPerLine,
  getMinLineWidth,
  layoutLine,
} from "@/domain/notation/lines";

import type { ArrangementInput } from "./arrangement";

const MIN_LINE_GAP = 10;
const MIN_BARS_PER_LINE = 2;
const MIN_ROW_COUNT = 2;

// Points per staff space.
const MIN_LEGIBLE_SCALE = 9.5;
const MAX_SCALE = 16;

/** Chooses the bars per line, the scale and the count of visible rows, and lays the lines out. */
export function fitLines({ score, frame, width, height }: ArrangementInput) {
  const getScaleByHeight = (rowCount: number) => (height / rowCount - MIN_LINE_GAP) / frame.height;

  // Without the loop's repeat signs, so that choosing a loop never moves a bar to another line.
  const legibleWidth = width / Math.min(MIN_LEGIBLE_SCALE, getScaleByHeight(MIN_ROW_COUNT));
  const barsPerLine = getBarsPerLine(
    { ...score, loop: undefined },
    legibleWidth,
    MIN_BARS_PER_LINE,
  );
  const lines = breakIntoLines(score, barsPerLine);

  let rowCount = Math.min(MIN_ROW_COUNT, lines.length);
  while (rowCount < lines.length && getScaleByHeight(rowCount + 1) >= MIN_LEGIBLE_SCALE) rowCount++;

  const scale = Math.min(MAX_SCALE, width / getMinLineWidth(lines), getScaleByHeight(rowCount));
  const layouts = lines.map((line) => layoutLine(line, barsPerLine, width / scale, frame));
  return { lines: layouts, barsPerLine, scale, rowCount };
}
