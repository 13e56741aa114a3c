import { MUSIC_GLYPHS } from "./glyphs.generated";
import { TICKS_PER_TRIPLET } from "./rhythm";
import { createRectangle, moveShape, type Shape } from "./shapes";
import { stackGlyph, type Stem } from "./stems";

const BRACKET_THICKNESS = 0.12;
const BRACKET_HOOK_LENGTH = 0.55;
const BRACKET_OVERHANG = 0.7;
const NUMBER_GAP = 0.25;

/** Returns the "3" of the beat at `startTick`, clear of `beatShapes`, and its bracket if any. */
export function engraveTriplet(
  startTick: number,
  stem: Stem,
  beatShapes: Shape[],
  hasBracket: boolean,
): Shape[] {
  const middleTick = startTick + TICKS_PER_TRIPLET;
  const obstacles = hasBracket ? beatShapes : beatShapes.filter(({ tick }) => tick === middleTick);
  const number = stackGlyph("tupletNumber", middleTick, MUSIC_GLYPHS.tuplet3, stem, obstacles);
  if (hasBracket) return [number, ...engraveBracket(number, stem)];

  const beamCenterShift = (stem.left + stem.right) / 2;
  return [moveShape(number, beamCenterShift, beamCenterShift)];
}

function engraveBracket(number: Shape, stem: Stem): Shape[] {
  const startTick = number.tick - TICKS_PER_TRIPLET;
  const endTick = number.tick + TICKS_PER_TRIPLET;
  const top = (number.top + number.bottom - BRACKET_THICKNESS) / 2;
  const bottom = top + BRACKET_THICKNESS;
  const hookTop = stem.isUp ? top : bottom - BRACKET_HOOK_LENGTH;

  const createLine = (tick: number, left: number, lineEndTick: number, right: number) =>
    createRectangle("tupletBracket", tick, { left, top, right, bottom }, lineEndTick);
  const createHook = (tick: number, left: number) =>
    createRectangle("tupletBracket", tick, {
      left,
      top: hookTop,
      right: left + BRACKET_THICKNESS,
      bottom: hookTop + BRACKET_HOOK_LENGTH,
    });
  return [
    createHook(startTick, -BRACKET_OVERHANG),
    createLine(startTick, -BRACKET_OVERHANG, number.tick, number.left - NUMBER_GAP),
    createLine(number.tick, number.right + NUMBER_GAP, endTick, BRACKET_OVERHANG),
    createHook(endTick, BRACKET_OVERHANG - BRACKET_THICKNESS),
  ];
}
