import { type DataSet, LineChart } from "react-native-gifted-charts";

import { getAccuracyAxis, listPractisedRanges } from "@/domain/progress/accuracyTrend";
import type { WeekSummary } from "@/domain/progress/weeks";
import { typography, useTheme } from "@/theme";

import type { PlotSize } from "./WeekChartFrame";

export const ACCURACY_AXIS_WIDTH = 30;

const SECTION_COUNT = 2;
/** Room for the marker of the first and the last week. */
const SIDE_PADDING = 8;

type AccuracyChartProps = PlotSize & { weeks: readonly WeekSummary[] };

/** Consecutive practised weeks form a filled line. A dashed line crosses the weeks between them. */
export function AccuracyChart({ weeks, width, height }: AccuracyChartProps) {
  const { colors } = useTheme();
  const axis = getAccuracyAxis(weeks);
  const ranges = listPractisedRanges(weeks);
  const latestIndex = ranges.at(-1)?.endIndex;
  const data = weeks.map((week) => ({ value: week.accuracy ?? undefined }));
  const latestWeek = { data, startIndex: latestIndex, endIndex: latestIndex };
  const layers: DataSet[] = [
    {
      data,
      startIndex: ranges[0]?.startIndex,
      endIndex: latestIndex,
      color: colors.borderStrong,
      thickness: 1.5,
      strokeDashArray: [3, 5],
      hideDataPoints: true,
    },
    ...ranges.map((range) => ({
      data,
      ...range,
      color: colors.primary,
      thickness: 2.5,
      dataPointsColor: colors.primary,
      dataPointsRadius: 3,
      areaChart: true,
      startFillColor: colors.primary,
      endFillColor: colors.primary,
      startOpacity: 0.18,
      endOpacity: 0.03,
    })),
    { ...latestWeek, dataPointsColor: colors.primary, dataPointsRadius: 7 },
    { ...latestWeek, dataPointsColor: colors.brass, dataPointsRadius: 4.5 },
  ];
  const plotWidth = width - ACCURACY_AXIS_WIDTH;

  return (
    <LineChart
      dataSet={layers}
      width={plotWidth}
      height={height}
      initialSpacing={SIDE_PADDING}
      endSpacing={0}
      spacing={(plotWidth - 2 * SIDE_PADDING) / (weeks.length - 1)}
      yAxisOffset={axis.min}
      maxValue={axis.max - axis.min}
      mostNegativeValue={0}
      noOfSections={SECTION_COUNT}
      noOfSectionsBelowXAxis={0}
      showFractionalValues={false}
      yAxisExtraHeight={4}
      yAxisLabelWidth={ACCURACY_AXIS_WIDTH}
      yAxisLabelContainerStyle={{ alignItems: "flex-start" }}
      yAxisTextStyle={{ ...typography.caption, color: colors.muted }}
      yAxisThickness={0}
      xAxisColor={colors.border}
      rulesColor={colors.inset}
      rulesType="solid"
      disableScroll
    />
  );
}
