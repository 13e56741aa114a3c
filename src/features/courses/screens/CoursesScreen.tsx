import { Chip, LargeHeader, Screen } from "@/components/ui";
import { FIRST_LESSON, getCourse, LESSON_IDS, LESSONS } from "@/content/catalog";
import { countStars, getNextLesson } from "@/domain/lesson/progression";
import { selectIsPro } from "@/store/entitlementSlice";
import { useAppSelector } from "@/store/hooks";
import { selectProgressByLesson } from "@/store/lessonProgressSlice";
import { useWindowLayout } from "@/theme";

import { CourseAccordion } from "../components/CourseAccordion";
import { CourseSplitView } from "../components/CourseSplitView";
import { formatStarTotal } from "../lessonLabels";

export function CoursesScreen() {
  const { hasTwoColumns } = useWindowLayout();
  const isPro = useAppSelector(selectIsPro);
  const progressByLesson = useAppSelector(selectProgressByLesson);
  const { courseId } = getNextLesson(LESSONS, progressByLesson, isPro) ?? FIRST_LESSON;
  const CourseList = hasTwoColumns ? CourseSplitView : CourseAccordion;

  const starTotal = (
    <Chip
      icon="star"
      iconColor="brass"
      label={String(countStars(LESSON_IDS, progressByLesson))}
      accessibilityLabel={formatStarTotal(LESSON_IDS, progressByLesson)}
    />
  );
  return (
    <Screen isScrollable={false} header={<LargeHeader title="Courses" trailing={starTotal} />}>
      {/* The key reopens the list at the current course whenever that changes. */}
      <CourseList key={courseId} initialCourse={getCourse(courseId)} />
    </Screen>
  );
}
