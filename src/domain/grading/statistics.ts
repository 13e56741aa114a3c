import { listVoices } from "../lesson/voices";
import { getMean, getStandardDeviation } from "../math/mean";
import type { DrumTiming, GradedNote } from "./types";

/** Returns the offsets of the matched notes. */
export function listOffsets(notes: readonly GradedNote[]): number[] {
  return notes.map((note) => note.offsetMs).filter((offsetMs) => offsetMs !== null);
}

/** Summarizes `notes` by written voice, in `DRUM_VOICES` order. */
export function listDrumTimings(notes: readonly GradedNote[]): DrumTiming[] {
  return listVoices(notes).map((voice) => {
    const voiceNotes = notes.filter((note) => note.voice === voice);
    const offsetsMs = listOffsets(voiceNotes);
    return {
      voice,
      meanOffsetMs: getMean(offsetsMs),
      spreadMs: getStandardDeviation(offsetsMs),
      hits: offsetsMs.length,
      misses: voiceNotes.length - offsetsMs.length,
    };
  });
}
