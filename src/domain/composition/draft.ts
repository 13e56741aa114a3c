import type { Composition, CompositionContent } from "./types";
import { type CompositionDraft, getContent, hasSameMusic } from "./versions";

export const BLANK_CONTENT: CompositionContent = {
  name: "",
  bpm: 90,
  timeSig: "4/4",
  bars: 1,
  resolution: "sixteenth",
  cells: [],
};

export function createDraft(composition: Composition): CompositionDraft {
  const content = getContent(composition);
  return { id: composition.id, content, baseContent: content };
}

/** True when replacing `draft` would lose work. A new draft without notes holds none. */
export function hasUnsavedChanges({ content, baseContent }: CompositionDraft): boolean {
  return baseContent ? !hasSameMusic(content, baseContent) : content.cells.length > 0;
}

/**
 * Updates `draft` for a rename, an edit or a deletion of its composition since it was opened.
 * `saved` is undefined if the composition does not exist. Unsaved music is always kept; without
 * any, the draft follows `saved`, and becomes null after a deletion.
 */
export function reconcileDraft(
  draft: CompositionDraft,
  saved: Composition | undefined,
): CompositionDraft | null {
  if (!saved) {
    if (!draft.baseContent) return draft;
    return hasUnsavedChanges(draft) ? { id: draft.id, content: draft.content } : null;
  }
  if (!hasUnsavedChanges(draft) || hasSameMusic(draft.content, saved)) return createDraft(saved);
  return { ...draft, content: { ...draft.content, name: saved.name } };
}
