import type { BarRange, Pattern } from "../lesson/types";
import type { TimelineAnchor } from "./anchor";
import { listDrumSounds, type PlaybackNote } from "./drumSounds";
import { type ClickOptions, listClicks } from "./metronome";
import { createObservable, type Observable } from "./observable";
import type { AudioOutput, Clock } from "./ports";
import { scheduleAhead, START_DELAY_MS, UPDATE_INTERVAL_MS } from "./scheduler";
import { FULL_TEMPO_PCT } from "./tempo";
import {
  countBars,
  createAnchor,
  createTimeline,
  getBarIndex,
  getBarNumber,
  getNearestBarIndex,
  getPositionBars,
  type Timeline,
} from "./timeline";

export type PlaybackPattern = Omit<Pattern, "notes"> & { notes: PlaybackNote[] };

export type PlaybackOptions = {
  /** A pattern without notes plays only the click. */
  pattern: PlaybackPattern;
  /** Default: 100. */
  tempoPct?: number;
  /** Default: every bar. */
  range?: BarRange;
  isLooping?: boolean;
  /** Default: no click. */
  click?: ClickOptions;
  /** Delays `anchor`, `bar` and the end; see `getCursorDelayMs`. Default: 0. */
  cursorDelayMs?: number;
  /** Called when the last barline is heard, and not after `stop`. */
  onEnd?: () => void;
};

export type Playback = {
  /** The scheduled time of the first beat, before output latency. */
  startTimeMs: number;
  /** Null once playback has ended or stopped. */
  anchor: Observable<TimelineAnchor | null>;
  /** The number of the bar being heard. */
  bar: Observable<number>;
  /** Replaces notes, tempo, meter and bar count without a gap, from the end of the look-ahead. */
  setPattern: (pattern: PlaybackPattern) => void;
  stop: () => void;
};

/** Plays a pattern without grading. */
export function startPlayback(
  clock: Clock,
  audio: AudioOutput,
  options: PlaybackOptions,
): Playback {
  const { tempoPct = FULL_TEMPO_PCT, isLooping = false, cursorDelayMs = 0, click } = options;
  let pattern = options.pattern;
  let scheduledUntilMs = clock.getTimeMs();
  const startTimeMs = scheduledUntilMs + START_DELAY_MS;
  let timeline = createPatternTimeline();
  const anchor = createObservable<TimelineAnchor | null>(createAnchor(timeline, cursorDelayMs));
  const bar = createObservable(timeline.range.firstBar);
  const stopTimer = clock.startInterval(update, UPDATE_INTERVAL_MS);

  function createPatternTimeline(): Timeline {
    const range = options.range ?? { firstBar: 1, lastBar: pattern.bars };
    const timelineOptions = { range, isLooping, tempoPct, countInBars: 0, startBarIndex: 0 };
    return createTimeline(pattern, timelineOptions, startTimeMs);
  }

  function listBarSounds(barIndex: number) {
    const drumSounds = listDrumSounds(pattern.notes, getBarNumber(timeline.range, barIndex), 1);
    return click ? [...listClicks(pattern.timeSig, click), ...drumSounds] : drumSounds;
  }

  function update() {
    const nowMs = clock.getTimeMs();
    const heardTimeMs = nowMs - cursorDelayMs;
    scheduledUntilMs = scheduleAhead(audio, { timeline, listBarSounds }, scheduledUntilMs, nowMs);
    bar.setSnapshot(getBarNumber(timeline.range, getNearestBarIndex(timeline, heardTimeMs)));
    if (getBarIndex(timeline, heardTimeMs) < timeline.endBarIndex) return;
    stopTimer();
    anchor.setSnapshot(null);
    options.onEnd?.();
  }

  function setPattern(nextPattern: PlaybackPattern) {
    if (anchor.getSnapshot() === null) return;
    const { bpm, timeSig, bars } = pattern;
    pattern = nextPattern;
    if (pattern.bpm === bpm && pattern.timeSig === timeSig && pattern.bars === bars) return;

    // The new timeline has the old one's musical position at `scheduledUntilMs`.
    const elapsedBars = getPositionBars(timeline, scheduledUntilMs);
    const positionBars = isLooping ? elapsedBars % countBars(timeline.range) : elapsedBars;
    const next = createPatternTimeline();
    timeline = { ...next, startTimeMs: scheduledUntilMs - positionBars * next.barDurationMs };
    anchor.setSnapshot(createAnchor(timeline, cursorDelayMs));
  }

  function stop() {
    if (anchor.getSnapshot() === null) return;
    stopTimer();
    audio.cancelScheduledSounds();
    anchor.setSnapshot(null);
  }

  update();
  return { startTimeMs, anchor, bar, setPattern, stop };
}
