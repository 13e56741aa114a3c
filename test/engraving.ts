import type { TimeSignature } from "@/domain/lesson/meter";
import { getBar, splitIntoBars } from "@/domain/notation/bars";
import { fitBar } from "@/domain/notation/fitBar";
import type { BarLayout } from "@/domain/notation/layoutBar";
import type { Shape, ShapeKind } from "@/domain/notation/shapes";

import { parsePattern } from "./patterns";

/** Lays out the last bar of `steps` at a width of 320 points, with every row below the staff. */
export function layoutSteps(steps: string, timeSig: TimeSignature = "4/4"): BarLayout {
  const pattern = parsePattern(steps, timeSig);
  const rows = { hasCounting: true, hasSticking: true, hasTimingStrip: true };
  return fitBar(getBar(splitIntoBars(pattern), pattern.bars), { width: 320, height: 320, ...rows })
    .layout;
}

export function listShapes(layout: Pick<BarLayout, "shapes">, kind: ShapeKind): Shape[] {
  return layout.shapes.filter((shape) => shape.kind === kind);
}

/** Returns the only shape of `kind`. */
export function getShape(layout: Pick<BarLayout, "shapes">, kind: ShapeKind): Shape {
  const shapes = listShapes(layout, kind);
  if (!shapes[0] || shapes.length > 1)
    throw new Error(`Expected 1 shape of kind ${kind}, found ${shapes.length}`);
  return shapes[0];
}

export function listGlyphNames(
  layout: Pick<BarLayout, "shapes">,
  kind: ShapeKind,
): (string | undefined)[] {
  return listShapes(layout, kind).map((shape) => shape.glyph?.name);
}

export function getCenter({ left, top, right, bottom }: Shape): { x: number; y: number } {
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}
