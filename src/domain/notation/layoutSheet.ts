import type { Pattern } from "../lesson/types";
import { type CaptionOptions, engravePattern } from "./engraveBar";
import { getFrame } from "./frame";
import type { BarLayout } from "./layoutBar";
import { breakIntoLines, getBarsPerLine, getMinLineWidth, layoutLine } from "./lines";

// Points per staff space. A sheet is held in the hand, so it can be as small as a printed part.
const MIN_LEGIBLE_SCALE = 6;
const MAX_SCALE = 9;

/** Lays a whole pattern out in lines of `width` points. `scale` is in points per staff space. */
export function layoutSheet(
  pattern: Pattern,
  width: number,
  captions: CaptionOptions,
): { lines: BarLayout[][]; scale: number } {
  const score = { bpm: pattern.bpm, bars: engravePattern(pattern, captions) };
  const barsPerLine = getBarsPerLine(score, width / MIN_LEGIBLE_SCALE);
  const lines = breakIntoLines(score, barsPerLine);
  const scale = Math.min(MAX_SCALE, width / getMinLineWidth(lines));
  const layouts = lines.map((line) => {
    const frame = getFrame(line.map(({ engravedBar }) => engravedBar));
    return layoutLine(line, barsPerLine, width / scale, frame);
  });
  return { lines: layouts, scale };
}
