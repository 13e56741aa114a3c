import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { QueueCounts } from "@/database/syncQueue";

import { ownerChanged } from "./accountSlice";

export type SyncState = QueueCounts & {
  isOnline: boolean;
  isSyncing: boolean;
  /** The outcome of the current owner's latest pass; null before the first. */
  lastOutcome: "synced" | "failed" | null;
};

const initialState: SyncState = {
  pendingCount: 0,
  refusedCount: 0,
  refusedProfileFields: [],
  isOnline: true,
  isSyncing: false,
  lastOutcome: null,
};

export const syncSlice = createSlice({
  name: "sync",
  initialState,
  reducers: {
    queueCounted(state, action: PayloadAction<QueueCounts>) {
      Object.assign(state, action.payload);
    },
    connectionChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    passStarted(state) {
      state.isSyncing = true;
    },
    passEnded(state, action: PayloadAction<SyncState["lastOutcome"]>) {
      state.isSyncing = false;
      state.lastOutcome = action.payload;
    },
  },
  extraReducers(builder) {
    builder.addCase(ownerChanged, ({ isOnline }) => ({ ...initialState, isOnline }));
  },
  selectors: {
    selectSyncState: (state) => state,
    selectIsOnline: (state) => state.isOnline,
  },
});

export const { queueCounted, connectionChanged, passStarted, passEnded } = syncSlice.actions;

export const { selectSyncState, selectIsOnline } = syncSlice.selectors;
