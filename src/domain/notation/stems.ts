import type { Note } from "../lesson/types";
import { MARK_GAP, NOTEHEAD_WIDTH, STEM_LENGTH, STEM_THICKNESS } from "./dimensions";
import {
  centerGlyph,
  getBounds,
  type Glyph,
  type Part,
  type Shape,
  type ShapeKind,
} from "./shapes";
import { getVoiceY } from "./voiceNotation";

/** A rimshot's slash rises above its notehead, so its stem is longer to keep a flag clear. */
const SLASH_CLEARANCE = 0.25;

/** What every stem of one part of a bar shares. Equal tips make the beams flat and level. */
export type Stem = {
  isUp: boolean;
  tipY: number;
  /** Edges relative to the x of the chord's tick. */
  left: number;
  right: number;
};

export function getStem(part: Part, notes: Note[]): Stem {
  if (part === "feet") {
    const noteYs = notes.map(({ voice }) => getVoiceY(voice));
    const left = -NOTEHEAD_WIDTH / 2;
    return {
      isUp: false,
      tipY: Math.max(...noteYs) + STEM_LENGTH,
      left,
      right: left + STEM_THICKNESS,
    };
  }
  const noteYs = notes.map(
    ({ voice }) => getVoiceY(voice) - (voice === "rimshot" ? SLASH_CLEARANCE : 0),
  );
  // A floor tom's stem reaches as high as a snare's, which keeps its beams above the staff.
  const tipY = Math.min(getVoiceY("snare"), ...noteYs) - STEM_LENGTH;
  const right = NOTEHEAD_WIDTH / 2;
  return { isUp: true, tipY, left: right - STEM_THICKNESS, right };
}

/** Centers `glyph` on `tick`, on the stem side of every shape of `obstacles`. */
export function stackGlyph(
  kind: ShapeKind,
  tick: number,
  glyph: Glyph,
  stem: Stem,
  obstacles: Shape[],
): Shape {
  const bounds = getBounds(obstacles);
  const baselineY = stem.isUp
    ? Math.min(bounds.top, stem.tipY) - MARK_GAP - glyph.bottom
    : Math.max(bounds.bottom, stem.tipY) + MARK_GAP - glyph.top;
  return centerGlyph(kind, tick, glyph, baselineY);
}
