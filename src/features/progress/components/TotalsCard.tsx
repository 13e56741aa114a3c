import { StyleSheet } from "react-native";

import { Card, Column, Row, Text } from "@/components/ui";
import type { LocalDate } from "@/domain/progress/dates";
import { formatDuration } from "@/domain/progress/duration";
import { formatCount } from "@/domain/text/formatCount";
import { spacing } from "@/theme";

import { usePracticeTotals } from "../hooks/usePracticeTotals";

export function TotalsCard({ today }: { today: LocalDate }) {
  const { streakDayCount, longestStreakDayCount, weekDurationSec } = usePracticeTotals(today);
  return (
    <Card isFlush>
      <Row justify="space-around" gap="sm" isWrapping style={styles.totals}>
        <Total label="Current streak" value={formatCount(streakDayCount, "day")} />
        <Total label="Longest" value={formatCount(longestStreakDayCount, "day")} />
        <Total label="This week" value={formatDuration(weekDurationSec)} />
      </Row>
    </Card>
  );
}

function Total({ label, value }: { label: string; value: string }) {
  return (
    <Column accessible role="group" aria-label={`${label}: ${value}`} align="center">
      <Text variant="title">{value}</Text>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  totals: { paddingVertical: spacing.md, paddingHorizontal: spacing.xs },
});
