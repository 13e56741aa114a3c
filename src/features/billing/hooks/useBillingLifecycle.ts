import { useEffect } from "react";
import { AppState } from "react-native";

import { CHECK_VALIDITY_MS } from "@/domain/entitlement/entitlement";
import { useServices } from "@/services/ServicesContext";
import { selectOwnerId } from "@/store/accountSlice";
import { refreshStoreEntitlement } from "@/store/billing";
import { selectSubscription } from "@/store/entitlementSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

/** Timers can fire slightly early relative to `Date.now()`. */
const TIMER_MARGIN_MS = 1000;

/** Checks the store at launch, on foreground, on an account change and when a check grows too old. */
export function useBillingLifecycle() {
  const { billing } = useServices();
  const dispatch = useAppDispatch();
  const ownerId = useAppSelector(selectOwnerId);
  const checkedAtMs = useAppSelector((state) => {
    const subscription = selectSubscription(state);
    return subscription.status === "active" ? subscription.entitlement.checkedAtMs : null;
  });

  useEffect(() => {
    const refreshEntitlement = () => void dispatch(refreshStoreEntitlement());
    refreshEntitlement();
    const unsubscribe = billing.subscribe(refreshEntitlement);
    const appStateListener = AppState.addEventListener("change", (appState) => {
      if (appState === "active") refreshEntitlement();
    });
    return () => {
      unsubscribe();
      appStateListener.remove();
    };
  }, [billing, dispatch, ownerId]);

  useEffect(() => {
    if (checkedAtMs === null) return;
    const delayMs = checkedAtMs + CHECK_VALIDITY_MS + TIMER_MARGIN_MS - Date.now();
    const timer = setTimeout(() => void dispatch(refreshStoreEntitlement()), delayMs);
    return () => clearTimeout(timer);
  }, [checkedAtMs, dispatch]);
}
