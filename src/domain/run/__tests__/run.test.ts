import { parsePattern } from "@test/patterns";
import {
  listExactHits,
  listSnareHits,
  NO_LATENCY,
  type SimulatedRunSetup,
  startSimulatedRun,
} from "@test/simulatedRun";

import { getPlayheadTick } from "../anchor";
import type { Run, RunOptions } from "../types";

const TWO_BARS = parsePattern("snare | x x x x | x x x x |");

function getAnchor(run: Run) {
  const anchor = run.anchor.getSnapshot();
  if (!anchor) throw new Error("The run has no anchor");
  return anchor;
}

/** Plays bar 1 perfectly and two late notes of bar 2, then pauses. */
function pauseInSecondBar(setup?: SimulatedRunSetup) {
  const simulation = startSimulatedRun(TWO_BARS, setup);
  simulation.playHits(listSnareHits(0, 480, 960, 1440, 1980, 2460));
  simulation.run.pause("disconnection");
  return simulation;
}

test("a run goes from its count-in through playing to finished", () => {
  const { run, advanceTo } = startSimulatedRun(TWO_BARS);

  const statuses = [-20, 0, 4040, 4060].map((timeMs) => {
    advanceTo(timeMs);
    return run.position.getSnapshot().status;
  });

  expect(statuses).toEqual(["countIn", "playing", "playing", "finished"]);
});

test("a two-bar count-in counts each bar from 1", () => {
  const { run, advanceTo } = startSimulatedRun(parsePattern("snare | x x x |", "3/4"), {
    sound: { countInBars: 2 },
  });
  const beats: (number | null)[] = [];
  run.position.subscribe(() => beats.push(run.position.getSnapshot().countInBeat));

  advanceTo(0);

  expect(beats).toEqual([1, 2, 3, 1, 2, 3, null]);
});

test("a finished run holds no timer", () => {
  const { clock, advanceToEnd } = startSimulatedRun(TWO_BARS);

  advanceToEnd();

  expect(clock.getTimerCount()).toBe(0);
});

test("stray notes are counted while the run plays", () => {
  const { run, advanceToEnd, getResult } = startSimulatedRun(TWO_BARS);

  run.addStray();
  run.addStray();
  advanceToEnd();

  expect(getResult().strayCount).toBe(2);
});

describe("the cursor", () => {
  test("reaches a note when it is heard", () => {
    const { run, getSounds, advanceTo, getOriginMs } = startSimulatedRun(TWO_BARS, {
      latency: { calibrationMs: 200 },
    });
    advanceTo(480);
    const secondBeatTimeMs = getOriginMs() + (getSounds().at(-1)?.timeMs ?? NaN);

    expect(getPlayheadTick(getAnchor(run), secondBeatTimeMs + 200)).toBe(480);
  });

  test("follows a change of latency without a restart", () => {
    const { run, events } = startSimulatedRun(TWO_BARS);
    const { startTimeMs } = getAnchor(run);

    run.setInput({ latency: { ...NO_LATENCY, calibrationMs: 150 }, substitutes: {} });

    expect(getAnchor(run).startTimeMs).toBe(startTimeMs + 150);
    expect(events).toEqual([]);
  });

  test("waits through the count-in and wraps to the first bar of a loop", () => {
    const { run, getOriginMs } = startSimulatedRun(TWO_BARS, {
      options: { loop: { firstBar: 2, lastBar: 2 } },
    });

    const ticks = [-500, 100, 2020].map((timeMs) =>
      getPlayheadTick(getAnchor(run), getOriginMs() + timeMs),
    );

    expect(ticks).toEqual([1920, 2020, 2020]);
  });
});

describe("a pause", () => {
  test("reports its reason and the interrupted bar", () => {
    const { run } = pauseInSecondBar();

    expect(run.position.getSnapshot()).toMatchObject({
      status: "paused",
      pauseReason: "disconnection",
      bar: 2,
    });
  });

  test("emits a checkpoint of the completed bars", () => {
    const { events } = pauseInSecondBar();

    expect(events).toMatchObject([{ type: "paused", result: { counts: { perfect: 4, late: 0 } } }]);
  });

  test("cancels the sounds that were scheduled ahead", () => {
    const { run, advanceTo, getSounds } = startSimulatedRun(TWO_BARS);
    advanceTo(400);

    run.pause("user");
    advanceTo(5000);

    expect(getSounds().at(-1)?.timeMs).toBe(0);
  });

  test("ignores hits", () => {
    const { run, playHits, getResult } = pauseInSecondBar();

    playHits(listSnareHits(2880));
    run.stop();

    expect(getResult().hitCount).toBe(6);
  });

  test("after the last barline finishes the run", () => {
    const { run, events, advanceTo } = startSimulatedRun(TWO_BARS);
    advanceTo(3900);

    run.pause("background");

    expect(events).toMatchObject([{ type: "finished", result: { counts: { missed: 8 } } }]);
  });
});

describe("a resume", () => {
  test("starts at the interrupted bar after a count-in, even with the count-in set to 0", () => {
    const { run } = pauseInSecondBar({ sound: { countInBars: 0 } });

    run.resume();

    expect(run.position.getSnapshot()).toMatchObject({
      status: "countIn",
      pauseReason: null,
      bar: 2,
    });
    expect(getAnchor(run).startTick).toBe(1920);
  });

  test("clears the interrupted bar's grades and keeps the others", () => {
    const { run } = pauseInSecondBar();

    run.resume();

    expect(run.getBarGrades(1).getSnapshot().notes).toHaveLength(4);
    expect(run.getBarGrades(2).getSnapshot().notes).toEqual([]);
  });

  test("grades the interrupted bar anew, and its count-in hits are not extra", () => {
    const { run, playHits, advanceToEnd, getResult } = pauseInSecondBar();

    run.resume();
    playHits(listSnareHits(-480, -20, 480, 960, 1440));
    advanceToEnd();

    expect(getResult()).toMatchObject({ id: "attempt-1", accuracy: 100, failureReason: null });
  });

  test("leaves the pause out of the duration", () => {
    const { run, clock, advanceToEnd, getResult } = pauseInSecondBar();

    clock.advanceBy(60_000);
    run.resume();
    advanceToEnd();

    // Two count-in bars, 2460 ms before the pause, and bar 2 again.
    expect(getResult().durationSec).toBe(8);
  });
});

describe("a stop", () => {
  test("scores the notes that were reached", () => {
    const { run, playHits, advanceTo, getResult } = startSimulatedRun(TWO_BARS);
    playHits(listSnareHits(0));
    advanceTo(700);

    run.stop();

    expect(getResult().counts).toMatchObject({ perfect: 1, missed: 1 });
  });

  test("does not miss a note whose window is still open", () => {
    const { run, playHits, advanceTo, getResult } = startSimulatedRun(TWO_BARS);
    playHits(listSnareHits(0));
    advanceTo(500);

    run.stop();

    expect(getResult().accuracy).toBe(100);
  });

  test("during a pause includes the interrupted bar", () => {
    const { run, getResult } = pauseInSecondBar();

    run.stop();

    expect(getResult().counts).toMatchObject({ perfect: 4, late: 2, missed: 0 });
  });

  test("after the last note can still pass", () => {
    const { run, playHits, getResult } = startSimulatedRun(TWO_BARS);
    playHits(listExactHits(TWO_BARS));

    run.stop();

    expect(getResult().failureReason).toBeNull();
  });

  test("in the count-in has no score", () => {
    const { run, events } = startSimulatedRun(TWO_BARS);

    run.stop();

    expect(events).toEqual([{ type: "finished", result: null }]);
  });
});

describe("a change of options", () => {
  const options: RunOptions = { profile: "standard", tempoPct: 100 };

  test.each<Partial<RunOptions>>([
    { tempoPct: 80 },
    { profile: "easy" },
    { loop: { firstBar: 1, lastBar: 1 } },
    { practisedVoices: [] },
  ])("restarts a run: %j", (change) => {
    const { run, playHits } = startSimulatedRun(TWO_BARS);
    playHits(listSnareHits(0, 480));

    run.setOptions({ ...options, ...change });

    expect(run.position.getSnapshot().status).toBe("countIn");
    expect(run.getBarGrades(1).getSnapshot().notes).toEqual([]);
  });

  test("emits the played bars as a separate session", () => {
    const { run, events, playHits, advanceToEnd } = startSimulatedRun(TWO_BARS);
    playHits(listSnareHits(0, 480));

    run.setOptions({ ...options, tempoPct: 80 });
    advanceToEnd();

    expect(events).toMatchObject([
      { type: "abandoned", result: { id: "attempt-1", tempoPct: 100, hitCount: 2 } },
      { type: "finished", result: { id: "attempt-2", tempoPct: 80 } },
    ]);
  });

  test("returns a paused run to ready", () => {
    const { run } = pauseInSecondBar();

    run.setOptions({ ...options, tempoPct: 80 });

    expect(run.position.getSnapshot()).toMatchObject({ status: "ready", bar: 1, tempoPct: 80 });
  });

  test("does nothing if the options have the same effect", () => {
    const { run } = pauseInSecondBar();

    run.setOptions({ ...options, practisedVoices: ["snare"], isSpeedBuilderOn: false });

    expect(run.position.getSnapshot().status).toBe("paused");
  });
});
