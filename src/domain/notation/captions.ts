// The rows of text below the staff. Their shapes have a baseline of 0 until `layoutBar` moves them.
import { METERS } from "../lesson/meter";
import { type Bar, groupByTick } from "./bars";
import { BOLD_TEXT_GLYPHS, REGULAR_TEXT_GLYPHS } from "./glyphs.generated";
import { TICKS_PER_EIGHTH, TICKS_PER_SIXTEENTH } from "./rhythm";
import { centerGlyph, getBounds, moveShape, type Shape } from "./shapes";
import { getTextGlyph, placeText } from "./text";

export function engraveSticking({ notes }: Bar): Shape[] {
  const stickedNotes = notes.filter((note) => note.sticking);
  return [...groupByTick(stickedNotes)].flatMap(([tick, chordNotes]) => {
    const text = ["R", "L"]
      .filter((hand) => chordNotes.some((note) => note.sticking === hand))
      .join("");
    const letters = placeText("sticking", BOLD_TEXT_GLYPHS, text, { tick, left: 0, baselineY: 0 });
    const shift = -getBounds(letters).right / 2;
    return letters.map((letter) => moveShape(letter, shift, shift));
  });
}

export function engraveCounting(bar: Bar): Shape[] {
  const { beatsPerBar, ticksPerBeat } = METERS[bar.timeSig];
  const shapes: Shape[] = [];
  for (let beatIndex = 0; beatIndex < beatsPerBar; beatIndex++) {
    const syllables = listSyllables(bar, beatIndex);
    syllables.forEach((syllable, index) => {
      const tick = beatIndex * ticksPerBeat + (index * ticksPerBeat) / syllables.length;
      const glyph = getTextGlyph(index === 0 ? BOLD_TEXT_GLYPHS : REGULAR_TEXT_GLYPHS, syllable);
      shapes.push(centerGlyph(index === 0 ? "beatCount" : "subdivisionCount", tick, glyph, 0));
    });
  }
  return shapes;
}

/** A beat is counted in its own subdivision, and at least in eighths in a bar with offbeats. */
function listSyllables({ timeSig, notes }: Bar, beatIndex: number): string[] {
  const { ticksPerBeat } = METERS[timeSig];
  const beatNotes = notes.filter(({ tick }) => Math.floor(tick / ticksPerBeat) === beatIndex);
  const hasSixteenths = beatNotes.some(
    ({ tick }) => tick % TICKS_PER_EIGHTH === TICKS_PER_SIXTEENTH,
  );

  if (timeSig === "6/8") {
    const eighths = [1, 2, 3].map((count) => String(beatIndex * 3 + count));
    return hasSixteenths ? eighths.flatMap((eighth) => [eighth, "&"]) : eighths;
  }

  const beat = String(beatIndex + 1);
  if (beatNotes.some(({ tick }) => tick % TICKS_PER_SIXTEENTH !== 0)) return [beat, "trip", "let"];
  if (hasSixteenths) return [beat, "e", "&", "a"];
  const hasStraightOffbeat = notes.some(
    ({ tick }) => tick % ticksPerBeat !== 0 && tick % TICKS_PER_SIXTEENTH === 0,
  );
  return hasStraightOffbeat ? [beat, "&"] : [beat];
}
