import { TICKS_PER_QUARTER } from "../lesson/meter";
import { groupByTick } from "./bars";
import { getBounds, hasVerticalOverlap, type Shape } from "./shapes";

const MIN_QUARTER_WIDTH = 5;

/** Leaves room between two noteheads for the triangle of an early or late grade. */
const MIN_COLUMN_DISTANCE = 1.75;

/**
 * Returns the smallest width of a tick that keeps `gap` between the shapes of different ticks.
 * Position is linear in time, so the tightest pair of columns sets the spacing of the whole bar.
 */
export function getMinTickWidth(shapes: Shape[], gap: number): number {
  const shapesByTick = groupByTick(shapes.filter((shape) => shape.tick === shape.endTick));
  const columns = [...shapesByTick].map(([tick, column]) => ({
    tick,
    shapes: column,
    bounds: getBounds(column),
  }));

  let tickWidth = MIN_QUARTER_WIDTH / TICKS_PER_QUARTER;
  for (const first of columns) {
    for (const second of columns) {
      const tickCount = second.tick - first.tick;
      const boundsDistance = Math.max(
        MIN_COLUMN_DISTANCE,
        first.bounds.right + gap - second.bounds.left,
      );
      if (tickCount <= 0 || tickCount * tickWidth >= boundsDistance) continue;
      tickWidth = Math.max(tickWidth, getMinDistance(first.shapes, second.shapes, gap) / tickCount);
    }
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
