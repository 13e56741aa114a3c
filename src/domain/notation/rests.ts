import { engraveDots } from "./chords";
import { DOWNBEAT_INDENT, STAFF_HEIGHT } from "./dimensions";
import { MUSIC_GLYPHS } from "./glyphs.generated";
import { createLedgerLine } from "./noteheads";
import type { NoteValue, RhythmEvent } from "./rhythm";
import { centerGlyph, type Glyph, moveShape, type Part, type Shape } from "./shapes";

/** A part that shares the bar moves its rests to its own side of the staff. */
export type RestLevel = Part | "center";

const RESTS: Record<NoteValue, { glyph: Glyph; baselineY: Record<RestLevel, number> }> = {
  whole: { glyph: MUSIC_GLYPHS.restWhole, baselineY: { hands: 1, center: 1, feet: 1 } },
  half: { glyph: MUSIC_GLYPHS.restHalf, baselineY: { hands: 1, center: 2, feet: 5 } },
  quarter: { glyph: MUSIC_GLYPHS.restQuarter, baselineY: { hands: 1, center: 2, feet: 5 } },
  eighth: { glyph: MUSIC_GLYPHS.rest8th, baselineY: { hands: 1, center: 2, feet: 5 } },
  sixteenth: { glyph: MUSIC_GLYPHS.rest16th, baselineY: { hands: 0, center: 2, feet: 5 } },
};

/** Moves a whole rest from the middle of the bar's time to the middle of its barlines. */
const WHOLE_REST_SHIFT = -DOWNBEAT_INDENT / 2;

export function engraveRest(event: RhythmEvent, level: RestLevel): Shape[] {
  const { glyph, baselineY } = RESTS[event.value];
  const y = baselineY[level];
  if (event.value === "whole") {
    const rest = centerGlyph("rest", event.durationTicks / 2, glyph, y);
    return [moveShape(rest, WHOLE_REST_SHIFT, WHOLE_REST_SHIFT)];
  }
  const rest = centerGlyph("rest", event.tick, glyph, y);
  if (event.value === "half" && y > STAFF_HEIGHT) return [rest, createLedgerLine(rest, y)];
  return event.isDotted ? [rest, ...engraveDots(event.tick, [y - 0.5], [rest])] : [rest];
}
