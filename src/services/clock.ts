import type { Clock } from "@/domain/run/ports";

export const deviceClock: Clock = {
  getTimeMs: () => performance.now(),
  startInterval(callback, intervalMs) {
    const timer = setInterval(callback, intervalMs);
    return () => clearInterval(timer);
  },
};
