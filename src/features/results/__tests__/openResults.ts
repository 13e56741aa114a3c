import { act } from "@testing-library/react-native";

import { getLesson } from "@/content/catalog";
import type { Lesson } from "@/domain/lesson/types";
import { createRunRecord, type RunResult } from "@/domain/run/result";
import { selectProgressByLesson } from "@/store/lessonProgressSlice";
import { saveRun } from "@/store/runs";
import type { Performance } from "@dev/midi/performance";
import { passLessons } from "@test/passLessons";
import { renderApp, reportLayout } from "@test/renderApp";
import { playPerformance } from "@test/simulatedRun";

export const QUARTERS = getLesson("pulse-01");
export const RUSHED_BAR = { offsetMsByBar: { 6: -50 } };

export type ResultsOptions = {
  lesson?: Lesson;
  performance?: Performance;
  setup?: Parameters<typeof playPerformance>[2];
  resultChanges?: Partial<RunResult>;
  passedLessonIds?: string[];
};

/** Saves a simulated run and opens its results, as the Player does. */
export async function openResults({
  lesson = QUARTERS,
  performance = {},
  setup = {},
  resultChanges = {},
  passedLessonIds = [],
}: ResultsOptions = {}) {
  const app = await renderApp({ prepareStore: (store) => passLessons(store, passedLessonIds) });
  const previousProgress = selectProgressByLesson(app.store.getState())[lesson.id];
  const result = { ...playPerformance(lesson, performance, setup), ...resultChanges };
  const record = createRunRecord(lesson, result);
  if (record) await act(() => app.store.dispatch(saveRun(record)));
  await app.openScreen("Results", { lesson, result, previousProgress });
  await reportLayout();
  return app;
}
