import { useRef } from "react";

import { type PaywallReason, useStackNavigation } from "@/routes";
import { selectIsPro } from "@/store/entitlementSlice";
import { useAppStore } from "@/store/hooks";

/**
 * Returns a function that runs `action` at once with Pro. Otherwise it opens the Paywall, and runs
 * `action` on return if the user has Pro by then.
 */
export function useProGate() {
  const navigation = useStackNavigation();
  const store = useAppStore();
  const removeFocusListener = useRef<() => void>(undefined);

  return (reason: PaywallReason, action: () => void) => {
    removeFocusListener.current?.();
    if (selectIsPro(store.getState())) return action();
    removeFocusListener.current = navigation.addListener("focus", () => {
      removeFocusListener.current?.();
      if (selectIsPro(store.getState())) action();
    });
    navigation.navigate("Paywall", { reason });
  };
}
