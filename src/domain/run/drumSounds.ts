import type { Note } from "../lesson/types";
import type { BarSound } from "./scheduler";

/** `velocity` (1 to 127) replaces the written dynamics when a recorded take is played. */
export type PlaybackNote = Note & { velocity?: number };

const MAX_VELOCITY = 127;
const NORMAL_GAIN = 0.7;
const GHOST_GAIN = 0.25;

export function getNoteGain(note: PlaybackNote): number {
  if (note.velocity !== undefined) return note.velocity / MAX_VELOCITY;
  if (note.accent) return 1;
  return note.ghost ? GHOST_GAIN : NORMAL_GAIN;
}

/** Returns one sound for each of the `notes` in `bar`, simultaneous notes included. */
export function listDrumSounds(
  notes: readonly PlaybackNote[],
  bar: number,
  volume: number,
): BarSound[] {
  return notes
    .filter((note) => note.bar === bar)
    .map((note) => ({ tick: note.tick, sample: note.voice, gain: getNoteGain(note) * volume }));
}
