import { METERS } from "@/domain/lesson/meter";
import type { Note, Pattern } from "@/domain/lesson/types";
import { isFootVoice } from "@/domain/lesson/voices";
import { type Bar, groupByTick, splitIntoBars } from "@/domain/notation/bars";
import { type RhythmEvent, type RhythmGroup, spellRhythm } from "@/domain/notation/rhythm";

import { LESSONS } from "../catalog";

/** The beamed figures, by the onset ticks within their beat. */
const FIGURES_BY_ONSETS: Record<string, string> = {
  "0,240": "eighthNotes",
  "0,120,240,360": "sixteenthNotes",
  "0,240,360": "eighthAndSixteenths",
  "0,120,240": "sixteenthsAndEighth",
  "0,120,360": "sixteenthEighthSixteenth",
  "0,360": "dottedEighth",
  "0,160,320": "triplet",
  "0,320": "shuffle",
};

/** Returns the symbol of a rest or of an unbeamed note, such as `dottedEighthRest`. */
function getEventSymbol({ value, isDotted, isRest }: RhythmEvent): string {
  if (!isDotted) return value + (isRest ? "Rest" : "Note");
  return `dotted${value.charAt(0).toUpperCase()}${value.slice(1)}${isRest ? "Rest" : ""}`;
}

function listGroupSymbols({ events, isTriplet }: RhythmGroup, ticksPerBeat: number): string[] {
  const chords = events.filter((event) => !event.isRest);
  const unbeamedEvents = events.filter((event) => event.isRest || chords.length === 1);
  const symbols = unbeamedEvents.map(getEventSymbol);
  const figure = FIGURES_BY_ONSETS[chords.map((chord) => chord.tick % ticksPerBeat).join()];
  if (figure) symbols.push(figure);
  if (isTriplet && (events[0]?.isRest || events.at(-1)?.isRest)) symbols.push("tripletBracket");
  return symbols;
}

function listRhythmSymbols({ notes, timeSig }: Bar): string[] {
  const parts = [
    notes.filter((note) => !isFootVoice(note.voice)),
    notes.filter((note) => isFootVoice(note.voice)),
  ];
  return parts
    .filter((partNotes) => partNotes.length > 0 || notes.length === 0)
    .flatMap((partNotes) => spellRhythm([...groupByTick(partNotes).keys()], timeSig))
    .flatMap((group) => listGroupSymbols(group, METERS[timeSig].ticksPerBeat));
}

function listNoteSymbols(note: Note): string[] {
  const symbols: string[] = [note.voice];
  if (note.voice === "hhOpen") symbols.push("hiHatClosing");
  if (note.accent) symbols.push("accent");
  if (note.ghost) symbols.push("ghostNote");
  if (note.sticking) symbols.push("sticking");
  return symbols;
}

function hasSharedStem({ notes }: Bar): boolean {
  const handNotes = notes.filter((note) => !isFootVoice(note.voice));
  return groupByTick(handNotes).size < handNotes.length;
}

function listSymbols(pattern: Pattern): string[] {
  const bars = splitIntoBars(pattern);
  const symbols = [
    "percussionClef",
    pattern.timeSig,
    ...pattern.notes.flatMap(listNoteSymbols),
    ...bars.flatMap(listRhythmSymbols),
  ];
  if (bars.some(hasSharedStem)) symbols.push("sharedStem");
  return [...new Set(symbols)];
}

const SYMBOLS_BY_LESSON_INDEX = LESSONS.map(listSymbols);

test.each(LESSONS)("$id introduces exactly the symbols that no earlier lesson shows", (lesson) => {
  const earlierSymbols = SYMBOLS_BY_LESSON_INDEX.slice(0, LESSONS.indexOf(lesson)).flat();
  const expectedSymbols = listSymbols(lesson).filter((symbol) => !earlierSymbols.includes(symbol));

  expect([...lesson.introduction.newSymbols].sort()).toEqual(expectedSymbols.sort());
});
