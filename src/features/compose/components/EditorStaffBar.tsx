import { memo } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { BarDrawing } from "@/components/staff";
import { METERS } from "@/domain/lesson/meter";
import type { Bar } from "@/domain/notation/bars";
import { fitBar } from "@/domain/notation/fitBar";
import { createStylesHook, radii } from "@/theme";

import type { PlayheadTick } from "../hooks/useLoopPlayback";

/** In staff spaces. Holds an accented cymbal and a kick, so that an edit does not move the staff. */
const MUSIC_RANGE = { top: -5.45, bottom: 7 };

const CURSOR_WIDTH = 3;

type EditorStaffBarProps = {
  bar: Bar;
  width: number;
  height: number;
  hasClef: boolean;
  playheadTick: PlayheadTick;
};

/** Compares `bar` by value, because an edit of one bar rebuilds the notes of every bar. */
function arePropsEqual(previous: EditorStaffBarProps, next: EditorStaffBarProps): boolean {
  return (
    previous.width === next.width &&
    previous.height === next.height &&
    previous.hasClef === next.hasClef &&
    JSON.stringify(previous.bar) === JSON.stringify(next.bar)
  );
}

/** One bar of the staff, with a cursor while that bar is heard. */
export const EditorStaffBar = memo(function EditorStaffBar({
  bar,
  playheadTick,
  ...options
}: EditorStaffBarProps) {
  const styles = useStyles();
  const { layout, scale } = fitBar(bar, { ...options, minMusicRange: MUSIC_RANGE });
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
    <View style={[styles.bar, { width: options.width, height: options.height }]}>
      <Animated.View style={[styles.cursor, cursorStyle]} />
      <BarDrawing layout={layout} scale={scale} />
    </View>
  );
}, arePropsEqual);

const useStyles = createStylesHook((colors) => ({
  bar: { justifyContent: "center" },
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
