import { useState } from "react";

import { ConfirmationSheet, ListItem, Notice, useAsyncAction } from "@/components/ui";
import { deleteAccount } from "@/store/accountManagement";
import { useAppDispatch } from "@/store/hooks";

import { describeFailure } from "../failureText";

export function DeleteAccountItem({ email }: { email: string }) {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAsyncAction(() => dispatch(deleteAccount()));

  function closeConfirmation() {
    // A request in flight cannot be taken back, so the sheet stays open to show its result.
    if (deletion.isPending) return;
    deletion.clearError();
    setIsConfirming(false);
  }

  return (
    <>
      <ListItem
        icon="trash-outline"
        tone="danger"
        title="Delete account"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        title="Delete your account?"
        message={`This permanently deletes ${email} with its grooves, lesson progress and practice history, from our server and from this device.`}
        confirmLabel="Delete account"
        cancelLabel="Keep my account"
        isDestructive
        isLoading={deletion.isPending}
        error={deletion.hasFailed ? describeFailure(deletion.error) : undefined}
        onConfirm={deletion.run}
        onCancel={closeConfirmation}
      >
        <Notice
          tone="warning"
          title="This doesn’t cancel Pro"
          message="If you subscribe, your app store keeps billing you until you cancel there."
        />
      </ConfirmationSheet>
    </>
  );
}
