import { getErrorBody } from "@/api/apiError";

import { getBackoffDelayMs } from "./backoff";

type SyncScheduler = {
  /** Starts a pass now. Any number of requests during a pass cause one more pass after it. */
  requestPass(): void;
  stop(): void;
};

/** Runs one pass at a time, and repeats a rejected pass with backoff until it succeeds. */
export function createSyncScheduler(runPass: () => Promise<void>): SyncScheduler {
  let isRunning = false;
  let isRequested = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRetry(error: unknown) {
    failureCount += 1;
    const retryAfterMs = (getErrorBody(error)?.retryAfterSec ?? 0) * 1000;
    retryTimer = setTimeout(requestPass, Math.max(retryAfterMs, getBackoffDelayMs(failureCount)));
  }

  async function runRequestedPasses() {
    isRunning = true;
    while (isRequested && !isStopped) {
      isRequested = false;
      clearTimeout(retryTimer);
      try {
        await runPass();
        failureCount = 0;
      } catch (error) {
        if (!isStopped) scheduleRetry(error);
      }
    }
    isRunning = false;
  }

  function requestPass() {
    isRequested = true;
    if (!isRunning) void runRequestedPasses();
  }

  return {
    requestPass,
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
