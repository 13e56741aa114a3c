import type { Pattern } from "@/domain/lesson/types";
import type { TimelineAnchor } from "@/domain/run/anchor";
import type { AudioOutput, Clock, ScheduledSound } from "@/domain/run/ports";
import { createRun } from "@/domain/run/run";
import type { Run, RunConfig } from "@/domain/run/types";

import { createSeededRandom } from "../seededRandom";
import { listStrokes, type Performance, type Stroke } from "./performance";

/** A snare stroke `offsetMs` after each scheduled sound, as in a calibration. */
export type ClickResponse = { offsetMs: number; jitterMs?: number };

/** Plays along with runs and clicks. A stroke has its exact time however late it is delivered. */
export function createScriptedDrummer(clock: Clock, playStroke: (stroke: Stroke) => void) {
  const random = createSeededRandom(1);
  let performance: Performance | null = null;
  let clickResponse: ClickResponse | null = null;
  let running: { pattern: Pattern; anchor: TimelineAnchor; playedUntilMs: number } | null = null;

  function playDueStrokes() {
    if (!running) return;
    const { pattern, anchor, playedUntilMs } = running;
    const nowMs = clock.getTimeMs();
    running.playedUntilMs = nowMs;
    if (!performance) return;
    listStrokes({ pattern, anchor, performance }, playedUntilMs, nowMs).forEach(playStroke);
  }

  /** Delivers due strokes before each update of a run, so that a stall cannot cause a miss. */
  const runClock: Clock = {
    getTimeMs: () => clock.getTimeMs(),
    startInterval: (updateRun, intervalMs) =>
      clock.startInterval(() => {
        playDueStrokes();
        updateRun();
      }, intervalMs),
  };

  function respondToSound(sound: ScheduledSound, { offsetMs, jitterMs = 0 }: ClickResponse) {
    const timeMs = sound.timeMs + offsetMs + random.getNormal() * jitterMs;
    const stopTimer = clock.startInterval(
      () => {
        stopTimer();
        playStroke({ voice: "snare", velocity: 100, timeMs });
      },
      Math.max(1, timeMs - clock.getTimeMs()),
    );
  }

  return {
    playDueStrokes,
    /** Applies to the current run and to every later one. Null stops playing. */
    setPerformance(nextPerformance: Performance | null) {
      playDueStrokes();
      performance = nextPerformance;
    },
    setClickResponse(response: ClickResponse | null) {
      clickResponse = response;
    },
    createRun(config: RunConfig): Run {
      const run = createRun({ ...config, clock: runClock });
      run.anchor.subscribe(() => {
        const anchor = run.anchor.getSnapshot();
        running = anchor && { pattern: config.pattern, anchor, playedUntilMs: clock.getTimeMs() };
      });
      return run;
    },
    observeAudio<Audio extends AudioOutput>(audio: Audio): Audio {
      return {
        ...audio,
        scheduleSound(sound) {
          audio.scheduleSound(sound);
          if (clickResponse) respondToSound(sound, clickResponse);
        },
      };
    },
  };
}
