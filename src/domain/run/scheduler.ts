import type { AudioOutput, SampleName, ScheduledSound } from "./ports";
import { getBarIndex, getBarTimeMs, type Timeline } from "./timeline";

/** The period of the timer that refills the look-ahead. */
export const UPDATE_INTERVAL_MS = 20;

/** The delay before the first beat, which lets the audio thread receive it in time. */
export const START_DELAY_MS = 200;

/** A JavaScript stall shorter than this, less one timer period, drops no sound. */
const LOOK_AHEAD_MS = 280;

/** An overdue sound would play at once, off the grid. Beyond this lateness it is dropped. */
const MAX_OVERDUE_MS = 10;

export type BarSound = { tick: number; sample: SampleName; gain: number };

type SoundSource = {
  timeline: Timeline;
  /** Also called for count-in bars, whose index is below `timeline.startBarIndex`. */
  listBarSounds: (barIndex: number) => BarSound[];
};

function listSounds({ timeline, listBarSounds }: SoundSource, fromMs: number, toMs: number) {
  const countInBarIndex = timeline.startBarIndex - timeline.countInBars;
  const firstBarIndex = Math.max(countInBarIndex, getBarIndex(timeline, fromMs));
  const lastBarIndex = Math.min(timeline.endBarIndex - 1, getBarIndex(timeline, toMs));
  const sounds: ScheduledSound[] = [];
  for (let barIndex = firstBarIndex; barIndex <= lastBarIndex; barIndex += 1) {
    const barTimeMs = getBarTimeMs(timeline, barIndex);
    for (const { tick, sample, gain } of listBarSounds(barIndex)) {
      const timeMs = barTimeMs + tick * timeline.tickDurationMs;
      if (timeMs >= fromMs && timeMs < toMs && gain > 0) sounds.push({ sample, timeMs, gain });
    }
  }
  return sounds.sort((first, second) => first.timeMs - second.timeMs);
}

/**
 * Schedules the sounds from `scheduledUntilMs` to the end of the look-ahead, and returns that end,
 * which is the `scheduledUntilMs` of the next call.
 */
export function scheduleAhead(
  audio: AudioOutput,
  source: SoundSource,
  scheduledUntilMs: number,
  nowMs: number,
): number {
  const fromMs = Math.max(scheduledUntilMs, nowMs - MAX_OVERDUE_MS);
  const toMs = nowMs + LOOK_AHEAD_MS;
  for (const sound of listSounds(source, fromMs, toMs)) audio.scheduleSound(sound);
  return toMs;
}
