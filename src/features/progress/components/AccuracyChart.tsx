import { type DataSet, LineChart } from "react-native-gifted-charts";

import { getAccuracyAxis, listPractisedRanges } from "@/domain/progress/accuracyTrend";
import type { WeekSummary } from "@/domain/progress/weeks";
import { useTheme } from "@/theme";

import { FRAMED_CHART_PROPS, type PlotSize } from "./WeekChartFrame";

const SECTION_COUNT = 2;
/** Room for the marker of the first and the last week. */
const MARKER_MARGIN = 8;

type AccuracyChartProps = PlotSize & { weeks: readonly WeekSummary[] };

/** Consecutive practised weeks form a filled line. A dashed line crosses the weeks between them. */
export function AccuracyChart({ weeks, width, height }: AccuracyChartProps) {
  const { colors } = useTheme();
  const axis = getAccuracyAxis(weeks);
  const ranges = listPractisedRanges(weeks);
  const latestIndex = ranges.at(-1)?.endIndex;
  const data = weeks.map((week) => ({ value: week.accuracy ?? undefined }));
  const latestWeek = { data, startIndex: latestIndex, endIndex: latestIndex };
  const gaps = ranges
    .slice(1)
    .map((range, index) => ({ startIndex: ranges[index]?.endIndex, endIndex: range.startIndex }));
  // gifted-charts gives the nth fill to the nth layer, so the filled layers must come first.
  const layers: DataSet[] = [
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
    ...gaps.map((gap) => ({
      data,
      ...gap,
      color: colors.borderStrong,
      thickness: 1.5,
      strokeDashArray: [3, 5],
      hideDataPoints: true,
    })),
    { ...latestWeek, dataPointsColor: colors.primary, dataPointsRadius: 7 },
    { ...latestWeek, dataPointsColor: colors.brass, dataPointsRadius: 4.5 },
  ];

  return (
    <LineChart
      {...FRAMED_CHART_PROPS}
      dataSet={layers}
      width={width}
      height={height}
      initialSpacing={MARKER_MARGIN}
      endSpacing={0}
      spacing={(width - 2 * MARKER_MARGIN) / (weeks.length - 1)}
      yAxisOffset={axis.min}
      maxValue={axis.max - axis.min}
      noOfSections={SECTION_COUNT}
      // The drawing ends at its lowest section, and would cut a marker at 0% in half.
      noOfSectionsBelowXAxis={1}
      xAxisColor={colors.border}
      rulesColor={colors.inset}
      rulesType="solid"
    />
  );
}
