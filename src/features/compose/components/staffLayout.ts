import { listPageBars } from "@/domain/composition/grid";

// In points.
const MIN_BAR_WIDTH = 260;
const MAX_BAR_WIDTH = 720;
const MIN_LINE_HEIGHT = 120;
const MAX_LINE_HEIGHT = 180;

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
  const lineCount = Math.min(barCount, Math.max(1, Math.floor(area.height / MIN_LINE_HEIGHT)));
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
