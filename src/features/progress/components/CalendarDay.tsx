import type { ReactNode } from "react";
import { View } from "react-native";

import { Text, Touchable } from "@/components/ui";
import { formatLongDate, getDayOfMonth, type LocalDate } from "@/domain/progress/dates";
import { formatDuration } from "@/domain/progress/duration";
import { type DayStatus, getDayStatus } from "@/domain/progress/streaks";
import { type ColorName, createStylesHook, radii, sizes } from "@/theme";

const NUMBER_COLORS: Record<DayStatus, ColorName> = {
  noPractice: "muted",
  belowGoal: "body",
  goalReached: "onBrass",
};

type DayDiscProps = { status: DayStatus; size: number; isToday?: boolean; children?: ReactNode };

/** Solid for a streak day and outlined for a shorter one, so that color is not the only cue. */
export function DayDisc({ status, size, isToday, children }: DayDiscProps) {
  const styles = useStyles();
  return (
    <View
      style={[styles.disc, styles[status], isToday && styles.today, { width: size, height: size }]}
    >
      {children}
    </View>
  );
}

function describeDay(date: LocalDate, durationSec: number | undefined): string {
  const practice = durationSec === undefined ? "no practice" : formatDuration(durationSec);
  const suffix = getDayStatus(durationSec) === "goalReached" ? ", streak day" : "";
  return `${formatLongDate(date)}, ${practice}${suffix}`;
}

type CalendarDayProps = {
  date: LocalDate;
  /** Undefined for a day without a session, which cannot be pressed. */
  durationSec: number | undefined;
  isToday: boolean;
  onPress: () => void;
};

export function CalendarDay({ date, durationSec, isToday, onPress }: CalendarDayProps) {
  const styles = useStyles();
  const status = getDayStatus(durationSec);
  const disc = (
    <DayDisc status={status} size={34} isToday={isToday}>
      <Text
        variant="bodySmall"
        weight={status === "goalReached" || isToday ? "bold" : "regular"}
        color={NUMBER_COLORS[status]}
      >
        {getDayOfMonth(date)}
      </Text>
    </DayDisc>
  );
  if (status === "noPractice") return <View style={styles.cell}>{disc}</View>;
  return (
    <Touchable aria-label={describeDay(date, durationSec)} onPress={onPress} style={styles.cell}>
      {disc}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  cell: { flex: 1, height: sizes.touchTarget, alignItems: "center", justifyContent: "center" },
  disc: { alignItems: "center", justifyContent: "center", borderRadius: radii.full },
  noPractice: { backgroundColor: colors.card },
  belowGoal: { backgroundColor: colors.brassTint, borderWidth: 1, borderColor: colors.brassDeep },
  goalReached: { backgroundColor: colors.brass },
  today: { borderWidth: 2, borderColor: colors.primary },
}));
