import { type NavigationAction, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { useAsyncAction } from "@/components/ui";
import type { Lesson } from "@/domain/lesson/types";
import { createRunRecord, hasPadHits } from "@/domain/run/result";
import type { Run } from "@/domain/run/types";
import { useStackNavigation } from "@/routes";
import { useAppStore } from "@/store/hooks";
import { choosePads } from "@/store/kitSlice";
import { selectProgressByLesson } from "@/store/lessonProgressSlice";
import { saveRun, saveRunCheckpoint } from "@/store/runs";

import { useWriteQueue } from "./useWriteQueue";

/**
 * Stores a checkpoint at each pause and a session at the end of each attempt, and opens Results.
 * Every exit from the screen, the one to Results included, waits until those writes are committed.
 */
export function useRunStorage(lesson: Lesson, run: Run) {
  const navigation = useStackNavigation();
  const store = useAppStore();
  const [previousProgress] = useState(() => selectProgressByLesson(store.getState())[lesson.id]);
  const { addWrite, commitWrites, discardWrites, hasWriteFailed } = useWriteQueue();
  const [blockedExit, setBlockedExit] = useState<NavigationAction | null>(null);

  const exit = useAsyncAction(async (action: NavigationAction) => {
    if (run.position.getSnapshot().status !== "finished") run.reset();
    const isCommitted = await commitWrites();
    setBlockedExit(isCommitted ? null : action);
    if (isCommitted) navigation.dispatch(action);
  });

  usePreventRemove(true, ({ data }) => void exit.run(data.action));

  useEffect(
    () =>
      run.subscribeToEvents(({ type, result }) => {
        const record = result && createRunRecord(lesson, result);
        if (record) addWrite(type === "paused" ? saveRunCheckpoint(record) : saveRun(record));
        if (result && hasPadHits(result)) addWrite(choosePads());
        if (type !== "finished") return;
        if (result) navigation.replace("Results", { lesson, result, previousProgress });
        else run.reset();
      }),
    [lesson, run, addWrite, navigation, previousProgress],
  );

  return {
    hasSaveFailed: hasWriteFailed,
    isExitBlocked: blockedExit !== null,
    isExiting: exit.isPending,
    retrySave: () => void (blockedExit ? exit.run(blockedExit) : commitWrites()),
    cancelExit() {
      setBlockedExit(null);
      run.reset();
    },
    exitWithoutSaving() {
      discardWrites();
      navigation.goBack();
    },
  };
}
