import { useWindowDimensions, View } from "react-native";

import { Icon, Row, Text } from "@/components/ui";
import { createStylesHook, radii, sizes, spacing } from "@/theme";

const STEP_LABELS = ["Pick kit", "Check drums", "Calibrate"];

/** A narrower window, measured at the normal text size, labels only the current step. */
const MIN_WIDTH_FOR_ALL_LABELS = 360;

export function SetupSteps({ currentIndex }: { currentIndex: number }) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const hasAllLabels = width / fontScale >= MIN_WIDTH_FOR_ALL_LABELS;
  return (
    <Row
      accessible
      role="group"
      aria-label={`Step ${currentIndex + 1} of ${STEP_LABELS.length}: ${STEP_LABELS[currentIndex]}`}
      justify={hasAllLabels ? "space-between" : "center"}
      gap="md"
      style={styles.steps}
    >
      {STEP_LABELS.map((label, index) => {
        const isDone = index < currentIndex;
        const isCurrent = index === currentIndex;
        return (
          <Row key={label} style={[styles.step, !isCurrent && styles.shrinkable]}>
            <View style={[styles.disc, isDone && styles.doneDisc, isCurrent && styles.currentDisc]}>
              {isDone ? (
                <Icon name="checkmark" size={16} color="onGrade" />
              ) : (
                <Text variant="label" color={isCurrent ? "onPrimary" : "muted"}>
                  {index + 1}
                </Text>
              )}
            </View>
            {(hasAllLabels || isCurrent) && (
              <Text
                variant="label"
                color={index > currentIndex ? "muted" : "heading"}
                numberOfLines={1}
                style={styles.shrinkable}
              >
                {label}
              </Text>
            )}
          </Row>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  steps: {
    width: "100%",
    maxWidth: sizes.formWidth,
    alignSelf: "center",
    paddingHorizontal: spacing.xs,
  },
  step: { gap: spacing.xs + spacing.xxs },
  shrinkable: { flexShrink: 1 },
  disc: {
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  doneDisc: { backgroundColor: colors.perfect },
  currentDisc: { backgroundColor: colors.primary },
}));
