import { sumBy } from "../math/sum";
import type { LessonState, ProgressByLesson } from "../progress/types";
import type { Course, Lesson } from "./types";

function isPassed(lessonId: string, progressByLesson: ProgressByLesson): boolean {
  return progressByLesson[lessonId]?.state === "passed";
}

/** Returns the state that progress alone gives `lesson`. `isProLocked` covers the entitlement. */
export function getLessonState(lesson: Lesson, progressByLesson: ProgressByLesson): LessonState {
  if (isPassed(lesson.id, progressByLesson)) return "passed";
  const { prerequisiteId } = lesson;
  return !prerequisiteId || isPassed(prerequisiteId, progressByLesson) ? "unlocked" : "locked";
}

export function isProLocked(lesson: Lesson, isPro: boolean): boolean {
  return !lesson.isFree && !isPro;
}

export function countPassedLessons(course: Course, progressByLesson: ProgressByLesson): number {
  return course.lessonIds.filter((lessonId) => isPassed(lessonId, progressByLesson)).length;
}

export function isCourseFinished(course: Course, progressByLesson: ProgressByLesson): boolean {
  return countPassedLessons(course, progressByLesson) === course.lessonIds.length;
}

export function countStars(
  lessonIds: readonly string[],
  progressByLesson: ProgressByLesson,
): number {
  return sumBy(lessonIds, (lessonId) => progressByLesson[lessonId]?.bestStars ?? 0);
}

/** Returns the passed lesson with the lowest best accuracy, among those that can be played. */
export function getReviewLesson<Item extends Lesson>(
  lessons: readonly Item[],
  progressByLesson: ProgressByLesson,
  isPro: boolean,
): Item | undefined {
  const getBestAccuracy = (lesson: Lesson) => progressByLesson[lesson.id]?.bestAccuracy ?? 0;
  return lessons
    .filter((lesson) => isPassed(lesson.id, progressByLesson) && !isProLocked(lesson, isPro))
    .sort((first, second) => getBestAccuracy(first) - getBestAccuracy(second))[0];
}

/**
 * Returns the lesson to offer next: the first unlocked one from the last played lesson onwards,
 * wrapping around the end of `lessons`. It is Pro-locked only when no other is left, and
 * undefined when every lesson is passed.
 */
export function getNextLesson<Item extends Lesson>(
  lessons: readonly Item[],
  progressByLesson: ProgressByLesson,
  isPro: boolean,
): Item | undefined {
  const startIndex = findLastPlayedIndex(lessons, progressByLesson);
  const unlockedLessons = [...lessons.slice(startIndex), ...lessons.slice(0, startIndex)].filter(
    (lesson) => getLessonState(lesson, progressByLesson) === "unlocked",
  );
  return unlockedLessons.find((lesson) => !isProLocked(lesson, isPro)) ?? unlockedLessons[0];
}

/** Returns 0 for a lesson without progress. */
export function getLastPlayedEpochMs(lessonId: string, progressByLesson: ProgressByLesson): number {
  const progress = progressByLesson[lessonId];
  return progress ? Date.parse(progress.updatedAt) : 0;
}

/** Returns 0 when none of `lessons` has progress. */
function findLastPlayedIndex(lessons: readonly Lesson[], progressByLesson: ProgressByLesson) {
  const updateTimesMs = lessons.map(({ id }) => getLastPlayedEpochMs(id, progressByLesson));
  return updateTimesMs.indexOf(Math.max(...updateTimesMs));
}
