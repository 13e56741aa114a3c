import { DateTime } from "luxon";

import { FIRST_LESSON, LESSONS } from "@/content/catalog";
import { storeRun } from "@/database/runs";
import { PASS_ACCURACY } from "@/domain/grading/score";
import type { RunRecord } from "@/domain/progress/types";
import { FULL_TEMPO_PCT } from "@/domain/run/tempo";
import { writeSyncedData } from "@/store/ownerData";
import { loadPractice } from "@/store/runs";
import type { AppThunk } from "@/store/store";

import { createSeededRandom } from "../seededRandom";
import { createSampleRun, type SampleRunOptions } from "./sampleRun";

/** Minutes of looped practice on each day, ending today: a 12-day streak, and a current one of 5. */
const DAILY_MINUTES = [
  [6, 0, 5, 0, 0, 8, 0],
  [7, 6, 0, 2, 0, 9, 6],
  [0, 8, 0, 7, 0, 0, 10],
  [8, 0, 9, 6, 2, 0, 12],
  [9, 7, 0, 10, 0, 11, 8],
  [0, 2, 12, 0, 9, 10, 0],
  [0, 8, 6, 9, 7, 12, 10],
  [6, 9, 11, 7, 8, 14, 0],
  [12, 10, 0, 13, 15, 0, 2],
  [0, 12, 9, 14, 10, 12, 2],
].flat();

const FIRST_ERROR_SCALE = 2.1;
const LAST_ERROR_SCALE = 1;
const RUN_INTERVAL_MINUTES = 9;
const RANDOM_SEED = 7;

export type SampleHistoryOptions = {
  /** Lessons are passed in teaching order. The default of 4 leaves a free lesson up next. */
  passedLessonCount?: number;
  /** Replaces the ten weeks of `DAILY_MINUTES`. */
  dailyMinutes?: number[];
};

/** Each day loops the next lesson twice below full tempo, and passes its share of the lessons. */
function planRuns({ passedLessonCount = 4, dailyMinutes = DAILY_MINUTES }: SampleHistoryOptions) {
  const days = dailyMinutes
    .map((minutes, index) => ({
      minutes,
      end: DateTime.now().minus({ days: dailyMinutes.length - 1 - index }),
    }))
    .filter(({ minutes }) => minutes > 0);
  const countPassedBefore = (dayIndex: number) =>
    Math.round((passedLessonCount * dayIndex) / days.length);

  return days.flatMap(({ minutes, end }, dayIndex): Omit<SampleRunOptions, "id">[] => {
    const start = DateTime.max(end.startOf("day"), end.minus({ hours: 1 }));
    const errorScale =
      FIRST_ERROR_SCALE + ((LAST_ERROR_SCALE - FIRST_ERROR_SCALE) * (dayIndex + 1)) / days.length;
    const passes = LESSONS.slice(countPassedBefore(dayIndex), countPassedBefore(dayIndex + 1)).map(
      (lesson) =>
        ({ lesson, profile: "easy", tempoPct: FULL_TEMPO_PCT, minDurationSec: 0 }) as const,
    );
    const nextLesson = LESSONS[countPassedBefore(dayIndex + 1)] ?? FIRST_LESSON;
    const loops = [70, 85].map(
      (tempoPct) =>
        ({
          lesson: nextLesson,
          profile: "standard",
          tempoPct,
          minDurationSec: minutes * 30,
        }) as const,
    );
    return [...passes, ...loops].map((run, runIndex) => ({
      ...run,
      errorScale,
      startedAtEpochMs: start.plus({ minutes: runIndex * RUN_INTERVAL_MINUTES }).toMillis(),
    }));
  });
}

/** Equivalent to `saveRun` for each record, in one transaction. */
export function saveRuns(records: readonly RunRecord[]): AppThunk {
  return async (dispatch) => {
    await dispatch(
      writeSyncedData(async (sql, ownerId) => {
        for (const record of records) await storeRun(sql, ownerId, record);
      }),
    );
    await dispatch(loadPractice());
  };
}

/** Stores weeks of improving practice for the current owner. */
export function addSampleHistory(options: SampleHistoryOptions = {}): AppThunk {
  return (dispatch, _getState, { services }) => {
    const random = createSeededRandom(RANDOM_SEED);
    const records: RunRecord[] = [];
    for (const run of planRuns(options)) {
      let record;
      // A run at full tempo is retried until it passes.
      do {
        record = createSampleRun({ ...run, id: services.createId() }, random);
        records.push(record);
      } while (record.qualifyingAccuracy !== null && record.qualifyingAccuracy < PASS_ACCURACY);
    }
    return dispatch(saveRuns(records));
  };
}
