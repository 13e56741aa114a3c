import type { DrumTiming, GradeCounts, Profile } from "../grading/types";

/** One finished run or loop. Immutable once saved. */
export type PracticeSession = {
  id: string;
  lessonId: string;
  /** The title when it was played, which outlives a deleted composition. */
  lessonTitle: string;
  profile: Profile;
  tempoPct: number;
  /** The played tempo, rounded to an integer. */
  bpm: number;
  /** Every bar number of the loop. */
  loopBars?: number[];
  /** ISO 8601 instant in UTC. */
  startedAt: string;
  /** `YYYY-MM-DD` in the device's zone at `startedAt`. */
  localDate: string;
  /** Whole seconds, pauses excluded. */
  durationSec: number;
  /** 0 to 100, not rounded. */
  accuracy: number;
  counts: GradeCounts;
  perDrum: DrumTiming[];
};

/** What a run leaves to be stored. */
export type RunRecord = {
  session: PracticeSession;
  /** Best accuracy of a repetition over all bars and voices at 100% tempo; null without one. */
  qualifyingAccuracy: number | null;
};

export type LessonState = "locked" | "unlocked" | "passed";

export type LessonProgress = {
  lessonId: string;
  state: LessonState;
  bestAccuracy: number;
  bestStars: number;
  attempts: number;
  updatedAt: string;
};

/** Progress by lesson id. A lesson that was never played has no entry. */
export type ProgressByLesson = Record<string, LessonProgress>;
