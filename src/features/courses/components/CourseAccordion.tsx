import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui";
import { COURSES } from "@/content/catalog";
import type { CatalogCourse } from "@/content/types";
import { spacing } from "@/theme";

import { CourseLessons } from "./CourseLessons";
import { CourseSummary } from "./CourseSummary";

/** The one-column layout: each course expands to show its lessons. */
export function CourseAccordion({ initialCourse }: { initialCourse: CatalogCourse }) {
  const [isExpandedById, setIsExpandedById] = useState({ [initialCourse.id]: true });
  const [scrollTarget, setScrollTarget] = useState<{ item: CatalogCourse }>();
  const listRef = useRef<FlashListRef<CatalogCourse>>(null);

  // An effect, because the list is long enough to scroll only after the lessons have rendered.
  useEffect(() => {
    if (scrollTarget) listRef.current?.scrollToItem({ ...scrollTarget, animated: true });
  }, [scrollTarget]);

  function setCourseExpanded(course: CatalogCourse, isExpanded: boolean) {
    setIsExpandedById({ ...isExpandedById, [course.id]: isExpanded });
    if (isExpanded) setScrollTarget({ item: course });
  }

  function renderCourse({ item: course }: { item: CatalogCourse }) {
    const isExpanded = isExpandedById[course.id] ?? false;
    return (
      <Card isFlush style={styles.card}>
        <CourseSummary
          course={course}
          icon={isExpanded ? "chevron-up" : "chevron-down"}
          aria-expanded={isExpanded}
          onPress={() => setCourseExpanded(course, !isExpanded)}
        />
        {isExpanded && <CourseLessons course={course} />}
      </Card>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={COURSES}
      extraData={isExpandedById}
      keyExtractor={(course) => course.id}
      renderItem={renderCourse}
      initialScrollIndex={COURSES.indexOf(initialCourse)}
      showsVerticalScrollIndicator={false}
    />
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.md } });
