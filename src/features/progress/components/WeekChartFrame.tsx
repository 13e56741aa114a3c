import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Column, Row, Text, useMeasuredSize } from "@/components/ui";
import { formatShortDate } from "@/domain/progress/dates";
import type { WeekSummary } from "@/domain/progress/weeks";
import { useWindowLayout } from "@/theme";

export type PlotSize = { width: number; height: number };

/** Room above and below the plot, for a marker or a label at either end of the axis. */
const PLOT_MARGIN = 9;

/** The frame draws the labels, so that they have the app's font and text scale limit. */
export const FRAMED_CHART_PROPS = {
  hideYAxisText: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  yAxisExtraHeight: PLOT_MARGIN,
  disableScroll: true,
};

type WeekChartFrameProps = {
  weeks: readonly WeekSummary[];
  /** Returns a week's value as a screen reader says it. */
  describeWeek: (week: WeekSummary) => string;
  /** When given, its limits and its midpoint are labelled. */
  axis?: { min: number; max: number };
  renderChart: (size: PlotSize) => ReactNode;
};

/** Sizes a chart of consecutive weeks, and gives it axis labels and a text alternative. */
export function WeekChartFrame({ weeks, describeWeek, axis, renderChart }: WeekChartFrameProps) {
  const { width, onLayout } = useMeasuredSize();
  const height = useWindowLayout().isTablet ? 176 : 104;
  const plotStyle = { height: height + 2 * PLOT_MARGIN };
  const dateLabels = weeks.map((week) => formatShortDate(week.weekStart));
  const description = weeks
    .map((week, index) => `Week of ${dateLabels[index]}: ${describeWeek(week)}`)
    .join(". ");
  return (
    <Row accessible role="img" aria-label={description} gap="sm" align="flex-start">
      {axis && (
        <Column justify="space-between" style={plotStyle}>
          {[axis.max, (axis.min + axis.max) / 2, axis.min].map((value) => (
            <AxisLabel key={value}>{value}</AxisLabel>
          ))}
        </Column>
      )}
      <Column flex={1}>
        <View onLayout={onLayout} style={[styles.plot, plotStyle]}>
          {width > 0 && renderChart({ width, height })}
        </View>
        <Row justify="space-between">
          <AxisLabel>{dateLabels[0]}</AxisLabel>
          <AxisLabel>This week</AxisLabel>
        </Row>
      </Column>
    </Row>
  );
}

function AxisLabel({ children }: { children: ReactNode }) {
  return (
    <Text variant="caption" color="muted">
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ plot: { overflow: "hidden", pointerEvents: "none" } });
