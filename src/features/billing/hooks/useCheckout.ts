import { useEffect, useRef, useState } from "react";

import type { ProductId } from "@/domain/entitlement/entitlement";
import type { PurchaseOutcome } from "@/services/billing/billingService";
import { purchasePlan, restorePurchase } from "@/store/billing";
import { useAppDispatch } from "@/store/hooks";

type BusyStatus = "buying" | "restoring";

export type CheckoutStatus =
  "idle" | BusyStatus | "purchaseFailed" | "restoreFailed" | "timedOut" | PurchaseOutcome["status"];

/** Long enough for the user to complete the store's own payment or sign-in sheet. */
const CHECKOUT_TIMEOUT_MS = 60_000;

/** Runs one purchase or restore at a time. An answer after the timeout still takes effect. */
export function useCheckout() {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<CheckoutStatus>("idle");
  /** Defined while a call is awaited. */
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  function finishCall(finalStatus: CheckoutStatus) {
    clearTimeout(timerRef.current);
    timerRef.current = undefined;
    setStatus(finalStatus);
  }

  function startCall(busyStatus: BusyStatus, callStore: () => Promise<CheckoutStatus>) {
    if (timerRef.current !== undefined) return;
    timerRef.current = setTimeout(() => finishCall("timedOut"), CHECKOUT_TIMEOUT_MS);
    setStatus(busyStatus);
    void callStore().then(finishCall);
  }

  return {
    status,
    startPurchase: (planId: ProductId) =>
      startCall("buying", () => dispatch(purchasePlan(planId)).catch(() => "purchaseFailed")),
    startRestore: () =>
      startCall("restoring", () => dispatch(restorePurchase()).catch(() => "restoreFailed")),
  };
}
