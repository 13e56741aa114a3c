import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { createStylesHook, radii } from "@/theme";

import type { PlayheadTick } from "../hooks/useLoopPlayback";
import type { GridLayout } from "./gridLayout";

type GridPlayheadProps = { layout: GridLayout; ticksPerStep: number; tick: PlayheadTick };

/** A band behind the column being heard. It is hidden while that column is on another page. */
export function GridPlayhead({ layout, ticksPerStep, tick }: GridPlayheadProps) {
  const styles = useStyles();
  const { columns, columnWidth } = layout;
  const positionStyle = useAnimatedStyle(() => {
    const heardTick = tick.get();
    const heardStep = heardTick === null ? null : Math.floor(heardTick / ticksPerStep);
    const column = columns.find(({ step }) => step === heardStep);
    return { opacity: column ? 1 : 0, transform: [{ translateX: column?.left ?? 0 }] };
  });
  return (
    <Animated.View
      testID="grid-playhead"
      style={[styles.playhead, { width: columnWidth }, positionStyle]}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  playhead: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: 0,
    borderRadius: radii.md,
    backgroundColor: colors.brass,
  },
}));
