import { listVoices } from "../lesson/voices";
import type { DrumTiming, GradedNote } from "./types";

/** Returns 0 for no values. */
export function getMean(values: readonly number[]): number {
  if (values.length === 0) return 0;
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns the population standard deviation. */
export function getStandardDeviation(values: readonly number[]): number {
  const mean = getMean(values);
  return Math.sqrt(getMean(values.map((value) => (value - mean) ** 2)));
}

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
