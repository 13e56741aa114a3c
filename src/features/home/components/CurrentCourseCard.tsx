import { Card } from "@/components/ui";
import { getCourse } from "@/content/catalog";
import { CourseLessons, CourseSummary } from "@/features/courses";
import { useStackNavigation } from "@/routes";

type CurrentCourseCardProps = { courseId: string; hasLessonList: boolean };

export function CurrentCourseCard({ courseId, hasLessonList }: CurrentCourseCardProps) {
  const navigation = useStackNavigation();
  const course = getCourse(courseId);
  return (
    <Card isFlush>
      <CourseSummary
        course={course}
        icon="chevron-forward"
        onPress={() => navigation.navigate("Tabs", { screen: "Courses" })}
      />
      {hasLessonList && <CourseLessons course={course} />}
    </Card>
  );
}
