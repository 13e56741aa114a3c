import { Card, ListItem } from "@/components/ui";
import { LESSONS } from "@/content/catalog";
import type { DrumFault } from "@/domain/coaching/types";
import { formatOffset } from "@/domain/grading/labels";
import { VOICE_LABELS } from "@/domain/lesson/voices";
import { getWeekStart } from "@/domain/progress/dates";
import { findWeakestDrum } from "@/domain/progress/weakestDrum";
import { useOpenLesson } from "@/features/courses";
import { selectIsPro } from "@/store/entitlementSlice";
import { selectHistory } from "@/store/historySlice";
import { useAppSelector } from "@/store/hooks";
import { selectProgressByLesson } from "@/store/lessonProgressSlice";

import { useToday } from "../hooks/useToday";

function describeFault(fault: DrumFault): { title: string; subtitle: string } {
  const drumName = VOICE_LABELS[fault.voice].toLowerCase();
  switch (fault.kind) {
    case "missed":
      return {
        title: `Land your ${drumName}`,
        subtitle: `${fault.missedCount} of ${fault.noteCount} notes missed this week`,
      };
    case "early":
    case "late":
      return {
        title: `Tighten your ${drumName}`,
        subtitle: `${formatOffset(fault.offsetMs)} on average this week`,
      };
    case "inconsistent":
      return {
        title: `Steady your ${drumName}`,
        subtitle: `It wandered by ${Math.round(fault.spreadMs)} ms this week`,
      };
  }
}

/** Opens a drill for this week's weakest drum. Renders nothing while no drum has a fault. */
export function WeakestDrumCard() {
  const openLesson = useOpenLesson();
  const weekStart = getWeekStart(useToday());
  const { drumWeeks } = useAppSelector(selectHistory);
  const progressByLesson = useAppSelector(selectProgressByLesson);
  const isPro = useAppSelector(selectIsPro);
  const timings = drumWeeks.find((week) => week.weekStart === weekStart)?.timings ?? [];
  const weakestDrum = findWeakestDrum(timings, { lessons: LESSONS, progressByLesson, isPro });
  if (!weakestDrum) return null;

  const { fault, lesson, drill } = weakestDrum;
  return (
    <Card isFlush>
      <ListItem
        icon="locate-outline"
        {...describeFault(fault)}
        onPress={() => openLesson(lesson, drill)}
      />
    </Card>
  );
}
