import { View } from "react-native";

import { Column, Row, Text } from "@/components/ui";
import { formatOffset } from "@/domain/grading/labels";
import type { DrumTiming } from "@/domain/grading/types";
import { type DrumVoice, VOICE_LABELS } from "@/domain/lesson/voices";
import { formatOffsetChange, gradeMeanOffset } from "@/domain/progress/timing";
import { applyOpacity, createStylesHook, radii, useTheme } from "@/theme";

/** The three drums of a groove come first. */
const ROW_ORDER: DrumVoice[] = [
  "hhClosed",
  "hhOpen",
  "snare",
  "rimshot",
  "crossStick",
  "kick",
  "hhPedal",
  "tom1",
  "tom2",
  "floorTom",
  "ride",
  "rideBell",
  "crash",
];

/** The offset at each end of the axis, unless a row needs more. */
const MIN_AXIS_LIMIT_MS = 60;
const AXIS_MARGIN_MS = 8;
const MARKER_SIZE = 14;

type DrumTimingChartProps = {
  timings: readonly DrumTiming[];
  /** An earlier period. A drum that has hits in both shows its change. */
  previousTimings?: readonly DrumTiming[];
};

/** One row for each drum: a marker at its mean offset, in a band of one standard deviation. */
export function DrumTimingChart({ timings, previousTimings = [] }: DrumTimingChartProps) {
  const styles = useStyles();
  const axisLimitMs = Math.max(
    MIN_AXIS_LIMIT_MS,
    ...timings.map((timing) => Math.abs(timing.meanOffsetMs) + timing.spreadMs + AXIS_MARGIN_MS),
  );
  const rows = [...timings].sort((a, b) => ROW_ORDER.indexOf(a.voice) - ROW_ORDER.indexOf(b.voice));
  return (
    <Column gap="sm">
      {rows.map((timing) => (
        <TimingRow
          key={timing.voice}
          timing={timing}
          previousTiming={previousTimings.find(({ voice }) => voice === timing.voice)}
          axisLimitMs={axisLimitMs}
        />
      ))}
      <Row gap="xs" aria-hidden>
        <View style={styles.name} />
        <Row flex={1} justify="space-between">
          <Text variant="caption" color="muted">
            Early
          </Text>
          <Text variant="caption" color="muted">
            Late
          </Text>
        </Row>
        <View style={styles.figures} />
      </Row>
    </Column>
  );
}

function formatDetail(timing: DrumTiming, previousTiming?: DrumTiming): string | null {
  if (previousTiming && previousTiming.hits > 0 && timing.hits > 0) {
    return formatOffsetChange(timing.meanOffsetMs, previousTiming.meanOffsetMs);
  }
  return timing.misses > 0 ? `${timing.misses} missed` : null;
}

type TimingRowProps = { timing: DrumTiming; previousTiming?: DrumTiming; axisLimitMs: number };

function TimingRow({ timing, previousTiming, axisLimitMs }: TimingRowProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { voice, meanOffsetMs, spreadMs } = timing;
  const hasHits = timing.hits > 0;
  const grade = hasHits ? gradeMeanOffset(meanOffsetMs) : "missed";
  const summary = hasHits ? formatOffset(meanOffsetMs) : "No hits";
  const detail = formatDetail(timing, previousTiming);
  const spreadLabel = hasHits && `give or take ${Math.round(spreadMs)} ms`;
  const toTrackPct = (durationMs: number) => `${(50 * durationMs) / axisLimitMs}%` as const;

  return (
    <Row
      accessible
      role="img"
      aria-label={[VOICE_LABELS[voice], summary, spreadLabel, detail].filter(Boolean).join(", ")}
      gap="xs"
    >
      <Text variant="label" style={styles.name}>
        {VOICE_LABELS[voice]}
      </Text>
      <View style={styles.track}>
        <View style={styles.centerLine} />
        {hasHits && (
          <>
            <View
              style={[
                styles.band,
                {
                  left: toTrackPct(axisLimitMs + meanOffsetMs - spreadMs),
                  width: toTrackPct(2 * spreadMs),
                  backgroundColor: applyOpacity(colors[grade], 0.28),
                },
              ]}
            />
            <View
              style={[
                styles.marker,
                { left: toTrackPct(axisLimitMs + meanOffsetMs), backgroundColor: colors[grade] },
              ]}
            />
          </>
        )}
      </View>
      <Column style={styles.figures}>
        <Text variant="label" color={grade} align="right">
          {summary}
        </Text>
        {detail !== null && (
          <Text variant="caption" color="muted" align="right">
            {detail}
          </Text>
        )}
      </Column>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  name: { width: 78 },
  figures: { width: 86 },
  track: {
    flex: 1,
    height: 10,
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: colors.inset,
  },
  centerLine: {
    position: "absolute",
    alignSelf: "center",
    width: 1,
    height: 22,
    backgroundColor: colors.borderStrong,
  },
  band: { position: "absolute", height: "100%", borderRadius: radii.full },
  marker: {
    position: "absolute",
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radii.full,
  },
}));
