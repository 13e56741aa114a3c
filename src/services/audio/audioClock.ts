/** The hardware buffer is not a multiple of this, so readings fall at every phase of it. */
export const READING_INTERVAL_MS = 17;

/** About two seconds of readings. */
const WINDOW_READING_COUNT = 120;

/** Larger than any hardware buffer, so a sustained excess means that the audio clock stalled. */
const STALL_THRESHOLD_MS = 50;
const STALL_READING_COUNT = 10;

export type AudioClock = {
  /** `timelineMs` must be read after `audioTimeSec`, so that a delay can only raise the offset. */
  addReading(audioTimeSec: number, timelineMs: number): void;
  /** Requires at least one reading. */
  toAudioTimeSec(timelineMs: number): number;
};

/**
 * Maps the `performance.now()` timeline to the audio context's clock.
 *
 * The audio clock advances in steps of one hardware buffer, so a single reading is stale by up to
 * 23 ms. The minimum recent offset removes the steps and follows the drift between the clocks.
 */
export function createAudioClock(): AudioClock {
  let offsetsMs: number[] = [];
  let minOffsetMs = Infinity;

  return {
    addReading(audioTimeSec, timelineMs) {
      offsetsMs.push(timelineMs - audioTimeSec * 1000);
      const recentOffsetsMs = offsetsMs.slice(-STALL_READING_COUNT);
      const hasStalled = Math.min(...recentOffsetsMs) > minOffsetMs + STALL_THRESHOLD_MS;
      offsetsMs = hasStalled ? recentOffsetsMs : offsetsMs.slice(-WINDOW_READING_COUNT);
      minOffsetMs = Math.min(...offsetsMs);
    },
    toAudioTimeSec(timelineMs) {
      return (timelineMs - minOffsetMs) / 1000;
    },
  };
}
