import { StyleSheet } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { Card, Column, Icon, Row, Text, Touchable } from "@/components/ui";
import { getWeekStart, listWeekDates, WEEKDAY_INITIALS } from "@/domain/progress/dates";
import { formatDuration } from "@/domain/progress/duration";
import { DAILY_GOAL_SEC, describeDailyGoal } from "@/domain/progress/streaks";
import { useStackNavigation } from "@/routes";
import { selectHistory } from "@/store/historySlice";
import { useAppSelector } from "@/store/hooks";
import { useTheme } from "@/theme";

import { usePracticeTotals } from "../hooks/usePracticeTotals";
import { useToday } from "../hooks/useToday";
import { DayDisc } from "./CalendarDay";

const RING_SIZE = 32;
const RING_THICKNESS = 4;
const RING_RADIUS = (RING_SIZE - RING_THICKNESS) / 2;
const RING_CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

export function StreakCard() {
  const navigation = useStackNavigation();
  const today = useToday();
  const { recentDays } = useAppSelector(selectHistory);
  const { streakDayCount, weekDurationSec } = usePracticeTotals(today);
  const title = streakDayCount > 0 ? `${streakDayCount}-day streak` : "Start a streak";
  const goalText = describeDailyGoal(streakDayCount, recentDays[today] ?? 0);
  const weekText = formatDuration(weekDurationSec);

  return (
    <Touchable
      aria-label={`${title}. ${goalText}. ${weekText} this week`}
      accessibilityHint="Opens Progress"
      onPress={() => navigation.navigate("Tabs", { screen: "Progress" })}
    >
      <Card>
        <Row gap="sm">
          <Icon name={streakDayCount > 0 ? "flame" : "flame-outline"} size={28} color="flame" />
          <Column flex={1}>
            <Row gap="sm" justify="space-between" align="flex-start">
              <Text variant="titleSmall" style={styles.leadingText}>
                {title}
              </Text>
              <Text variant="titleSmall">{weekText}</Text>
            </Row>
            <Row gap="sm" justify="space-between" align="flex-start">
              <Text variant="caption" color="muted" style={styles.leadingText}>
                {goalText}
              </Text>
              <Text variant="caption" color="muted">
                this week
              </Text>
            </Row>
          </Column>
        </Row>
        <Row justify="space-between">
          {listWeekDates(getWeekStart(today)).map((date, index) => (
            <Column key={date} gap="xs" align="center">
              <GoalRing durationSec={recentDays[date] ?? 0} />
              <Text
                variant="caption"
                weight={date === today ? "bold" : "regular"}
                color={date === today ? "heading" : "muted"}
              >
                {WEEKDAY_INITIALS[index]}
              </Text>
            </Column>
          ))}
        </Row>
      </Card>
    </Touchable>
  );
}

/** Fills clockwise as a day approaches `DAILY_GOAL_SEC`, and then becomes a check mark. */
function GoalRing({ durationSec }: { durationSec: number }) {
  const { colors } = useTheme();
  if (durationSec >= DAILY_GOAL_SEC) {
    return (
      <DayDisc status="goalReached" size={RING_SIZE}>
        <Icon name="checkmark" size={18} color="onBrass" />
      </DayDisc>
    );
  }
  const center = RING_SIZE / 2;
  const ring = { cx: center, cy: center, r: RING_RADIUS, strokeWidth: RING_THICKNESS };
  const arcLength = (RING_CIRCUMFERENCE * durationSec) / DAILY_GOAL_SEC;
  return (
    <Svg width={RING_SIZE} height={RING_SIZE} style={styles.ring}>
      <Circle {...ring} stroke={colors.inset} fill={durationSec > 0 ? "none" : colors.inset} />
      {durationSec > 0 && (
        <Circle
          {...ring}
          fill="none"
          stroke={colors.brass}
          strokeDasharray={[arcLength, RING_CIRCUMFERENCE]}
        />
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({
  leadingText: { flex: 1 },
  // An SVG circle starts at three o'clock.
  ring: { transform: [{ rotate: "-90deg" }] },
});
