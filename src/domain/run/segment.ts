import type { HitEvent } from "../grading/types";
import { type Attempt, recordBars } from "./attempt";
import type { BarDisplay } from "./barDisplay";
import { createGrader } from "./grader";
import { getCursorDelayMs, getHitTimeMs } from "./latency";
import type { LiveScore } from "./liveScore";
import type { AudioOutput, Clock } from "./ports";
import type { PlayedBar } from "./result";
import { listRunSounds } from "./runSounds";
import { scheduleAhead, START_DELAY_MS } from "./scheduler";
import {
  countBars,
  createAnchor,
  createTimeline,
  getBarNumber,
  getBarTimeMs,
  getCountInBeat,
  getNearestBarIndex,
  getPositionBars,
} from "./timeline";
import type { RunInput, RunPosition, SoundOptions } from "./types";

type SegmentContext = {
  clock: Clock;
  audio: AudioOutput;
  attempt: Attempt;
  liveScore: LiveScore;
  display: BarDisplay;
  getSound: () => SoundOptions;
  getInput: () => RunInput;
};

export type Segment = ReturnType<typeof createSegment>;

/**
 * Plays and grades an attempt from its first uncompleted bar, at one tempo, until it is
 * interrupted. A resume or a Speed Builder step starts another segment.
 */
export function createSegment(context: SegmentContext, countInBars: number) {
  const { clock, audio, attempt, liveScore, display, getSound, getInput } = context;
  const { plan } = attempt;
  const { range, isLooping } = plan;
  const { tempoPct } = attempt.tempo;
  const startBarIndex = attempt.completedBars.length;
  let scheduledUntilMs = clock.getTimeMs();
  const firstBeatTimeMs = scheduledUntilMs + START_DELAY_MS;
  const timelineOptions = { range, isLooping, tempoPct, countInBars, startBarIndex };
  const timeline = createTimeline(plan.pattern, timelineOptions, firstBeatTimeMs);
  const grader = createGrader(plan, timeline, () => getInput().substitutes);

  /** Returns the time that a hit played now would have. Every grading deadline is measured in it. */
  function getGradingTimeMs(): number {
    return getHitTimeMs(clock.getTimeMs(), getInput().latency);
  }

  function listBarSounds(barIndex: number) {
    return listRunSounds(plan, timeline, getSound(), barIndex);
  }

  function commitBars(bars: PlayedBar[]) {
    recordBars(attempt, bars);
    liveScore.commitBars(bars);
  }

  return {
    tempoPct,

    getAnchor: () => createAnchor(timeline, getCursorDelayMs(getInput().latency)),

    getHeardPosition(): Pick<RunPosition, "status" | "bar" | "countInBeat"> {
      const timeMs = clock.getTimeMs() - getCursorDelayMs(getInput().latency);
      return {
        status: countInBars > 0 && timeMs < timeline.startTimeMs ? "countIn" : "playing",
        bar: getBarNumber(range, getNearestBarIndex(timeline, timeMs)),
        countInBeat: getCountInBeat(timeline, timeMs),
      };
    },

    addHit(hit: HitEvent) {
      const hitTimeMs = getHitTimeMs(hit.timestampMs, getInput().latency);
      liveScore.applyRevisions(grader.gradeHit(hit, hitTimeMs, getGradingTimeMs()));
    },

    /** Refills the audio look-ahead, and shows the notes that have become missed. */
    update() {
      const source = { timeline, listBarSounds };
      scheduledUntilMs = scheduleAhead(audio, source, scheduledUntilMs, clock.getTimeMs());
      const timeMs = getGradingTimeMs();
      display.setPosition(Math.max(startBarIndex, getPositionBars(timeline, timeMs)));
      liveScore.applyRevisions(grader.gradeMisses(timeMs));
      liveScore.settleBars(grader.getUnsettledBarIndex(timeMs));
    },

    /** Scores the oldest open repetition if no hit can change it, and returns whether it did. */
    commitRepetition(): boolean {
      const barCount = countBars(range);
      const endBarIndex = (Math.floor(attempt.completedBars.length / barCount) + 1) * barCount;
      if (grader.getUnsettledBarIndex(getGradingTimeMs()) < endBarIndex) return false;
      commitBars(grader.commitBars(endBarIndex));
      return true;
    },

    /** Records the completed bars, and sets the interrupted one aside, as of `ageMs` ago. */
    commitInterruption(ageMs = 0) {
      const { completedBars, partialBars } = grader.interrupt(getGradingTimeMs() - ageMs);
      commitBars(completedBars);
      attempt.partialBars = partialBars;
    },

    end() {
      audio.cancelScheduledSounds();
      const endTimeMs = Math.min(clock.getTimeMs(), getBarTimeMs(timeline, timeline.endBarIndex));
      attempt.durationMs += Math.max(0, endTimeMs - firstBeatTimeMs);
    },
  };
}
