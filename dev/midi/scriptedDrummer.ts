import type { Pattern } from "@/domain/lesson/types";
import type { TimelineAnchor } from "@/domain/run/anchor";
import type { AudioOutput, Clock, ScheduledSound } from "@/domain/run/ports";
import { createRun } from "@/domain/run/run";
import type { Run, RunConfig } from "@/domain/run/types";

import { createSeededRandom } from "../seededRandom";
import { listStrokes, type Performance, type Stroke } from "./performance";

/** Listing strokes walks the whole pattern, which is too slow for each update of a run. */
const QUEUE_DURATION_MS = 10_000;

/** A snare stroke `offsetMs` after each scheduled sound, as in a calibration. */
export type ClickResponse = { offsetMs: number; jitterMs?: number };

/** Plays along with runs and clicks. A stroke has its exact time however late it is delivered. */
export function createScriptedDrummer(clock: Clock, playStroke: (stroke: Stroke) => void) {
  const random = createSeededRandom(1);
  let performance: Performance | null = null;
  let clickResponse: ClickResponse | null = null;
  let running: { pattern: Pattern; anchor: TimelineAnchor } | null = null;
  let queue = { strokes: [] as Stroke[], untilMs: 0 };

  function resetQueue() {
    queue = { strokes: [], untilMs: clock.getTimeMs() };
  }

  function playDueStrokes() {
    if (!running || !performance) return;
    const nowMs = clock.getTimeMs();
    if (queue.untilMs < nowMs) {
      const untilMs = nowMs + QUEUE_DURATION_MS;
      queue.strokes.push(...listStrokes({ ...running, performance }, queue.untilMs, untilMs));
      queue.untilMs = untilMs;
    }
    const dueCount = queue.strokes.findLastIndex(({ timeMs }) => timeMs <= nowMs) + 1;
    queue.strokes.splice(0, dueCount).forEach(playStroke);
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
      resetQueue();
    },
    setClickResponse(response: ClickResponse | null) {
      clickResponse = response;
    },
    createRun(config: RunConfig): Run {
      const run = createRun({ ...config, clock: runClock });
      run.anchor.subscribe(() => {
        const anchor = run.anchor.getSnapshot();
        running = anchor && { pattern: config.pattern, anchor };
        resetQueue();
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
