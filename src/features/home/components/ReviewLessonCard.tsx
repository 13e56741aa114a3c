import { Card, ListItem } from "@/components/ui";
import { LESSONS } from "@/content/catalog";
import { formatAccuracy } from "@/domain/grading/labels";
import { STAR_ACCURACIES } from "@/domain/grading/score";
import { getReviewLesson } from "@/domain/lesson/progression";
import { useOpenLesson } from "@/features/courses";
import { selectIsPro } from "@/store/entitlementSlice";
import { useAppSelector } from "@/store/hooks";
import { selectProgressByLesson } from "@/store/lessonProgressSlice";

/** Offers the passed lesson with the most room to improve. Renders nothing before a first pass. */
export function ReviewLessonCard() {
  const openLesson = useOpenLesson();
  const progressByLesson = useAppSelector(selectProgressByLesson);
  const lesson = getReviewLesson(LESSONS, progressByLesson, useAppSelector(selectIsPro));
  const progress = lesson && progressByLesson[lesson.id];
  if (!progress) return null;

  const nextStarAccuracy = STAR_ACCURACIES[progress.bestStars];
  const goal = nextStarAccuracy ? `${nextStarAccuracy}% earns another star` : "keep it sharp";
  return (
    <Card isFlush>
      <ListItem
        icon="star-outline"
        title={`Revisit ${lesson.title}`}
        subtitle={`Best ${formatAccuracy(progress.bestAccuracy)} · ${goal}`}
        onPress={() => openLesson(lesson)}
      />
    </Card>
  );
}
