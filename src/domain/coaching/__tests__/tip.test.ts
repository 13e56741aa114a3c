import type { Note } from "@/domain/lesson/types";
import type { DrumVoice } from "@/domain/lesson/voices";
import type { Performance } from "@dev/midi/performance";
import { parsePattern } from "@test/patterns";
import {
  listExactHits,
  playPattern,
  playPerformance,
  type SimulatedHit,
  type SimulatedRunSetup,
} from "@test/simulatedRun";

import { getWorstBarNumber } from "../barSummaries";
import { chooseTip } from "../tip";

/** Four bars of 12 notes: 32 on the hi-hat, 8 on the snare and 8 on the kick. */
const GROOVE = parsePattern(`
  hhClosed | xx xx xx xx | xx xx xx xx | xx xx xx xx | xx xx xx xx |
  snare    | .  x  .  x  | .  x  .  x  | .  x  .  x  | .  x  .  x  |
  kick     | x  .  x  .  | x  .  x  .  | x  .  x  .  | x  .  x  .  |`);

const EXACT_HITS = listExactHits(GROOVE);
const CALIBRATED = { latency: { calibrationMs: 0 } };

function getPerformanceTip(performance: Performance, setup?: SimulatedRunSetup) {
  return chooseTip(GROOVE, playPerformance(GROOVE, performance, setup));
}

function getHitsTip(hits: SimulatedHit[], setup?: SimulatedRunSetup) {
  return chooseTip(GROOVE, playPattern(GROOVE, { hits, ...setup }));
}

/** Moves the selected hits of each voice alternately early and late by `offsetMs`. */
function scatterHits(offsetMs: number, isSelected: (note: Note) => boolean) {
  const signsByVoice: Partial<Record<DrumVoice, number>> = {};
  return EXACT_HITS.map((hit) => {
    if (!isSelected(hit.note)) return hit;
    const sign = -(signsByVoice[hit.voice] ?? 1);
    signsByVoice[hit.voice] = sign;
    return { ...hit, timeMs: hit.timeMs + sign * offsetMs };
  });
}

function omitHits(isOmitted: (note: Note) => boolean) {
  return EXACT_HITS.filter((hit) => !isOmitted(hit.note));
}

test("a run without hits reports no input", () => {
  expect(getHitsTip([]).kind).toBe("noInput");
});

test("playing 12 ms early is no fault", () => {
  expect(getPerformanceTip({ offsetMs: -12 }).kind).toBe("noFault");
});

describe("latency", () => {
  test.each([45, 170, 400])("a delay of %d ms on an uncalibrated input is measured", (offsetMs) => {
    expect(getPerformanceTip({ offsetMs })).toMatchObject({
      kind: "uncalibratedLatency",
      delayMs: offsetMs,
    });
  });

  test("a uniform delay is found even where it costs no accuracy", () => {
    const tip = getPerformanceTip({ offsetMs: 42 }, { options: { profile: "easy" } });

    expect(tip).toMatchObject({ kind: "uncalibratedLatency", delayMs: 42 });
  });

  test("on a calibrated input the same delay is late playing", () => {
    expect(getPerformanceTip({ offsetMs: 45 }, CALIBRATED).kind).toBe("late");
  });

  test("a delay that one drum does not share is late playing", () => {
    const performance = { offsetMsByVoice: { hhClosed: 40, snare: 45 } };

    expect(getPerformanceTip(performance, { options: { profile: "easy" } })).toMatchObject({
      kind: "late",
      voice: "snare",
    });
  });
});

describe("missed notes", () => {
  test("name the voice with the highest missed share", () => {
    const hits = omitHits(({ bar, tick, voice }) =>
      voice === "hhClosed" ? tick < 480 : tick === 480 && bar < 4,
    );

    expect(getHitsTip(hits)).toEqual({
      kind: "missed",
      voice: "snare",
      missedCount: 3,
      noteCount: 8,
    });
  });

  test("come before a timing fault", () => {
    const tip = getPerformanceTip({ omittedVoices: ["kick"], offsetMsByVoice: { snare: -60 } });

    expect(tip).toMatchObject({ kind: "missed", voice: "kick" });
  });

  test("are no fault when there are only two", () => {
    const hits = omitHits(({ bar, tick, voice }) => voice === "kick" && tick === 0 && bar > 2);

    expect(getHitsTip(hits).kind).toBe("noFault");
  });

  test("are no fault under 15% of the voice's notes", () => {
    const hits = omitHits(({ tick, voice }) => voice === "hhClosed" && tick === 240);

    expect(getHitsTip(hits).kind).toBe("noFault");
  });

  test("name the bar when they all lie in one", () => {
    expect(getPerformanceTip({ omittedBars: [3] })).toMatchObject({
      kind: "lowBarAccuracy",
      bar: 3,
      accuracy: 0,
    });
  });

  test("are a wrong voice when half of them have an extra hit of one other voice", () => {
    const hits = omitHits(({ voice, bar }) => voice === "snare" && bar > 2).map((hit) =>
      hit.voice === "snare" ? { ...hit, voice: "tom1" as const } : hit,
    );

    expect(getHitsTip(hits)).toEqual({
      kind: "wrongVoice",
      voice: "snare",
      playedVoice: "tom1",
      replacedCount: 4,
    });
  });
});

test.each([
  [7, { kind: "noFault" }],
  [8, { kind: "extra", voice: "ride", extraCount: 8 }],
])("extra hits are a fault from 15%% of the notes: %d of 48", (extraCount, expected) => {
  const extras: SimulatedHit[] = Array.from({ length: extraCount }, (_, index) => ({
    voice: "ride",
    timeMs: index * 960,
  }));

  expect(getHitsTip([...EXACT_HITS, ...extras])).toMatchObject(expected);
});

describe("timing", () => {
  test("a displaced bar is measured against the other bars", () => {
    const tip = getPerformanceTip({ offsetMs: 10, offsetMsByBar: { 2: -35 } });

    expect(tip).toMatchObject({ kind: "barOffset", bar: 2, offsetMs: -35 });
  });

  test("a bar within twice the other hits' spread is not displaced", () => {
    const hits = scatterHits(20, ({ bar }) => bar !== 2).map((hit) =>
      hit.note.bar === 2 ? { ...hit, timeMs: hit.timeMs + 30 } : hit,
    );

    expect(getHitsTip(hits).kind).toBe("noFault");
  });

  test("the voice with the largest absolute offset is named", () => {
    const tip = getPerformanceTip({ offsetMsByVoice: { kick: 20, snare: -28 } });

    expect(tip).toEqual({ kind: "early", voice: "snare", offsetMs: -28 });
  });

  test("equal offsets are named in voice order", () => {
    expect(getPerformanceTip({ offsetMs: -20 }).voice).toBe("kick");
  });

  test("a voice with fewer than 8 hits is not judged", () => {
    const hits = omitHits(
      ({ bar, tick, voice }) => voice === "kick" && bar === 1 && tick === 0,
    ).map((hit) => (hit.voice === "kick" ? { ...hit, timeMs: hit.timeMs - 28 } : hit));

    expect(getHitsTip(hits).kind).toBe("noFault");
  });

  test("a spread over 30 ms is inconsistent", () => {
    const hits = scatterHits(36, ({ voice }) => voice === "snare");

    expect(getHitsTip(hits)).toEqual({ kind: "inconsistent", voice: "snare", spreadMs: 36 });
  });
});

test("a bar far under the run's accuracy is named when nothing else explains it", () => {
  const hits = scatterHits(40, ({ bar }) => bar === 4);

  expect(getHitsTip(hits)).toMatchObject({ kind: "lowBarAccuracy", bar: 4, accuracy: 50 });
});

test("low accuracy is reported only when no other fault applies", () => {
  const hits = scatterHits(25, () => true);

  expect(getHitsTip(hits, { options: { profile: "expert" } })).toMatchObject({
    kind: "lowAccuracy",
    accuracy: 50,
  });
});

describe("the worst bar", () => {
  test("counts an extra hit in the bar where it fell", () => {
    const hits: SimulatedHit[] = [...EXACT_HITS, { voice: "crash", timeMs: 2 * 1920 }];

    expect(getWorstBarNumber(playPattern(GROOVE, { hits }))).toBe(3);
  });

  test("on equal accuracy has the largest mean absolute offset", () => {
    expect(getWorstBarNumber(playPerformance(GROOVE, { offsetMsByBar: { 2: 10, 4: -12 } }))).toBe(
      4,
    );
  });

  test("on a full tie is the earliest bar that has notes", () => {
    const pattern = parsePattern("snare | . . . . | x . . . | x . . . |");
    const hits: SimulatedHit[] = [...listExactHits(pattern), { voice: "snare", timeMs: 100 }];

    expect(getWorstBarNumber(playPattern(pattern, { hits }))).toBe(2);
  });
});
