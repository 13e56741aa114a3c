import { prepareHits, type TimedHit } from "../grading/kitInput";
import type { HitEvent } from "../grading/types";
import { DRUM_VOICES, type DrumVoice } from "../lesson/voices";
import type { Clock } from "./ports";

export type HandsFreeGesture = "crash" | "ride";

const LEADING_SILENCE_MS = 1500;
const MAX_STROKE_INTERVAL_MS = 600;
/** Longer than `MAX_STROKE_INTERVAL_MS`, so that evenly spaced cymbal hits are never a gesture. */
const TRAILING_SILENCE_MS = 900;
/** Two cymbals that are struck together are one stroke. */
const MIN_STROKE_INTERVAL_MS = 80;
/** Two strokes and their false triggers. More hits than this are playing. */
const MAX_PHRASE_HITS = 12;
const POLL_INTERVAL_MS = 50;

const GESTURES_BY_VOICE: Partial<Record<DrumVoice, HandsFreeGesture>> = {
  crash: "crash",
  ride: "ride",
  rideBell: "ride",
};

function findGesture(hits: TimedHit[]): HandsFreeGesture | undefined {
  const orderedHits = [...hits].sort((first, second) => first.timeMs - second.timeMs);
  const [first, second, third] = prepareHits(orderedHits, DRUM_VOICES).filter(
    (hit) => !hit.isFalseTriggerCandidate,
  );
  if (!first || !second || third) return undefined;
  const intervalMs = second.timeMs - first.timeMs;
  if (intervalMs < MIN_STROKE_INTERVAL_MS || intervalMs > MAX_STROKE_INTERVAL_MS) return undefined;
  const gesture = GESTURES_BY_VOICE[first.voice];
  return gesture === GESTURES_BY_VOICE[second.voice] ? gesture : undefined;
}

/**
 * Detects two strokes on one cymbal with silence before and after them. The leading silence counts
 * from the detector's creation, so the last hits of a run cannot be a gesture.
 */
export function createHandsFreeDetector(
  clock: Clock,
  onGesture: (gesture: HandsFreeGesture) => void,
): { addHit: (hit: HitEvent) => void; dispose: () => void } {
  let lastHitTimeMs = clock.getTimeMs();
  /** The hits since a leading silence, while they can still be a gesture. */
  let phrase: { hits: TimedHit[]; stopTimer: () => void } | null = null;

  function discardPhrase() {
    phrase?.stopTimer();
    phrase = null;
  }

  function checkTrailingSilence() {
    if (!phrase || clock.getTimeMs() - lastHitTimeMs < TRAILING_SILENCE_MS) return;
    const gesture = findGesture(phrase.hits);
    discardPhrase();
    if (gesture) onGesture(gesture);
  }

  function addHit({ timestampMs, ...hit }: HitEvent) {
    if (timestampMs - lastHitTimeMs >= LEADING_SILENCE_MS) {
      discardPhrase();
      phrase = { hits: [], stopTimer: clock.startInterval(checkTrailingSilence, POLL_INTERVAL_MS) };
    }
    lastHitTimeMs = Math.max(lastHitTimeMs, timestampMs);
    if (!phrase) return;
    phrase.hits.push({ ...hit, timeMs: timestampMs, arrivalIndex: phrase.hits.length });
    if (phrase.hits.length > MAX_PHRASE_HITS) discardPhrase();
  }

  return { addHit, dispose: discardPhrase };
}
