import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { sizes, spacing, useTheme } from "@/theme";

import type { IconName } from "./Icon";
import { IconBadge, type Tone } from "./IconBadge";
import { Column } from "./Layout";
import { Text } from "./Text";

type EmptyStateProps = {
  title: string;
  message: string;
  icon?: IconName;
  /** `danger` makes it an error state. */
  tone?: Tone;
  illustration?: ReactNode;
  /** The buttons that say what to do next. */
  children?: ReactNode;
};

export function EmptyState({
  title,
  message,
  icon,
  tone,
  illustration,
  children,
}: EmptyStateProps) {
  return (
    <Column gap="xl" justify="center" style={styles.state}>
      {illustration}
      <Column gap="lg" align="center">
        {icon && <IconBadge icon={icon} tone={tone} size={72} />}
        <Column gap="sm">
          <Text variant="title" role="heading" align="center">
            {title}
          </Text>
          <Text color="muted" align="center">
            {message}
          </Text>
        </Column>
      </Column>
      {children && <Column gap="sm">{children}</Column>}
    </Column>
  );
}

export function LoadingState({ label }: { label: string }) {
  const { colors } = useTheme();
  return (
    <Column gap="md" align="center" justify="center" style={styles.state}>
      <ActivityIndicator size="large" color={colors.primary} aria-label={label} />
      <Text color="muted" align="center">
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignSelf: "center",
    width: "100%",
    maxWidth: sizes.formWidth,
    paddingVertical: spacing.xl,
  },
});
