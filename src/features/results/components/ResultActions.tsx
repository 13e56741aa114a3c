import { StyleSheet } from "react-native";

import { Button, Row, Text } from "@/components/ui";
import { useActiveInput } from "@/features/kit";
import { useAppSelector } from "@/store/hooks";
import { selectSettings } from "@/store/settingsSlice";
import { sizes, spacing, useWindowLayout } from "@/theme";

import type { ResultNavigation } from "../hooks/useResultNavigation";

type ResultActionsProps = {
  navigation: ResultNavigation;
  /** Undefined for a run without hits, which has no worst bar. */
  onLoopWorstBar?: () => void;
};

export function ResultActions({ navigation, onLoopWorstBar }: ResultActionsProps) {
  const { hasNextLesson, isNextLessonUnlocked } = navigation;
  const { hasTwoColumns, isTablet } = useWindowLayout();
  const { isHandsFreeOn } = useAppSelector(selectSettings);
  const hasKit = useActiveInput().kind === "kit";
  const isRetryPrimary = hasNextLesson && !isNextLessonUnlocked;
  const rowSize = isTablet ? "large" : "medium";
  const isOneRow = hasTwoColumns || !onLoopWorstBar;
  const mainButtonProps = isOneRow ? ({ size: rowSize, style: styles.rowButton } as const) : {};

  const mainButton = hasNextLesson ? (
    <Button
      {...mainButtonProps}
      label="Next lesson"
      variant={isNextLessonUnlocked ? "primary" : "secondary"}
      trailingIcon={isNextLessonUnlocked ? "arrow-forward" : "lock-closed"}
      isDisabled={!isNextLessonUnlocked}
      onPress={navigation.openNextLesson}
    />
  ) : (
    <Button {...mainButtonProps} label="Done" onPress={navigation.goBack} />
  );

  return (
    <>
      <Row gap="sm" align="stretch" style={isTablet && styles.tabletRow}>
        <Button
          label="Retry"
          icon="refresh"
          variant={isRetryPrimary ? "primary" : "secondary"}
          size={rowSize}
          onPress={navigation.retryRun}
          style={styles.rowButton}
        />
        {onLoopWorstBar && (
          <Button
            label="Loop worst bar"
            icon="repeat"
            variant="secondary"
            size={rowSize}
            onPress={onLoopWorstBar}
            style={styles.rowButton}
          />
        )}
        {isOneRow && mainButton}
      </Row>
      {!isOneRow && mainButton}
      {isHandsFreeOn && hasKit && (
        <Text variant="caption" color="muted" align="center">
          {isNextLessonUnlocked
            ? "Crash twice to retry · ride twice to move on"
            : "Hit the crash twice to retry"}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tabletRow: { width: "100%", maxWidth: sizes.readingWidth, alignSelf: "center" },
  rowButton: { flexGrow: 1, flexShrink: 1, minWidth: 112, paddingHorizontal: spacing.md },
});
