import { memo } from "react";
import { View } from "react-native";

import { Card, Column, Icon, Row, Text, useMeasuredSize } from "@/components/ui";
import type { TimeSignature } from "@/domain/lesson/meter";
import type { RunResult } from "@/domain/run/result";
import { applyOpacity, createStylesHook, radii, spacing, useWindowLayout } from "@/theme";

import { layoutDrift } from "../driftLayout";
import { DriftPlot } from "./DriftPlot";

const PLOT_HEIGHT = 104;
const PORTRAIT_TABLET_PLOT_HEIGHT = 176;
const MIN_BAR_LABEL_WIDTH = 22;

const LEGEND = {
  missed: { icon: "ellipse-outline", label: "Missed note" },
  extra: { icon: "add", label: "Extra hit" },
} as const;

type DriftCardProps = { result: RunResult; timeSig: TimeSignature; worstBar: number };

export const DriftCard = memo(function DriftCard({ result, timeSig, worstBar }: DriftCardProps) {
  const styles = useStyles();
  const { width, onLayout } = useMeasuredSize();
  const { counts, playedBars, options } = result;
  const { isTablet, isLandscape } = useWindowLayout();
  const plotHeight = isTablet && !isLandscape ? PORTRAIT_TABLET_PLOT_HEIGHT : PLOT_HEIGHT;
  const layout = layoutDrift(playedBars, { timeSig, profile: options.profile, width, plotHeight });
  const { bars, barWidth, unmatchedGrades } = layout;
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
        <Column justify="space-between" style={{ height: plotHeight }}>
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
          <View>
            <DriftPlot layout={layout} />
          </View>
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
      {unmatchedGrades.length > 0 && (
        <Row gap="lg" justify="center" aria-hidden>
          {unmatchedGrades.map((grade) => (
            <Row key={grade} gap="xs">
              <Icon name={LEGEND[grade].icon} size={12} color={grade} />
              <Text variant="caption" color="muted">
                {LEGEND[grade].label}
              </Text>
            </Row>
          ))}
        </Row>
      )}
    </Card>
  );
});

const useStyles = createStylesHook((colors) => ({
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
