import type { Note } from "../lesson/types";

export type Glyph = {
  name: string;
  width: number;
  /** Extent above (negative) and below the glyph's baseline. */
  top: number;
  bottom: number;
  /** Relative SVG path data that starts from the top left corner of the bounding box. */
  outline: string;
};

export type Box = { left: number; top: number; right: number; bottom: number };

/** Hands are written with stems up, feet with stems down. */
export type Part = "hands" | "feet";

export type ShapeKind =
  | "staffLine"
  | "barline"
  | "repeatDot"
  | "clef"
  | "timeSignature"
  | "tempo"
  | "barNumber"
  | "notehead"
  | "ledgerLine"
  | "parenthesis"
  | "dot"
  | "stem"
  | "flag"
  | "beam"
  | "rest"
  | "articulation"
  | "tupletNumber"
  | "tupletBracket"
  | "sticking"
  | "beatCount"
  | "subdivisionCount";

/**
 * A glyph in its bounding box, or a filled rectangle when `glyph` is null. Until `layoutBar` gives
 * the bar a width, `left` is relative to the x of `tick`, and `right` to the x of `endTick`.
 */
export type Shape = Box & {
  kind: ShapeKind;
  tick: number;
  endTick: number;
  glyph: Glyph | null;
  /** The note of a notehead. */
  note: Note | null;
  part: Part | null;
};

export function createRectangle(kind: ShapeKind, tick: number, box: Box, endTick = tick): Shape {
  const { left, top, right, bottom } = box;
  return { kind, tick, endTick, left, top, right, bottom, glyph: null, note: null, part: null };
}

export function placeGlyph(
  kind: ShapeKind,
  tick: number,
  glyph: Glyph,
  left: number,
  baselineY: number,
): Shape {
  const top = baselineY + glyph.top;
  const right = left + glyph.width;
  const bottom = baselineY + glyph.bottom;
  return { kind, tick, endTick: tick, left, top, right, bottom, glyph, note: null, part: null };
}

export function centerGlyph(kind: ShapeKind, tick: number, glyph: Glyph, baselineY: number): Shape {
  return placeGlyph(kind, tick, glyph, -glyph.width / 2, baselineY);
}

export function moveShape(shape: Shape, leftShift: number, rightShift: number, yShift = 0): Shape {
  const { kind, tick, endTick, glyph, note, part } = shape;
  const left = shape.left + leftShift;
  const top = shape.top + yShift;
  const right = shape.right + rightShift;
  const bottom = shape.bottom + yShift;
  return { kind, tick, endTick, left, top, right, bottom, glyph, note, part };
}

export function getBounds(boxes: Box[]): Box {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const box of boxes) {
    bounds.left = Math.min(bounds.left, box.left);
    bounds.top = Math.min(bounds.top, box.top);
    bounds.right = Math.max(bounds.right, box.right);
    bounds.bottom = Math.max(bounds.bottom, box.bottom);
  }
  return bounds;
}

export function hasVerticalOverlap(first: Box, second: Box): boolean {
  return first.top < second.bottom && second.top < first.bottom;
}
