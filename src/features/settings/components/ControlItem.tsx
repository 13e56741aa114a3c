import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Column, ListItem } from "@/components/ui";
import { spacing } from "@/theme";

type ControlItemProps = ComponentProps<typeof ListItem> & { children: ReactNode };

/** A row with a full-width control under its label. */
export function ControlItem({ children, ...item }: ControlItemProps) {
  return (
    <Column>
      <ListItem {...item} />
      <Column gap="sm" style={styles.control}>
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
