import { View } from "react-native";

import type { DrumTiming } from "@/domain/grading/types";
import { gradeMeanOffset } from "@/domain/progress/timing";
import { applyOpacity, createStylesHook, radii, spacing, useTheme } from "@/theme";

const MARKER_SIZE = 14;

/** A marker at the mean offset, in a band of one standard deviation, on an axis of ±`axisLimitMs`. */
export function OffsetTrack({ timing, axisLimitMs }: { timing: DrumTiming; axisLimitMs: number }) {
  const styles = useStyles();
  const { meanOffsetMs, spreadMs, hits } = timing;
  const color = useTheme().colors[gradeMeanOffset(meanOffsetMs)];
  const toTrackPct = (durationMs: number) => `${(50 * durationMs) / axisLimitMs}%` as const;
  const band = {
    left: toTrackPct(axisLimitMs + meanOffsetMs - spreadMs),
    width: toTrackPct(2 * spreadMs),
    backgroundColor: applyOpacity(color, 0.28),
  };
  const marker = { left: toTrackPct(axisLimitMs + meanOffsetMs), backgroundColor: color };
  return (
    <View style={styles.track}>
      <View style={styles.centerLine} />
      {hits > 0 && (
        <>
          <View style={[styles.band, band]} />
          <View style={[styles.marker, marker]} />
        </>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    height: 10,
    marginVertical: spacing.xs,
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
