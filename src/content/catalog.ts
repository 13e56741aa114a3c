import { parseSteps } from "@/domain/lesson/stepNotation";

import { BACKBEATS_COURSE } from "./courses/backbeats";
import { BOSSA_COURSE } from "./courses/bossa";
import { FILLS_COURSE } from "./courses/fills";
import { HANDS_COURSE } from "./courses/hands";
import { HI_HAT_COURSE } from "./courses/hiHat";
import { KICK_COURSE } from "./courses/kick";
import { PULSE_COURSE } from "./courses/pulse";
import { THREES_COURSE } from "./courses/threes";
import type { CatalogCourse, CatalogLesson, CourseSource, LessonSource } from "./types";

const COURSE_SOURCES: CourseSource[] = [
  PULSE_COURSE,
  BACKBEATS_COURSE,
  HANDS_COURSE,
  HI_HAT_COURSE,
  KICK_COURSE,
  THREES_COURSE,
  BOSSA_COURSE,
  FILLS_COURSE,
];

/** The count of lessons at the start of the first course that need no subscription. */
export const FREE_LESSON_COUNT = 5;

function formatLessonId(courseId: string, order: number): string {
  return `${courseId}-${String(order).padStart(2, "0")}`;
}

function createLesson(source: LessonSource, courseId: string, order: number): CatalogLesson {
  const { title, focus, bpm, timeSig = "4/4", phraseBars, previewBar = 1, steps } = source;
  const { idea, counting, mistake, newSymbols = [] } = source;
  const id = formatLessonId(courseId, order);
  let pattern: ReturnType<typeof parseSteps> | undefined;
  // Parsed on first use, because a launch needs the notes of only a few lessons.
  const getPattern = () => (pattern ??= parseSteps(id, timeSig, steps));
  return {
    id,
    courseId,
    title,
    order,
    isFree: courseId === PULSE_COURSE.id && order <= FREE_LESSON_COUNT,
    prerequisiteId: order > 1 ? formatLessonId(courseId, order - 1) : undefined,
    focus,
    introduction: { idea, counting, mistake, newSymbols },
    previewBar,
    phraseBars,
    bpm,
    timeSig,
    get bars() {
      return getPattern().bars;
    },
    get notes() {
      return getPattern().notes;
    },
  };
}

export const COURSES: CatalogCourse[] = COURSE_SOURCES.map(({ lessons, ...course }, index) => ({
  ...course,
  order: index + 1,
  lessonIds: lessons.map((_, lessonIndex) => formatLessonId(course.id, lessonIndex + 1)),
}));

/** Every lesson, in teaching order. */
export const LESSONS: CatalogLesson[] = COURSE_SOURCES.flatMap((course) =>
  course.lessons.map((source, index) => createLesson(source, course.id, index + 1)),
);

export const LESSON_IDS = LESSONS.map((lesson) => lesson.id);

const LESSONS_BY_ID = new Map(LESSONS.map((lesson) => [lesson.id, lesson]));

/** Returns undefined for an id outside the catalog, such as that of a composition. */
export function findLesson(lessonId: string): CatalogLesson | undefined {
  return LESSONS_BY_ID.get(lessonId);
}

export function getLesson(lessonId: string): CatalogLesson {
  const lesson = findLesson(lessonId);
  if (!lesson) throw new Error(`Unknown lessonId "${lessonId}"`);
  return lesson;
}

export function getCourse(courseId: string): CatalogCourse {
  const course = COURSES.find((candidate) => candidate.id === courseId);
  if (!course) throw new Error(`Unknown courseId "${courseId}"`);
  return course;
}

/** Returns the lesson after `lessonId` in teaching order, which may start the next course. */
export function getFollowingLesson(lessonId: string): CatalogLesson | undefined {
  const index = LESSONS.findIndex((lesson) => lesson.id === lessonId);
  return index === -1 ? undefined : LESSONS[index + 1];
}

export function getPreviewLesson(course: CatalogCourse): CatalogLesson {
  return getLesson(formatLessonId(course.id, course.previewLessonOrder));
}

export const FIRST_LESSON = getLesson(formatLessonId(PULSE_COURSE.id, 1));
