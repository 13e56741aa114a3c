import type { Note } from "../lesson/types";
import { MUSIC_GLYPHS } from "./glyphs.generated";
import { engraveNoteheads } from "./noteheads";
import type { RhythmEvent } from "./rhythm";
import {
  getBounds,
  type Glyph,
  hasVerticalOverlap,
  moveShape,
  placeGlyph,
  type Shape,
} from "./shapes";
import { stackGlyph, type Stem } from "./stems";
import { getVoiceY, VOICE_NOTATION } from "./voiceNotation";

const PARENTHESIS_GAP = 0.05;
const DOT_GAP = 0.3;

/** The simultaneous notes of one part. */
export type Chord = {
  notes: Note[];
  /** True when the chord has the first closed hi-hat after an open one. */
  isHiHatClosing: boolean;
};

/** Returns every shape of a chord except its beams. */
export function engraveChord(
  chord: Chord,
  event: RhythmEvent,
  stem: Stem,
  isBeamed: boolean,
): Shape[] {
  const { tick } = event;
  const shapes = engraveNoteheads(chord.notes, tick, stem);

  const flag = isBeamed ? null : getFlagGlyph(event, stem);
  if (flag) shapes.push(placeGlyph("flag", tick, flag, stem.left, stem.tipY));

  for (const note of chord.notes) {
    if (note.ghost) shapes.push(...engraveParentheses(note, shapes));
  }
  if (event.isDotted) shapes.push(...engraveDots(tick, listDotYs(chord.notes), shapes));
  for (const glyph of listArticulations(chord, stem)) {
    shapes.push(stackGlyph("articulation", tick, glyph, stem, shapes));
  }
  return shapes;
}

/** Returns a column of dots to the right of every shape of `obstacles` that is level with one. */
export function engraveDots(tick: number, dotYs: number[], obstacles: Shape[]): Shape[] {
  const dots = dotYs.map((y) => placeGlyph("dot", tick, MUSIC_GLYPHS.augmentationDot, 0, y));
  const column = getBounds(dots);
  const left =
    getBounds(obstacles.filter((shape) => hasVerticalOverlap(shape, column))).right + DOT_GAP;
  return dots.map((dot) => moveShape(dot, left, left));
}

function getFlagGlyph({ value }: RhythmEvent, { isUp }: Stem): Glyph | null {
  if (value === "eighth") return isUp ? MUSIC_GLYPHS.flag8thUp : MUSIC_GLYPHS.flag8thDown;
  if (value === "sixteenth") return isUp ? MUSIC_GLYPHS.flag16thUp : MUSIC_GLYPHS.flag16thDown;
  return null;
}

function engraveParentheses({ tick, voice }: Note, obstacles: Shape[]): Shape[] {
  const { noteheadParenthesisLeft: opening, noteheadParenthesisRight: closing } = MUSIC_GLYPHS;
  const y = getVoiceY(voice);
  const level = placeGlyph("parenthesis", tick, opening, 0, y);
  const { left, right } = getBounds(obstacles.filter((shape) => hasVerticalOverlap(shape, level)));
  return [
    placeGlyph("parenthesis", tick, opening, left - PARENTHESIS_GAP - opening.width, y),
    placeGlyph("parenthesis", tick, closing, right + PARENTHESIS_GAP, y),
  ];
}

/** A dot stands in a space: above a note on a line, or below it when that space has a note. */
function listDotYs(notes: Note[]): number[] {
  const positions = notes.map((note) => VOICE_NOTATION[note.voice].staffPosition);
  const dotPositions = positions.map((position) => {
    if (position % 2 !== 0) return position;
    return positions.includes(position - 1) ? position + 1 : position - 1;
  });
  return [...new Set(dotPositions)].map((position) => position / 2);
}

/** In order from the stem's tip outward. */
function listArticulations({ notes, isHiHatClosing }: Chord, stem: Stem): Glyph[] {
  const glyphs: Glyph[] = [];
  if (notes.some((note) => note.voice === "hhOpen")) glyphs.push(MUSIC_GLYPHS.pictOpen);
  if (isHiHatClosing) glyphs.push(MUSIC_GLYPHS.brassMuteClosed);
  if (notes.some((note) => note.accent)) {
    glyphs.push(stem.isUp ? MUSIC_GLYPHS.articAccentAbove : MUSIC_GLYPHS.articAccentBelow);
  }
  return glyphs;
}
