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
  const { courseId } = useAppSelector(
    (state) => getNextLesson(LESSONS, selectProgressByLesson(state), isPro) ?? FIRST_LESSON,
  );
  const CourseList = hasTwoColumns ? CourseSplitView : CourseAccordion;
  return (
    <Screen isScrollable={false} header={<LargeHeader title="Courses" trailing={<StarTotal />} />}>
      {/* The key reopens the list at the current course whenever that changes. */}
      <CourseList key={courseId} initialCourse={getCourse(courseId)} />
    </Screen>
  );
}

function StarTotal() {
  const progressByLesson = useAppSelector(selectProgressByLesson);
  return (
    <Chip
      icon="star"
      iconColor="brass"
      label={String(countStars(LESSON_IDS, progressByLesson))}
      accessibilityLabel={formatStarTotal(LESSON_IDS, progressByLesson)}
    />
  );
}
