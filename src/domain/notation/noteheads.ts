import type { Note } from "../lesson/types";
import { LEDGER_LINE_EXTENSION, LEDGER_LINE_THICKNESS, NOTEHEAD_WIDTH } from "./dimensions";
import { MUSIC_GLYPHS } from "./glyphs.generated";
import { createRectangle, placeGlyph, type Shape } from "./shapes";
import type { Stem } from "./stems";
import { getVoiceY, VOICE_NOTATION } from "./voiceNotation";

/** An offset notehead overlaps the stem slightly, so that the two join. */
const OFFSET_OVERLAP = 0.04;

/** Distance from a notehead's center to where its stem ends, from Bravura's stem anchors. */
const STEM_ANCHOR_OFFSETS = new Map([
  [MUSIC_GLYPHS.noteheadBlack, 0.168],
  [MUSIC_GLYPHS.noteheadSlashedBlack1, 0.164],
  [MUSIC_GLYPHS.noteheadXBlack, 0.44],
]);

/**
 * Returns the noteheads of a chord, its ledger line and its stem. Noteheads are placed from the
 * stem's base to its tip, and one that is adjacent to an earlier one moves across the stem.
 */
export function engraveNoteheads(notes: Note[], tick: number, stem: Stem): Shape[] {
  const direction = stem.isUp ? -1 : 1;
  const sortedNotes = [...notes].sort(
    (first, second) => direction * (getVoiceY(first.voice) - getVoiceY(second.voice)),
  );
  const noteheads: Shape[] = [];
  const lines: Shape[] = [];
  for (const note of sortedNotes) {
    const notehead = placeNotehead(note, stem, noteheads);
    if (noteheads.length === 0) lines.push(createStem(note, tick, stem));
    if (note.voice === "crash") lines.push(createLedgerLine(notehead, getVoiceY(note.voice)));
    noteheads.push(notehead);
  }
  return noteheads.concat(lines);
}

function placeNotehead(note: Note, stem: Stem, earlierNoteheads: Shape[]): Shape {
  const glyph = VOICE_NOTATION[note.voice].notehead;
  const y = getVoiceY(note.voice);
  // A narrow notehead moves to meet the stem. A slash overhangs both sides equally.
  const stemwardShift = Math.max(0, NOTEHEAD_WIDTH - glyph.width) / 2;
  let left = -glyph.width / 2 + (stem.isUp ? stemwardShift : -stemwardShift);

  const adjacentNoteheads = earlierNoteheads
    .filter((other) => other.note && Math.abs(getVoiceY(other.note.voice) - y) < 1)
    .sort((first, second) => first.left - second.left);
  for (const other of adjacentNoteheads) {
    const overlap = Math.min(other.right, left + glyph.width) - Math.max(other.left, left);
    if (overlap > 2 * OFFSET_OVERLAP) left = other.right - OFFSET_OVERLAP;
  }

  const notehead = placeGlyph("notehead", note.tick, glyph, left, y);
  notehead.note = note;
  return notehead;
}

function createStem(baseNote: Note, tick: number, { isUp, tipY, left, right }: Stem): Shape {
  const y = getVoiceY(baseNote.voice);
  const anchorOffset = STEM_ANCHOR_OFFSETS.get(VOICE_NOTATION[baseNote.voice].notehead) ?? 0;
  const top = isUp ? tipY : y + anchorOffset;
  const bottom = isUp ? y - anchorOffset : tipY;
  return createRectangle("stem", tick, { left, top, right, bottom });
}

export function createLedgerLine(symbol: Shape, y: number): Shape {
  return createRectangle("ledgerLine", symbol.tick, {
    left: symbol.left - LEDGER_LINE_EXTENSION,
    top: y - LEDGER_LINE_THICKNESS / 2,
    right: symbol.right + LEDGER_LINE_EXTENSION,
    bottom: y + LEDGER_LINE_THICKNESS / 2,
  });
}
