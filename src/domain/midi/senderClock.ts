import { SENDER_PERIOD_MS } from "./bleParser";

/** Bluetooth allows a sleep clock to be 500 ppm off. */
const MAX_DRIFT_RATIO = 500e-6;
/** A timestamp that stays the same for longer than this comes from a clock that does not run. */
const MAX_REPEAT_MS = 100;
/** A longer delay is either a JavaScript stall, which passes, or a jump of the sender's clock. */
const MAX_RADIO_DELAY_MS = 250;
/** The packets that a stall held back all arrive within this time. */
const MAX_BACKLOG_MS = 100;
const MAX_STALL_MS = 1000;

type SenderClock = {
  /** Returns the timeline time, never after `arrivalMs`, at which the sender read `senderMs`. */
  mapTimestamp(senderMs: number, arrivalMs: number): number;
};

/**
 * Maps BLE-MIDI timestamps onto the timeline, so that radio jitter is not graded as timing error.
 *
 * Arrival time minus sender time is the clock offset plus a delay that is never negative, so its
 * minimum estimates the offset. The estimate rises at `MAX_DRIFT_RATIO` to follow a slow sender.
 */
export function createSenderClock(): SenderClock {
  let estimate: { offsetMs: number; updatedMs: number } | null = null;
  let lastChange: { senderMs: number; arrivalMs: number } | null = null;
  let delayedSinceMs: number | null = null;

  function isClockRunning(senderMs: number, arrivalMs: number): boolean {
    if (lastChange?.senderMs !== senderMs) lastChange = { senderMs, arrivalMs };
    // Some senders use 0 for "now", either always or between real timestamps.
    return senderMs !== 0 && arrivalMs - lastChange.arrivalMs <= MAX_REPEAT_MS;
  }

  function estimateDelayMs(senderMs: number, arrivalMs: number): number {
    if (estimate === null) return 0;
    const offsetMs = estimate.offsetMs + MAX_DRIFT_RATIO * (arrivalMs - estimate.updatedMs);
    return Math.max(0, unwrapDifferenceMs(arrivalMs - senderMs - offsetMs));
  }

  function hasClockJumped(delayMs: number, arrivalMs: number): boolean {
    delayedSinceMs = delayMs > MAX_RADIO_DELAY_MS ? (delayedSinceMs ?? arrivalMs) : null;
    const isPersistent = delayedSinceMs !== null && arrivalMs - delayedSinceMs > MAX_BACKLOG_MS;
    return isPersistent || delayMs > MAX_STALL_MS;
  }

  return {
    mapTimestamp(senderMs, arrivalMs) {
      if (!isClockRunning(senderMs, arrivalMs)) return arrivalMs;
      const delayMs = estimateDelayMs(senderMs, arrivalMs);
      const mappedMs = hasClockJumped(delayMs, arrivalMs) ? arrivalMs : arrivalMs - delayMs;
      estimate = { offsetMs: mappedMs - senderMs, updatedMs: arrivalMs };
      return mappedMs;
    },
  };
}

/** Returns the value nearest to 0 that equals `differenceMs` modulo `SENDER_PERIOD_MS`. */
export function unwrapDifferenceMs(differenceMs: number): number {
  return differenceMs - SENDER_PERIOD_MS * Math.round(differenceMs / SENDER_PERIOD_MS);
}
