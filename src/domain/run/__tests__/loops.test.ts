import { parsePattern } from "@test/patterns";
import {
  listSnareHits,
  playPattern,
  type SimulatedHit,
  type SimulatedRunSetup,
  startSimulatedRun,
} from "@test/simulatedRun";

import type { RunOptions } from "../types";

const QUARTERS = parsePattern("snare | x x x x |");
const LOOP = { firstBar: 1, lastBar: 1 };

test("a repetition's score is final one window and the allowance after its barline", () => {
  const { run, playHits, advanceTo } = startSimulatedRun(QUARTERS, { options: { loop: LOOP } });
  playHits(listSnareHits(0, 480, 960));

  advanceTo(2120);
  expect(run.position.getSnapshot().recentRepetitions).toEqual([]);

  advanceTo(2140);
  expect(run.position.getSnapshot().recentRepetitions).toEqual([
    { repetitionNumber: 1, accuracy: 75, tempoPct: 100 },
  ]);
});

test("an early hit matches the first note of the next repetition", () => {
  const hits = listSnareHits(0, 480, 960, 1440, 1870, 2400, 2880, 3360);

  const { repetitions } = playPattern(QUARTERS, { options: { loop: LOOP }, hits });

  expect(repetitions.map((repetition) => repetition.accuracy)).toEqual([100, 87.5]);
});

test("a late hit matches the last note of the previous repetition", () => {
  const result = playPattern(parsePattern("snare | . . . ...x |"), {
    options: { loop: LOOP, profile: "easy" },
    hits: listSnareHits(1940, 3720),
  });

  expect(result.counts).toEqual({ perfect: 1, early: 0, late: 1, missed: 0, extra: 0 });
});

test("a hit whose grade is final still marks its bounce in the next repetition", () => {
  const hits: SimulatedHit[] = [
    ...listSnareHits(1900, 2880),
    { voice: "snare", timeMs: 1960, velocity: 40 },
  ];

  const result = playPattern(parsePattern("snare | . . x . |"), { options: { loop: LOOP }, hits });

  expect(result).toMatchObject({ counts: { extra: 1 }, falseTriggerCount: 1 });
});

test("a loop pauses itself after two repetitions without a hit", () => {
  const { run, playHits, advanceTo } = startSimulatedRun(QUARTERS, { options: { loop: LOOP } });
  playHits(listSnareHits(0));

  advanceTo(3 * 1920);
  expect(run.position.getSnapshot().status).toBe("playing");

  advanceTo(4 * 1920);
  expect(run.position.getSnapshot()).toMatchObject({ status: "paused", pauseReason: "idle" });
});

describe("a loop that paused itself", () => {
  function playUntilIdle(timesMs: number[], options: Partial<RunOptions> = { loop: LOOP }) {
    const simulation = startSimulatedRun(QUARTERS, { options });
    simulation.playHits(listSnareHits(...timesMs));
    simulation.clock.advanceBy(30_000);
    return simulation;
  }

  test("is scored up to its last hit", () => {
    const { run, getResult } = playUntilIdle([0, 480, 960, 1440, 1920]);

    run.stop();

    expect(getResult()).toMatchObject({
      counts: { perfect: 5, missed: 0 },
      repetitions: [{ repetitionNumber: 1, accuracy: 100 }],
    });
  });

  test("shows its accuracy without the silent repetitions", () => {
    const { run } = playUntilIdle([0, 480, 960, 1440]);

    expect(run.readouts.getSnapshot().accuracy).toBe(100);
  });

  test("keeps a pass whose last note was missed", () => {
    const { run, getResult } = playUntilIdle([0, 480, 960]);

    run.stop();

    expect(getResult().qualifyingAccuracy).toBe(75);
  });

  test("resumes with the repetition after its last played one", () => {
    const { run, playHits, getResult } = playUntilIdle([0, 480, 960, 1440, 1920]);

    run.resume();
    playHits(listSnareHits(0, 480, 960, 1440));
    run.stop();

    expect(getResult().repetitions).toEqual([
      { repetitionNumber: 1, accuracy: 100, tempoPct: 100 },
      { repetitionNumber: 2, accuracy: 100, tempoPct: 100 },
    ]);
  });

  test("keeps the tempo that Speed Builder had reached", () => {
    const timesMs = Array.from({ length: 8 }, (_, index) => index * 800);

    const { run } = playUntilIdle(timesMs, { isSpeedBuilderOn: true, tempoPct: 60 });

    expect(run.position.getSnapshot()).toMatchObject({ pauseReason: "idle", tempoPct: 65 });
  });
});

test("a resumed loop again allows two repetitions without a hit", () => {
  const { run, advanceTo } = startSimulatedRun(QUARTERS, { options: { loop: LOOP } });
  advanceTo(3 * 1920);

  run.resume();
  advanceTo(2 * 1920);

  expect(run.position.getSnapshot().status).toBe("playing");
});

test("a loop over a bar of rests has no score", () => {
  const pattern = parsePattern("snare | . . . . | x . . . |");
  const { run, events, playHits } = startSimulatedRun(pattern, { options: { loop: LOOP } });
  playHits(listSnareHits(0, 3000));

  run.stop();

  expect(events).toEqual([{ type: "finished", result: null }]);
});

describe("Speed Builder", () => {
  const setup: SimulatedRunSetup = {
    options: { isSpeedBuilderOn: true, tempoPct: 60 },
    sound: { countInBars: 2 },
  };
  const BEAT_MS = 800;

  function playRepetitions(repetitionCount: number) {
    const simulation = startSimulatedRun(QUARTERS, setup);
    const timesMs = Array.from({ length: 4 * repetitionCount }, (_, index) => index * BEAT_MS);
    simulation.playHits(listSnareHits(...timesMs));
    simulation.advanceTo(4 * repetitionCount * BEAT_MS + 220);
    return simulation;
  }

  test("loops the whole lesson and shows the count of good repetitions", () => {
    const { run } = playRepetitions(1);

    expect(run.position.getSnapshot()).toMatchObject({
      status: "playing",
      tempoPct: 60,
      goodRepetitionCount: 1,
    });
  });

  test("shows the new tempo as soon as the second good score is final", () => {
    const { run } = playRepetitions(2);

    expect(run.position.getSnapshot()).toMatchObject({
      status: "countIn",
      tempoPct: 65,
      goodRepetitionCount: 0,
    });
  });

  test("restarts the loop after a one-bar count-in", () => {
    const { run, advanceTo } = playRepetitions(2);
    const beats: (number | null)[] = [];
    run.position.subscribe(() => beats.push(run.position.getSnapshot().countInBeat));

    advanceTo(-1);

    expect(beats).toEqual([1, 2, 3, 4]);
  });

  test("is one session, with summed counts and its last tempo", () => {
    const { run, playHits, getResult } = playRepetitions(2);

    playHits(listSnareHits(0));
    run.stop();

    expect(getResult()).toMatchObject({
      id: "attempt-1",
      tempoPct: 65,
      counts: { perfect: 9, missed: 0 },
    });
  });
});
