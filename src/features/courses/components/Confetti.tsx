import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";

import { motion, useTheme } from "@/theme";

const PIECE_COUNT = 18;
const BURST_DURATION_MS = 900;
const OUTER_RADIUS = { x: 124, y: 52 };
const INNER_RADIUS = { x: 84, y: 46 };

/** End positions, alternating between two concentric ellipses. */
const PIECES = Array.from({ length: PIECE_COUNT }, (_, index) => {
  const angleRad = (index / PIECE_COUNT) * 2 * Math.PI;
  const radius = index % 2 === 0 ? OUTER_RADIUS : INNER_RADIUS;
  return {
    x: Math.cos(angleRad) * radius.x,
    y: Math.sin(angleRad) * radius.y,
    rotationDeg: 180 + index * 47,
    isBrass: index % 3 !== 0,
  };
});

/** Bursts once from the centre of its parent. With reduced motion it is drawn at rest. */
export function Confetti() {
  const progress = useSharedValue(0);
  useEffect(() => {
    const burst = withTiming(1, { duration: BURST_DURATION_MS, easing: Easing.out(Easing.cubic) });
    progress.set(withDelay(motion.slowMs, burst));
  }, [progress]);
  return PIECES.map((piece, index) => <ConfettiPiece key={index} {...piece} progress={progress} />);
}

type ConfettiPieceProps = (typeof PIECES)[number] & { progress: SharedValue<number> };

function ConfettiPiece({ x, y, rotationDeg, isBrass, progress }: ConfettiPieceProps) {
  const { colors } = useTheme();
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: x * progress.get() },
      { translateY: y * progress.get() },
      { rotate: `${rotationDeg * progress.get()}deg` },
    ],
  }));
  const backgroundColor = isBrass ? colors.brass : colors.onHeroMuted;
  return <Animated.View style={[styles.piece, { backgroundColor }, animatedStyle]} />;
}

const styles = StyleSheet.create({
  piece: { position: "absolute", width: 5, height: 11, borderRadius: 2 },
});
