import type { Network } from "@/services/network";
import { createTransport } from "@/services/transport";

export function createBrowserNetwork(): Network {
  return {
    ...createTransport("xhr"),
    subscribe(listener) {
      const reportState = () => listener(navigator.onLine);
      window.addEventListener("online", reportState);
      window.addEventListener("offline", reportState);
      reportState();
      return () => {
        window.removeEventListener("online", reportState);
        window.removeEventListener("offline", reportState);
      };
    },
  };
}
