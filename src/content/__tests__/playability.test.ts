import type { Pattern } from "@/domain/lesson/types";
import { type DrumVoice, isFootVoice, listVoices } from "@/domain/lesson/voices";
import { findCollisions } from "@test/findCollisions";
import { listExactHits, playPattern, type SimulatedHit } from "@test/simulatedRun";

import { LESSONS } from "../catalog";
import { listChords } from "./lessonAnalysis";

const MAX_PAD_COUNT = 8;

/** Five strokes a second: the fastest sustained rate asked of one hand or thumb. */
const MIN_STROKE_INTERVAL_MS = 200;

const ARTICULATIONS_BY_DRUM: DrumVoice[][] = [
  ["snare", "rimshot", "crossStick"],
  ["hhClosed", "hhOpen", "hhPedal"],
  ["ride", "rideBell"],
];

/** Taps each note with a thumb that has recovered from its last tap, and skips it otherwise. */
function listTwoThumbHits(pattern: Pattern): SimulatedHit[] {
  const lastTapTimesMs = [-Infinity, -Infinity];
  return listExactHits(pattern).flatMap((hit) => {
    const thumbIndex = lastTapTimesMs.findIndex(
      (timeMs) => hit.timeMs - timeMs >= MIN_STROKE_INTERVAL_MS,
    );
    if (thumbIndex === -1) return [];
    lastTapTimesMs[thumbIndex] = hit.timeMs;
    return [{ ...hit, source: "pad" }];
  });
}

describe.each(LESSONS)("$id", (lesson) => {
  const chords = listChords(lesson);

  test("needs at most two hands at once", () => {
    expect(
      chords.filter((chord) => chord.filter((note) => !isFootVoice(note.voice)).length > 2),
    ).toEqual([]);
  });

  test("has one articulation of a drum at a time", () => {
    const conflicts = chords.filter((chord) =>
      ARTICULATIONS_BY_DRUM.some(
        (voices) => chord.filter((note) => voices.includes(note.voice)).length > 1,
      ),
    );

    expect(conflicts).toEqual([]);
  });

  test("has sticking only on hand notes", () => {
    expect(lesson.notes.filter((note) => note.sticking && isFootVoice(note.voice))).toEqual([]);
  });

  test("never gives one hand three fast strokes in a row", () => {
    const fastThirdStrokes = ["R", "L"].flatMap((hand) => {
      const hits = listExactHits(lesson).filter((hit) => hit.note.sticking === hand);
      return hits.filter(
        (hit, index) =>
          hit.timeMs - (hits[index - 2]?.timeMs ?? -Infinity) < 2 * MIN_STROKE_INTERVAL_MS,
      );
    });

    expect(fastThirdStrokes).toEqual([]);
  });

  test("closes every open hi-hat, with the pedal if it writes the pedal", () => {
    const closingVoice = listVoices(lesson.notes).includes("hhPedal") ? "hhPedal" : "hhClosed";
    const unclosedChords = chords.filter(
      (chord, index) =>
        listVoices(chord).includes("hhOpen") &&
        !listVoices(chords[index + 1] ?? []).includes(closingVoice),
    );

    expect(unclosedChords).toEqual([]);
  });

  test("fits on the pads", () => {
    expect(listVoices(lesson.notes).length).toBeLessThanOrEqual(MAX_PAD_COUNT);
  });

  test("scores 100% on Expert when played exactly", () => {
    expect(playPattern(lesson, { options: { profile: "expert" } }).qualifyingAccuracy).toBe(100);
  });

  test("can be passed on the pads with two thumbs", () => {
    expect(playPattern(lesson, { hits: listTwoThumbHits(lesson) }).failureReason).toBeNull();
  });

  test("lays out without collisions on a 320-point phone", () => {
    expect(findCollisions(lesson)).toEqual([]);
  });
});

test.each(LESSONS.filter((lesson) => lesson.isFree))(
  "two thumbs reach every note of the free lesson $id",
  (lesson) => {
    expect(playPattern(lesson, { hits: listTwoThumbHits(lesson) }).accuracy).toBe(100);
  },
);
