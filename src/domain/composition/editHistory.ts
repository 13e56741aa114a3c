import type { CompositionContent } from "./types";
import { hasSameMusic } from "./versions";

const MAX_UNDO_COUNT = 100;

/** The top of each stack is its last item. */
export type EditHistory = { undoStack: CompositionContent[]; redoStack: CompositionContent[] };

/** The edited content with the versions before and after it. */
export type EditState = { content: CompositionContent; history: EditHistory };

export const EMPTY_HISTORY: EditHistory = { undoStack: [], redoStack: [] };

function isTempoChange(before: CompositionContent, after: CompositionContent): boolean {
  return before.bpm !== after.bpm && hasSameMusic({ ...before, bpm: after.bpm }, after);
}

/** Consecutive tempo changes, such as those of tap tempo, make one undo step. */
export function applyEdit({ content, history }: EditState, edited: CompositionContent): EditState {
  if (hasSameMusic(content, edited)) return { content: edited, history };
  const previous = history.undoStack.at(-1);
  const isMerged = previous && isTempoChange(previous, content) && isTempoChange(content, edited);
  const undoStack = isMerged ? history.undoStack : [...history.undoStack, content];
  return {
    content: edited,
    history: { undoStack: undoStack.slice(-MAX_UNDO_COUNT), redoStack: [] },
  };
}

/** Restores the music before the last edit. The name stays. */
export function undoEdit({ content, history }: EditState): EditState {
  const previous = history.undoStack.at(-1);
  if (!previous) return { content, history };
  return {
    content: { ...previous, name: content.name },
    history: {
      undoStack: history.undoStack.slice(0, -1),
      redoStack: [...history.redoStack, content],
    },
  };
}

export function redoEdit({ content, history }: EditState): EditState {
  const next = history.redoStack.at(-1);
  if (!next) return { content, history };
  return {
    content: { ...next, name: content.name },
    history: {
      undoStack: [...history.undoStack, content],
      redoStack: history.redoStack.slice(0, -1),
    },
  };
}
