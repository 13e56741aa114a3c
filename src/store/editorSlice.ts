import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { BLANK_CONTENT, hasUnsavedChanges, reconcileDraft } from "@/domain/composition/draft";
import {
  applyEdit,
  type EditHistory,
  type EditState,
  EMPTY_HISTORY,
  redoEdit,
  undoEdit,
} from "@/domain/composition/editHistory";
import type { CompositionContent } from "@/domain/composition/types";
import type { CompositionDraft } from "@/domain/composition/versions";

import { ownerChanged } from "./accountSlice";
import {
  readCompositionDraft,
  saveComposition,
  type SaveOutcome,
  writeCompositionDraft,
} from "./compositionEdits";
import { selectCompositions } from "./compositionsSlice";
import type { AppThunk, RootState } from "./store";

type EditorState = {
  /** As last edited. Read it through `selectDraft`. */
  draft: CompositionDraft | null;
  history: EditHistory;
  /** Rises each time another draft is opened. */
  openCount: number;
  /** True while the latest `draft` exists only in memory. */
  hasWriteFailed: boolean;
};

const initialState: EditorState = {
  draft: null,
  history: EMPTY_HISTORY,
  openCount: 0,
  hasWriteFailed: false,
};

/** The composition that is open in Compose. */
export const editorSlice = createSlice({
  name: "editor",
  initialState,
  reducers: {
    editorChanged(state, action: PayloadAction<Partial<EditorState>>) {
      Object.assign(state, action.payload);
    },
  },
  extraReducers(builder) {
    builder.addCase(ownerChanged, () => initialState);
  },
  selectors: {
    selectDraftOpenCount: (state) => state.openCount,
    selectHasDraftWriteFailed: (state) => state.hasWriteFailed,
  },
});

const { editorChanged } = editorSlice.actions;

export const { selectDraftOpenCount, selectHasDraftWriteFailed } = editorSlice.selectors;

/** Returns the saved version of the draft, if there is one. */
export function selectOpenComposition(state: RootState) {
  return selectCompositions(state).find(({ id }) => id === state.editor.draft?.id);
}

/** Null stands for a blank grid, which becomes a draft with its first edit. */
export const selectDraft = createSelector(
  (state: RootState) => state.editor.draft,
  selectOpenComposition,
  (draft, saved) => draft && reconcileDraft(draft, saved),
);

export const selectHasUnsavedChanges = createSelector(
  selectDraft,
  (draft) => draft !== null && hasUnsavedChanges(draft),
);

export function selectDraftContent(state: RootState): CompositionContent {
  return selectDraft(state)?.content ?? BLANK_CONTENT;
}

export function selectEditHistory(state: RootState): EditHistory {
  return selectDraft(state) ? state.editor.history : EMPTY_HISTORY;
}

export function loadDraft(): AppThunk {
  return async (dispatch) => {
    dispatch(editorChanged({ draft: await dispatch(readCompositionDraft()) }));
  };
}

/** Writes the draft to the database. A failure sets `hasWriteFailed` instead of rejecting. */
export function persistDraft(): AppThunk {
  return async (dispatch, getState) => {
    const hasWriteFailed = await dispatch(writeCompositionDraft(getState().editor.draft)).then(
      () => false,
      () => true,
    );
    dispatch(editorChanged({ hasWriteFailed }));
  };
}

function commitChanges(changes: Partial<EditorState>): AppThunk {
  return (dispatch) => {
    dispatch(editorChanged(changes));
    return dispatch(persistDraft());
  };
}

/** Replaces the draft, unsaved changes included. */
export function openDraft(draft: CompositionDraft): AppThunk {
  return (dispatch, getState) => {
    const openCount = selectDraftOpenCount(getState()) + 1;
    return dispatch(commitChanges({ draft, history: EMPTY_HISTORY, openCount }));
  };
}

/** Applies `update` at once, persists in the background, and returns the updated draft. */
function updateDraft(update: (state: EditState) => EditState): AppThunk<CompositionDraft> {
  return (dispatch, getState, { services }) => {
    const draft = selectDraft(getState()) ?? { id: services.createId(), content: BLANK_CONTENT };
    const updated = update({ content: draft.content, history: selectEditHistory(getState()) });
    const updatedDraft = { ...draft, content: updated.content };
    void dispatch(commitChanges({ draft: updatedDraft, history: updated.history }));
    return updatedDraft;
  };
}

export function editDraft(edit: (content: CompositionContent) => CompositionContent) {
  return updateDraft((state) => applyEdit(state, edit(state.content)));
}

export function undoDraftEdit() {
  return updateDraft(undoEdit);
}

export function redoDraftEdit() {
  return updateDraft(redoEdit);
}

/** The draft takes `name` first, so it keeps the name if the save fails or reaches the limit. */
export function saveDraft(name: string): AppThunk<Promise<SaveOutcome>> {
  return async (dispatch, getState) => {
    const namedDraft = dispatch(editDraft((content) => ({ ...content, name })));
    const outcome = await dispatch(saveComposition(namedDraft));
    // The draft can be edited or replaced during the write.
    const { draft } = getState().editor;
    if (outcome === "saved" && draft?.id === namedDraft.id) {
      await dispatch(commitChanges({ draft: { ...draft, baseContent: namedDraft.content } }));
    }
    return outcome;
  };
}
