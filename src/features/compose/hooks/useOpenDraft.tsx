import { type ComponentProps, useState } from "react";

import { Confirmation, type Sheet } from "@/components/ui";
import { STARTER_GROOVES } from "@/content/starterGrooves";
import { hasUnsavedChanges } from "@/domain/composition/draft";
import { type CompositionDraft, hasSameMusic } from "@/domain/composition/versions";
import { openDraft, selectDraft } from "@/store/editorSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

import { GroovePreview } from "../components/GroovePreview";

/** An unedited starter can be opened again at any time. */
function hasWorkToLose(draft: CompositionDraft): boolean {
  const isStarter = STARTER_GROOVES.some(
    (starter) => starter.name === draft.content.name && hasSameMusic(starter, draft.content),
  );
  return hasUnsavedChanges(draft) && !isStarter;
}

/**
 * Opens a draft in the editor, and then calls `onOpened`. If that would lose unsaved changes, it
 * waits for the answer to `discardStep`, the props of a `Sheet` that the caller must render.
 */
export function useOpenDraft(onOpened: () => void) {
  const dispatch = useAppDispatch();
  const current = useAppSelector(selectDraft);
  const [requested, setRequested] = useState<CompositionDraft | null>(null);
  const cancelRequest = () => setRequested(null);

  function replaceDraft(draft: CompositionDraft) {
    setRequested(null);
    void dispatch(openDraft(draft));
    onOpened();
  }

  function requestDraft(draft: CompositionDraft) {
    // The open composition resumes with its unsaved changes.
    if (draft.id === current?.id) onOpened();
    else if (current && hasWorkToLose(current)) setRequested(draft);
    else replaceDraft(draft);
  }

  if (!requested || !current) return { requestDraft, discardStep: null };

  const message = current.baseContent
    ? `Your latest changes to “${current.content.name}” haven’t been saved.`
    : "The groove you’re writing hasn’t been saved.";
  const discardStep: ComponentProps<typeof Sheet> = {
    isVisible: true,
    title: "Discard your changes?",
    onClose: cancelRequest,
    children: (
      <Confirmation
        message={message}
        confirmLabel="Discard changes"
        cancelLabel="Keep them"
        isDestructive
        onConfirm={() => replaceDraft(requested)}
        onCancel={cancelRequest}
      >
        <GroovePreview content={current.content} />
      </Confirmation>
    ),
  };
  return { requestDraft, discardStep };
}
