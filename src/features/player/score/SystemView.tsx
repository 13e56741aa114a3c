import { memo } from "react";
import { View } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
} from "react-native-reanimated";

import { isBarInRange } from "@/domain/lesson/barRange";
import type { BarRange } from "@/domain/lesson/types";
import type { Run } from "@/domain/run/types";
import { applyOpacity, createStylesHook } from "@/theme";

import { getPlacement, INACTIVE_OPACITY, type Placement, type System } from "./arrangement";
import { LiveBar, type LiveBarProps } from "./LiveBar";

const HIDDEN_PLACEMENT: Placement = { x: 0, y: 0, zoom: 1, opacity: 0, height: 0 };

type SystemViewProps = Omit<LiveBarProps, "layout" | "grades"> & {
  run: Run;
  system: System;
  position: SharedValue<number>;
  /** Bars outside it are dimmed. */
  playedRange: BarRange;
  /** The bars that a finger is dragging across. */
  selection: BarRange | undefined;
};

/** Follows its keyframes on the UI thread, so that it moves in the same frame as the cursor. */
export const SystemView = memo(function SystemView({
  run,
  system,
  position,
  playedRange,
  selection,
  ...barProps
}: SystemViewProps) {
  const styles = useStyles();
  const { bars, keyframes, playheadIndex } = system;
  const placement = useDerivedValue(() => getPlacement(keyframes, position.get()));
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, zoom, opacity, height } = placement.get() ?? HIDDEN_PLACEMENT;
    return { opacity, height, transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });
  const getGrades = (bar: number) =>
    playheadIndex === undefined ? run.getBarGrades(bar) : run.getPassGrades(playheadIndex);
  return (
    <Animated.View aria-hidden={!system.isInView} style={[styles.system, animatedStyle]}>
      {bars.map((layout) => (
        <View
          key={layout.bar.number}
          style={[
            !isBarInRange(layout.bar.number, playedRange) && styles.unplayedBar,
            selection && isBarInRange(layout.bar.number, selection) && styles.selectedBar,
          ]}
        >
          <LiveBar {...barProps} layout={layout} grades={getGrades(layout.bar.number)} />
        </View>
      ))}
    </Animated.View>
  );
});

const useStyles = createStylesHook((colors) => ({
  system: {
    position: "absolute",
    flexDirection: "row",
    alignItems: "flex-start",
    overflow: "hidden",
    transformOrigin: "left top",
    pointerEvents: "none",
  },
  unplayedBar: { opacity: INACTIVE_OPACITY },
  selectedBar: { opacity: 1, backgroundColor: applyOpacity(colors.primary, 0.25) },
}));
