import { getFollowingLesson } from "@/content/catalog";
import type { TipAction } from "@/domain/coaching/tipAction";
import { getLessonState } from "@/domain/lesson/progression";
import type { Lesson } from "@/domain/lesson/types";
import type { Drill } from "@/domain/run/drill";
import type { RunResult } from "@/domain/run/result";
import { useProGate } from "@/features/billing";
import { useOpenLesson } from "@/features/courses";
import { useStackNavigation } from "@/routes";
import { useAppSelector } from "@/store/hooks";
import { selectProgressByLesson } from "@/store/lessonProgressSlice";

export type ResultNavigation = ReturnType<typeof useResultNavigation>;

/** The exits of Results. The Player replaces it, so that Back never walks through earlier runs. */
export function useResultNavigation(lesson: Lesson, result: RunResult) {
  const navigation = useStackNavigation();
  const openLesson = useOpenLesson("replace");
  const runWithPro = useProGate();
  const progressByLesson = useAppSelector(selectProgressByLesson);
  const nextLesson = getFollowingLesson(lesson.id);
  const hasNextLesson = nextLesson !== undefined;
  const isNextLessonUnlocked =
    hasNextLesson && getLessonState(nextLesson, progressByLesson) !== "locked";

  function startDrill(drill: Drill) {
    const openPlayer = () => navigation.replace("Player", { lesson, drill, isAutoStart: true });
    if (lesson.isFree) openPlayer();
    else runWithPro("lesson", openPlayer);
  }

  function openNextLesson() {
    if (isNextLessonUnlocked) openLesson(nextLesson);
  }

  function runTipAction(action: TipAction) {
    if ("options" in action) startDrill(action.options);
    else if (action.type === "calibrate") navigation.navigate("Calibration");
    else if (action.type === "connectKit") navigation.navigate("KitConnect");
    else openNextLesson();
  }

  return {
    hasNextLesson,
    isNextLessonUnlocked,
    startDrill,
    openNextLesson,
    openDrumCheck: () => navigation.navigate("KitConnect", { step: "drums" }),
    runTipAction,
    retryRun: () => startDrill(result.options),
    goBack: () => navigation.goBack(),
  };
}
