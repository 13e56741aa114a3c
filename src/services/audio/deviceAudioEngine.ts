import { AppState } from "react-native";
import { AudioContext, AudioManager } from "react-native-audio-api";

import { createEmitter } from "@/domain/events/emitter";
import type { Clock } from "@/domain/run/ports";

import { type AudioClock, createAudioClock, READING_INTERVAL_MS } from "./audioClock";
import type { AudioEngine } from "./audioEngine";
import { createMixer, type Mixer } from "./mixer";

const START_TIMEOUT_MS = 5000;

/** The library plays an overdue sound at once. Beyond this delay, silence misleads less. */
const MAX_OVERDUE_MS = 30;

type RunningOutput = {
  context: AudioContext;
  mixer: Mixer;
  audioClock: AudioClock;
  stopReadings: () => void;
};

export function createDeviceAudioEngine(clock: Clock): AudioEngine {
  const interruptions = createEmitter();
  let context: AudioContext | undefined;
  let mixer: Mixer | undefined;
  let output: RunningOutput | undefined;
  let startup: Promise<void> | undefined;
  let suspension: Promise<unknown> | undefined;

  function createContext(): AudioContext {
    // "playback" sounds with the silent switch on. The library needs both category and mode.
    AudioManager.setAudioSessionOptions({ iosCategory: "playback", iosMode: "default" });
    const created = new AudioContext();
    AudioManager.addSystemEventListener("interruption", ({ type }) => {
      if (type === "began") interruptOutput();
    });
    AppState.addEventListener("change", (appState) => {
      if (appState === "background") interruptOutput();
    });
    return created;
  }

  async function startOutput() {
    context ??= createContext();
    mixer ??= await createMixer(context);
    await suspension;
    // On Android this also requests audio focus.
    AudioManager.observeAudioInterruptions(true);
    await Promise.all([context.resume(), waitUntilAdvancing(context, clock)]);

    const stopReadings = clock.startInterval(readAudioClock, READING_INTERVAL_MS);
    output = { context, mixer, audioClock: createAudioClock(), stopReadings };
    readAudioClock();
  }

  function readAudioClock() {
    // The driver can stop without an event, for example when Android loses its output device.
    if (output?.context.state !== "running") return interruptOutput();
    output.audioClock.addReading(output.context.currentTime, clock.getTimeMs());
  }

  function interruptOutput() {
    if (!output) return;
    output.stopReadings();
    output.mixer.stopAllSounds();
    // A failed suspension leaves a silent context running, which the next start accepts.
    suspension = Promise.allSettled([output.context.suspend()]);
    AudioManager.observeAudioInterruptions(false);
    output = undefined;
    startup = undefined;
    interruptions.emit();
  }

  return {
    start() {
      startup ??= startOutput().catch((error: unknown) => {
        startup = undefined;
        throw error;
      });
      return startup;
    },
    playSample(sample, gain) {
      output?.mixer.playSample(sample, gain, 0);
    },
    scheduleSound({ sample, gain, timeMs }) {
      if (timeMs < clock.getTimeMs() - MAX_OVERDUE_MS) return;
      output?.mixer.playSample(sample, gain, output.audioClock.toAudioTimeSec(timeMs));
    },
    cancelScheduledSounds() {
      output?.mixer.cancelScheduledSounds();
    },
    subscribeToInterruptions: interruptions.subscribe,
  };
}

/** `resume` resolves before the driver renders, and the clocks cannot be mapped until it does. */
function waitUntilAdvancing(context: AudioContext, clock: Clock): Promise<void> {
  const initialTimeSec = context.currentTime;
  const deadlineMs = clock.getTimeMs() + START_TIMEOUT_MS;
  return new Promise((resolve, reject) => {
    const stopPolling = clock.startInterval(() => {
      if (context.currentTime > initialTimeSec) {
        stopPolling();
        resolve();
      } else if (clock.getTimeMs() > deadlineMs) {
        stopPolling();
        reject(new Error(`AudioContext.currentTime did not advance in ${START_TIMEOUT_MS} ms.`));
      }
    }, READING_INTERVAL_MS);
  });
}
