import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { listCompositions, type SavedComposition } from "@/database/compositions";
import { listLosingVersions, type LosingVersion } from "@/database/losingVersions";

import { ownerChanged } from "./accountSlice";
import { loadOwnerData } from "./ownerData";
import type { AppThunk } from "./store";

type CompositionsState = {
  /** Last edited first, without the deleted ones. */
  saved: SavedComposition[];
  /** Versions that lost a conflict, to offer as copies. The winner can be a deletion. */
  losingVersions: LosingVersion[];
};

const initialState: CompositionsState = { saved: [], losingVersions: [] };

export const compositionsSlice = createSlice({
  name: "compositions",
  initialState,
  reducers: {
    compositionsLoaded: (_state, action: PayloadAction<CompositionsState>) => action.payload,
  },
  extraReducers(builder) {
    builder.addCase(ownerChanged, () => initialState);
  },
  selectors: {
    selectCompositions: (state) => state.saved,
    selectLosingVersions: (state) => state.losingVersions,
  },
});

export const { selectCompositions, selectLosingVersions } = compositionsSlice.selectors;

export function loadCompositions(): AppThunk {
  return loadOwnerData(
    async (sql, ownerId) => ({
      saved: await listCompositions(sql, ownerId),
      losingVersions: await listLosingVersions(sql, ownerId),
    }),
    compositionsSlice.actions.compositionsLoaded,
  );
}
