import { FlatList, View } from "react-native";

import { Card, Text, Touchable } from "@/components/ui";
import { formatAccuracy } from "@/domain/grading/labels";
import { PASS_ACCURACY } from "@/domain/grading/score";
import type { RepetitionScore } from "@/domain/run/result";
import { GOOD_REPETITION_ACCURACY } from "@/domain/run/speedBuilder";
import { getPlayedBpm } from "@/domain/run/tempo";
import { formatCount } from "@/domain/text/formatCount";
import { type ColorName, createStylesHook, radii, sizes, spacing, useTheme } from "@/theme";

const TRACK_HEIGHT = 56;
/** The default of 21 mounts over 60 columns of a long loop while Results opens. */
const MOUNTED_VIEWPORT_COUNT = 5;

function getAccuracyColor(accuracy: number): ColorName {
  if (accuracy >= GOOD_REPETITION_ACCURACY) return "perfect";
  return accuracy >= PASS_ACCURACY ? "brassDeep" : "missed";
}

type RepetitionsCardProps = {
  repetitions: readonly RepetitionScore[];
  writtenBpm: number;
  selectedNumber: number | undefined;
  onSelect: (repetitionNumber: number) => void;
};

/** Accuracy and tempo by repetition. A column selects its repetition for the bar review. */
export function RepetitionsCard({
  repetitions,
  writtenBpm,
  selectedNumber,
  onSelect,
}: RepetitionsCardProps) {
  const { colors } = useTheme();
  const styles = useStyles();

  function renderRepetition({ repetitionNumber, accuracy, tempoPct }: RepetitionScore) {
    const bpm = Math.round(getPlayedBpm(writtenBpm, tempoPct));
    const isSelected = repetitionNumber === selectedNumber;
    const backgroundColor = colors[getAccuracyColor(accuracy)];
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={`Repetition ${repetitionNumber}: ${formatAccuracy(accuracy)} at ${bpm} BPM`}
        onPress={() => onSelect(repetitionNumber)}
        style={[styles.repetition, isSelected && styles.selected]}
      >
        <Text variant="label">{formatAccuracy(accuracy)}</Text>
        <View style={styles.track}>
          <View style={[styles.fill, { height: `${accuracy}%`, backgroundColor }]} />
        </View>
        <Text variant="caption" color="muted">
          {bpm}
        </Text>
      </Touchable>
    );
  }

  return (
    <Card
      title={formatCount(repetitions.length, "repetition")}
      titleAccessory={
        <Text variant="caption" color="muted">
          Score and BPM
        </Text>
      }
    >
      <FlatList
        horizontal
        role="radiogroup"
        aria-label="Repetition to review"
        style={styles.list}
        contentContainerStyle={styles.listContent}
        data={repetitions}
        windowSize={MOUNTED_VIEWPORT_COUNT}
        keyExtractor={({ repetitionNumber }) => String(repetitionNumber)}
        renderItem={({ item }) => renderRepetition(item)}
      />
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { marginHorizontal: -spacing.lg },
  listContent: { paddingHorizontal: spacing.md },
  repetition: {
    alignItems: "center",
    gap: spacing.xs,
    minWidth: sizes.largeControl,
    padding: spacing.xs,
    borderRadius: radii.md,
  },
  selected: { backgroundColor: colors.primaryTint },
  track: { width: spacing.xl, height: TRACK_HEIGHT, justifyContent: "flex-end" },
  fill: { minHeight: spacing.xs, borderRadius: radii.sm },
}));
