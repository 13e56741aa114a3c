import { useState } from "react";

import { useAsyncAction } from "@/components/ui";
import type { ProductId } from "@/domain/entitlement/entitlement";
import type { PurchaseOutcome } from "@/services/billing/billingService";
import { purchasePlan, restorePurchase } from "@/store/billing";
import { useAppDispatch } from "@/store/hooks";

export type CheckoutStatus =
  "idle" | "buying" | "restoring" | "purchaseFailed" | "restoreFailed" | PurchaseOutcome["status"];

/** Runs one purchase or restore at a time. */
export function useCheckout() {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<CheckoutStatus>("idle");
  const { run } = useAsyncAction(
    async (pendingStatus: CheckoutStatus, callStore: () => Promise<CheckoutStatus>) => {
      setStatus(pendingStatus);
      setStatus(await callStore());
    },
  );

  return {
    status,
    startPurchase: (planId: ProductId) =>
      run("buying", () => dispatch(purchasePlan(planId)).catch(() => "purchaseFailed")),
    startRestore: () =>
      run("restoring", () => dispatch(restorePurchase()).catch(() => "restoreFailed")),
  };
}
