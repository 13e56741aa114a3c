import { setImmediate } from "node:timers/promises";

import { createFakeAudioContext } from "@test/fakeAudioContext";
import { createSimulatedClock } from "@test/simulatedClock";
import { AppState } from "react-native";
import { AudioContext, AudioManager } from "react-native-audio-api";

import { createDeviceAudioEngine } from "../deviceAudioEngine";

jest.mock("react-native-audio-api", () => ({
  AudioContext: jest.fn(),
  AudioManager: {
    setAudioSessionOptions: jest.fn(),
    observeAudioInterruptions: jest.fn(),
    addSystemEventListener: jest.fn(),
  },
}));

const RESUME_TIME_MS = 50_000;

beforeEach(() => jest.clearAllMocks());

function createFixture() {
  const clock = createSimulatedClock({ startTimeMs: RESUME_TIME_MS });
  const context = createFakeAudioContext(clock);
  (AudioContext as jest.Mock).mockImplementation(() => context);
  const engine = createDeviceAudioEngine(clock);
  const onInterruption = jest.fn();
  engine.subscribeToInterruptions(onInterruption);

  async function startEngine(durationMs = 100) {
    await Promise.all([engine.start(), setImmediate().then(() => clock.advanceBy(durationMs))]);
  }
  function scheduleSnare(delayMs: number) {
    engine.scheduleSound({ sample: "snare", gain: 1, timeMs: clock.getTimeMs() + delayMs });
  }
  return { clock, context, engine, onInterruption, startEngine, scheduleSnare };
}

async function createStartedFixture() {
  const fixture = createFixture();
  await fixture.startEngine();
  return fixture;
}

function emitSystemInterruption() {
  const listener = jest.mocked(AudioManager.addSystemEventListener).mock.calls[0]?.[1];
  listener?.({ type: "began", shouldResume: false });
}

describe("scheduling", () => {
  test("converts timeline milliseconds to the context's seconds", async () => {
    const { context, engine } = await createStartedFixture();
    engine.scheduleSound({ sample: "kick", gain: 1, timeMs: RESUME_TIME_MS + 350 });
    expect(context.sources[0]?.startSec).toBeCloseTo(0.35, 6);
  });

  test("plays a pad's sample at the context's current time", async () => {
    const { context, engine } = await createStartedFixture();
    engine.playSample("snare", 1);
    expect(context.sources[0]?.startSec).toBe(context.currentTime);
  });

  test("drops a sound that is 50 ms overdue", async () => {
    const { context, scheduleSnare } = await createStartedFixture();
    scheduleSnare(-50);
    expect(context.sources).toHaveLength(0);
  });

  test("cancels future sounds and lets started ones ring", async () => {
    const { clock, context, engine, scheduleSnare } = await createStartedFixture();
    scheduleSnare(50);
    scheduleSnare(250);
    clock.advanceBy(100);
    engine.cancelScheduledSounds();
    expect(context.sources.map((source) => source.stopSec)).toEqual([undefined, 0]);
  });

  test("frees the buffer of a sound that has ended", async () => {
    const { clock, context, scheduleSnare } = await createStartedFixture();
    scheduleSnare(0);
    clock.advanceBy(1000);
    scheduleSnare(0);
    expect(context.sources.map((source) => source.buffer === null)).toEqual([true, false]);
  });

  test("keeps a cancelled source until its start time, when the library finishes it", async () => {
    const { context, engine, scheduleSnare } = await createStartedFixture();
    scheduleSnare(250);
    engine.cancelScheduledSounds();
    scheduleSnare(0);
    expect(context.sources[0]?.buffer).not.toBeNull();
  });
});

describe("start", () => {
  test("concurrent calls resume the context once", async () => {
    const { context, startEngine } = createFixture();
    await Promise.all([startEngine(), startEngine()]);
    expect(context.resume).toHaveBeenCalledTimes(1);
  });

  test("rejects when the context's clock never advances", async () => {
    const { context, startEngine } = createFixture();
    context.resume.mockResolvedValueOnce();
    await expect(startEngine(6000)).rejects.toThrow("did not advance");
  });

  test.each(["decodeAudioData", "resume"] as const)(
    "succeeds on a retry after %s failed",
    async (method) => {
      const { context, startEngine, scheduleSnare } = createFixture();
      context[method].mockRejectedValueOnce(new Error("Driver error."));
      await expect(startEngine()).rejects.toThrow("Driver error.");
      await startEngine();
      scheduleSnare(100);
      expect(context.sources).toHaveLength(1);
    },
  );
});

describe("interruptions", () => {
  test("reports a system interruption", async () => {
    const { onInterruption } = await createStartedFixture();
    emitSystemInterruption();
    expect(onInterruption).toHaveBeenCalledTimes(1);
  });

  test("reports a driver that stopped without an event", async () => {
    const { clock, context, onInterruption } = await createStartedFixture();
    await context.suspend();
    clock.advanceBy(100);
    expect(onInterruption).toHaveBeenCalledTimes(1);
  });

  test("suspends the context and holds no timer in the background", async () => {
    const { clock, context } = await createStartedFixture();
    jest.mocked(AppState.addEventListener).mock.calls[0]?.[1]("background");
    expect(context.state).toBe("suspended");
    expect(clock.getTimerCount()).toBe(0);
  });

  test("maps the clocks anew when it starts again", async () => {
    const { clock, context, startEngine, scheduleSnare } = await createStartedFixture();
    emitSystemInterruption();
    clock.advanceBy(60_000);
    await startEngine();
    scheduleSnare(200);
    expect(context.sources[0]?.startSec).toBeCloseTo(context.currentTime + 0.2, 6);
  });
});
