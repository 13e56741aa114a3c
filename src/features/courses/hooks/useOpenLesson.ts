import { getLessonState } from "@/domain/lesson/progression";
import type { Lesson } from "@/domain/lesson/types";
import type { Drill } from "@/domain/run/drill";
import { useProGate } from "@/features/billing";
import { useStackNavigation } from "@/routes";
import { useAppStore } from "@/store/hooks";
import { selectProgressByLesson } from "@/store/lessonProgressSlice";

/**
 * Returns a function that opens a lesson in the Player, or in its preview while it is locked.
 * A Pro lesson first goes through the Paywall when the user has no subscription.
 */
export function useOpenLesson(navigationMethod: "navigate" | "replace" = "navigate") {
  const navigation = useStackNavigation();
  const runWithPro = useProGate();
  const store = useAppStore();
  const openScreen: typeof navigation.replace = navigation[navigationMethod];

  function showLesson(lesson: Lesson, drill?: Drill) {
    if (getLessonState(lesson, selectProgressByLesson(store.getState())) === "locked") {
      openScreen("LessonPreview", { lessonId: lesson.id });
    } else {
      openScreen("Player", { lesson, drill });
    }
  }

  return function openLesson(lesson: Lesson, drill?: Drill) {
    if (lesson.isFree) showLesson(lesson, drill);
    else runWithPro("lesson", () => showLesson(lesson, drill));
  };
}
