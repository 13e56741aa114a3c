import { Button, ListItem, useAsyncAction } from "@/components/ui";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { retrySync } from "@/store/synchronization";
import { selectSyncState } from "@/store/syncSlice";

import { getSyncStatus } from "../syncStatus";

export function SyncStatusItem() {
  const dispatch = useAppDispatch();
  const syncState = useAppSelector(selectSyncState);
  const retry = useAsyncAction(() => dispatch(retrySync()));
  const { canRetry, ...status } = getSyncStatus(syncState);
  return (
    <ListItem
      {...status}
      trailing={
        canRetry && (
          <Button
            variant="text"
            label="Retry"
            accessibilityLabel="Retry sync"
            isLoading={syncState.isSyncing}
            onPress={retry.run}
          />
        )
      }
    />
  );
}
