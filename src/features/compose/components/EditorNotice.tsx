import { AudioFailureNotice } from "@/components/audio/AudioFailureNotice";
import { Notice } from "@/components/ui";
import { persistDraft, selectHasDraftWriteFailed } from "@/store/editorSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

type EditorNoticeProps = {
  hasSaveFailed: boolean;
  hasAudioFailed: boolean;
  onRetryAudio: () => void;
};

/** Shows only the most serious failure, which leaves a small phone room for the grid. */
export function EditorNotice({ hasSaveFailed, hasAudioFailed, onRetryAudio }: EditorNoticeProps) {
  const dispatch = useAppDispatch();
  const hasDraftWriteFailed = useAppSelector(selectHasDraftWriteFailed);
  if (hasSaveFailed) {
    return (
      <Notice
        tone="danger"
        title="Your groove wasn’t saved"
        message="It’s still here. Free up some space, then save again."
      />
    );
  }
  if (hasDraftWriteFailed) {
    return (
      <Notice
        tone="danger"
        message="This device couldn’t store your draft. Free up some space before you close the app."
        action={{ label: "Try again", onPress: () => dispatch(persistDraft()) }}
      />
    );
  }
  return hasAudioFailed && <AudioFailureNotice onRetry={onRetryAudio} />;
}
