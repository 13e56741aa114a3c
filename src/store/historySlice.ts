import { createSlice, current, type PayloadAction } from "@reduxjs/toolkit";
import { copyWithStructuralSharing } from "@reduxjs/toolkit/query";

import { readHistory } from "@/database/history";
import { getLocalDate } from "@/domain/progress/dates";
import { EMPTY_HISTORY, type History } from "@/domain/progress/history";

import { ownerChanged } from "./accountSlice";
import { loadOwnerData } from "./ownerData";
import type { AppThunk } from "./store";

export const historySlice = createSlice({
  name: "history",
  initialState: { summary: EMPTY_HISTORY, loadCount: 0 },
  reducers: {
    historyLoaded: (state, action: PayloadAction<History>) => ({
      summary: copyWithStructuralSharing(current(state).summary, action.payload),
      loadCount: state.loadCount + 1,
    }),
  },
  extraReducers(builder) {
    builder.addCase(ownerChanged, ({ loadCount }) => ({ summary: EMPTY_HISTORY, loadCount }));
  },
  selectors: {
    selectHistory: (state) => state.summary,
    /** Rises whenever the stored sessions may have changed, even if their summary has not. */
    selectHistoryLoadCount: (state) => state.loadCount,
  },
});

export const { selectHistory, selectHistoryLoadCount } = historySlice.selectors;

export function loadHistory(): AppThunk {
  return loadOwnerData(
    (sql, ownerId) => readHistory(sql, ownerId, getLocalDate(Date.now())),
    historySlice.actions.historyLoaded,
  );
}
