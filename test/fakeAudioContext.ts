import type { Clock } from "@/domain/run/ports";

const SAMPLE_DURATION_SEC = 0.5;

/** Throws where the library's `AudioBufferSourceNode` does. */
class FakeSourceNode {
  buffer: object | null = null;
  startSec?: number;
  stopSec?: number;
  connect = jest.fn();

  start(when = 0) {
    if (when < 0) throw new RangeError(`start: when is negative (${when}).`);
    if (this.startSec !== undefined) throw new Error("start: called twice.");
    this.startSec = when;
  }

  stop(when = 0) {
    if (this.startSec === undefined) throw new Error("stop: called before start.");
    this.stopSec = when;
  }
}

/**
 * The part of react-native-audio-api's `AudioContext` that the engine uses. Unlike in the library's
 * own mock, its time advances with `clock`, and only while it is running.
 */
export function createFakeAudioContext(clock: Clock) {
  const sources: FakeSourceNode[] = [];
  let suspendedTimeSec = 0;
  let resumedAtMs: number | undefined;

  const getTimeSec = () =>
    suspendedTimeSec + (resumedAtMs === undefined ? 0 : (clock.getTimeMs() - resumedAtMs) / 1000);

  return {
    sources,
    get currentTime() {
      return getTimeSec();
    },
    get state() {
      return resumedAtMs === undefined ? "suspended" : "running";
    },
    resume: jest.fn(async () => {
      resumedAtMs ??= clock.getTimeMs();
    }),
    async suspend() {
      suspendedTimeSec = getTimeSec();
      resumedAtMs = undefined;
    },
    decodeAudioData: jest.fn(async () => ({ duration: SAMPLE_DURATION_SEC })),
    createGain: () => ({
      gain: { value: 1, setValueAtTime: jest.fn(), linearRampToValueAtTime: jest.fn() },
      connect: jest.fn(),
      disconnect: jest.fn(),
    }),
    createBufferSource() {
      const source = new FakeSourceNode();
      sources.push(source);
      return source;
    },
  };
}
