import { FIRST_LESSON, LESSON_IDS, LESSONS } from "@/content/catalog";
import type { CatalogLesson } from "@/content/types";
import type { Subscription } from "@/domain/entitlement/entitlement";
import { getNextLesson, getReviewLesson } from "@/domain/lesson/progression";
import type { ProgressByLesson } from "@/domain/progress/types";

/** In the last three kinds, `lesson` needs Pro. */
export type NextLessonState = {
  kind: "firstLaunch" | "nextLesson" | "freeLessonsPassed" | "lapsed" | "unconfirmed";
  lesson: CatalogLesson;
};

/** With every lesson passed, `lesson` is the one with the most room to improve. */
type HomeState = NextLessonState | { kind: "allPassed"; lesson: CatalogLesson };

export function getHomeState(
  progressByLesson: ProgressByLesson,
  status: Subscription["status"],
): HomeState {
  const isPro = status === "active";
  const lesson = getNextLesson(LESSONS, progressByLesson, isPro);
  if (!lesson) {
    const reviewLesson = getReviewLesson(LESSONS, progressByLesson, isPro);
    return { kind: "allPassed", lesson: reviewLesson ?? FIRST_LESSON };
  }
  if (!isPro && !lesson.isFree) {
    return { kind: status === "free" ? "freeLessonsPassed" : status, lesson };
  }
  const hasPlayed = LESSON_IDS.some((lessonId) => lessonId in progressByLesson);
  return { kind: hasPlayed ? "nextLesson" : "firstLaunch", lesson };
}
