import type { TimeSignature } from "./meter";
import type { DrumVoice } from "./voices";

export type Note = {
  /** Bar number, from 1. */
  bar: number;
  /** Ticks from the start of the bar, 480 per quarter note. */
  tick: number;
  voice: DrumVoice;
  accent: boolean;
  ghost?: boolean;
  sticking?: "R" | "L";
};

/** The music of a lesson: all that engraving, playback and grading need. */
export type Pattern = {
  /** Beats per minute. In 6/8 the beat is the dotted quarter. */
  bpm: number;
  timeSig: TimeSignature;
  bars: number;
  notes: Note[];
};

export type Lesson = Pattern & {
  /** A catalog id such as `pulse-01`, or `composition:` followed by the composition's id. */
  id: string;
  courseId?: string;
  compositionId?: string;
  title: string;
  /** Position in the course, from 1. */
  order: number;
  isFree: boolean;
  /** The lesson that must be passed first. The first lesson of a course has none. */
  prerequisiteId?: string;
  /** Bar count of a figure that repeats from bar 1 and that a drill keeps whole, such as a clave. */
  phraseBars?: number;
};

export type Course = { id: string; title: string; order: number; lessonIds: string[] };

/** Inclusive range of bar numbers. */
export type BarRange = { firstBar: number; lastBar: number };
