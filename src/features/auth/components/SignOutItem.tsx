import { useState } from "react";

import { ConfirmationSheet, ListItem, Notice, useAsyncAction } from "@/components/ui";
import { signOut } from "@/store/authentication";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectSyncState } from "@/store/syncSlice";

import { describeFailure } from "../failureText";
import { formatChangeCount } from "../syncStatus";

export function SignOutItem({ email }: { email: string }) {
  const dispatch = useAppDispatch();
  const { pendingCount, refusedCount } = useAppSelector(selectSyncState);
  const unsyncedCount = pendingCount + refusedCount;
  const [isConfirming, setIsConfirming] = useState(false);
  const action = useAsyncAction(() => dispatch(signOut()));

  function openConfirmation() {
    action.clearError();
    setIsConfirming(true);
  }

  return (
    <>
      <ListItem icon="log-out-outline" title="Sign out" onPress={openConfirmation} />
      <ConfirmationSheet
        isVisible={isConfirming}
        title="Sign out?"
        message="You’ll carry on as a guest. Your progress and grooves come back when you sign in again."
        confirmLabel="Sign out"
        isLoading={action.isPending}
        error={action.hasFailed ? describeFailure(action.error) : undefined}
        onConfirm={action.run}
        onCancel={() => setIsConfirming(false)}
      >
        {unsyncedCount > 0 && (
          <Notice
            tone="warning"
            title={`${formatChangeCount(unsyncedCount)} not synced yet`}
            message={`Nothing is lost. Sync finishes the next time you sign in on this device as ${email}.`}
          />
        )}
      </ConfirmationSheet>
    </>
  );
}
