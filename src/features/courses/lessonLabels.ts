import { getCourse } from "@/content/catalog";
import type { CatalogLesson } from "@/content/types";
import { STAR_ACCURACIES } from "@/domain/grading/score";
import { countStars } from "@/domain/lesson/progression";
import type { ProgressByLesson } from "@/domain/progress/types";

/** Returns text such as "Backbeats · 4 of 12", with no line break inside the position. */
export function formatCoursePosition(lesson: CatalogLesson): string {
  const course = getCourse(lesson.courseId);
  return `${course.title} · ${lesson.order}\u00A0of\u00A0${course.lessonIds.length}`;
}

/** Returns text such as "80 BPM · 4/4 · 8 bars". */
export function formatLessonDetails(lesson: CatalogLesson): string {
  return `${lesson.bpm} BPM · ${lesson.timeSig} · ${lesson.bars} bars`;
}

/** Returns text such as "31 of 36 stars". */
export function formatStarTotal(
  lessonIds: readonly string[],
  progressByLesson: ProgressByLesson,
): string {
  const maxStarCount = lessonIds.length * STAR_ACCURACIES.length;
  return `${countStars(lessonIds, progressByLesson)} of ${maxStarCount} stars`;
}
