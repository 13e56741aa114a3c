import { LinearGradient } from "expo-linear-gradient";
import { memo } from "react";
import { View } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import { METERS } from "@/domain/lesson/meter";
import { getTickX } from "@/domain/notation/layoutBar";
import { applyOpacity, createStylesHook, useTheme } from "@/theme";

import { type Arrangement, getPlacement } from "./arrangement";

const LINE_WIDTH = 3;
const TRAIL_WIDTH = 36;
const TRAIL_OPACITY = 0.26;

type CursorProps = { arrangement: Arrangement; barIndex: number; position: SharedValue<number> };

/** Returns the line that the cursor travels during bar `barIndex`. */
function getTrack({ locateBar, scale }: Arrangement, barIndex: number) {
  const { layout, x, keyframes } = locateBar(barIndex);
  const startX = x + getTickX(layout, 0) * scale;
  const endX = x + getTickX(layout, METERS[layout.bar.timeSig].ticksPerBar) * scale;
  return { barIndex, startX, endX, keyframes, height: layout.frame.height * scale };
}

export const Cursor = memo(function Cursor({ arrangement, barIndex, position }: CursorProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const currentTrack = getTrack(arrangement, barIndex);
  const nextTrack = getTrack(arrangement, barIndex + 1);
  const animatedStyle = useAnimatedStyle(() => {
    const track = position.get() < nextTrack.barIndex ? currentTrack : nextTrack;
    const x = track.startX + (position.get() - track.barIndex) * (track.endX - track.startX);
    const y = getPlacement(track.keyframes, position.get())?.y ?? 0;
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <Animated.View
      testID="cursor"
      style={[styles.cursor, { height: currentTrack.height }, animatedStyle]}
    >
      <LinearGradient
        colors={[applyOpacity(colors.brass, 0), applyOpacity(colors.brass, TRAIL_OPACITY)]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.trail}
      />
      <View style={styles.line} />
    </Animated.View>
  );
});

const useStyles = createStylesHook((colors) => ({
  cursor: {
    position: "absolute",
    left: -TRAIL_WIDTH - LINE_WIDTH / 2,
    flexDirection: "row",
    pointerEvents: "none",
  },
  trail: { width: TRAIL_WIDTH },
  line: { width: LINE_WIDTH, borderRadius: LINE_WIDTH, backgroundColor: colors.brass },
}));
