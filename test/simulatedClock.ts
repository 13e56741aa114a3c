import type { Clock } from "@/domain/run/ports";

type SimulatedClock = Clock & {
  /** Moves time forward to `timeMs`, running each interval callback at its due time. */
  advanceTo(timeMs: number): void;
  advanceBy(durationMs: number): void;
  /** Moves time forward and runs no callback, as when the JavaScript thread is blocked. */
  stall(durationMs: number): void;
  getTimerCount(): number;
};

type SimulatedClockOptions = {
  startTimeMs?: number;
  /** Replaces the period of every interval, to simulate a frame rate. */
  frameDurationMs?: number;
};

type Timer = { callback: () => void; periodMs: number; dueTimeMs: number };

export function createSimulatedClock(options: SimulatedClockOptions = {}): SimulatedClock {
  let nowMs = options.startTimeMs ?? 0;
  let timers: Timer[] = [];

  function findDueTimer(timeMs: number): Timer | undefined {
    return timers
      .filter((timer) => timer.dueTimeMs <= timeMs)
      .sort((first, second) => first.dueTimeMs - second.dueTimeMs)[0];
  }

  function advanceTo(timeMs: number) {
    for (let timer = findDueTimer(timeMs); timer; timer = findDueTimer(timeMs)) {
      nowMs = Math.max(nowMs, timer.dueTimeMs);
      timer.dueTimeMs = nowMs + timer.periodMs;
      timer.callback();
    }
    nowMs = Math.max(nowMs, timeMs);
  }

  return {
    getTimeMs: () => nowMs,
    startInterval(callback, intervalMs) {
      const periodMs = options.frameDurationMs ?? intervalMs;
      const timer = { callback, periodMs, dueTimeMs: nowMs + periodMs };
      timers.push(timer);
      return () => {
        timers = timers.filter((other) => other !== timer);
      };
    },
    advanceTo,
    advanceBy: (durationMs) => advanceTo(nowMs + durationMs),
    stall(durationMs) {
      nowMs += durationMs;
    },
    getTimerCount: () => timers.length,
  };
}
