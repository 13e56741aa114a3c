import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "@/theme";

import { Card } from "./Card";
import { Column, Divider } from "./Layout";
import { Text } from "./Text";

/** A card of rows with a divider between each two children. */
export function ListSection({ title, children }: { title?: string; children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Column gap="sm">
      {title !== undefined && (
        <Text variant="overline" color="muted" role="heading" style={styles.title}>
          {title}
        </Text>
      )}
      <Card isFlush>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({ title: { marginTop: spacing.sm, marginLeft: spacing.xs } });
