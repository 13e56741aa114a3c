import type { DrumVoice } from "@/domain/lesson/voices";

import { prepareHits, type TimedHit } from "../kitInput";

function createHit(
  voice: DrumVoice,
  timeMs: number,
  velocity = 100,
  source: TimedHit["source"] = "midi",
): TimedHit {
  return { voice, timeMs, velocity, source, arrivalIndex: 0 };
}

function listPreparedVoices(hits: TimedHit[], writtenVoices: DrumVoice[] = ["snare"]) {
  return prepareHits(hits, writtenVoices).map((hit) => hit.voice);
}

function hasCandidate(...hits: TimedHit[]) {
  return prepareHits(hits, ["snare"]).some((hit) => hit.isFalseTriggerCandidate);
}

test("a rimshot is a snare hit in a lesson that writes no rimshot", () => {
  expect(listPreparedVoices([createHit("rimshot", 0)])).toEqual(["snare"]);
});

test("a rimshot stays one in a lesson that writes it", () => {
  expect(listPreparedVoices([createHit("rimshot", 0)], ["snare", "rimshot"])).toEqual(["rimshot"]);
});

test("a pedal hit is dropped in a lesson that writes no pedal note", () => {
  expect(listPreparedVoices([createHit("hhPedal", 0)])).toEqual([]);
});

test("a pedal hit is kept in a lesson that writes one", () => {
  expect(listPreparedVoices([createHit("hhPedal", 0)], ["hhPedal"])).toEqual(["hhPedal"]);
});

test("pad hits are neither converted nor dropped", () => {
  const hits = [createHit("rimshot", 0, 100, "pad"), createHit("hhPedal", 0, 100, "pad")];

  expect(listPreparedVoices(hits)).toEqual(["rimshot", "hhPedal"]);
});

describe("a false-trigger candidate", () => {
  test("is the softer hit of the pair", () => {
    const hits = prepareHits([createHit("kick", 0), createHit("kick", 30, 40)], ["kick"]);

    expect(hits.map((hit) => hit.isFalseTriggerCandidate)).toEqual([false, true]);
  });

  test("follows a hit of its own voice by at most 80 ms", () => {
    expect(hasCandidate(createHit("kick", 0), createHit("kick", 80, 40))).toBe(true);
    expect(hasCandidate(createHit("kick", 0), createHit("kick", 81, 40))).toBe(false);
  });

  test("has at most half the velocity of its cause", () => {
    expect(hasCandidate(createHit("kick", 0), createHit("kick", 30, 50))).toBe(true);
    expect(hasCandidate(createHit("kick", 0), createHit("kick", 30, 51))).toBe(false);
  });

  test("is not the grace note before a louder stroke", () => {
    expect(hasCandidate(createHit("snare", 0, 40), createHit("snare", 30))).toBe(false);
  });

  test("on another voice has a velocity of at most 25", () => {
    expect(hasCandidate(createHit("kick", 0), createHit("tom1", 5, 25))).toBe(true);
    expect(hasCandidate(createHit("kick", 0), createHit("tom1", 5, 26))).toBe(false);
  });

  test("on another voice lies within 50 ms on either side", () => {
    expect(hasCandidate(createHit("tom1", 0, 20), createHit("kick", 50))).toBe(true);
    expect(hasCandidate(createHit("kick", 0), createHit("tom1", 51, 20))).toBe(false);
  });

  test("can follow a rimshot that became a snare hit", () => {
    expect(hasCandidate(createHit("rimshot", 0), createHit("snare", 70, 45))).toBe(true);
  });

  test("can be caused by a pedal hit that is then dropped", () => {
    expect(hasCandidate(createHit("hhPedal", 0), createHit("hhClosed", 10, 20))).toBe(true);
  });

  test("is never a pad hit", () => {
    expect(hasCandidate(createHit("kick", 0, 100, "pad"), createHit("kick", 30, 20, "pad"))).toBe(
      false,
    );
  });
});
