import type { DrumVoice } from "../lesson/voices";

/** The timeline of hits, notes and sounds, in `performance.now()` milliseconds. */
export interface Clock {
  getTimeMs(): number;
  /** Calls `callback` about every `intervalMs` until the returned function is called. */
  startInterval(callback: () => void, intervalMs: number): () => void;
}

export type ClickSample = "stickClick" | "cowbell" | "woodblockHigh" | "woodblockLow";

export type SampleName = DrumVoice | ClickSample;

export type ScheduledSound = {
  sample: SampleName;
  /** Onset on the timeline, before output latency. */
  timeMs: number;
  /** 0 to 1, relative to the sample's level in the mix. */
  gain: number;
};

export interface AudioOutput {
  /** Callers schedule in order of `timeMs`, at most 300 ms ahead. */
  scheduleSound(sound: ScheduledSound): void;
  /** Cancels every sound whose onset is still in the future. */
  cancelScheduledSounds(): void;
}
