import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { sizes, spacing } from "@/theme";

import { IconButton } from "./IconButton";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

type HeaderProps = {
  title?: string;
  onBack: () => void;
  backAction?: "back" | "close";
  trailing?: ReactNode;
};

/** The header of a screen on the stack. */
export function Header({ title, onBack, backAction = "back", trailing }: HeaderProps) {
  return (
    <Row gap="sm" justify="space-between" style={styles.header}>
      <IconButton
        icon={backAction === "back" ? "chevron-back" : "close"}
        label={backAction === "back" ? "Back" : "Close"}
        onPress={onBack}
      />
      {title !== undefined && (
        <Text
          variant="titleSmall"
          role="heading"
          align="center"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <Row justify="flex-end" style={styles.trailing}>
        {trailing}
      </Row>
    </Row>
  );
}

type LargeHeaderProps = {
  title: string;
  /** A line above the title. */
  eyebrow?: string;
  subtitle?: string;
  trailing?: ReactNode;
};

/** The header of a tab. */
export function LargeHeader({ title, eyebrow, subtitle, trailing }: LargeHeaderProps) {
  return (
    <Row gap="sm" style={styles.header}>
      <Column flex={1}>
        {eyebrow !== undefined && (
          <Text variant="bodySmall" color="muted">
            {eyebrow}
          </Text>
        )}
        <Text variant="display" role="heading" numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="bodySmall" color="muted">
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.header, paddingVertical: spacing.xs },
  title: { flex: 1 },
  trailing: { minWidth: sizes.touchTarget },
});
