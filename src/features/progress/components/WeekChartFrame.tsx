import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Row, Text, useMeasuredSize } from "@/components/ui";
import { formatShortDate } from "@/domain/progress/dates";
import type { WeekSummary } from "@/domain/progress/weeks";
import { spacing, useWindowLayout } from "@/theme";

export type PlotSize = { width: number; height: number };

/** gifted-charts draws this much above and below the `height` that it is given. */
const PLOT_MARGIN = 24;

type WeekChartFrameProps = {
  weeks: readonly WeekSummary[];
  /** Returns a week's value as a screen reader says it. */
  describeWeek: (week: WeekSummary) => string;
  /** The width of the chart's value labels, which the date labels skip. */
  axisWidth?: number;
  renderChart: (size: PlotSize) => ReactNode;
};

/** Sizes a chart of consecutive weeks, and gives it date labels and a text alternative. */
export function WeekChartFrame({
  weeks,
  describeWeek,
  axisWidth,
  renderChart,
}: WeekChartFrameProps) {
  const { width, onLayout } = useMeasuredSize();
  const height = useWindowLayout().isTablet ? 176 : 104;
  const dateLabels = weeks.map((week) => formatShortDate(week.weekStart));
  const description = weeks
    .map((week, index) => `Week of ${dateLabels[index]}: ${describeWeek(week)}`)
    .join(". ");
  return (
    <View accessible role="img" aria-label={description} onLayout={onLayout}>
      <View style={[styles.plot, { height: height + PLOT_MARGIN }]}>
        {width > 0 && renderChart({ width, height })}
      </View>
      <Row justify="space-between" style={[styles.dates, { marginLeft: axisWidth }]}>
        <Text variant="caption" color="muted">
          {dateLabels[0]}
        </Text>
        <Text variant="caption" color="muted">
          This week
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { overflow: "hidden", pointerEvents: "none" },
  dates: { marginTop: spacing.xxs },
});
