import type { Pattern } from "@/domain/lesson/types";
import { parsePattern } from "@test/patterns";
import {
  listExactHits,
  listSnareHits,
  type PatternSetup,
  playPattern,
  type SimulatedHit,
} from "@test/simulatedRun";

import type { Latency } from "../latency";
import type { RunOptions } from "../types";

const QUARTERS = parsePattern("snare | x x x x |");
const TEN_NOTES = parsePattern("snare | x x x x | xx xx x x |");
const GROOVE = parsePattern(`
  snare | . x . x |
  kick  | x . x . |`);

test("each note and each unmatched hit gets one grade", () => {
  const result = playPattern(QUARTERS, { hits: listSnareHits(20, 420, 1020, 1200) });

  expect(result.counts).toEqual({ perfect: 1, early: 1, late: 1, missed: 1, extra: 1 });
});

test("a hit in the count-in is not extra", () => {
  const result = playPattern(QUARTERS, { hits: listSnareHits(-480, 0, 480, 960, 1440) });

  expect(result.accuracy).toBe(100);
});

test("an early hit for the first note is graded although it falls in the count-in", () => {
  expect(playPattern(QUARTERS, { hits: listSnareHits(-70) }).counts.early).toBe(1);
});

test("a hit on the last barline is not extra, and one just before it is", () => {
  expect(playPattern(QUARTERS, { hits: listSnareHits(1920) }).counts.extra).toBe(0);
  expect(playPattern(QUARTERS, { hits: listSnareHits(1919.999) }).counts.extra).toBe(1);
});

test("a late hit after the last barline still matches the last note", () => {
  const result = playPattern(parsePattern("snare | . . . ...x |"), {
    options: { profile: "easy" },
    hits: [{ voice: "snare", timeMs: 1950, deliveryDelayMs: 100 }],
  });

  expect(result.counts.late).toBe(1);
});

test("an unmatched false trigger is counted apart from extra hits", () => {
  const hits: SimulatedHit[] = [
    ...listExactHits(QUARTERS),
    { voice: "snare", timeMs: 530, velocity: 30 },
  ];

  expect(playPattern(QUARTERS, { hits })).toMatchObject({ accuracy: 100, falseTriggerCount: 1 });
});

test("a false-trigger candidate can match a note", () => {
  const pattern = parsePattern(`
    ride | x . . . |
    kick | x . . . |`);
  const hits: SimulatedHit[] = [
    { voice: "kick", timeMs: 0 },
    { voice: "ride", timeMs: 9, velocity: 18 },
  ];

  expect(playPattern(pattern, { hits })).toMatchObject({ accuracy: 100, falseTriggerCount: 0 });
});

test("the beat of 6/8 is the dotted quarter", () => {
  const pattern = parsePattern("snare | x x | xxx . |", "6/8");

  const result = playPattern(pattern, { hits: listSnareHits(0, 480, 960, 1120, 1280) });

  expect(result.accuracy).toBe(100);
});

test("a reduced tempo stretches the notes but not the windows", () => {
  const result = playPattern(QUARTERS, {
    options: { tempoPct: 50 },
    hits: listSnareHits(0, 960, 1920, 2920),
  });

  expect(result.counts).toMatchObject({ perfect: 3, late: 1 });
});

describe("latency", () => {
  function playDelayedHits(latency: Partial<Latency>) {
    const hits = listSnareHits(600, 1080, 1560, 2040);
    return playPattern(QUARTERS, { latency, hits }).perDrum[0];
  }

  test("the calibration and the manual offset are both subtracted", () => {
    const timing = playDelayedHits({ calibrationMs: 500, latencyOffsetMs: 90 });

    expect(timing).toMatchObject({ hits: 4, meanOffsetMs: 10 });
  });

  test("the reported output latency stands in for a missing calibration", () => {
    const timing = playDelayedHits({ reportedOutputLatencyMs: 510 });

    expect(timing).toMatchObject({ hits: 4, meanOffsetMs: 90 });
  });

  test("a calibration replaces the reported output latency", () => {
    const timing = playDelayedHits({ calibrationMs: 500, reportedOutputLatencyMs: 40 });

    expect(timing).toMatchObject({ hits: 4, meanOffsetMs: 100 });
  });
});

describe("practised drums", () => {
  const options: Partial<RunOptions> = { practisedVoices: ["kick"] };

  test("only their notes are graded", () => {
    expect(playPattern(GROOVE, { options, hits: [] }).counts.missed).toBe(2);
  });

  test("playing along on a drum that the app plays is not extra", () => {
    expect(playPattern(GROOVE, { options }).counts).toMatchObject({ perfect: 2, extra: 0 });
  });

  test("a hit on a drum outside the lesson is still extra", () => {
    const hits: SimulatedHit[] = [{ voice: "tom1", timeMs: 240 }];

    expect(playPattern(GROOVE, { options, hits }).counts.extra).toBe(1);
  });
});

describe("passing", () => {
  test("exactly 70% at full tempo passes", () => {
    const result = playPattern(TEN_NOTES, { hits: listExactHits(TEN_NOTES).slice(3) });

    expect(result).toMatchObject({ failureReason: null, qualifyingAccuracy: 70, stars: 1 });
  });

  test("a lower accuracy does not pass, but can be the lesson's best", () => {
    const result = playPattern(TEN_NOTES, { hits: listExactHits(TEN_NOTES).slice(4) });

    expect(result).toMatchObject({ failureReason: "lowAccuracy", qualifyingAccuracy: 60 });
  });

  test.each<[string, Pattern, PatternSetup]>([
    ["reducedTempo", GROOVE, { options: { tempoPct: 95 } }],
    ["partialVoices", GROOVE, { options: { practisedVoices: ["snare"] } }],
    [
      "partialBars",
      TEN_NOTES,
      { options: { loop: { firstBar: 1, lastBar: 1 } }, hits: listExactHits(QUARTERS) },
    ],
    ["stoppedEarly", TEN_NOTES, { hits: listExactHits(QUARTERS), stopTimeMs: 1700 }],
  ])("a perfect run keeps its stars but does not qualify: %s", (failureReason, pattern, setup) => {
    expect(playPattern(pattern, setup)).toMatchObject({
      stars: 3,
      qualifyingAccuracy: null,
      failureReason,
    });
  });

  test("choosing every drum is a run over all voices", () => {
    const result = playPattern(GROOVE, { options: { practisedVoices: ["snare", "kick"] } });

    expect(result.failureReason).toBeNull();
  });

  test("one good repetition of a whole-lesson loop passes", () => {
    const result = playPattern(QUARTERS, {
      options: { loop: { firstBar: 1, lastBar: 1 } },
      hits: listSnareHits(0, 1920, 2400, 2880, 3360),
    });

    expect(result).toMatchObject({ accuracy: 62.5, qualifyingAccuracy: 100, failureReason: null });
  });
});
