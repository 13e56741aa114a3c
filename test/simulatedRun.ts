import type { HitEvent } from "@/domain/grading/types";
import { getTickDurationMs, METERS } from "@/domain/lesson/meter";
import type { Note, Pattern } from "@/domain/lesson/types";
import type { DrumVoice, VoiceSubstitutes } from "@/domain/lesson/voices";
import { getCursorDelayMs, type Latency } from "@/domain/run/latency";
import type { AudioOutput, Clock, ScheduledSound } from "@/domain/run/ports";
import type { RunResult } from "@/domain/run/result";
import { createRun } from "@/domain/run/run";
import { getPlayedBpm } from "@/domain/run/tempo";
import type { RunEvent, RunOptions, SoundOptions } from "@/domain/run/types";
import { DEFAULT_SETTINGS } from "@/domain/settings/settings";
import { listStrokes, type Performance } from "@dev/midi/performance";

import { createSimulatedClock } from "./simulatedClock";

export type SimulatedHit = {
  voice: DrumVoice;
  /** Relative to the scheduled time of the first beat after the count-in. */
  timeMs: number;
  /** Default: 100. */
  velocity?: number;
  /** Default: `midi`. */
  source?: HitEvent["source"];
  /** How long after `timeMs` the hit reaches the run. Default: 0. */
  deliveryDelayMs?: number;
};

export type SimulatedRunSetup = {
  /** Default: Standard at 100% tempo. */
  options?: Partial<RunOptions>;
  sound?: Partial<SoundOptions>;
  latency?: Partial<Latency>;
  substitutes?: VoiceSubstitutes;
  frameDurationMs?: number;
};

export const NO_LATENCY: Latency = {
  calibrationMs: null,
  reportedOutputLatencyMs: 0,
  latencyOffsetMs: 0,
};

const CLOCK_STEP_MS = 100;

/** Returns one hit on each note, in order of time. */
export function listExactHits(pattern: Pattern, tempoPct = 100): (SimulatedHit & { note: Note })[] {
  const tickDurationMs = getTickDurationMs(pattern.timeSig, getPlayedBpm(pattern.bpm, tempoPct));
  const { ticksPerBar } = METERS[pattern.timeSig];
  return pattern.notes
    .map((note) => {
      const timeMs = ((note.bar - 1) * ticksPerBar + note.tick) * tickDurationMs;
      return { voice: note.voice, timeMs, note };
    })
    .sort((first, second) => first.timeMs - second.timeMs);
}

export function listSnareHits(...timesMs: number[]): SimulatedHit[] {
  return timesMs.map((timeMs) => ({ voice: "snare", timeMs }));
}

/** An output whose `getSounds` returns what would be heard: an overdue sound plays late. */
export function createRecordingAudio(clock: Clock) {
  let sounds: ScheduledSound[] = [];
  const output: AudioOutput = {
    scheduleSound(sound) {
      sounds.push({ ...sound, timeMs: Math.max(sound.timeMs, clock.getTimeMs()) });
    },
    cancelScheduledSounds() {
      sounds = sounds.filter((sound) => sound.timeMs <= clock.getTimeMs());
    },
  };
  return { ...output, getSounds: () => sounds };
}

/**
 * Starts a run on a simulated clock. Times are relative to the first beat after the latest
 * count-in, so they start from 0 again after a resume, a restart or a Speed Builder step.
 */
export function startSimulatedRun(pattern: Pattern, setup: SimulatedRunSetup = {}) {
  const clock = createSimulatedClock({ frameDurationMs: setup.frameDurationMs });
  const audio = createRecordingAudio(clock);
  const latency = { ...NO_LATENCY, ...setup.latency };
  const events: RunEvent[] = [];
  let attemptCount = 0;
  let originMs = 0;

  const run = createRun({
    pattern,
    options: { profile: "standard", tempoPct: 100, ...setup.options },
    sound: { ...DEFAULT_SETTINGS, ...setup.sound },
    input: { latency, substitutes: setup.substitutes ?? {} },
    clock,
    audio,
    createId: () => `attempt-${++attemptCount}`,
  });
  run.subscribeToEvents((event) => events.push(event));
  run.anchor.subscribe(() => {
    const anchor = run.anchor.getSnapshot();
    if (anchor) originMs = anchor.startTimeMs - getCursorDelayMs(latency);
  });
  run.start();

  function playHits(hits: readonly SimulatedHit[]) {
    const startTimeMs = originMs;
    const getArrivalMs = (hit: SimulatedHit) => hit.timeMs + (hit.deliveryDelayMs ?? 0);
    const arrivals = [...hits].sort((first, second) => getArrivalMs(first) - getArrivalMs(second));
    for (const hit of arrivals) {
      const { voice, timeMs, velocity = 100, source = "midi" } = hit;
      clock.advanceTo(startTimeMs + getArrivalMs(hit));
      run.addHit({ voice, velocity, source, timestampMs: startTimeMs + timeMs });
    }
  }

  /** Does nothing on a loop, which has no end. */
  function advanceToEnd() {
    while (run.anchor.getSnapshot()?.isLooping === false) clock.advanceBy(CLOCK_STEP_MS);
  }

  /** Returns the result of the latest event. */
  function getResult(): RunResult {
    const result = events[events.length - 1]?.result;
    if (!result) throw new Error(`The last of ${events.length} run events has no result`);
    return result;
  }

  return {
    run,
    clock,
    events,
    playHits,
    advanceToEnd,
    getResult,
    advanceTo: (timeMs: number) => clock.advanceTo(originMs + timeMs),
    getOriginMs: () => originMs,
    getSounds: () =>
      audio.getSounds().map((sound) => ({ ...sound, timeMs: sound.timeMs - originMs })),
  };
}

export type PatternSetup = SimulatedRunSetup & {
  hits?: readonly SimulatedHit[];
  stopTimeMs?: number;
};

/**
 * Plays `hits` (by default, every note exactly) and returns the result. A loop is stopped at
 * `stopTimeMs`, which defaults to the time of the last hit.
 */
export function playPattern(pattern: Pattern, setup: PatternSetup = {}): RunResult {
  const { run, playHits, advanceTo, advanceToEnd, getResult } = startSimulatedRun(pattern, setup);
  playHits(setup.hits ?? listExactHits(pattern, setup.options?.tempoPct));
  if (setup.stopTimeMs === undefined) advanceToEnd();
  else advanceTo(setup.stopTimeMs);
  run.stop();
  return getResult();
}

/** Plays as the scripted kit does, through loops and tempo steps, for at most `durationMs`. */
export function playPerformance(
  pattern: Pattern,
  performance: Performance,
  { durationMs = Infinity, ...setup }: SimulatedRunSetup & { durationMs?: number } = {},
): RunResult {
  const { run, clock, getResult } = startSimulatedRun(pattern, setup);
  let anchor = run.anchor.getSnapshot();
  while (anchor && clock.getTimeMs() < durationMs) {
    const endTimeMs = clock.getTimeMs() + CLOCK_STEP_MS;
    const strokes = listStrokes({ pattern, anchor, performance }, clock.getTimeMs(), endTimeMs);
    for (const { voice, velocity, timeMs } of strokes) {
      clock.advanceTo(timeMs);
      run.addHit({ voice, velocity, source: "midi", timestampMs: timeMs });
    }
    clock.advanceTo(endTimeMs);
    anchor = run.anchor.getSnapshot();
  }
  run.stop();
  return getResult();
}
