import { IconButton, Row, Text } from "@/components/ui";
import { getCourse } from "@/content/catalog";
import type { CatalogLesson } from "@/content/types";

type LessonPagerProps = { lesson: CatalogLesson; onSelect: (lessonId: string) => void };

/** Steps through the lessons of one course. */
export function LessonPager({ lesson, onSelect }: LessonPagerProps) {
  const { lessonIds } = getCourse(lesson.courseId);

  function getButtonProps(indexOffset: number) {
    const lessonId = lessonIds[lessonIds.indexOf(lesson.id) + indexOffset];
    return { isDisabled: !lessonId, onPress: () => lessonId && onSelect(lessonId) };
  }

  return (
    <Row gap="md">
      <IconButton icon="arrow-back" label="Preview the previous lesson" {...getButtonProps(-1)} />
      <Text variant="label">
        {lesson.order} of {lessonIds.length}
      </Text>
      <IconButton icon="arrow-forward" label="Preview the next lesson" {...getButtonProps(1)} />
    </Row>
  );
}
