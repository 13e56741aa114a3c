import { StyleSheet, View } from "react-native";

import { Row } from "@/components/ui";
import { PASS_ACCURACY } from "@/domain/grading/score";
import { isBarInRange } from "@/domain/lesson/barRange";
import { type ColorName, radii, useTheme } from "@/theme";

import { useDeferredSnapshot } from "../hooks/useDeferredSnapshot";
import type { Player } from "../hooks/usePlayer";

/** One segment for each bar, colored by how that bar was last played. */
export function BarProgress({ player }: { player: Player }) {
  const { colors } = useTheme();
  const { run, lesson, options, status } = player;
  const { bar: currentBar, barAccuracies } = useDeferredSnapshot(run.position);

  function getSegmentColor(bar: number, accuracy: number | null): ColorName {
    if (bar === currentBar && status !== "ready") return "brass";
    if (accuracy === null) return "border";
    return accuracy >= PASS_ACCURACY ? "perfect" : "missed";
  }

  return (
    <Row
      accessible
      role="progressbar"
      aria-label="Bar"
      aria-valuemin={1}
      aria-valuemax={lesson.bars}
      aria-valuenow={currentBar}
      gap="xs"
    >
      {barAccuracies.map((accuracy, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: colors[getSegmentColor(index + 1, accuracy)] },
            options.loop && !isBarInRange(index + 1, options.loop) && styles.outsideLoop,
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 6, borderRadius: radii.full },
  outsideLoop: { opacity: 0.35 },
});
