import { StyleSheet } from "react-native";

import { Button, Row, Text } from "@/components/ui";
import { spacing, useWindowLayout } from "@/theme";

type EmptyGridHintProps = { isCompact: boolean; onShowStarters: () => void };

/** Takes the staff's position until the first note is written. */
export function EmptyGridHint({ isCompact, onShowStarters }: EmptyGridHintProps) {
  const variant = useWindowLayout().isTablet ? "bodyLarge" : "caption";
  return (
    <Row flex={1} gap="md" justify="center" style={styles.hint}>
      <Text
        variant={variant}
        color="muted"
        numberOfLines={4}
        adjustsFontSizeToFit
        style={styles.text}
      >
        <Text variant={variant} weight="semibold">
          Tap a cell
        </Text>{" "}
        for a note, again for an accent.
        {!isCompact && " Hold for rimshot or bell."}
      </Text>
      <Button
        label="Starters"
        accessibilityLabel="Starter grooves"
        variant="secondary"
        size="medium"
        onPress={onShowStarters}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.md },
  text: { flexShrink: 1 },
});
