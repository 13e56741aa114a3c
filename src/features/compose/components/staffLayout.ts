import { listPageBars } from "@/domain/composition/grid";
import { clamp } from "@/domain/math/clamp";
import type { Bar } from "@/domain/notation/bars";
import { engraveBar } from "@/domain/notation/engraveBar";
import { fitBar, type FitOptions } from "@/domain/notation/fitBar";
import { getBounds } from "@/domain/notation/shapes";

// In points.
const MIN_BAR_WIDTH = 260;
const MAX_BAR_WIDTH = 720;
const MIN_LINE_HEIGHT = 120;
const MAX_LINE_HEIGHT = 180;

/** In staff spaces. Holds accented cymbals and a kick, so that most edits do not move the staff. */
const MUSIC_RANGE = { top: -6.6, bottom: 6.75 };

type StaffLayout = {
  /** The bar numbers of each line. */
  lines: number[][];
  barWidth: number;
  lineHeight: number;
};

/** Fills `area` with `currentBar` and as many of its neighbors as fit. */
export function layoutStaff(
  currentBar: number,
  barCount: number,
  area: { width: number; height: number },
): StaffLayout {
  const lineCount = clamp(Math.floor(area.height / MIN_LINE_HEIGHT), 1, barCount);
  const maxBarsPerLine = Math.max(1, Math.floor(area.width / MIN_BAR_WIDTH));
  const barsPerLine = Math.min(maxBarsPerLine, Math.ceil(barCount / lineCount));
  const firstBars = listPageBars(currentBar, lineCount * barsPerLine, barCount).filter(
    (_, index) => index % barsPerLine === 0,
  );
  return {
    lines: firstBars.map((firstBar) => listPageBars(firstBar, barsPerLine, barCount)),
    barWidth: Math.min(MAX_BAR_WIDTH, area.width / barsPerLine),
    lineHeight: Math.min(MAX_LINE_HEIGHT, area.height / lineCount),
  };
}

/**
 * Returns options with which every bar of a line has the same scale and vertical position, so that
 * their staff lines join. The first of `bars` has the clef.
 */
export function getLineFitOptions(bars: Bar[], barWidth: number, lineHeight: number): FitOptions {
  const { top, bottom } = getBounds(bars.flatMap((bar) => engraveBar(bar, {}).music));
  const minMusicRange = {
    top: Math.min(top, MUSIC_RANGE.top),
    bottom: Math.max(bottom, MUSIC_RANGE.bottom),
  };
  const options = { width: barWidth, height: lineHeight, minMusicRange };
  const fittedHeights = bars.map((bar, index) => {
    const { layout, scale } = fitBar(bar, { ...options, hasClef: index === 0 });
    return layout.frame.height * scale;
  });
  return { ...options, height: Math.min(...fittedHeights) };
}
