import { useState } from "react";

import { Column, Confirmation, ListItem, Sheet, useAsyncAction } from "@/components/ui";
import type { Composition } from "@/domain/composition/types";
import { deleteComposition, renameComposition } from "@/store/compositionEdits";
import { useAppDispatch } from "@/store/hooks";

import { useNameStep } from "../hooks/useNameStep";
import { WRITE_FAILURE_MESSAGE } from "../labels";

type GrooveActionsSheetProps = {
  groove: Composition;
  onDuplicate: () => void;
  onClose: () => void;
};

export function GrooveActionsSheet({ groove, onDuplicate, onClose }: GrooveActionsSheetProps) {
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<"menu" | "rename" | "delete">("menu");

  const renameStep = useNameStep({
    title: "Rename groove",
    initialName: groove.name,
    submitLabel: "Save name",
    async onSubmit(name) {
      if (name !== groove.name) await dispatch(renameComposition(groove.id, name));
    },
    onClose,
  });

  const deletion = useAsyncAction(async () => {
    await dispatch(deleteComposition(groove.id));
    onClose();
  });

  function duplicateGroove() {
    onClose();
    onDuplicate();
  }

  if (step === "rename") return <Sheet {...renameStep} />;
  if (step === "delete") {
    return (
      <Sheet isVisible title={`Delete “${groove.name}”?`} onClose={onClose}>
        <Confirmation
          message="It goes from all your devices. The practice you did on it stays in Progress."
          confirmLabel="Delete groove"
          isDestructive
          isLoading={deletion.isPending}
          error={deletion.hasFailed ? WRITE_FAILURE_MESSAGE : undefined}
          onConfirm={deletion.run}
          onCancel={onClose}
        />
      </Sheet>
    );
  }
  return (
    <Sheet isVisible title={groove.name} onClose={onClose}>
      <Column>
        <ListItem isFlush icon="pencil-outline" title="Rename" onPress={() => setStep("rename")} />
        <ListItem isFlush icon="duplicate-outline" title="Duplicate" onPress={duplicateGroove} />
        <ListItem
          isFlush
          icon="trash-outline"
          tone="danger"
          title="Delete"
          onPress={() => setStep("delete")}
        />
      </Column>
    </Sheet>
  );
}
