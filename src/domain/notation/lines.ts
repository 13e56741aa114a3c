import type { BarRange, Pattern } from "../lesson/types";
import { sumBy } from "../math/sum";
import { type BarSigns, engraveOpening } from "./barSigns";
import type { EngravedBar } from "./engraveBar";
import type { Frame } from "./frame";
import { type BarLayout, getMinBarWidth, layoutBar } from "./layoutBar";

const MAX_BARS_PER_LINE = 4;

export type Line = { engravedBar: EngravedBar; signs: BarSigns }[];

/** A pattern with its bars engraved, and the loop that takes repeat signs. */
export type Score = Pick<Pattern, "bpm"> & { bars: EngravedBar[]; loop?: BarRange };

export function breakIntoLines({ bars, bpm, loop }: Score, barsPerLine: number): Line[] {
  const items = bars.map((engravedBar, index) => {
    const { number } = engravedBar.bar;
    const closingBarline = number === bars.length ? "final" : "single";
    const signs: BarSigns = {
      hasClef: index % barsPerLine === 0,
      hasTimeSignature: number === 1,
      hasNumber: true,
      tempoBpm: number === 1 ? bpm : undefined,
      hasRepeatStart: number === loop?.firstBar,
      endBarline: number === loop?.lastBar ? "repeat" : closingBarline,
    };
    return { engravedBar, signs };
  });
  return Array.from({ length: Math.ceil(bars.length / barsPerLine) }, (_, lineIndex) =>
    items.slice(lineIndex * barsPerLine, (lineIndex + 1) * barsPerLine),
  );
}

/** Returns the smallest width that holds any of `lines` with equally wide bars. */
export function getMinLineWidth(lines: Line[]): number {
  const lineWidths = lines.map((line) => {
    const musicWidths = line.map(
      (item) => getMinBarWidth(item.engravedBar, item.signs) - getOpeningWidth(item),
    );
    return sumBy(line, getOpeningWidth) + line.length * Math.max(...musicWidths);
  });
  return Math.max(...lineWidths);
}

/** Returns the most bars a line, from `minCount` to four, that fit `width`. */
export function getBarsPerLine(score: Score, width: number, minCount = 1): number {
  let count = Math.min(MAX_BARS_PER_LINE, score.bars.length);
  while (count > minCount && getMinLineWidth(breakIntoLines(score, count)) > width) count--;
  return count;
}

/** Gives each bar the same width for its notes. A line under `barsPerLine` bars ends early. */
export function layoutLine(
  line: Line,
  barsPerLine: number,
  width: number,
  frame: Frame,
): BarLayout[] {
  const openingWidth = sumBy(line, getOpeningWidth);
  const musicWidth = Math.max(
    (width - openingWidth) / barsPerLine,
    (getMinLineWidth([line]) - openingWidth) / line.length,
  );
  return line.map((item, index) =>
    layoutBar(item.engravedBar, {
      width: getOpeningWidth(item) + musicWidth,
      frame,
      signs: item.signs,
      isContinued: index < line.length - 1 && item.signs.endBarline === "single",
    }),
  );
}

function getOpeningWidth({ engravedBar, signs }: Line[number]): number {
  return engraveOpening(engravedBar.bar, signs).width;
}
