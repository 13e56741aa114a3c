import { View } from "react-native";

import { HeroCard, Icon, Row, Text } from "@/components/ui";
import type { CatalogCourse } from "@/content/types";
import { useAppSelector } from "@/store/hooks";
import { selectProgressByLesson } from "@/store/lessonProgressSlice";
import { createStylesHook, radii, spacing } from "@/theme";

import { formatStarTotal } from "../lessonLabels";
import { Confetti } from "./Confetti";

type CelebrationProps = {
  overline: string;
  title: string;
  message: string;
  /** The lessons whose stars are totalled. */
  lessonIds: readonly string[];
};

export function Celebration({ overline, title, message, lessonIds }: CelebrationProps) {
  const styles = useStyles();
  const progressByLesson = useAppSelector(selectProgressByLesson);
  return (
    <HeroCard style={styles.card}>
      <View style={styles.illustration}>
        <Confetti />
        <View style={styles.medal}>
          <Icon name="trophy" size={36} color="onBrass" />
        </View>
      </View>
      <Text variant="overline" color="brass" align="center">
        {overline}
      </Text>
      <Text variant="titleLarge" color="onHero" align="center" role="heading">
        {title}
      </Text>
      <Text color="onHeroMuted" align="center">
        {message}
      </Text>
      <Row gap="sm" style={styles.stars}>
        <Icon name="star" size={16} color="brass" />
        <Text variant="label" color="onHero">
          {formatStarTotal(lessonIds, progressByLesson)}
        </Text>
      </Row>
    </HeroCard>
  );
}

export function CourseCelebration({ course }: { course: CatalogCourse }) {
  return (
    <Celebration
      overline={`Course ${course.order} finished`}
      title={course.title}
      message={course.achievement}
      lessonIds={course.lessonIds}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { alignItems: "center", gap: spacing.xs },
  illustration: { height: 120, alignItems: "center", justifyContent: "center" },
  medal: {
    padding: spacing.lg + spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.brass,
  },
  stars: {
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.heroOverlay,
  },
}));
