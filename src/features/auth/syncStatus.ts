import type { ComponentProps } from "react";

import type { ListItem } from "@/components/ui";
import { MAX_QUEUE_COUNT } from "@/database/syncQueue";
import { formatCount } from "@/domain/text/formatCount";
import type { SyncState } from "@/store/syncSlice";

type SyncStatus = Pick<ComponentProps<typeof ListItem>, "title" | "subtitle" | "icon" | "tone"> & {
  canRetry?: boolean;
};

export function formatChangeCount(count: number): string {
  return count < MAX_QUEUE_COUNT ? formatCount(count, "change") : `${MAX_QUEUE_COUNT}+ changes`;
}

export function getSyncStatus(state: SyncState): SyncStatus {
  const { pendingCount, refusedCount, isOnline, lastOutcome } = state;
  const pendingText =
    pendingCount > 0
      ? `${formatChangeCount(pendingCount)} waiting, safe on this device`
      : undefined;
  if (!isOnline) {
    return {
      icon: "cloud-offline-outline",
      tone: "warning",
      title: "Offline",
      subtitle: pendingText ?? "Sync resumes when you’re back online",
    };
  }
  if (lastOutcome === "failed") {
    return {
      icon: "cloud-offline-outline",
      tone: "warning",
      title: "Can’t sync right now",
      subtitle: pendingText ?? "Stickwise keeps trying",
      canRetry: true,
    };
  }
  if (pendingCount > 0 || lastOutcome === null) {
    return {
      icon: "sync-outline",
      title: "Syncing…",
      subtitle: pendingText ?? "Checking your other devices",
    };
  }
  if (refusedCount > 0) {
    return {
      icon: "alert-circle-outline",
      tone: "warning",
      title: `${formatChangeCount(refusedCount)} not synced`,
      subtitle:
        refusedCount > state.refusedProfileFields.length
          ? "See why in My Grooves or Progress"
          : "See why on this page",
      canRetry: true,
    };
  }
  return {
    icon: "cloud-done-outline",
    tone: "success",
    title: "All synced",
    subtitle: "Practice and grooves are backed up",
  };
}
