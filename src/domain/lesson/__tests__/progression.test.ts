import type { LessonProgress, ProgressByLesson } from "../../progress/types";
import {
  countStars,
  getLessonState,
  getNextLesson,
  getReviewLesson,
  isCourseFinished,
  isProLocked,
} from "../progression";
import type { Course, Lesson } from "../types";

function createLesson(id: string, overrides: Partial<Lesson> = {}): Lesson {
  return {
    id,
    title: id,
    order: 1,
    isFree: false,
    bpm: 80,
    timeSig: "4/4",
    bars: 1,
    notes: [],
    ...overrides,
  };
}

/** Entries default to passed, and each is more recent than the one before it. */
function createProgress(...entries: [Lesson, Partial<LessonProgress>?][]): ProgressByLesson {
  return Object.fromEntries(
    entries.map(([{ id }, overrides], index): [string, LessonProgress] => [
      id,
      {
        lessonId: id,
        state: "passed",
        bestAccuracy: 80,
        bestStars: 1,
        attempts: 1,
        updatedAt: `2027-01-0${index + 1}T12:00:00.000Z`,
        ...overrides,
      },
    ]),
  );
}

const rock1 = createLesson("rock-01", { isFree: true });
const rock2 = createLesson("rock-02", { isFree: true, prerequisiteId: rock1.id });
const funk1 = createLesson("funk-01");
const funk2 = createLesson("funk-02", { prerequisiteId: funk1.id });
const lessons = [rock1, rock2, funk1, funk2];
const rockCourse: Course = { id: "rock", title: "Rock", order: 1, lessonIds: [rock1.id, rock2.id] };

describe("getLessonState", () => {
  test("without progress, only the first lesson of each course is unlocked", () => {
    expect(lessons.map((lesson) => getLessonState(lesson, {}))).toEqual([
      "unlocked",
      "locked",
      "unlocked",
      "locked",
    ]);
  });

  test("passing a lesson unlocks the next one of its course only", () => {
    const progress = createProgress([rock1]);

    expect(lessons.map((lesson) => getLessonState(lesson, progress))).toEqual([
      "passed",
      "unlocked",
      "unlocked",
      "locked",
    ]);
  });

  test("an attempt that did not pass unlocks nothing", () => {
    expect(getLessonState(rock2, createProgress([rock1, { state: "unlocked" }]))).toBe("locked");
  });

  test("a passed lesson stays passed while its prerequisite has not synced", () => {
    expect(getLessonState(rock2, createProgress([rock2]))).toBe("passed");
  });
});

test("only a paid lesson without Pro is Pro-locked", () => {
  expect([isProLocked(funk1, false), isProLocked(funk1, true), isProLocked(rock1, false)]).toEqual([
    true,
    false,
    false,
  ]);
});

describe("getNextLesson", () => {
  test("starts at the first lesson", () => {
    expect(getNextLesson(lessons, {}, true)).toBe(rock1);
  });

  test("stays on a lesson that was attempted but not passed", () => {
    expect(getNextLesson(lessons, createProgress([funk1, { state: "unlocked" }]), true)).toBe(
      funk1,
    );
  });

  test("continues the course that was played last", () => {
    expect(getNextLesson(lessons, createProgress([rock1], [funk1]), true)).toBe(funk2);
  });

  test("returns to an earlier course after the last one", () => {
    expect(getNextLesson(lessons, createProgress([funk1], [funk2]), true)).toBe(rock1);
  });

  test("prefers a free lesson without Pro", () => {
    expect(getNextLesson(lessons, createProgress([rock1], [funk1]), false)).toBe(rock2);
  });

  test("offers a Pro lesson once the free ones are passed", () => {
    expect(getNextLesson(lessons, createProgress([rock1], [rock2]), false)).toBe(funk1);
  });

  test("is undefined when every lesson is passed", () => {
    expect(
      getNextLesson(lessons, createProgress([rock1], [rock2], [funk1], [funk2]), true),
    ).toBeUndefined();
  });
});

describe("getReviewLesson", () => {
  const progress = createProgress([rock1, { bestAccuracy: 90 }], [funk1, { bestAccuracy: 72 }]);

  test("is the passed lesson with the lowest accuracy", () => {
    expect(getReviewLesson(lessons, progress, true)).toBe(funk1);
  });

  test("skips Pro lessons without Pro", () => {
    expect(getReviewLesson(lessons, progress, false)).toBe(rock1);
  });
});

test("a course is finished only when all its lessons are passed", () => {
  expect(isCourseFinished(rockCourse, createProgress([rock1], [funk1]))).toBe(false);
  expect(isCourseFinished(rockCourse, createProgress([rock1], [rock2]))).toBe(true);
});

test("stars are summed over the given lessons only", () => {
  const progress = createProgress([rock1, { bestStars: 3 }], [rock2, { bestStars: 2 }], [funk1]);

  expect(countStars(rockCourse.lessonIds, progress)).toBe(5);
});
