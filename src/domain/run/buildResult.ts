import { countGrades, getAccuracy, getStars, PASS_ACCURACY } from "../grading/score";
import { listDrumTimings } from "../grading/statistics";
import { sumBy } from "../math/sum";
import { type Attempt, scoreRepetition } from "./attempt";
import type { RunPlan } from "./plan";
import type { PlayedBar, RepetitionScore, RunResult } from "./result";
import { FULL_TEMPO_PCT } from "./tempo";
import { countBars } from "./timeline";
import type { RunInput } from "./types";

type PassStatus = Pick<RunResult, "qualifyingAccuracy" | "failureReason">;

function getPassStatus(
  plan: RunPlan,
  repetitions: readonly RepetitionScore[],
  lastTempoPct: number,
): PassStatus {
  if (countBars(plan.range) < plan.pattern.bars) {
    return { qualifyingAccuracy: null, failureReason: "partialBars" };
  }
  if (plan.accompanimentVoices.length > 0) {
    return { qualifyingAccuracy: null, failureReason: "partialVoices" };
  }
  const qualifying = repetitions.filter(({ tempoPct }) => tempoPct === FULL_TEMPO_PCT);
  if (qualifying.length === 0) {
    const failureReason = lastTempoPct < FULL_TEMPO_PCT ? "reducedTempo" : "stoppedEarly";
    return { qualifyingAccuracy: null, failureReason };
  }
  const qualifyingAccuracy = qualifying.reduce((best, { accuracy }) => Math.max(best, accuracy), 0);
  return {
    qualifyingAccuracy,
    failureReason: qualifyingAccuracy >= PASS_ACCURACY ? null : "lowAccuracy",
  };
}

/** A stop between a repetition's last note and its last barline still completes it. */
function listRepetitions(attempt: Attempt, playedBars: readonly PlayedBar[]): RepetitionScore[] {
  const barCount = countBars(attempt.plan.range);
  const startIndex = attempt.completedBars.length - (attempt.completedBars.length % barCount);
  const last = scoreRepetition(attempt.plan, playedBars.slice(startIndex, startIndex + barCount));
  return attempt.repetitions.concat(last ?? []);
}

/** Scores the attempt's completed bars and `partialBars`. Returns null if they hold no note. */
export function buildResult(
  attempt: Attempt,
  partialBars: readonly PlayedBar[],
  input: RunInput,
): RunResult | null {
  const playedBars = attempt.completedBars.concat(partialBars);
  const lastBar = playedBars[playedBars.length - 1];
  const counts = countGrades(playedBars);
  const accuracy = getAccuracy(counts);
  if (!lastBar || accuracy === null) return null;
  const repetitions = listRepetitions(attempt, playedBars);

  return {
    id: attempt.id,
    startedAtEpochMs: attempt.startedAtEpochMs,
    durationSec: Math.round(attempt.durationMs / 1000),
    options: attempt.plan.options,
    tempoPct: lastBar.tempoPct,
    accuracy,
    stars: getStars(accuracy),
    ...getPassStatus(attempt.plan, repetitions, lastBar.tempoPct),
    counts,
    perDrum: listDrumTimings(playedBars.flatMap((bar) => bar.notes)),
    repetitions,
    playedBars,
    hitCount: sumBy(playedBars, (bar) => bar.hits.length),
    strayCount: attempt.strayCount,
    falseTriggerCount: sumBy(playedBars, (bar) => bar.falseTriggerCount),
    isCalibrated: input.latency.calibrationMs !== null,
    substitutes: input.substitutes,
  };
}
