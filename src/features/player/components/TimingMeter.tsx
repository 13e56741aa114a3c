import { startTransition, useEffect, useState } from "react";
import { View } from "react-native";

import { Card, Column, Row, Text } from "@/components/ui";
import { formatOffset } from "@/domain/grading/labels";
import { gradeOffset, GRADING_WINDOWS } from "@/domain/grading/profiles";
import type { Profile } from "@/domain/grading/types";
import { getMean } from "@/domain/math/mean";
import type { Run } from "@/domain/run/types";
import { applyOpacity, createStylesHook, radii, spacing, useTheme } from "@/theme";

const RECENT_HIT_COUNT = 8;
const MARKER_WIDTH = 6;
const TREND_LABELS = { early: "Rushing", perfect: "In time", late: "Dragging" };

type TimingMeterProps = { run: Run; profile: Profile };

/** The latest hits on a scale from early to late, under their trend in large type. */
export function TimingMeter({ run, profile }: TimingMeterProps) {
  const styles = useStyles();
  const offsetsMs = useRecentOffsets(run);
  const meanOffsetMs = getMean(offsetsMs);
  const trend = offsetsMs.length > 0 ? gradeOffset(meanOffsetMs, profile) : null;
  return (
    <Card style={styles.card}>
      <Column align="center">
        <Text variant="displayLarge" color={trend ?? "muted"}>
          {trend ? TREND_LABELS[trend] : "Ready"}
        </Text>
        <Text color="muted">
          {trend ? `${formatOffset(meanOffsetMs)} on average` : "Your timing shows here"}
        </Text>
      </Column>
      <Scale offsetsMs={offsetsMs} profile={profile} />
    </Card>
  );
}

/** Only the scale, for layouts that give their height to the music. */
export function CompactTimingMeter({ run, profile }: TimingMeterProps) {
  return <Scale offsetsMs={useRecentOffsets(run)} profile={profile} />;
}

/** Returns the offsets of the latest matched hits of this attempt, newest first. */
function useRecentOffsets(run: Run): number[] {
  const [offsetsMs, setOffsetsMs] = useState<number[]>([]);
  useEffect(() => {
    let previousGrade = run.readouts.getSnapshot().lastGrade;
    return run.readouts.subscribe(() => {
      const { lastGrade } = run.readouts.getSnapshot();
      if (lastGrade === previousGrade) return;
      previousGrade = lastGrade;
      if (!lastGrade) return setOffsetsMs([]);
      const { offsetMs } = lastGrade;
      if (offsetMs === null) return;
      // The transition lets the notehead be colored first.
      startTransition(() =>
        setOffsetsMs((current) => [offsetMs, ...current].slice(0, RECENT_HIT_COUNT)),
      );
    });
  }, [run]);
  return offsetsMs;
}

function Scale({ offsetsMs, profile }: { offsetsMs: number[]; profile: Profile }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { perfectMs, earlyLateMs } = GRADING_WINDOWS[profile];
  const [latestOffsetMs] = offsetsMs;
  const description = latestOffsetMs === undefined ? "No hits yet" : formatOffset(latestOffsetMs);
  return (
    <Row accessible role="img" aria-label={`Timing meter: ${description}`} gap="sm">
      <Text variant="label" color="early">
        Early
      </Text>
      <View style={styles.track}>
        <View style={[styles.perfectZone, { width: `${(100 * perfectMs) / earlyLateMs}%` }]}>
          <View style={styles.centerLine} />
        </View>
        {offsetsMs.map((offsetMs, index) => (
          <View
            key={index}
            style={[
              styles.marker,
              index > 0 && styles.olderMarker,
              {
                left: `${50 + (50 * offsetMs) / earlyLateMs}%`,
                backgroundColor: colors[gradeOffset(offsetMs, profile)],
              },
            ]}
          />
        ))}
      </View>
      <Text variant="label" color="late">
        Late
      </Text>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexGrow: 0.1,
    justifyContent: "center",
    paddingVertical: spacing.md,
    borderRadius: radii.xl,
  },
  track: {
    flex: 1,
    height: spacing.xl,
    alignItems: "center",
    borderRadius: radii.sm,
    backgroundColor: colors.inset,
  },
  perfectZone: {
    flex: 1,
    alignItems: "center",
    backgroundColor: applyOpacity(colors.perfect, 0.18),
  },
  centerLine: { flex: 1, width: 1, backgroundColor: colors.borderStrong },
  marker: {
    position: "absolute",
    top: -spacing.xs,
    bottom: -spacing.xs,
    width: MARKER_WIDTH,
    marginLeft: -MARKER_WIDTH / 2,
    borderRadius: radii.full,
  },
  olderMarker: { top: spacing.xs, bottom: spacing.xs, opacity: 0.4 },
}));
