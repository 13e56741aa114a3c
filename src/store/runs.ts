import { storeRun, storeRunCheckpoint } from "@/database/runs";
import type { RunRecord } from "@/domain/progress/types";

import { loadHistory } from "./historySlice";
import { loadLessonProgress } from "./lessonProgressSlice";
import { runOwnerTransaction, writeSyncedData } from "./ownerData";
import type { AppThunk } from "./store";

/** Loads everything that is derived from practice sessions. */
export function loadPractice(): AppThunk {
  return async (dispatch) => {
    await Promise.all([dispatch(loadLessonProgress()), dispatch(loadHistory())]);
  };
}

/** Resolves once the run is committed and in the store. After a rejection it is safe to repeat. */
export function saveRun(record: RunRecord): AppThunk {
  return async (dispatch) => {
    await dispatch(writeSyncedData((sql, ownerId) => storeRun(sql, ownerId, record)));
    await dispatch(loadPractice());
  };
}

/**
 * Stores an unfinished run, which becomes a session at the next launch unless a checkpoint or
 * `saveRun` with the same `record.session.id` replaces it.
 */
export function saveRunCheckpoint(record: RunRecord): AppThunk {
  return runOwnerTransaction((sql, ownerId) => storeRunCheckpoint(sql, ownerId, record));
}
