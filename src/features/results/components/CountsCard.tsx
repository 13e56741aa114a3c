import { StyleSheet } from "react-native";

import { Card, Column, Text } from "@/components/ui";
import { GRADE_LABELS } from "@/domain/grading/labels";
import type { Grade, GradeCounts } from "@/domain/grading/types";
import { spacing } from "@/theme";

const GRADES: Grade[] = ["perfect", "early", "late", "missed", "extra"];

export function CountsCard({ counts }: { counts: GradeCounts }) {
  return (
    <Card isFlush style={styles.card}>
      {GRADES.map((grade) => (
        <Column
          key={grade}
          accessible
          role="group"
          aria-label={`${GRADE_LABELS[grade]}: ${counts[grade]}`}
          align="center"
          style={styles.count}
        >
          <Text variant="titleLarge" color={grade}>
            {counts[grade]}
          </Text>
          <Text variant="caption" color="muted">
            {GRADE_LABELS[grade]}
          </Text>
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.xs, padding: spacing.sm },
  count: { flexGrow: 1, minWidth: 44 },
});
