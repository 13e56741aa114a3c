import { useSyncLifecycle } from "@/features/auth";
import { useBillingLifecycle } from "@/features/billing";
import { useKitLifecycle } from "@/features/kit";

/** Runs the work that outlives any one screen. */
export function BackgroundTasks() {
  useKitLifecycle();
  useSyncLifecycle();
  useBillingLifecycle();
  return null;
}
