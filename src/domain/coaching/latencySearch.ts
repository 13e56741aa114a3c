import { matchHits, type MatchRules } from "../grading/matchHits";
import { gradeOffset } from "../grading/profiles";
import { countGrades, getAccuracy, sumCounts } from "../grading/score";
import type { Pattern } from "../lesson/types";
import { findMaximum } from "../math/comparisons";
import { getMean } from "../math/mean";
import type { RunResult } from "../run/result";
import { createTake, type Take } from "./take";

const MIN_SHIFT_MS = 40;
const MAX_SHIFT_MS = 500;
const SHIFT_STEP_MS = 5;

/** A constant delay shows in a long loop's first bars, which bounds the cost of the search. */
const LOOP_SAMPLE_BARS = 16;

type ShiftedScore = { accuracy: number; delayMs: number };

function scoreShiftedTake(take: Take, shiftMs: number, rules: MatchRules): ShiftedScore {
  // Moving the notes later is equivalent to moving the hits earlier.
  const notes = take.notes.map(({ voice, timeMs }) => ({ voice, timeMs: timeMs + shiftMs }));
  const { matchesByNote, unmatchedHits } = matchHits(notes, take.hits, rules);
  const offsetsMs = Array.from(matchesByNote.values(), (match) => match.offsetMs);
  const extraHits = unmatchedHits.filter(
    ({ timeMs, isFalseTriggerCandidate }) =>
      !isFalseTriggerCandidate && timeMs >= shiftMs && timeMs < take.durationMs + shiftMs,
  );
  const counts = sumCounts([]);
  for (const offsetMs of offsetsMs) counts[gradeOffset(offsetMs, rules.profile)] += 1;
  counts.missed = notes.length - offsetsMs.length;
  counts.extra = extraHits.length;
  return { accuracy: getAccuracy(counts) ?? 0, delayMs: shiftMs + getMean(offsetsMs) };
}

/** Regrades the run with every hit moved 40 to 500 ms earlier, and returns the best outcome. */
export function findBestShift(
  pattern: Pattern,
  result: RunResult,
): (ShiftedScore & { accuracyGain: number }) | undefined {
  const sampleBars = result.playedBars.slice(0, Math.max(pattern.bars, LOOP_SAMPLE_BARS));
  const take = createTake(pattern, sampleBars);
  const rules = { profile: result.options.profile, substitutes: result.substitutes };
  const scores: ShiftedScore[] = [];
  for (let shiftMs = MIN_SHIFT_MS; shiftMs <= MAX_SHIFT_MS; shiftMs += SHIFT_STEP_MS) {
    scores.push(scoreShiftedTake(take, shiftMs, rules));
  }
  const best = findMaximum(scores, (score) => score.accuracy);
  const unshiftedAccuracy = getAccuracy(countGrades(sampleBars)) ?? 0;
  return best && { ...best, accuracyGain: best.accuracy - unshiftedAccuracy };
}
