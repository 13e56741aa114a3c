import type { Note } from "@/domain/lesson/types";
import { splitIntoBars } from "@/domain/notation/bars";

import {
  COURSES,
  findLesson,
  getCourse,
  getFollowingLesson,
  getLesson,
  LESSON_IDS,
  LESSONS,
} from "../catalog";
import type { CatalogLesson } from "../types";

function serializeBars(lesson: CatalogLesson): string[] {
  return splitIntoBars(lesson).map((bar) =>
    JSON.stringify(bar.notes.map((note) => ({ ...note, bar: 0 }))),
  );
}

function listTicks(lessonId: string, voice: Note["voice"], bar: number): number[] {
  const notes = getLesson(lessonId).notes.filter(
    (note) => note.voice === voice && note.bar === bar,
  );
  return notes.map((note) => note.tick);
}

describe("structure", () => {
  test("there are eight courses of twelve lessons", () => {
    expect(COURSES.map((course) => course.lessonIds.length)).toEqual(Array(8).fill(12));
  });

  test("the courses list every lesson in teaching order", () => {
    expect(COURSES.flatMap((course) => course.lessonIds)).toEqual(LESSON_IDS);
  });

  test("only the first five lessons are free", () => {
    const freeLessonIds = LESSONS.filter((lesson) => lesson.isFree).map((lesson) => lesson.id);

    expect(freeLessonIds).toEqual(["pulse-01", "pulse-02", "pulse-03", "pulse-04", "pulse-05"]);
  });

  test.each(COURSES)(
    "each lesson of $id after the first requires the one before it",
    ({ lessonIds }) => {
      const prerequisiteIds = lessonIds.map((lessonId) => getLesson(lessonId).prerequisiteId);

      expect(prerequisiteIds).toEqual([undefined, ...lessonIds.slice(0, -1)]);
    },
  );

  test.each(COURSES)("$id has eleven 8-bar lessons and a 16-bar piece", ({ lessonIds }) => {
    expect(lessonIds.map((lessonId) => getLesson(lessonId).bars)).toEqual([
      ...Array(11).fill(8),
      16,
    ]);
  });
});

describe("look-up", () => {
  test("the lesson after a course's piece starts the next course", () => {
    expect(getFollowingLesson("pulse-12")?.id).toBe("backbeats-01");
  });

  test.each(["fills-12", "composition:1"])("no lesson follows %s", (lessonId) => {
    expect(getFollowingLesson(lessonId)).toBeUndefined();
  });

  test("a composition is not found in the catalog", () => {
    expect(findLesson("composition:1")).toBeUndefined();
  });

  test("an unknown id is named in the error", () => {
    expect(() => getLesson("pulse-13")).toThrow('Unknown lessonId "pulse-13"');
    expect(() => getCourse("jazz")).toThrow('Unknown courseId "jazz"');
  });
});

describe("originality", () => {
  test("no two lessons have the same notes, whatever their sticking and accents", () => {
    const serializedLessons = LESSONS.map(({ notes }) =>
      JSON.stringify(notes, ["bar", "tick", "voice"]),
    );

    expect(new Set(serializedLessons).size).toBe(LESSONS.length);
  });

  test("no two lessons share a title or a part of their introduction", () => {
    const texts = LESSONS.flatMap(({ title, introduction: { idea, counting, mistake } }) => [
      title,
      idea,
      counting,
      mistake,
    ]);

    expect(texts.filter((text, index) => texts.indexOf(text) !== index)).toEqual([]);
  });

  test("the snare solo repeats no bar", () => {
    expect(new Set(serializeBars(getLesson("hands-12"))).size).toBe(16);
  });
});

describe.each(LESSONS)("$id", (lesson) => {
  test("varies its idea", () => {
    expect(new Set(serializeBars(lesson)).size).toBeGreaterThanOrEqual(3);
  });

  test("ends on a bar that occurs nowhere else", () => {
    const bars = serializeBars(lesson);

    expect(bars.slice(0, -1)).not.toContain(bars.at(-1));
  });
});

describe("bossa nova", () => {
  const threeSideTicks = [0, 720, 1440];
  const twoSideTicks = [480, 1200];

  test("Full Bossa has the 3-2 bossa clave", () => {
    expect([1, 2].map((bar) => listTicks("bossa-07", "crossStick", bar))).toEqual([
      threeSideTicks,
      twoSideTicks,
    ]);
  });

  test("Turn It Around has the 2-3 bossa clave", () => {
    expect([1, 2].map((bar) => listTicks("bossa-08", "crossStick", bar))).toEqual([
      twoSideTicks,
      threeSideTicks,
    ]);
  });

  test("the kick ostinato is on 1, 2&, 3 and 4&", () => {
    expect(listTicks("bossa-07", "kick", 1)).toEqual([0, 720, 960, 1680]);
  });
});
