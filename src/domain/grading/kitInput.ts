import type { DrumVoice } from "../lesson/voices";
import type { HitEvent } from "./types";

/** A hit on the notes' timeline: every latency term has been subtracted from `timeMs`. */
export type TimedHit = Omit<HitEvent, "timestampMs"> & { arrivalIndex: number; timeMs: number };

export type PreparedHit = TimedHit & { isFalseTriggerCandidate: boolean };

/** The longest interval from a stroke to its bounce, and so the history that `prepareHits` needs. */
export const RETRIGGER_WINDOW_MS = 80;

const CROSSTALK_WINDOW_MS = 50;
const CROSSTALK_MAX_VELOCITY = 25;
const FALSE_TRIGGER_VELOCITY_RATIO = 2;

/** Rounds to 0.001 ms, so that floating-point error cannot move a hit across an inclusive limit. */
export function getOffsetMs(timeMs: number, referenceTimeMs: number): number {
  // Adding 0 turns -0 into 0.
  return Math.round((timeMs - referenceTimeMs) * 1000) / 1000 + 0;
}

/** Returns whether `hit` could be a beater bounce or crosstalk that `cause` produced. */
function isFalseTriggerOf(hit: TimedHit, cause: TimedHit): boolean {
  if (cause.velocity < FALSE_TRIGGER_VELOCITY_RATIO * hit.velocity) return false;
  if (hit.source !== "midi" || cause.source !== "midi") return false;
  const delayMs = getOffsetMs(hit.timeMs, cause.timeMs);
  const isRetrigger = hit.voice === cause.voice && delayMs >= 0 && delayMs <= RETRIGGER_WINDOW_MS;
  const isCrosstalk =
    hit.velocity <= CROSSTALK_MAX_VELOCITY && Math.abs(delayMs) <= CROSSTALK_WINDOW_MS;
  return isRetrigger || isCrosstalk;
}

function markFalseTriggerCandidates(hits: readonly PreparedHit[]): void {
  hits.forEach((hit, index) => {
    for (let laterIndex = index + 1; laterIndex < hits.length; laterIndex += 1) {
      const later = hits[laterIndex];
      if (!later || getOffsetMs(later.timeMs, hit.timeMs) > RETRIGGER_WINDOW_MS) break;
      if (isFalseTriggerOf(later, hit)) later.isFalseTriggerCandidate = true;
      if (isFalseTriggerOf(hit, later)) hit.isFalseTriggerCandidate = true;
    }
  });
}

/**
 * Turns what a kit sent into what the drummer played: converts unwritten rimshots to snare hits,
 * marks false-trigger candidates, then drops unwritten pedal hits. Pad hits pass unchanged.
 * `hits` must be in order of `timeMs`.
 */
export function prepareHits(
  hits: readonly TimedHit[],
  writtenVoices: readonly DrumVoice[],
): PreparedHit[] {
  const isRimshotWritten = writtenVoices.includes("rimshot");
  const prepared = hits.map(({ voice, velocity, source, timeMs, arrivalIndex }) => ({
    voice: voice === "rimshot" && source === "midi" && !isRimshotWritten ? "snare" : voice,
    velocity,
    source,
    timeMs,
    arrivalIndex,
    isFalseTriggerCandidate: false,
  }));
  markFalseTriggerCandidates(prepared);
  if (writtenVoices.includes("hhPedal")) return prepared;
  return prepared.filter((hit) => hit.voice !== "hhPedal" || hit.source !== "midi");
}
