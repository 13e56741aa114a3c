import type { UnknownAction } from "@reduxjs/toolkit";

import type { Sql } from "@/database/database";
import { countQueueEntries } from "@/database/syncQueue";

import { selectOwnerId } from "./accountSlice";
import type { AppThunk } from "./store";
import { queueCounted } from "./syncSlice";

type OwnerTask<Result> = (sql: Sql, ownerId: string) => Promise<Result>;

/** Runs `task` in a transaction for the current owner. */
export function runOwnerTransaction<Result>(task: OwnerTask<Result>): AppThunk<Promise<Result>> {
  return (_dispatch, getState, { database }) => {
    const ownerId = selectOwnerId(getState());
    return database.runTransaction((sql) => task(sql, ownerId));
  };
}

/** Reads the current owner's data into the store, unless the owner changes meanwhile. */
export function loadOwnerData<Data>(
  readData: OwnerTask<Data>,
  createAction: (data: Data) => UnknownAction,
): AppThunk {
  return async (dispatch, getState) => {
    const ownerId = selectOwnerId(getState());
    const data = await dispatch(runOwnerTransaction(readData));
    if (selectOwnerId(getState()) === ownerId) dispatch(createAction(data));
  };
}

/** Commits a write that adds to the sync queue, and requests a sync pass. */
export function writeSyncedData<Result>(task: OwnerTask<Result>): AppThunk<Promise<Result>> {
  return async (dispatch, _getState, { syncRequests }) => {
    const result = await dispatch(runOwnerTransaction(task));
    syncRequests.emit();
    await dispatch(loadQueueCounts());
    return result;
  };
}

export function loadQueueCounts(): AppThunk {
  return loadOwnerData(countQueueEntries, queueCounted);
}
