import { useCallback, useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { getLocalDate, type LocalDate } from "@/domain/progress/dates";
import { useServices } from "@/services/ServicesContext";

/** Polling also notices a change of zone or of the system time, which a midnight timer would miss. */
const POLL_INTERVAL_MS = 10_000;

/** Returns the device's date, and renders again when it changes. */
export function useToday(): LocalDate {
  const { clock } = useServices();
  const subscribe = useCallback(
    (checkDate: () => void) => {
      const stopInterval = clock.startInterval(checkDate, POLL_INTERVAL_MS);
      const subscription = AppState.addEventListener("change", checkDate);
      return () => {
        stopInterval();
        subscription.remove();
      };
    },
    [clock],
  );
  return useSyncExternalStore(subscribe, () => getLocalDate(Date.now()));
}
