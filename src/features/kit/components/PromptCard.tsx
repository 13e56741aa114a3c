import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Card, Column, Text } from "@/components/ui";
import { spacing, useWindowLayout } from "@/theme";

type PromptCardProps = {
  illustration: ReactNode;
  title: string;
  message: string;
  children?: ReactNode;
};

/** The centered card that says what is happening and what to do next. */
export function PromptCard({ illustration, title, message, children }: PromptCardProps) {
  const { isTablet } = useWindowLayout();
  return (
    <Card style={isTablet && styles.tabletCard}>
      <Column align="center">{illustration}</Column>
      <Column gap="xs" aria-live="polite">
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ tabletCard: { padding: spacing.xxl, gap: spacing.xl } });
