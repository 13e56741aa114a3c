import { useCallback, useState } from "react";
import { StyleSheet } from "react-native";

import { Card, Column, IconButton, Notice, Row, Text } from "@/components/ui";
import type { Sql } from "@/database/database";
import { readMonthDurations } from "@/database/history";
import {
  formatMonth,
  getMonthStart,
  listMonthRows,
  type LocalDate,
  shiftDate,
  WEEKDAY_INITIALS,
} from "@/domain/progress/dates";
import { formatDuration } from "@/domain/progress/duration";
import { DAILY_GOAL_SEC, type DayStatus } from "@/domain/progress/streaks";
import { sizes, spacing, useWindowLayout } from "@/theme";

import { useHistoryQuery } from "../hooks/useHistoryQuery";
import { CalendarDay, DayDisc } from "./CalendarDay";

/** A narrower window fits seven touch targets only without the screen's gutters. */
const MIN_INSET_WINDOW_WIDTH = WEEKDAY_INITIALS.length * sizes.touchTarget + 2 * (spacing.lg + 1);

type CalendarCardProps = {
  /** The calendar pages back as far as the month of this date. */
  firstDate: LocalDate;
  today: LocalDate;
  onOpenDay: (date: LocalDate) => void;
};

export function CalendarCard({ firstDate, today, onOpenDay }: CalendarCardProps) {
  const isFullWidth = useWindowLayout().width < MIN_INSET_WINDOW_WIDTH;
  const [monthOffset, setMonthOffset] = useState(0);
  const monthStart = shiftDate(getMonthStart(today), { months: monthOffset });
  const month = useHistoryQuery(
    useCallback(
      (sql: Sql, ownerId: string) => readMonthDurations(sql, ownerId, monthStart),
      [monthStart],
    ),
  );

  return (
    <Card isFlush style={isFullWidth && styles.fullWidth}>
      <Row style={styles.header}>
        <Text variant="rowTitle" role="heading" aria-live="polite" style={styles.fill}>
          {formatMonth(monthStart)}
        </Text>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          variant="plain"
          isDisabled={monthStart <= firstDate}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <IconButton
          icon="chevron-forward"
          label="Next month"
          variant="plain"
          isDisabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </Row>
      <Row aria-hidden>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <Text key={index} variant="caption" color="muted" align="center" style={styles.fill}>
            {initial}
          </Text>
        ))}
      </Row>
      {listMonthRows(monthStart).map((dates, rowIndex) => (
        <Row key={rowIndex}>
          {dates.map((date, columnIndex) =>
            date === null ? (
              <Column key={columnIndex} flex={1} />
            ) : (
              <CalendarDay
                key={date}
                date={date}
                durationSec={month.data?.[date]}
                isToday={date === today}
                onPress={() => onOpenDay(date)}
              />
            ),
          )}
        </Row>
      ))}
      <Column style={styles.footer}>
        {month.hasFailed ? (
          <Notice
            tone="danger"
            message="Couldn’t load this month."
            action={{ label: "Try again", onPress: month.retry }}
          />
        ) : (
          <Row gap="lg" justify="center" isWrapping>
            <LegendItem status="goalReached" label="Streak day" />
            <LegendItem status="belowGoal" label={`Under ${formatDuration(DAILY_GOAL_SEC)}`} />
          </Row>
        )}
      </Column>
    </Card>
  );
}

function LegendItem({ status, label }: { status: DayStatus; label: string }) {
  return (
    <Row gap="xs">
      <DayDisc status={status} size={12} />
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  fullWidth: {
    marginHorizontal: -spacing.lg,
    borderRadius: 0,
    borderLeftWidth: 0,
    borderRightWidth: 0,
  },
  header: { padding: spacing.xs, paddingLeft: spacing.lg },
  fill: { flex: 1 },
  footer: { padding: spacing.md, paddingTop: spacing.sm },
});
