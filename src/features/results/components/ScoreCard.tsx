import { StyleSheet, View } from "react-native";

import { HeroCard, Icon, Row, Text } from "@/components/ui";
import { formatAccuracy } from "@/domain/grading/labels";
import { STAR_ACCURACIES } from "@/domain/grading/score";
import type { LessonProgress } from "@/domain/progress/types";
import type { RunResult } from "@/domain/run/result";
import { motion, spacing } from "@/theme";

import { describeOutcome } from "../outcomeText";
import { ScaleIn } from "./ScaleIn";

const STAR_SIZE = 32;

function EarnedStars({ count }: { count: number }) {
  return (
    <Row accessible role="img" aria-label={`${count} of ${STAR_ACCURACIES.length} stars`}>
      {STAR_ACCURACIES.map((accuracy, index) => (
        <View key={accuracy}>
          <View style={styles.emptyStar}>
            <Icon name="star" size={STAR_SIZE} color="onHero" />
          </View>
          {index < count && (
            <View style={StyleSheet.absoluteFill}>
              <ScaleIn delayMs={motion.slowMs + index * motion.normalMs} initialScale={0}>
                <Icon name="star" size={STAR_SIZE} color="brass" />
              </ScaleIn>
            </View>
          )}
        </View>
      ))}
    </Row>
  );
}

type ScoreCardProps = { result: RunResult; previousProgress?: LessonProgress };

export function ScoreCard({ result, previousProgress }: ScoreCardProps) {
  const { headline, explanation } = describeOutcome(result, previousProgress);
  const accuracyText = formatAccuracy(result.accuracy);
  return (
    <HeroCard style={styles.card}>
      <Row justify="space-between" isWrapping>
        <ScaleIn delayMs={motion.fastMs} initialScale={0.7}>
          <Text
            variant="score"
            color="onHero"
            role="heading"
            aria-label={`Accuracy ${accuracyText}`}
          >
            {accuracyText}
          </Text>
        </ScaleIn>
        <EarnedStars count={result.stars} />
      </Row>
      <Text color="onHero" weight="semibold">
        {headline}
      </Text>
      {explanation !== null && (
        <Text variant="bodySmall" color="onHeroMuted">
          {explanation}
        </Text>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm + spacing.xxs, paddingBottom: spacing.lg },
  emptyStar: { opacity: 0.24 },
});
