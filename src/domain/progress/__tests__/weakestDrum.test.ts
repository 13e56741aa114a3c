import type { DrumTiming } from "../../grading/types";
import { parseSteps } from "../../lesson/stepNotation";
import type { Lesson } from "../../lesson/types";
import type { LessonProgress } from "../types";
import { findWeakestDrum } from "../weakestDrum";

const GROOVE_STEPS = `
  snare | . x . x | . x . x |
  kick  | x . . . | x . x . |`;

function createLesson(id: string, overrides: Partial<Lesson> = {}): Lesson {
  return {
    id,
    title: id,
    order: 1,
    isFree: true,
    bpm: 80,
    timeSig: "4/4",
    ...parseSteps(id, "4/4", GROOVE_STEPS),
    ...overrides,
  };
}

function createTiming(voice: DrumTiming["voice"], overrides: Partial<DrumTiming> = {}): DrumTiming {
  return { voice, meanOffsetMs: 0, spreadMs: 10, hits: 100, misses: 0, ...overrides };
}

function createProgress(lessonId: string, updatedAt: string): LessonProgress {
  return { lessonId, updatedAt, state: "unlocked", bestAccuracy: 0, bestStars: 0, attempts: 1 };
}

const EARLY_KICK = createTiming("kick", { meanOffsetMs: -21 });
const ACCESS = { lessons: [createLesson("groove")], progressByLesson: {}, isPro: false };

test("names the drum that is furthest from the beat", () => {
  const timings = [createTiming("snare", { meanOffsetMs: 16 }), EARLY_KICK];
  expect(findWeakestDrum(timings, ACCESS)?.fault).toEqual({
    kind: "early",
    voice: "kick",
    offsetMs: -21,
  });
});

test("puts missed notes before an offset", () => {
  const timings = [EARLY_KICK, createTiming("snare", { misses: 30 })];
  expect(findWeakestDrum(timings, ACCESS)?.fault).toMatchObject({ kind: "missed", voice: "snare" });
});

test("names no drum when all are accurate", () => {
  expect(findWeakestDrum([createTiming("kick", { meanOffsetMs: -10 })], ACCESS)).toBeUndefined();
});

test("skips a drum that no lesson has", () => {
  const timings = [createTiming("ride", { meanOffsetMs: 50 }), EARLY_KICK];
  expect(findWeakestDrum(timings, ACCESS)?.fault.voice).toBe("kick");
});

test("drills the drum alone, in its busiest bar, with Speed Builder", () => {
  expect(findWeakestDrum([EARLY_KICK], ACCESS)?.drill).toEqual({
    loop: { firstBar: 2, lastBar: 2 },
    practisedVoices: ["kick"],
    tempoPct: 70,
    isSpeedBuilderOn: true,
  });
});

test("uses the last played lesson", () => {
  const lessons = [createLesson("first"), createLesson("second"), createLesson("third")];
  const progressByLesson = {
    first: createProgress("first", "2027-01-04T10:00:00Z"),
    second: createProgress("second", "2027-01-05T10:00:00Z"),
  };
  expect(findWeakestDrum([EARLY_KICK], { ...ACCESS, lessons, progressByLesson })?.lesson.id).toBe(
    "second",
  );
});

test.each([
  ["needs Pro", { isFree: false }],
  ["needs a pass", { prerequisiteId: "open" }],
])("does not use a lesson that %s", (_description, lock) => {
  const lessons = [createLesson("locked", lock), createLesson("open")];
  expect(findWeakestDrum([EARLY_KICK], { ...ACCESS, lessons })?.lesson.id).toBe("open");
});
