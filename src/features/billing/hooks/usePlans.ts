import { useEffect, useState } from "react";

import type { Plan } from "@/services/billing/billingService";
import { useServices } from "@/services/ServicesContext";

const STORE_TIMEOUT_MS = 10_000;

/** `plans` is null while loading, and empty when the store failed, timed out or offers none. */
export function usePlans() {
  const { billing } = useServices();
  const [plans, setPlans] = useState<Plan[] | null>(null);
  const isLoading = plans === null;

  useEffect(() => {
    if (!isLoading) return;
    let isCurrent = true;
    const timer = setTimeout(() => setPlans([]), STORE_TIMEOUT_MS);
    void billing
      .getPlans()
      .catch(() => [])
      .then((storePlans) => {
        if (isCurrent) setPlans(storePlans);
      });
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [billing, isLoading]);

  return { plans, reloadPlans: () => setPlans(null) };
}
