import { type ComponentProps, useState } from "react";

import {
  Button,
  Confirmation,
  Notice,
  type Sheet,
  TextField,
  useAsyncAction,
} from "@/components/ui";
import { getNameError, MAX_NAME_LENGTH } from "@/domain/composition/name";
import { normalizeName } from "@/domain/text/normalizeName";

import { WRITE_FAILURE_MESSAGE } from "../labels";

type NameStepOptions = {
  title: string;
  initialName: string;
  submitLabel: string;
  /** Receives a valid name. If it rejects, the failure is shown and the text stays. */
  onSubmit: (name: string) => Promise<void>;
  onClose: () => void;
};

/**
 * Returns the props of a `Sheet` that asks for a groove's name. It is a hook so that a sheet which
 * is already open can show it as its next step, without presenting a second modal.
 */
export function useNameStep({
  title,
  initialName,
  submitLabel,
  onSubmit,
  onClose,
}: NameStepOptions): ComponentProps<typeof Sheet> {
  const [text, setText] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isClosing, setIsClosing] = useState(false);
  const name = normalizeName(text);
  const error = getNameError(name);

  const submission = useAsyncAction(async () => {
    setHasSubmitted(true);
    if (error) return;
    await onSubmit(name);
    onClose();
  });

  if (isClosing) {
    return {
      isVisible: true,
      title: "Discard this name?",
      onClose: () => setIsClosing(false),
      children: (
        <Confirmation
          message="The name you typed hasn’t been saved."
          confirmLabel="Discard name"
          cancelLabel="Keep typing"
          isDestructive
          onConfirm={onClose}
          onCancel={() => setIsClosing(false)}
        />
      ),
    };
  }
  return {
    isVisible: true,
    title,
    onClose: name === initialName || name === "" ? onClose : () => setIsClosing(true),
    footer: (
      <Button label={submitLabel} isLoading={submission.isPending} onPress={submission.run} />
    ),
    children: (
      <>
        <TextField
          label="Groove name"
          hint={`${[...name].length} of ${MAX_NAME_LENGTH} characters`}
          error={hasSubmitted || name !== "" ? error : undefined}
          autoFocus
          selectTextOnFocus
          enterKeyHint="done"
          submitBehavior="submit"
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => submission.run()}
        />
        {submission.hasFailed && <Notice tone="danger" message={WRITE_FAILURE_MESSAGE} />}
      </>
    ),
  };
}
