import { type Glyph, placeGlyph, type Shape, type ShapeKind } from "./shapes";

const LETTER_GAP = 0.1;

export function getTextGlyph(font: Record<string, Glyph>, text: string): Glyph {
  const glyph = font[text];
  if (!glyph) throw new Error(`No glyph was extracted for text "${text}"`);
  return glyph;
}

/** Sets `text` one character after another, from `left` on `baselineY`. */
export function placeText(
  kind: ShapeKind,
  font: Record<string, Glyph>,
  text: string,
  { tick = 0, left, baselineY }: { tick?: number; left: number; baselineY: number },
): Shape[] {
  let x = left;
  return text.split("").map((character) => {
    const shape = placeGlyph(kind, tick, getTextGlyph(font, character), x, baselineY);
    x = shape.right + LETTER_GAP;
    return shape;
  });
}
