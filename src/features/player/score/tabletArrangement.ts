import { clamp } from "@/domain/math/clamp";
import { sumBy } from "@/domain/math/sum";
import { getBar } from "@/domain/notation/bars";
import { getBarNumber } from "@/domain/run/timeline";

import {
  type Arrangement,
  type ArrangementInput,
  getPlacement,
  INACTIVE_OPACITY,
  type System,
} from "./arrangement";
import { fitLines } from "./fitLines";
import { createLineColumn } from "./lineColumn";

const SIDE_PADDING = 16;
const BOTTOM_PADDING = 6;

/** Full lines of up to four bars, with the next line below. */
export function arrangeForTablet(input: ArrangementInput): Required<Arrangement> {
  const { frame, order } = input;
  const height = input.height - BOTTOM_PADDING;
  const { lines, barsPerLine, scale, rowCount } = fitLines({
    ...input,
    width: input.width - 2 * SIDE_PADDING,
    height,
  });
  const column = createLineColumn(order, barsPerLine, rowCount);
  const rowHeight = height / rowCount;
  const lineHeight = frame.height * scale;

  const barLocations = lines.flatMap((line) =>
    line.map((layout, index) => {
      const precedingWidth = sumBy(line.slice(0, index), (bar) => bar.width);
      return { layout, x: SIDE_PADDING + precedingWidth * scale };
    }),
  );

  function createSystem(rowIndex: number, barIndex: number): System {
    const { previous, current, next } = column.getPasses(barIndex);
    return {
      key: `row-${rowIndex}`,
      bars: lines[column.getLineIndex(rowIndex)] ?? [],
      isInView: rowIndex < current.topRowIndex + rowCount,
      keyframes: [previous, current, next].map((pass) => ({
        fromPosition: pass.startPosition,
        isScrolled: true,
        placement: {
          x: SIDE_PADDING,
          y: (rowIndex - pass.topRowIndex) * rowHeight + (rowHeight - lineHeight) / 2,
          zoom: 1,
          opacity: rowIndex === pass.rowIndex ? 1 : INACTIVE_OPACITY,
          height: lineHeight,
        },
      })),
    };
  }

  function listSystems(barIndex: number): System[] {
    const { previous, next } = column.getPasses(barIndex);
    const length = next.topRowIndex - previous.topRowIndex + rowCount;
    return Array.from({ length }, (_, index) =>
      createSystem(previous.topRowIndex + index, barIndex),
    );
  }

  function findBarAt(position: number, x: number, y: number): number | undefined {
    const viewY = clamp(y, 1, height - 1);
    const system = listSystems(Math.floor(position)).find(({ keyframes }) => {
      const placement = getPlacement(keyframes, position);
      return placement && viewY < placement.y + (lineHeight + rowHeight) / 2;
    });
    const barNumbers = system?.bars.map(({ bar }) => bar.number) ?? [];
    return (
      barNumbers.filter((number) => getBar(barLocations, number).x <= x).at(-1) ?? barNumbers[0]
    );
  }

  return {
    scale,
    previewHeight: 0,
    listSystems,
    listLabels: () => [],
    locateBar: (barIndex) => ({
      ...getBar(barLocations, getBarNumber(order.range, barIndex)),
      keyframes: createSystem(column.getPasses(barIndex).current.rowIndex, barIndex).keyframes,
    }),
    findBarAt,
  };
}
