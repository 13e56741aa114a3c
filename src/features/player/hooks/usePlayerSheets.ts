import { useState } from "react";

import { findLesson } from "@/content/catalog";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { markIntroductionSeen, selectHasSeenIntroduction } from "@/store/onboardingSlice";

export type SheetName = "introduction" | "options" | "drumKey";

/** Tracks the one open sheet. An unseen introduction is open from the start. */
export function usePlayerSheets(lessonId: string) {
  const dispatch = useAppDispatch();
  const hasSeenIntroduction = useAppSelector((state) => selectHasSeenIntroduction(state, lessonId));
  const [visibleSheet, setVisibleSheet] = useState<SheetName | null>(
    findLesson(lessonId) && !hasSeenIntroduction ? "introduction" : null,
  );

  function closeSheet() {
    if (visibleSheet === "introduction") void dispatch(markIntroductionSeen(lessonId));
    setVisibleSheet(null);
  }

  return { visibleSheet, setVisibleSheet, closeSheet };
}
