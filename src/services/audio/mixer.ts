import type { AudioBufferSourceNode, BaseAudioContext, GainNode } from "react-native-audio-api";

import type { SampleName } from "@/domain/run/ports";

import { SAMPLE_ASSETS } from "./sampleAssets";

const MAX_POLYPHONY = 16;

/** Headroom for simultaneous drums: the library distorts a render quantum whose peak exceeds 1. */
const MASTER_GAIN = 0.35;

/** Duration of the fade that ends a choked or stolen sound without a click. */
const RELEASE_SEC = 0.02;

/** The library never frees a source that is disconnected before it has rendered its end. */
const REMOVAL_DELAY_SEC = 0.1;

/** Every recording peaks near 0 dBFS; these gains balance the kit. */
const SAMPLE_GAINS: Record<SampleName, number> = {
  kick: 1,
  snare: 0.9,
  rimshot: 1,
  crossStick: 0.35,
  hhClosed: 0.4,
  hhOpen: 0.4,
  hhPedal: 0.3,
  tom1: 0.8,
  tom2: 0.8,
  floorTom: 0.7,
  crash: 0.25,
  ride: 0.2,
  rideBell: 0.25,
  stickClick: 0.9,
  cowbell: 0.7,
  woodblockHigh: 0.7,
  woodblockLow: 0.7,
};

type Sound = {
  sample: SampleName;
  source: AudioBufferSourceNode;
  envelope: GainNode;
  level: number;
  startSec: number;
  endSec: number;
};

export type Mixer = {
  /** `startSec` is on the audio clock. A time in the past plays at once. */
  playSample(sample: SampleName, gain: number, startSec: number): void;
  /** Stops the sounds that have not started. */
  cancelScheduledSounds(): void;
  stopAllSounds(): void;
};

/** Decodes the samples and builds the audio graph: a source and a gain for each sound. */
export async function createMixer(context: BaseAudioContext): Promise<Mixer> {
  const buffers = new Map(
    await Promise.all(
      Object.entries(SAMPLE_ASSETS).map(
        async ([sample, asset]) => [sample, await context.decodeAudioData(asset)] as const,
      ),
    ),
  );
  const master = context.createGain();
  master.gain.value = MASTER_GAIN;
  master.connect(context.destination);

  /** In order of creation. */
  const sounds = new Set<Sound>();

  function removeEndedSounds(currentSec: number) {
    for (const sound of sounds) {
      if (currentSec < sound.endSec + REMOVAL_DELAY_SEC) continue;
      sounds.delete(sound);
      sound.envelope.disconnect();
      // Frees the source's copy of the sample without waiting for garbage collection.
      sound.source.buffer = null;
    }
  }

  function stopSoundsStartingAfter(timeSec: number) {
    for (const sound of sounds) {
      if (sound.startSec <= timeSec) continue;
      sound.source.stop();
      sound.endSec = Math.max(sound.startSec, context.currentTime);
    }
  }

  function listSoundsAt(timeSec: number): Sound[] {
    return [...sounds].filter(
      (sound) => sound.startSec <= timeSec && timeSec + RELEASE_SEC < sound.endSec,
    );
  }

  function chokeOpenHiHat(timeSec: number) {
    for (const sound of listSoundsAt(timeSec)) {
      if (sound.sample === "hhOpen" && sound.startSec < timeSec) releaseSound(sound, timeSec);
    }
  }

  function limitPolyphony(timeSec: number) {
    const [oldest, ...others] = listSoundsAt(timeSec);
    if (oldest && others.length + 1 >= MAX_POLYPHONY) releaseSound(oldest, timeSec);
  }

  return {
    playSample(sample, gain, requestedStartSec) {
      const buffer = buffers.get(sample);
      if (!buffer) throw new Error(`No decoded buffer for sample "${sample}".`);
      const currentSec = context.currentTime;
      const startSec = Math.max(requestedStartSec, currentSec);
      if (sample === "hhClosed" || sample === "hhPedal") chokeOpenHiHat(startSec);
      limitPolyphony(startSec);

      const level = gain * SAMPLE_GAINS[sample];
      const envelope = context.createGain();
      envelope.gain.value = level;
      envelope.connect(master);
      const source = context.createBufferSource();
      source.buffer = buffer;
      source.connect(envelope);
      source.start(startSec);
      sounds.add({ sample, source, envelope, level, startSec, endSec: startSec + buffer.duration });

      removeEndedSounds(currentSec);
    },
    cancelScheduledSounds: () => stopSoundsStartingAfter(context.currentTime),
    stopAllSounds: () => stopSoundsStartingAfter(-Infinity),
  };
}

function releaseSound(sound: Sound, timeSec: number) {
  sound.endSec = timeSec + RELEASE_SEC;
  sound.envelope.gain.setValueAtTime(sound.level, timeSec);
  sound.envelope.gain.linearRampToValueAtTime(0, sound.endSec);
  sound.source.stop(sound.endSec);
}
