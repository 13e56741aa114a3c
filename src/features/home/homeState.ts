import { LESSON_IDS, LESSONS } from "@/content/catalog";
import type { CatalogLesson } from "@/content/types";
import type { Subscription } from "@/domain/entitlement/entitlement";
import { getNextLesson } from "@/domain/lesson/progression";
import type { ProgressByLesson } from "@/domain/progress/types";

/** In the last three kinds, `lesson` needs Pro. */
export type NextLessonState = {
  kind: "firstLaunch" | "nextLesson" | "freeLessonsPassed" | "lapsed" | "unconfirmed";
  lesson: CatalogLesson;
};

type HomeState = NextLessonState | { kind: "allPassed" };

export function getHomeState(
  progressByLesson: ProgressByLesson,
  status: Subscription["status"],
): HomeState {
  const isPro = status === "active";
  const lesson = getNextLesson(LESSONS, progressByLesson, isPro);
  if (!lesson) return { kind: "allPassed" };
  if (!isPro && !lesson.isFree) {
    return { kind: status === "free" ? "freeLessonsPassed" : status, lesson };
  }
  const hasPlayed = LESSON_IDS.some((lessonId) => lessonId in progressByLesson);
  return { kind: hasPlayed ? "nextLesson" : "firstLaunch", lesson };
}
