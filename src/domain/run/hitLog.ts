import {
  type PreparedHit,
  prepareHits,
  RETRIGGER_WINDOW_MS,
  type TimedHit,
} from "../grading/kitInput";
import type { HitEvent } from "../grading/types";
import type { DrumVoice } from "../lesson/voices";

/** The hits that can still affect a grade, in order of time whatever their order of arrival. */
type HitLog = {
  addHit: (hit: HitEvent, timeMs: number) => void;
  /** Returns the unconsumed hits of an inclusive span, as if no hit after `toMs` had arrived. */
  listHits: (fromMs: number, toMs: number) => PreparedHit[];
  /** Hides hits whose grade is final. They can still mark a later hit as a false trigger. */
  consumeHits: (hits: readonly PreparedHit[]) => void;
  /** Frees the hits that no `listHits` from `timeMs` on needs. */
  dropHitsBefore: (timeMs: number) => void;
};

export function createHitLog(writtenVoices: readonly DrumVoice[]): HitLog {
  const hits: TimedHit[] = [];
  const consumedArrivalIndexes = new Set<number>();
  let arrivalCount = 0;

  /** Searches from the end, because callers ask for recent times. */
  function findFirstIndex(fromMs: number): number {
    let index = hits.length;
    while (index > 0 && (hits[index - 1]?.timeMs ?? -Infinity) >= fromMs) index -= 1;
    return index;
  }

  return {
    addHit({ voice, velocity, source }, timeMs) {
      const hit = { voice, velocity, source, timeMs, arrivalIndex: arrivalCount };
      hits.splice(findFirstIndex(timeMs), 0, hit);
      arrivalCount += 1;
    },

    listHits(fromMs, toMs) {
      const history = hits
        .slice(findFirstIndex(fromMs - RETRIGGER_WINDOW_MS))
        .filter((hit) => hit.timeMs <= toMs);
      return prepareHits(history, writtenVoices).filter(
        (hit) => hit.timeMs >= fromMs && !consumedArrivalIndexes.has(hit.arrivalIndex),
      );
    },

    consumeHits(consumedHits) {
      for (const hit of consumedHits) consumedArrivalIndexes.add(hit.arrivalIndex);
    },

    dropHitsBefore(timeMs) {
      const droppedHits = hits.splice(0, findFirstIndex(timeMs - RETRIGGER_WINDOW_MS));
      for (const hit of droppedHits) consumedArrivalIndexes.delete(hit.arrivalIndex);
    },
  };
}
