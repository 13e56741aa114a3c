import type { Pattern } from "@/domain/lesson/types";
import { DEFAULT_SETTINGS } from "@/domain/settings/settings";
import { createSeededRandom } from "@dev/seededRandom";
import { parsePattern } from "@test/patterns";
import { startSimulatedRun } from "@test/simulatedRun";

import type { ScheduledSound } from "../ports";

const GROOVE = parsePattern(`
  crash | X . . . |
  snare | . x g . |
  kick  | x . . . |`);

function listSounds(pattern: Pattern, sound = {}, options = {}) {
  const { advanceToEnd, getSounds } = startSimulatedRun(pattern, {
    sound: { countInBars: 0, clickVolume: 1, guideVolume: 1, ...sound },
    options,
  });
  advanceToEnd();
  return getSounds();
}

function listTimesMs(sounds: ScheduledSound[]) {
  return sounds.map((sound) => sound.timeMs);
}

describe("the metronome", () => {
  test("clicks every beat and accents beat 1", () => {
    expect(listSounds(GROOVE)).toEqual([
      { sample: "woodblockHigh", timeMs: 0, gain: 1 },
      { sample: "woodblockLow", timeMs: 480, gain: 0.6 },
      { sample: "woodblockLow", timeMs: 960, gain: 0.6 },
      { sample: "woodblockLow", timeMs: 1440, gain: 0.6 },
    ]);
  });

  test("uses the chosen sound and volume", () => {
    const [click] = listSounds(GROOVE, { metronomeSound: "cowbell", clickVolume: 0.5 });

    expect(click).toMatchObject({ sample: "cowbell", gain: 0.5 });
  });

  test("adds softer eighth notes in 6/8", () => {
    const sounds = listSounds(parsePattern("snare | x x |", "6/8"));

    expect(sounds.map((sound) => sound.gain)).toEqual([1, 0.3, 0.3, 0.6, 0.3, 0.3]);
  });

  test.each([
    ["eighth", [0, 240, 480]],
    ["triplet", [0, 160, 320]],
    ["sixteenth", [0, 120, 240]],
  ])("subdivides the beat: %s", (metronomeSubdivision, expectedTimesMs) => {
    expect(listTimesMs(listSounds(GROOVE, { metronomeSubdivision })).slice(0, 3)).toEqual(
      expectedTimesMs,
    );
  });

  test("drops out of every second bar as a gap click", () => {
    const pattern = parsePattern("snare | x . . | x . . | x . . |", "3/4");

    const sounds = listSounds(pattern, { isGapClickOn: true });

    expect(listTimesMs(sounds)).toEqual([0, 480, 960, 2880, 3360, 3840]);
  });

  test("still counts in when it is off", () => {
    const sounds = listSounds(GROOVE, { isMetronomeOn: false, countInBars: 1 });

    expect(listTimesMs(sounds)).toEqual([-1920, -1440, -960, -480]);
  });

  test("can be turned off without a restart", () => {
    const { run, advanceTo, advanceToEnd, getSounds, getResult } = startSimulatedRun(GROOVE);
    advanceTo(500);

    run.setSound({ ...DEFAULT_SETTINGS, isMetronomeOn: false });
    advanceToEnd();

    expect(getSounds().at(-1)?.timeMs).toBe(480);
    expect(getResult().id).toBe("attempt-1");
  });
});

describe("guide drums", () => {
  test("play every note with its dynamics, simultaneous notes included", () => {
    expect(listSounds(GROOVE, { isMetronomeOn: false, isGuideOn: true })).toEqual([
      { sample: "kick", timeMs: 0, gain: 0.7 },
      { sample: "crash", timeMs: 0, gain: 1 },
      { sample: "snare", timeMs: 480, gain: 0.7 },
      { sample: "snare", timeMs: 960, gain: 0.25 },
    ]);
  });

  test("play the drums that are not practised, even when they are off", () => {
    const sounds = listSounds(GROOVE, { isMetronomeOn: false }, { practisedVoices: ["snare"] });

    expect(sounds.map((sound) => sound.sample)).toEqual(["kick", "crash"]);
  });
});

describe("JavaScript stalls", () => {
  test("a 30-minute loop with 150 ms stalls drops no click and drifts under 1 ms", () => {
    const bpm = 137;
    const clickIntervalMs = 60_000 / bpm / 4;
    const durationMs = 30 * 60_000;
    const random = createSeededRandom(1);
    const { run, clock, getSounds, getOriginMs } = startSimulatedRun(
      { ...GROOVE, bpm },
      {
        options: { loop: { firstBar: 1, lastBar: 1 } },
        sound: { countInBars: 0, metronomeSubdivision: "sixteenth" },
      },
    );

    while (clock.getTimeMs() < getOriginMs() + durationMs) {
      clock.advanceBy(random.getUniform() * 700);
      clock.stall(150);
      run.addHit({ voice: "kick", velocity: 100, source: "pad", timestampMs: clock.getTimeMs() });
    }

    const errorsMs = getSounds().map(({ timeMs }, index) =>
      Math.abs(timeMs - index * clickIntervalMs),
    );
    expect(errorsMs.length).toBeGreaterThanOrEqual(durationMs / clickIntervalMs);
    expect(Math.max(...errorsMs)).toBeLessThan(1);
  });

  test("the clicks that a long stall made overdue are dropped, not played late", () => {
    const { clock, advanceTo, advanceToEnd, getSounds } = startSimulatedRun(GROOVE, {
      sound: { countInBars: 0 },
    });
    advanceTo(0);

    clock.stall(1100);
    advanceToEnd();

    expect(listTimesMs(getSounds())).toEqual([0, 1440]);
  });
});
