import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { readHistory } from "@/database/history";
import { getLocalDate } from "@/domain/progress/dates";
import { EMPTY_HISTORY, type History } from "@/domain/progress/history";

import { ownerChanged } from "./accountSlice";
import { loadOwnerData } from "./ownerData";
import type { AppThunk } from "./store";

export const historySlice = createSlice({
  name: "history",
  initialState: EMPTY_HISTORY,
  reducers: {
    historyLoaded: (_state, action: PayloadAction<History>) => action.payload,
  },
  extraReducers(builder) {
    builder.addCase(ownerChanged, () => EMPTY_HISTORY);
  },
  selectors: { selectHistory: (state) => state },
});

export const { selectHistory } = historySlice.selectors;

export function loadHistory(): AppThunk {
  return loadOwnerData(
    (sql, ownerId) => readHistory(sql, ownerId, getLocalDate(Date.now())),
    historySlice.actions.historyLoaded,
  );
}
