import { createEmitter } from "@/domain/events/emitter";
import type { SampleName, ScheduledSound } from "@/domain/run/ports";
import type { AudioEngine } from "@/services/audio/audioEngine";

type FakeAudioEngine = AudioEngine & {
  /** Every sound scheduled while running, cancelled ones included. */
  scheduledSounds: ScheduledSound[];
  playedSamples: SampleName[];
  cancelCount: number;
  /** While true, `start` rejects. */
  isStartFailing: boolean;
  emitInterruption(): void;
};

/** Records sounds instead of playing them. Like the real engine, it discards them until started. */
export function createFakeAudioEngine(): FakeAudioEngine {
  const interruptions = createEmitter();
  let isRunning = false;

  const engine: FakeAudioEngine = {
    scheduledSounds: [],
    playedSamples: [],
    cancelCount: 0,
    isStartFailing: false,
    async start() {
      if (engine.isStartFailing) throw new Error("The fake audio output is set to fail.");
      isRunning = true;
    },
    playSample(sample) {
      if (isRunning) engine.playedSamples.push(sample);
    },
    scheduleSound(sound) {
      if (isRunning) engine.scheduledSounds.push(sound);
    },
    cancelScheduledSounds() {
      engine.cancelCount += 1;
    },
    subscribeToInterruptions: interruptions.subscribe,
    emitInterruption() {
      isRunning = false;
      interruptions.emit();
    },
  };
  return engine;
}
