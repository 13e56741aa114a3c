import { TICKS_PER_QUARTER } from "../lesson/meter";
import { groupByTick } from "./bars";
import { hasVerticalOverlap, type Shape } from "./shapes";

const MIN_QUARTER_WIDTH = 5;

/** Leaves room between two noteheads for the triangle of an early or late grade. */
const MIN_COLUMN_DISTANCE = 1.75;

/**
 * Returns the smallest width of a tick that keeps `gap` between the shapes of adjacent columns.
 * Position is linear in time, so the tightest pair of columns sets the spacing of the whole bar.
 */
export function getMinTickWidth(shapes: Shape[], gap: number): number {
  const columns = [...groupByTick(shapes.filter((shape) => shape.tick === shape.endTick))];
  columns.sort((first, second) => first[0] - second[0]);

  let tickWidth = MIN_QUARTER_WIDTH / TICKS_PER_QUARTER;
  let previousTick = -Infinity;
  let previousColumn: Shape[] = [];
  for (const [tick, column] of columns) {
    tickWidth = Math.max(
      tickWidth,
      getMinDistance(previousColumn, column, gap) / (tick - previousTick),
    );
    previousTick = tick;
    previousColumn = column;
  }
  return tickWidth;
}

function getMinDistance(leftColumn: Shape[], rightColumn: Shape[], gap: number): number {
  let distance = MIN_COLUMN_DISTANCE;
  for (const leftShape of leftColumn) {
    for (const rightShape of rightColumn) {
      if (hasVerticalOverlap(leftShape, rightShape)) {
        distance = Math.max(distance, leftShape.right + gap - rightShape.left);
      }
    }
  }
  return distance;
}
