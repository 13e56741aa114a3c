import { countExpectedNotes, countGrades, getAccuracy, PASS_ACCURACY } from "../grading/score";
import type { RunPlan } from "./plan";
import type { PlayedBar, RepetitionScore } from "./result";
import { advanceSpeedBuilder, type SpeedBuilderState } from "./speedBuilder";
import { countBars } from "./timeline";

/** What a run has recorded since `start`. It is mutable, because a long loop is costly to copy. */
export type Attempt = {
  id: string;
  startedAtEpochMs: number;
  plan: RunPlan;
  /** The completed bars, by bar index. */
  completedBars: PlayedBar[];
  /** What was reached of an interrupted bar. A stop scores it, and a resume discards it. */
  partialBars: PlayedBar[];
  repetitions: RepetitionScore[];
  tempo: SpeedBuilderState;
  /** Count of consecutive repetitions without a hit. */
  idleRepetitionCount: number;
  durationMs: number;
  strayCount: number;
};

export function createAttempt(id: string, plan: RunPlan): Attempt {
  return {
    id,
    startedAtEpochMs: Date.now(),
    plan,
    completedBars: [],
    partialBars: [],
    repetitions: [],
    tempo: { tempoPct: plan.options.tempoPct, goodRepetitionCount: 0 },
    idleRepetitionCount: 0,
    durationMs: 0,
    strayCount: 0,
  };
}

/** Returns null unless `bars` hold every note of one repetition, and at least one. */
export function scoreRepetition(plan: RunPlan, bars: readonly PlayedBar[]): RepetitionScore | null {
  const [firstBar] = bars;
  const counts = countGrades(bars);
  const accuracy = getAccuracy(counts);
  if (!firstBar || accuracy === null) return null;
  if (countExpectedNotes(counts) < plan.repetitionNoteCount) return null;
  return { repetitionNumber: firstBar.repetitionNumber, accuracy, tempoPct: firstBar.tempoPct };
}

function recordRepetition(attempt: Attempt, bars: readonly PlayedBar[]) {
  const hasHit = bars.some((bar) => bar.hits.length > 0);
  attempt.idleRepetitionCount = hasHit ? 0 : attempt.idleRepetitionCount + 1;

  const score = scoreRepetition(attempt.plan, bars);
  if (!score) return;
  attempt.repetitions.push(score);
  const { isSpeedBuilderOn, tempoPct: startTempoPct } = attempt.plan.options;
  if (isSpeedBuilderOn) {
    attempt.tempo = advanceSpeedBuilder(attempt.tempo, score.accuracy, startTempoPct);
  }
}

/** Appends `bars` to `attempt`, and scores each repetition that they complete. */
export function recordBars(attempt: Attempt, bars: readonly PlayedBar[]): void {
  const barCount = countBars(attempt.plan.range);
  for (const bar of bars) {
    attempt.completedBars.push(bar);
    if (attempt.completedBars.length % barCount === 0) {
      recordRepetition(attempt, attempt.completedBars.slice(-barCount));
    }
  }
}

/** Returns `bar` without the missed notes that follow its last matched note. */
function trimTrailingMisses(bar: PlayedBar): PlayedBar {
  const lastTick = bar.notes.findLast(({ grade }) => grade !== "missed")?.tick ?? -1;
  return { ...bar, notes: bar.notes.filter(({ tick }) => tick <= lastTick) };
}

/**
 * Leaves `attempt` as if it had been paused at its last hit. A repetition that reached the pass
 * mark stays whole, because it may have passed the lesson.
 */
export function rewindToLastHit(attempt: Attempt): void {
  const barCount = countBars(attempt.plan.range);
  const lastHitIndex = attempt.completedBars.findLastIndex(({ hits }) => hits.length > 0);
  const lastHitBar = attempt.completedBars[lastHitIndex];
  const isBarFinished = lastHitBar?.notes.at(-1)?.grade !== "missed";
  const lastPass = attempt.repetitions.findLast(({ accuracy }) => accuracy >= PASS_ACCURACY);
  const keptBarCount = Math.max(
    isBarFinished ? lastHitIndex + 1 : lastHitIndex,
    (lastPass?.repetitionNumber ?? 0) * barCount,
  );

  const [interruptedBar] = attempt.completedBars.splice(keptBarCount);
  if (!interruptedBar) return;
  attempt.partialBars = interruptedBar === lastHitBar ? [trimTrailingMisses(interruptedBar)] : [];
  attempt.repetitions = attempt.repetitions.filter(
    ({ repetitionNumber }) => repetitionNumber < interruptedBar.repetitionNumber,
  );
  attempt.tempo = { tempoPct: interruptedBar.tempoPct, goodRepetitionCount: 0 };
}
