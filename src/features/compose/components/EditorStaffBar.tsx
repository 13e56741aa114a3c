import { memo } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { BarDrawing } from "@/components/staff";
import { METERS } from "@/domain/lesson/meter";
import type { Bar } from "@/domain/notation/bars";
import { fitBar, type FitOptions } from "@/domain/notation/fitBar";
import { createStylesHook, radii } from "@/theme";

import type { PlayheadTick } from "../hooks/useLoopPlayback";

const CURSOR_WIDTH = 3;

type EditorStaffBarProps = {
  bar: Bar;
  options: FitOptions;
  playheadTick: PlayheadTick;
};

/** Compares by value, because an edit of one bar rebuilds the notes of every bar. */
function arePropsEqual(previous: EditorStaffBarProps, next: EditorStaffBarProps): boolean {
  return (
    JSON.stringify([previous.bar, previous.options]) === JSON.stringify([next.bar, next.options])
  );
}

/** One bar of the staff, with a cursor while that bar is heard. */
export const EditorStaffBar = memo(function EditorStaffBar({
  bar,
  playheadTick,
  options,
}: EditorStaffBarProps) {
  const styles = useStyles();
  const { layout, scale } = fitBar(bar, options);
  const { downbeatX, tickWidth } = layout;
  const { ticksPerBar } = METERS[bar.timeSig];
  const startTick = (bar.number - 1) * ticksPerBar;

  const cursorStyle = useAnimatedStyle(() => {
    const tick = (playheadTick.get() ?? -1) - startTick;
    const isHeard = tick >= 0 && tick < ticksPerBar;
    const translateX = isHeard ? (downbeatX + tick * tickWidth) * scale : 0;
    return { opacity: isHeard ? 1 : 0, transform: [{ translateX }] };
  });

  return (
    <View>
      <Animated.View style={[styles.cursor, cursorStyle]} />
      <BarDrawing layout={layout} scale={scale} />
    </View>
  );
}, arePropsEqual);

const useStyles = createStylesHook((colors) => ({
  cursor: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: -CURSOR_WIDTH / 2,
    width: CURSOR_WIDTH,
    borderRadius: radii.full,
    backgroundColor: colors.brass,
  },
}));
