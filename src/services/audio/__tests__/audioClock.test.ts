import { type AudioClock, createAudioClock, READING_INTERVAL_MS } from "../audioClock";

const BUFFER_MS = 1024 / 48;

/** Reads an audio clock that advances in steps of one 1,024-frame buffer at 48 kHz. */
function addReadings(
  audioClock: AudioClock,
  startMs: number,
  endMs: number,
  getAudioTimeMs: (timelineMs: number) => number,
) {
  for (let timelineMs = startMs; timelineMs < endMs; timelineMs += READING_INTERVAL_MS) {
    const steppedMs = Math.floor(getAudioTimeMs(timelineMs) / BUFFER_MS) * BUFFER_MS;
    audioClock.addReading(steppedMs / 1000, timelineMs);
  }
}

test("removes the steps of the hardware buffer", () => {
  const audioClock = createAudioClock();
  addReadings(audioClock, 1010, 3000, (timelineMs) => timelineMs - 1000);
  expect(audioClock.toAudioTimeSec(3250)).toBeCloseTo(2.25, 3);
});

test.each([200, -200])("follows a drift of %i ppm for ten minutes within 1 ms", (driftPpm) => {
  const rate = 1 + driftPpm / 1e6;
  const audioClock = createAudioClock();
  addReadings(audioClock, 0, 600_000, (timelineMs) => timelineMs * rate);
  expect(Math.abs(audioClock.toAudioTimeSec(600_000) - 600 * rate)).toBeLessThan(0.001);
});

test("ignores one delayed reading", () => {
  const audioClock = createAudioClock();
  audioClock.addReading(1, 2000);
  audioClock.addReading(1.1, 2250);
  expect(audioClock.toAudioTimeSec(2500)).toBe(1.5);
});

test("follows a stall of the audio clock within 200 ms", () => {
  const audioClock = createAudioClock();
  addReadings(audioClock, 0, 5000, (timelineMs) => timelineMs);
  addReadings(audioClock, 5400, 5600, (timelineMs) => timelineMs - 400);
  expect(audioClock.toAudioTimeSec(6000)).toBeCloseTo(5.6, 2);
});
