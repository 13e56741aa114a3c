import { clamp } from "../math/clamp";
import { FULL_TEMPO_PCT, TEMPO_STEP_PCT } from "./tempo";

export const MIN_START_TEMPO_PCT = 50;
export const MAX_START_TEMPO_PCT = 90;
export const REQUIRED_GOOD_REPETITIONS = 2;

export const GOOD_REPETITION_ACCURACY = 90;
const SLOWDOWN_ACCURACY = 60;

export type SpeedBuilderState = { tempoPct: number; goodRepetitionCount: number };

export function clampStartTempo(tempoPct: number): number {
  return clamp(tempoPct, MIN_START_TEMPO_PCT, MAX_START_TEMPO_PCT);
}

/** Returns the state after a repetition whose final score is `accuracy`. */
export function advanceSpeedBuilder(
  { tempoPct, goodRepetitionCount }: SpeedBuilderState,
  accuracy: number,
  startTempoPct: number,
): SpeedBuilderState {
  if (accuracy < SLOWDOWN_ACCURACY) {
    return { tempoPct: Math.max(startTempoPct, tempoPct - TEMPO_STEP_PCT), goodRepetitionCount: 0 };
  }
  if (accuracy < GOOD_REPETITION_ACCURACY) return { tempoPct, goodRepetitionCount: 0 };

  const count = Math.min(REQUIRED_GOOD_REPETITIONS, goodRepetitionCount + 1);
  if (count < REQUIRED_GOOD_REPETITIONS || tempoPct >= FULL_TEMPO_PCT) {
    return { tempoPct, goodRepetitionCount: count };
  }
  return { tempoPct: tempoPct + TEMPO_STEP_PCT, goodRepetitionCount: 0 };
}
