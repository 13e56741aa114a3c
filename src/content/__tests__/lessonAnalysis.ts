import type { Note, Pattern } from "@/domain/lesson/types";
import type { DrumVoice } from "@/domain/lesson/voices";
import { groupByTick, splitIntoBars } from "@/domain/notation/bars";
import { listExactHits, playPattern } from "@test/simulatedRun";

const CYMBALS: DrumVoice[] = ["hhClosed", "hhOpen", "crash", "ride", "rideBell"];

/** Returns the groups of simultaneous notes, in time order. */
export function listChords(pattern: Pattern): Note[][] {
  return splitIntoBars(pattern).flatMap((bar) => [...groupByTick(bar.notes).values()]);
}

/** A fill is everything in a bar after its last cymbal note. */
export function isFillNote(note: Note, pattern: Pattern): boolean {
  return !pattern.notes.some(
    ({ bar, tick, voice }) => bar === note.bar && tick >= note.tick && CYMBALS.includes(voice),
  );
}

/** Plays the remaining notes exactly, on the most forgiving profile. */
export function playWithoutNotes(
  pattern: Pattern,
  isOmitted: (note: Note, pattern: Pattern) => boolean,
) {
  const hits = listExactHits(pattern).filter((hit) => !isOmitted(hit.note, pattern));
  return playPattern(pattern, { hits, options: { profile: "easy" } });
}
