import { gradeOffset, GRADING_WINDOWS } from "@/domain/grading/profiles";
import { countGrades, getAccuracy } from "@/domain/grading/score";
import { listDrumTimings } from "@/domain/grading/statistics";
import type { GradedNote, Profile } from "@/domain/grading/types";
import { listRangeBars } from "@/domain/lesson/barRange";
import { METERS } from "@/domain/lesson/meter";
import type { Lesson, Note } from "@/domain/lesson/types";
import type { DrumVoice } from "@/domain/lesson/voices";
import { getLocalDate } from "@/domain/progress/dates";
import type { RunRecord } from "@/domain/progress/types";
import { FULL_TEMPO_PCT, getPlayedBpm } from "@/domain/run/tempo";

import type { SeededRandom } from "../seededRandom";

/** The sample drummer at an `errorScale` of 1, who rushes the kick. */
const MEAN_OFFSETS_MS: Partial<Record<DrumVoice, number>> = {
  kick: -21,
  snare: 7,
  hhClosed: -4,
  tom1: 16,
};
const SPREAD_MS = 17;
const MISS_PROBABILITY = 0.035;

export type SampleRunOptions = {
  id: string;
  lesson: Lesson;
  profile: Profile;
  tempoPct: number;
  startedAtEpochMs: number;
  /** The whole lesson loops for at least this long. 0 plays it once. */
  minDurationSec: number;
  /** Multiplies the drummer's timing errors. */
  errorScale: number;
};

function playNote(
  note: Note,
  { profile, errorScale }: SampleRunOptions,
  random: SeededRandom,
): GradedNote {
  const offsetMs =
    errorScale * ((MEAN_OFFSETS_MS[note.voice] ?? 0) + SPREAD_MS * random.getNormal());
  const isMissed =
    random.getUniform() < MISS_PROBABILITY * errorScale ** 2 ||
    Math.abs(offsetMs) > GRADING_WINDOWS[profile].earlyLateMs;
  return isMissed
    ? { ...note, grade: "missed", offsetMs: null }
    : { ...note, grade: gradeOffset(offsetMs, profile), offsetMs };
}

export function createSampleRun(options: SampleRunOptions, random: SeededRandom): RunRecord {
  const { id, lesson, profile, tempoPct, startedAtEpochMs } = options;
  const bpm = getPlayedBpm(lesson.bpm, tempoPct);
  const repetitionSec = (lesson.bars * METERS[lesson.timeSig].beatsPerBar * 60) / bpm;
  const repetitionCount = Math.max(1, Math.ceil(options.minDurationSec / repetitionSec));
  const notes = Array.from({ length: repetitionCount }, () => lesson.notes)
    .flat()
    .map((note) => playNote(note, options, random));
  const counts = countGrades([{ notes, extras: [] }]);
  const accuracy = getAccuracy(counts) ?? 0;
  const barNumbers = listRangeBars({ firstBar: 1, lastBar: lesson.bars });
  return {
    qualifyingAccuracy: tempoPct === FULL_TEMPO_PCT ? accuracy : null,
    session: {
      id,
      lessonId: lesson.id,
      lessonTitle: lesson.title,
      profile,
      tempoPct,
      bpm: Math.round(bpm),
      loopBars: repetitionCount > 1 ? barNumbers : undefined,
      startedAt: new Date(startedAtEpochMs).toISOString(),
      localDate: getLocalDate(startedAtEpochMs),
      durationSec: Math.round(repetitionCount * repetitionSec),
      accuracy,
      counts,
      perDrum: listDrumTimings(notes),
    },
  };
}
