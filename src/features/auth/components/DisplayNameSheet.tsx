import { useState } from "react";

import { Button, Confirmation, Notice, Sheet, TextField, useAsyncAction } from "@/components/ui";
import { MAX_DISPLAY_NAME_LENGTH } from "@/domain/account/types";
import { normalizeName } from "@/domain/text/normalizeName";
import { updateDisplayName } from "@/store/accountManagement";
import { useAppDispatch } from "@/store/hooks";

import { describeFailure } from "../failureText";

export function DisplayNameSheet({
  initialName,
  onClose,
}: {
  initialName: string;
  onClose: () => void;
}) {
  const dispatch = useAppDispatch();
  const [text, setText] = useState(initialName);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const name = normalizeName(text);
  const isTooLong = [...name].length > MAX_DISPLAY_NAME_LENGTH;

  const save = useAsyncAction(async () => {
    if (isTooLong) return;
    if (name !== initialName) await dispatch(updateDisplayName(name));
    onClose();
  });

  if (isConfirmingDiscard) {
    const resumeEditing = () => setIsConfirmingDiscard(false);
    return (
      <Sheet isVisible title="Discard this change?" onClose={resumeEditing}>
        <Confirmation
          message="Your new name hasn’t been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={onClose}
          onCancel={resumeEditing}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      isVisible
      title="Your name"
      onClose={name === initialName ? onClose : () => setIsConfirmingDiscard(true)}
      footer={
        <Button label="Save" isDisabled={isTooLong} isLoading={save.isPending} onPress={save.run} />
      }
    >
      <TextField
        label="Display name"
        hint="Optional. Only you see it."
        error={isTooLong ? `Use at most ${MAX_DISPLAY_NAME_LENGTH} characters.` : undefined}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => save.run()}
      />
      {save.hasFailed && <Notice tone="danger" message={describeFailure(save.error)} />}
    </Sheet>
  );
}
