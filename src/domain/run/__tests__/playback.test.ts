import { DEFAULT_SETTINGS } from "@/domain/settings/settings";
import { parsePattern } from "@test/patterns";
import { createSimulatedClock } from "@test/simulatedClock";
import { createRecordingAudio } from "@test/simulatedRun";

import { startPlayback } from "../playback";

const PATTERN = parsePattern(`
  snare | . . . . | x . . . |
  kick  | x . x . | . . . . |`);

function startSimulatedPlayback(options = {}) {
  const clock = createSimulatedClock();
  const audio = createRecordingAudio(clock);
  const onEnd = jest.fn();
  const playback = startPlayback(clock, audio, { pattern: PATTERN, onEnd, ...options });
  return {
    playback,
    clock,
    onEnd,
    advanceTo: (timeMs: number) => clock.advanceTo(playback.startTimeMs + timeMs),
    listSounds: () =>
      audio
        .getSounds()
        .map(({ sample, timeMs }) => `${sample} ${Math.round(timeMs - playback.startTimeMs)}`),
  };
}

test("plays each note once", () => {
  const { advanceTo, listSounds } = startSimulatedPlayback();

  advanceTo(10_000);

  expect(listSounds()).toEqual(["kick 0", "kick 960", "snare 1920"]);
});

test("ends when the last barline is heard", () => {
  const { advanceTo, onEnd } = startSimulatedPlayback({ cursorDelayMs: 200 });

  advanceTo(4020);
  expect(onEnd).not.toHaveBeenCalled();

  advanceTo(10_000);
  expect(onEnd).toHaveBeenCalledTimes(1);
});

test("loops a range without a gap, at the given tempo", () => {
  const range = { firstBar: 2, lastBar: 2 };
  const { advanceTo, listSounds } = startSimulatedPlayback({
    range,
    isLooping: true,
    tempoPct: 50,
  });

  advanceTo(8000);

  expect(listSounds()).toEqual(["snare 0", "snare 3840", "snare 7680"]);
});

test("plays a click alone for a pattern without notes", () => {
  const { advanceTo, listSounds } = startSimulatedPlayback({
    pattern: { ...PATTERN, notes: [] },
    click: DEFAULT_SETTINGS,
  });

  advanceTo(500);

  expect(listSounds()).toEqual(["woodblockHigh 0", "woodblockLow 480"]);
});

test("reports the bar being heard", () => {
  const { playback, advanceTo } = startSimulatedPlayback();

  advanceTo(2000);

  expect(playback.bar.getSnapshot()).toBe(2);
});

test("replaced notes sound on the same grid", () => {
  const { playback, advanceTo, listSounds } = startSimulatedPlayback();
  advanceTo(100);

  playback.setPattern(parsePattern("ride | x x . . | . x . . |"));
  advanceTo(4000);

  expect(listSounds()).toEqual(["kick 0", "ride 480", "ride 2400"]);
});

test("a new tempo continues from the end of the look-ahead", () => {
  const { playback, advanceTo, listSounds } = startSimulatedPlayback({ isLooping: true });
  // The look-ahead then ends at 480 ms, one beat before the second kick.
  advanceTo(200);

  playback.setPattern({ ...PATTERN, bpm: 250 });
  advanceTo(1300);

  expect(listSounds()).toEqual(["kick 0", "kick 720", "snare 1200"]);
});

test("a stop cancels scheduled sounds and is not an end", () => {
  const { playback, advanceTo, listSounds, onEnd } = startSimulatedPlayback();
  advanceTo(900);

  playback.stop();
  advanceTo(10_000);

  expect(listSounds()).toEqual(["kick 0"]);
  expect(onEnd).not.toHaveBeenCalled();
});
