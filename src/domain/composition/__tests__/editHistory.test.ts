import { BLANK_CONTENT } from "../draft";
import { applyEdit, type EditState, EMPTY_HISTORY, redoEdit, undoEdit } from "../editHistory";
import type { CompositionContent } from "../types";

const INITIAL_STATE: EditState = { content: BLANK_CONTENT, history: EMPTY_HISTORY };

function applyChanges(initialState: EditState, ...changes: Partial<CompositionContent>[]) {
  return changes.reduce<EditState>(
    (state, change) => applyEdit(state, { ...state.content, ...change }),
    initialState,
  );
}

test("redo reverses an undo", () => {
  const state = applyChanges(INITIAL_STATE, { bars: 2 }, { bars: 3 });

  expect(redoEdit(undoEdit(state))).toEqual(state);
});

test("an edit after an undo leaves nothing to redo", () => {
  const undone = undoEdit(applyChanges(INITIAL_STATE, { bars: 2 }));

  expect(applyChanges(undone, { bars: 4 }).history.redoStack).toEqual([]);
});

test("consecutive tempo changes are one undo step", () => {
  const state = applyChanges(INITIAL_STATE, { bars: 2 }, { bpm: 91 }, { bpm: 92 }, { bpm: 93 });

  expect(undoEdit(state).content).toMatchObject({ bars: 2, bpm: 90 });
});

test("an undo skips and keeps a change of name", () => {
  const state = applyChanges(INITIAL_STATE, { bars: 2 }, { name: "Sunday" });

  expect(undoEdit(state).content).toMatchObject({ bars: 1, name: "Sunday" });
});
