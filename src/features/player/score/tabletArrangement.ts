import { getBar } from "@/domain/notation/bars";
import {
  breakIntoLines,
  getBarsPerLine,
  getMinLineWidth,
  layoutLine,
} from "@/domain/notation/lines";
import { getBarNumber } from "@/domain/run/timeline";

import {
  type Arrangement,
  type ArrangementInput,
  getSettledPlacement,
  INACTIVE_OPACITY,
  type Placement,
  type System,
} from "./arrangement";
import { createLinePasses } from "./linePasses";
import { createRows, type LineState, type RowEntry } from "./tabletRows";

const SIDE_PADDING = 16;
const MIN_LINE_GAP = 10;
const MIN_BARS_PER_LINE = 2;

// Points per staff space.
const MIN_LEGIBLE_SCALE = 10;
const MAX_SCALE = 16;

/** Full lines of up to four bars, in two or more rows. */
export function arrangeForTablet(input: ArrangementInput): Arrangement {
  const { frame, order, height } = input;
  const { lines, barsPerLine, scale, rowCount } = fitLines(input);
  const lineHeight = frame.height * scale;
  const lineGap = (height - rowCount * lineHeight) / (rowCount + 0.5);
  const getRowY = (rowIndex: number) => lineGap / 2 + rowIndex * (lineHeight + lineGap);
  const passes = createLinePasses(order, barsPerLine);
  const rows = createRows(passes, rowCount);

  const placedBars = lines.flatMap((line) =>
    line.map((layout, index) => {
      const precedingWidth = line.slice(0, index).reduce((sum, bar) => sum + bar.width, 0);
      return { layout, x: SIDE_PADDING + precedingWidth * scale };
    }),
  );

  function placeLine(rowIndex: number, state: LineState): Placement | null {
    if (state === "hidden") return null;
    const opacity = state === "active" ? 1 : INACTIVE_OPACITY;
    return { x: SIDE_PADDING, y: getRowY(rowIndex), zoom: 1, opacity, height: lineHeight };
  }

  function createSystem({ key, lineIndex, rowIndex, changes }: RowEntry): System {
    const keyframes = changes.map(({ fromPosition, state }) => ({
      fromPosition,
      placement: placeLine(rowIndex, state),
    }));
    return { key, bars: lines[lineIndex] ?? [], keyframes, hasGrades: true };
  }

  const listSystems = (barIndex: number) =>
    rows.listEntries(passes.getPassIndex(barIndex)).map(createSystem);

  function findBarAt(barIndex: number, x: number, y: number): number | undefined {
    const rowIndex = Math.max(0, Math.min(Math.floor((y / height) * rowCount), rowCount - 1));
    const system = listSystems(barIndex).find(
      (candidate) => getSettledPlacement(candidate, barIndex)?.y === getRowY(rowIndex),
    );
    const barNumbers = system?.bars.map(({ bar }) => bar.number) ?? [];
    return barNumbers.filter((number) => getBar(placedBars, number).x <= x).at(-1) ?? barNumbers[0];
  }

  return {
    scale,
    previewHeight: 0,
    listSystems,
    listLabels: () => [],
    locateBar: (barIndex) => ({
      ...getBar(placedBars, getBarNumber(order.range, barIndex)),
      y: getRowY(rows.getRowIndex(passes.getPassIndex(barIndex))),
    }),
    findBarAt,
  };
}

function fitLines({ score, frame, width, height }: ArrangementInput) {
  const lineWidth = width - 2 * SIDE_PADDING;
  const getScaleByHeight = (rowCount: number) =>
    (height - (rowCount + 0.5) * MIN_LINE_GAP) / (rowCount * frame.height);

  // Without the loop's repeat signs, so that choosing a loop never moves a bar to another line.
  const legibleWidth = lineWidth / Math.min(MIN_LEGIBLE_SCALE, getScaleByHeight(2));
  const barsPerLine = getBarsPerLine(
    { ...score, loop: undefined },
    legibleWidth,
    MIN_BARS_PER_LINE,
  );
  const lines = breakIntoLines(score, barsPerLine);

  let rowCount = Math.min(2, lines.length);
  const scale = Math.min(MAX_SCALE, lineWidth / getMinLineWidth(lines), getScaleByHeight(rowCount));
  while (rowCount < lines.length && getScaleByHeight(rowCount + 1) >= scale) rowCount++;
  const layouts = lines.map((line) => layoutLine(line, barsPerLine, lineWidth / scale, frame));
  return { lines: layouts, barsPerLine, scale, rowCount };
}
