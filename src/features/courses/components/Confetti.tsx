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
const BURST_RADIUS = { x: 124, y: 50 };

/** The pieces end on an ellipse, every second one nearer its centre. */
const PIECES = Array.from({ length: PIECE_COUNT }, (_, index) => {
  const angleRad = (index / PIECE_COUNT) * 2 * Math.PI;
  const radiusScale = index % 2 === 0 ? 1 : 0.7;
  return {
    x: Math.cos(angleRad) * BURST_RADIUS.x * radiusScale,
    y: Math.sin(angleRad) * BURST_RADIUS.y * radiusScale,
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
