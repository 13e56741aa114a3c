import { memo } from "react";
import { View } from "react-native";
import Svg, { Line, Path, Rect } from "react-native-svg";

import { Card, Column, Icon, Row, Text, useMeasuredSize } from "@/components/ui";
import type { TimeSignature } from "@/domain/lesson/meter";
import type { RunResult } from "@/domain/run/result";
import { applyOpacity, createStylesHook, radii, spacing, useTheme } from "@/theme";

import {
  type DriftLayout,
  layOutDrift,
  MARK_RADIUS,
  PLOT_HEIGHT,
  type Point,
} from "../driftLayout";

const MIN_BAR_LABEL_WIDTH = 22;

function createCirclesPath(points: readonly Point[]): string {
  const arc = `a${MARK_RADIUS} ${MARK_RADIUS} 0 1 0`;
  const circle = `${arc} ${2 * MARK_RADIUS} 0${arc} ${-2 * MARK_RADIUS} 0`;
  return points
    .map(({ x, y }) => `M${(x - MARK_RADIUS).toFixed(1)} ${y.toFixed(1)}${circle}`)
    .join("");
}

function createPlusesPath(points: readonly Point[]): string {
  const plus = `h${2 * MARK_RADIUS}m${-MARK_RADIUS} ${-MARK_RADIUS}v${2 * MARK_RADIUS}`;
  return points
    .map(({ x, y }) => `M${(x - MARK_RADIUS).toFixed(1)} ${y.toFixed(1)}${plus}`)
    .join("");
}

function DriftPlot({ layout, width }: { layout: DriftLayout; width: number }) {
  const { colors } = useTheme();
  const { height, perfectBandHeight, pointsByGrade } = layout;
  const centerY = PLOT_HEIGHT / 2;
  return (
    <Svg width={width} height={height}>
      <Rect
        y={centerY - perfectBandHeight / 2}
        width={width}
        height={perfectBandHeight}
        fill={applyOpacity(colors.perfect, 0.12)}
      />
      <Line x2={width} y1={centerY} y2={centerY} stroke={applyOpacity(colors.perfect, 0.3)} />
      {(["perfect", "early", "late"] as const).map((grade) => (
        <Path key={grade} d={createCirclesPath(pointsByGrade[grade])} fill={colors[grade]} />
      ))}
      <Path
        d={createCirclesPath(pointsByGrade.missed)}
        fill="none"
        stroke={colors.missed}
        strokeWidth={1.2}
      />
      <Path d={createPlusesPath(pointsByGrade.extra)} stroke={colors.extra} strokeWidth={1.5} />
    </Svg>
  );
}

type DriftCardProps = { result: RunResult; timeSig: TimeSignature; worstBar: number };

export const DriftCard = memo(function DriftCard({ result, timeSig, worstBar }: DriftCardProps) {
  const styles = useStyles();
  const { width, onLayout } = useMeasuredSize();
  const { counts, playedBars, options } = result;
  const layout = layOutDrift(playedBars, { timeSig, profile: options.profile, width });
  const { bars, barWidth } = layout;
  const hasSeveralBars = bars.length > 1;
  const barLabelInterval = Math.ceil(MIN_BAR_LABEL_WIDTH / barWidth);
  const summary = `Timing through the run: ${counts.early} early and ${counts.late} late.`;

  return (
    <Card
      title="Where you drifted"
      titleAccessory={
        hasSeveralBars && (
          <Text variant="label" color="brassText">
            Worst: bar {worstBar}
          </Text>
        )
      }
    >
      <Row accessible role="img" aria-label={summary} align="flex-start" gap="sm">
        <Column justify="space-between" style={styles.axis}>
          <Text variant="caption" color="muted">
            Early
          </Text>
          <Text variant="caption" color="muted">
            Late
          </Text>
        </Column>
        <Column flex={1} onLayout={onLayout}>
          {hasSeveralBars && (
            <View
              style={[
                styles.worstBar,
                { left: bars.indexOf(worstBar) * barWidth, width: barWidth },
              ]}
            />
          )}
          <DriftPlot layout={layout} width={width} />
          <Row style={styles.barLabels}>
            {bars.map((bar) => (
              <Row key={bar} flex={1} justify="center">
                {(bar - worstBar) % barLabelInterval === 0 && (
                  <View style={styles.barLabel}>
                    <Text
                      variant="tabLabel"
                      align="center"
                      color={bar === worstBar ? "heading" : "muted"}
                    >
                      {bar}
                    </Text>
                  </View>
                )}
              </Row>
            ))}
          </Row>
        </Column>
      </Row>
      {counts.missed + counts.extra > 0 && (
        <Row gap="lg" justify="center" aria-hidden>
          {counts.missed > 0 && (
            <Row gap="xs">
              <Icon name="ellipse-outline" size={10} color="missed" />
              <Text variant="caption" color="muted">
                Missed note
              </Text>
            </Row>
          )}
          {counts.extra > 0 && (
            <Row gap="xs">
              <Icon name="add" size={14} color="extra" />
              <Text variant="caption" color="muted">
                Extra hit
              </Text>
            </Row>
          )}
        </Row>
      )}
    </Card>
  );
});

const useStyles = createStylesHook((colors) => ({
  axis: { height: PLOT_HEIGHT },
  worstBar: {
    position: "absolute",
    top: 0,
    bottom: 0,
    borderRadius: radii.sm,
    backgroundColor: applyOpacity(colors.brass, 0.22),
  },
  barLabels: { paddingVertical: spacing.xxs },
  barLabel: { width: MIN_BAR_LABEL_WIDTH },
}));
