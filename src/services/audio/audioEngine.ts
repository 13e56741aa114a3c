import type { Unsubscribe } from "@/domain/events/emitter";
import type { AudioOutput, SampleName } from "@/domain/run/ports";

/** Sample playback. Sounds are discarded until `start` resolves, and after an interruption. */
export interface AudioEngine extends AudioOutput {
  /**
   * Loads the samples and starts the output; resolves at once if it is already running.
   * After a rejection, the next call tries again.
   */
  start(): Promise<void>;
  /** Plays `sample` as soon as possible. `gain` is 0 to 1, as in `ScheduledSound`. */
  playSample(sample: SampleName, gain: number): void;
  /** Reports that the output stopped: a call, another app's audio, or the app in the background. */
  subscribeToInterruptions(listener: () => void): Unsubscribe;
}
