import { View } from "react-native";

import { Column, Row, Text } from "@/components/ui";
import { formatAccuracy } from "@/domain/grading/labels";
import { PASS_ACCURACY } from "@/domain/grading/score";
import { formatBarRange } from "@/domain/lesson/barRange";
import type { RepetitionScore } from "@/domain/run/result";
import { GOOD_REPETITION_ACCURACY, REQUIRED_GOOD_REPETITIONS } from "@/domain/run/speedBuilder";
import { FULL_TEMPO_PCT } from "@/domain/run/tempo";
import { createStylesHook, radii, spacing, useWindowLayout } from "@/theme";

import type { Player } from "../hooks/usePlayer";
import { useSnapshot } from "../hooks/useSnapshot";

const PHONE_SCORE_COUNT = 2;
const WIDE_SCORE_COUNT = 6;
const MIN_WIDE_WIDTH = 1000;

/** Speed Builder's progress or the loop's pass number, and the latest scores. */
export function RepetitionStatus({ player: { run, options } }: { player: Player }) {
  const styles = useStyles();
  const scoreCount =
    useWindowLayout().width >= MIN_WIDE_WIDTH ? WIDE_SCORE_COUNT : PHONE_SCORE_COUNT;
  const repetitions = useSnapshot(run.position, "recentRepetitions").slice(-scoreCount);
  const tempoPct = useSnapshot(run.position, "tempoPct");
  const goodCount = useSnapshot(run.position, "goodRepetitionCount");
  const latest = repetitions.at(-1);
  const speedBuilderProgress =
    tempoPct === FULL_TEMPO_PCT
      ? "Full tempo"
      : `${tempoPct}% · ${goodCount} of ${REQUIRED_GOOD_REPETITIONS} passes`;
  return (
    <Row gap="xs" justify="space-between">
      <Column accessible style={styles.summary}>
        <Text variant="overline" color="muted" numberOfLines={1}>
          {options.isSpeedBuilderOn
            ? "Speed Builder"
            : options.loop && formatBarRange(options.loop)}
        </Text>
        <Text variant="titleSmall" numberOfLines={1} adjustsFontSizeToFit>
          {options.isSpeedBuilderOn
            ? speedBuilderProgress
            : `Pass ${(latest?.repetitionNumber ?? 0) + 1}`}
        </Text>
      </Column>
      <Row gap="xs">
        {repetitions.map((repetition) => (
          <Score
            key={repetition.repetitionNumber}
            repetition={repetition}
            isLatest={repetition === latest}
            goodAccuracy={options.isSpeedBuilderOn ? GOOD_REPETITION_ACCURACY : PASS_ACCURACY}
          />
        ))}
      </Row>
    </Row>
  );
}

type ScoreProps = { repetition: RepetitionScore; isLatest: boolean; goodAccuracy: number };

function Score({ repetition, isLatest, goodAccuracy }: ScoreProps) {
  const styles = useStyles();
  const text = formatAccuracy(repetition.accuracy);
  const passingStyle = repetition.accuracy >= goodAccuracy ? styles.good : styles.passing;
  const latestStyle = repetition.accuracy >= PASS_ACCURACY ? passingStyle : styles.failing;
  return (
    <View
      accessible
      role="img"
      aria-label={`Pass ${repetition.repetitionNumber}: ${text}`}
      style={[styles.score, isLatest && latestStyle]}
    >
      <Text variant={isLatest ? "titleSmall" : "label"} color={isLatest ? "onGrade" : "muted"}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  summary: { flexShrink: 1, marginRight: spacing.sm },
  score: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.inset,
  },
  good: { backgroundColor: colors.perfect },
  passing: { backgroundColor: colors.brass },
  failing: { backgroundColor: colors.missed },
}));
