import { createEmitter } from "../events/emitter";
import type { TimelineAnchor } from "./anchor";
import { type Attempt, createAttempt, rewindToLastHit } from "./attempt";
import { createBarDisplay } from "./barDisplay";
import { buildResult } from "./buildResult";
import { createFloodDetector, FLOOD_WINDOW_MS } from "./floodDetector";
import { createBarAccuracies, createLiveScore, type LiveScore } from "./liveScore";
import { createObservable, isShallowEqual } from "./observable";
import { createRunPlan, hasEqualOptions, type RunPlan } from "./plan";
import { UPDATE_INTERVAL_MS } from "./scheduler";
import { createSegment, type Segment } from "./segment";
import { countBars, getBarNumber } from "./timeline";
import type { PauseReason, Run, RunConfig, RunEvent, RunPosition, RunReadouts } from "./types";

const RECENT_REPETITION_COUNT = 8;
const MAX_IDLE_REPETITIONS = 2;
const MIN_RESUME_COUNT_IN_BARS = 1;

const INITIAL_READOUTS: RunReadouts = { accuracy: null, streakCount: 0, lastGrade: null };

type Progress = { attempt: Attempt; liveScore: LiveScore };

type RunningState = Progress & { phase: "running"; segment: Segment; stopTimer: () => void };

/** `inactive` covers the statuses `ready` and `finished`; `running` covers the count-in. */
type RunState = { phase: "inactive" } | (Progress & { phase: "paused" }) | RunningState;

function createReadyPosition(plan: RunPlan): RunPosition {
  return {
    status: "ready",
    pauseReason: null,
    bar: plan.range.firstBar,
    countInBeat: null,
    tempoPct: plan.options.tempoPct,
    goodRepetitionCount: 0,
    recentRepetitions: [],
    barAccuracies: createBarAccuracies(plan),
  };
}

function isComplete({ plan, completedBars }: Attempt): boolean {
  return !plan.isLooping && completedBars.length === countBars(plan.range);
}

/** Creates the state machine that plays and grades a pattern. It has no effect until `start`. */
export function createRun(config: RunConfig): Run {
  const { pattern, clock, audio } = config;
  let { sound, input } = config;
  let plan = createRunPlan(pattern, config.options);
  let state: RunState = { phase: "inactive" };

  const events = createEmitter<RunEvent>();
  const detectFlood = createFloodDetector();
  const display = createBarDisplay(plan);
  const position = createObservable(createReadyPosition(plan), isShallowEqual);
  const readouts = createObservable(INITIAL_READOUTS, isShallowEqual);
  const anchor = createObservable<TimelineAnchor | null>(null, (previous, next) =>
    previous && next ? isShallowEqual(previous, next) : previous === next,
  );
  const segmentPorts = { clock, audio, display, getSound: () => sound, getInput: () => input };

  function publishPosition({ attempt, liveScore }: Progress, changes: Partial<RunPosition>) {
    const previous = position.getSnapshot();
    const repetitions = attempt.repetitions.slice(-RECENT_REPETITION_COUNT);
    const hasSameRepetitions =
      repetitions.length === previous.recentRepetitions.length &&
      repetitions[0] === previous.recentRepetitions[0];
    position.setSnapshot({
      ...previous,
      ...attempt.tempo,
      pauseReason: null,
      countInBeat: null,
      recentRepetitions: hasSameRepetitions ? previous.recentRepetitions : repetitions,
      barAccuracies: liveScore.getBarAccuracies(),
      ...changes,
    });
  }

  function endSegment() {
    if (state.phase !== "running") return;
    state.stopTimer();
    state.segment.end();
  }

  function enterRunning({ attempt, liveScore }: Progress, countInBars: number) {
    endSegment();
    attempt.partialBars = [];
    liveScore.discardProvisionalBars();
    display.setOrigin(attempt.completedBars.length);
    const segment = createSegment({ ...segmentPorts, attempt, liveScore }, countInBars);
    const stopTimer = clock.startInterval(update, UPDATE_INTERVAL_MS);
    state = { phase: "running", attempt, liveScore, segment, stopTimer };
    update();
    anchor.setSnapshot(segment.getAnchor());
  }

  function leaveRunning(nextState: RunState) {
    endSegment();
    state = nextState;
    anchor.setSnapshot(null);
  }

  function enterPaused({ attempt, liveScore }: Progress, pauseReason: PauseReason) {
    leaveRunning({ phase: "paused", attempt, liveScore });
    attempt.idleRepetitionCount = 0;
    display.setOrigin(attempt.completedBars.length);
    const bar = getBarNumber(plan.range, attempt.completedBars.length);
    publishPosition({ attempt, liveScore }, { status: "paused", pauseReason, bar });
    events.emit({ type: "paused", result: buildResult(attempt, [], input) });
  }

  function enterFinished({ attempt, liveScore }: Progress) {
    leaveRunning({ phase: "inactive" });
    display.setOrigin(attempt.completedBars.length);
    publishPosition({ attempt, liveScore }, { status: "finished" });
    events.emit({ type: "finished", result: buildResult(attempt, attempt.partialBars, input) });
  }

  function pauseAtLastHit(progress: Progress) {
    rewindToLastHit(progress.attempt);
    progress.liveScore.rewindTo(progress.attempt.completedBars);
    enterPaused(progress, "idle");
  }

  function pauseBeforeFlood(running: RunningState) {
    running.segment.commitInterruption(FLOOD_WINDOW_MS);
    running.liveScore.discardProvisionalBars();
    enterPaused(running, "flood");
  }

  function abandonAttempt() {
    if (state.phase === "running") state.segment.commitInterruption();
    if (state.phase !== "inactive") {
      const { attempt } = state;
      leaveRunning({ phase: "inactive" });
      events.emit({ type: "abandoned", result: buildResult(attempt, attempt.partialBars, input) });
    }
    display.reset(plan);
    readouts.setSnapshot(INITIAL_READOUTS);
  }

  function update(): void {
    if (state.phase !== "running") return;
    const { attempt, segment } = state;
    segment.update();
    while (segment.commitRepetition()) {
      if (isComplete(attempt)) return enterFinished(state);
      if (attempt.idleRepetitionCount >= MAX_IDLE_REPETITIONS) return pauseAtLastHit(state);
      if (attempt.tempo.tempoPct !== segment.tempoPct) {
        return enterRunning(state, MIN_RESUME_COUNT_IN_BARS);
      }
    }
    publishPosition(state, segment.getHeardPosition());
  }

  function start() {
    abandonAttempt();
    const attempt = createAttempt(config.createId(), plan);
    const liveScore = createLiveScore(plan, display, readouts);
    enterRunning({ attempt, liveScore }, sound.countInBars);
  }

  function reset() {
    abandonAttempt();
    position.setSnapshot(createReadyPosition(plan));
  }

  return {
    position,
    readouts,
    anchor,
    getBarGrades: display.getBarGrades,
    getPassGrades: display.getPassGrades,
    subscribeToEvents: events.subscribe,
    start,
    reset,

    pause(reason) {
      // A kit that is lost during a pause needs the same decision as one lost while playing.
      if (state.phase === "paused" && reason === "disconnection")
        publishPosition(state, { pauseReason: reason });
      if (state.phase !== "running") return;
      state.segment.commitInterruption();
      if (isComplete(state.attempt)) enterFinished(state);
      else enterPaused(state, reason);
    },

    resume() {
      if (state.phase !== "paused") return;
      enterRunning(state, Math.max(MIN_RESUME_COUNT_IN_BARS, sound.countInBars));
    },

    stop() {
      if (state.phase === "running") state.segment.commitInterruption();
      if (state.phase !== "inactive") enterFinished(state);
    },

    addHit(hit) {
      if (state.phase !== "running") return;
      if (detectFlood(hit.timestampMs)) pauseBeforeFlood(state);
      else state.segment.addHit(hit);
    },

    addStray() {
      if (state.phase === "running") state.attempt.strayCount += 1;
    },

    setOptions(options) {
      const nextPlan = createRunPlan(pattern, options);
      if (hasEqualOptions(plan, nextPlan)) return;
      plan = nextPlan;
      if (state.phase === "running") start();
      else reset();
    },

    setSound(nextSound) {
      sound = nextSound;
    },

    setInput(nextInput) {
      input = nextInput;
      if (state.phase === "running") anchor.setSnapshot(state.segment.getAnchor());
    },
  };
}
