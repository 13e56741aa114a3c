import type { AppStore } from "@/store/store";
import { saveRuns } from "@dev/history/sampleHistory";

import { createTestRun } from "./records";

/** Stores one full-tempo run of each lesson at `accuracy`. */
export function passLessons(store: AppStore, lessonIds: readonly string[], accuracy = 80) {
  return store.dispatch(
    saveRuns(lessonIds.map((lessonId) => createTestRun({ lessonId, accuracy }))),
  );
}
