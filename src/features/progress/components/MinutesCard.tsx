import { BarChart } from "react-native-gifted-charts";

import { Card, Text } from "@/components/ui";
import { sumBy } from "@/domain/math/sum";
import type { LocalDate } from "@/domain/progress/dates";
import { countWholeMinutes, formatDuration } from "@/domain/progress/duration";
import type { History } from "@/domain/progress/history";
import { DAILY_GOAL_SEC } from "@/domain/progress/streaks";
import { listTrendWeeks, type WeekSummary } from "@/domain/progress/weeks";
import { useTheme } from "@/theme";

import { EmptyChart } from "./EmptyChart";
import { FRAMED_CHART_PROPS, type PlotSize, WeekChartFrame } from "./WeekChartFrame";

/** The share of a week's width that its bar fills. */
const BAR_WIDTH_RATIO = 0.7;
/** The axis limit over the tallest bar, which leaves room for its label. */
const HEADROOM_RATIO = 1.15;
const BAR_RADIUS = 5;

export function MinutesCard({ history, today }: { history: History; today: LocalDate }) {
  const weeks = listTrendWeeks(history, today, "all");
  const totalSec = sumBy(weeks, (week) => week.durationSec);
  return (
    <Card
      title="Minutes by week"
      titleAccessory={
        <Text variant="label" color="muted">
          {formatDuration(totalSec)}
        </Text>
      }
    >
      {totalSec > 0 ? (
        <WeekChartFrame
          weeks={weeks}
          describeWeek={(week) => formatDuration(week.durationSec)}
          renderChart={(size) => <MinutesChart weeks={weeks} {...size} />}
        />
      ) : (
        <EmptyChart message="Five minutes today starts a new streak." />
      )}
    </Card>
  );
}

function formatBarLabel(durationSec: number): string {
  if (durationSec === 0) return "–";
  return String(countWholeMinutes(durationSec) || "<1");
}

function MinutesChart({ weeks, width, height }: PlotSize & { weeks: readonly WeekSummary[] }) {
  const { colors } = useTheme();
  const weekWidth = width / weeks.length;
  const barWidth = weekWidth * BAR_WIDTH_RATIO;
  const barGap = weekWidth - barWidth;
  const bars = weeks.map(({ durationSec }, index) => ({
    value: durationSec,
    frontColor: index === weeks.length - 1 ? colors.brass : colors.primary,
    topLabelComponent: () => (
      <Text
        variant="tabLabel"
        color="muted"
        align="center"
        allowFontScaling={false}
        style={{ width: weekWidth }}
      >
        {formatBarLabel(durationSec)}
      </Text>
    ),
  }));
  return (
    <BarChart
      {...FRAMED_CHART_PROPS}
      data={bars}
      width={width}
      height={height}
      maxValue={HEADROOM_RATIO * Math.max(DAILY_GOAL_SEC, ...bars.map((bar) => bar.value))}
      barWidth={barWidth}
      spacing={barGap}
      initialSpacing={barGap / 2}
      endSpacing={0}
      barBorderTopLeftRadius={BAR_RADIUS}
      barBorderTopRightRadius={BAR_RADIUS}
      xAxisColor={colors.border}
      hideRules
      disablePress
    />
  );
}
