import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { ScrollView } from "react-native";

import { Card, Column, HeroCard, Icon, Row, Text } from "@/components/ui";
import { COURSES } from "@/content/catalog";
import type { CatalogCourse } from "@/content/types";
import { useAppSelector } from "@/store/hooks";
import { selectProgressByLesson } from "@/store/lessonProgressSlice";
import { createStylesHook, spacing } from "@/theme";

import { formatStarTotal } from "../lessonLabels";
import { CourseLessons } from "./CourseLessons";
import { CourseSummary } from "./CourseSummary";

/** The two-column layout: the courses beside the lessons of the selected one. */
export function CourseSplitView({ initialCourse }: { initialCourse: CatalogCourse }) {
  const styles = useStyles();
  const progressByLesson = useAppSelector(selectProgressByLesson);
  const [selectedCourse, setSelectedCourse] = useState(initialCourse);

  function renderCourse({ item: course }: { item: CatalogCourse }) {
    const isSelected = course === selectedCourse;
    return (
      <Card isFlush style={[styles.card, isSelected && styles.selectedCard]}>
        <CourseSummary
          course={course}
          icon="chevron-forward"
          aria-expanded={isSelected}
          onPress={() => setSelectedCourse(course)}
        />
      </Card>
    );
  }

  return (
    <Row flex={1} gap="lg" align="stretch">
      <Column flex={1}>
        <FlashList
          data={COURSES}
          extraData={selectedCourse}
          keyExtractor={(course) => course.id}
          renderItem={renderCourse}
          initialScrollIndex={COURSES.indexOf(initialCourse)}
          showsVerticalScrollIndicator={false}
        />
      </Column>
      <Column flex={1}>
        <ScrollView key={selectedCourse.id} showsVerticalScrollIndicator={false}>
          <Card isFlush style={styles.card}>
            <HeroCard style={styles.heading}>
              <Text variant="title" color="onHero" role="heading">
                {selectedCourse.title}
              </Text>
              <Row gap="xs">
                <Icon name="star" size={15} color="brass" />
                <Text variant="bodySmall" color="onHeroMuted">
                  {formatStarTotal(selectedCourse.lessonIds, progressByLesson)}
                </Text>
              </Row>
            </HeroCard>
            <CourseLessons course={selectedCourse} />
          </Card>
        </ScrollView>
      </Column>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { marginBottom: spacing.md },
  selectedCard: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  heading: { padding: spacing.lg, borderRadius: 0 },
}));
