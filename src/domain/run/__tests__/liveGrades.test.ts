import type { GradedNote } from "@/domain/grading/types";
import { parsePattern } from "@test/patterns";
import { listSnareHits, startSimulatedRun } from "@test/simulatedRun";

import type { Run } from "../types";

const TWO_BARS = parsePattern("snare | x x x x | x x x x |");

function listShownNotes(run: Run, bar: number, field: keyof GradedNote = "grade") {
  return run
    .getBarGrades(bar)
    .getSnapshot()
    .notes.map((note) => note[field]);
}

test("a hit's grade shows at once", () => {
  const { run, playHits } = startSimulatedRun(TWO_BARS);

  playHits(listSnareHits(60));

  expect(run.getBarGrades(1).getSnapshot().notes).toMatchObject([
    { tick: 0, voice: "snare", grade: "late", offsetMs: 60 },
  ]);
});

test("a closer hit replaces the match, and the first hit becomes extra", () => {
  const { run, playHits } = startSimulatedRun(TWO_BARS);

  playHits(listSnareHits(0, 400, 490));

  expect(listShownNotes(run, 1)).toEqual(["perfect", "perfect"]);
  expect(run.getBarGrades(1).getSnapshot().extras).toEqual([{ tick: 400, voice: "snare" }]);
});

test("a note shows as missed only after its window and the delivery allowance", () => {
  const { run, advanceTo } = startSimulatedRun(TWO_BARS);

  advanceTo(200);
  expect(listShownNotes(run, 1)).toEqual([]);

  advanceTo(220);
  expect(listShownNotes(run, 1)).toEqual(["missed"]);
});

test("a note that shows as missed can still be matched", () => {
  const { run, playHits } = startSimulatedRun(TWO_BARS);

  playHits([{ voice: "snare", timeMs: 5, deliveryDelayMs: 400 }]);

  expect(listShownNotes(run, 1)).toEqual(["perfect"]);
});

test("a hit notifies only its own bar and the readouts", () => {
  const { run, playHits } = startSimulatedRun(TWO_BARS);
  playHits(listSnareHits(0, 480));
  const notified: string[] = [];
  const { position, anchor, readouts } = run;
  const observables = {
    position,
    anchor,
    readouts,
    bar1: run.getBarGrades(1),
    bar2: run.getBarGrades(2),
  };
  for (const [name, observable] of Object.entries(observables)) {
    observable.subscribe(() => notified.push(name));
  }

  playHits(listSnareHits(960));

  expect(notified).toEqual(["bar1", "readouts"]);
});

test("live accuracy covers the notes graded so far", () => {
  const { run, playHits } = startSimulatedRun(TWO_BARS);

  playHits(listSnareHits(0, 540));

  expect(run.readouts.getSnapshot().accuracy).toBe(75);
});

test("the streak counts the notes since the last miss, across barlines", () => {
  const { run, playHits } = startSimulatedRun(TWO_BARS);

  playHits(listSnareHits(0, 960, 1440, 1920));

  expect(run.readouts.getSnapshot().streakCount).toBe(3);
});

test.each([
  [438, { grade: "early", voice: "snare", offsetMs: -42 }],
  [240, { grade: "extra", voice: "snare", offsetMs: null }],
])("the last grade follows a hit at %d ms", (timeMs, expected) => {
  const { run, playHits } = startSimulatedRun(TWO_BARS);

  playHits(listSnareHits(0, timeMs));

  expect(run.readouts.getSnapshot().lastGrade).toEqual(expected);
});

test("a bar's accuracy is published once no hit can change it", () => {
  const { run, playHits, advanceTo } = startSimulatedRun(TWO_BARS);
  playHits(listSnareHits(0, 480, 960));

  advanceTo(2100);
  expect(run.position.getSnapshot().barAccuracies).toEqual([null, null]);

  advanceTo(2140);
  expect(run.position.getSnapshot().barAccuracies).toEqual([75, null]);
});

describe("on a loop of several bars", () => {
  const setup = { options: { loop: { firstBar: 1, lastBar: 2 } } };
  const hits = listSnareHits(0, 480, 960, 1440, 1920, 2400, 2880, 3360);

  test("a bar is clear before it is played again", () => {
    const { run, playHits } = startSimulatedRun(TWO_BARS, setup);

    playHits(hits);

    expect(listShownNotes(run, 1)).toEqual([]);
  });

  test("the last bar keeps its grades after the loop wraps", () => {
    const { run, playHits, advanceTo } = startSimulatedRun(TWO_BARS, setup);

    playHits(hits);
    advanceTo(3840 + 900);

    expect(listShownNotes(run, 2)).toHaveLength(4);
  });
});

test("a one-bar loop clears ahead of the cursor, so its last grades stay after the wrap", () => {
  const { run, playHits } = startSimulatedRun(TWO_BARS, {
    options: { loop: { firstBar: 2, lastBar: 2 } },
  });

  playHits(listSnareHits(1, 482, 963, 1444, 1925));

  expect(listShownNotes(run, 2, "offsetMs")).toEqual([5, 3, 4]);
});

describe("the passes of a one-bar loop", () => {
  const setup = { options: { loop: { firstBar: 2, lastBar: 2 } } };

  function listPassOffsets(run: Run, playheadIndex: number) {
    const { notes } = run.getPassGrades(playheadIndex).getSnapshot();
    return notes.map(({ offsetMs }) => offsetMs);
  }

  test("each keep their own grades", () => {
    const { run, playHits } = startSimulatedRun(TWO_BARS, setup);

    playHits(listSnareHits(1, 482, 963, 1444, 1925));

    expect([0, 1, 2].map((index) => listPassOffsets(run, index))).toEqual([[1, 2, 3, 4], [5], []]);
  });

  test("count from the interrupted one during a pause", () => {
    const { run, playHits } = startSimulatedRun(TWO_BARS, setup);
    const firstPass = run.getPassGrades(0);
    playHits(listSnareHits(1, 482, 963, 1444, 1925));

    run.pause("user");

    expect(firstPass.getSnapshot().notes).toMatchObject([{ offsetMs: 5 }]);
  });

  test("count from the resumed one after a pause", () => {
    const { run, playHits } = startSimulatedRun(TWO_BARS, setup);
    playHits(listSnareHits(1, 482, 963, 1444, 1925));
    run.pause("user");
    run.resume();

    playHits(listSnareHits(9));

    expect(listPassOffsets(run, 0)).toEqual([9]);
  });

  test("are empty after a restart", () => {
    const { run, playHits } = startSimulatedRun(TWO_BARS, setup);
    const firstPass = run.getPassGrades(0);
    playHits(listSnareHits(1));

    run.start();

    expect(firstPass.getSnapshot().notes).toEqual([]);
  });
});
