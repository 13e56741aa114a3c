import { type ReactNode, useEffect } from "react";
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";

import { motion } from "@/theme";

type ScaleInProps = { delayMs: number; initialScale: number; children: ReactNode };

/** Fades and grows its children in on mount, with a slight overshoot. Reduced motion skips it. */
export function ScaleIn({ delayMs, initialScale, children }: ScaleInProps) {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);

  useEffect(() => {
    const easing = Easing.out(Easing.back(2));
    progress.set(withDelay(delayMs, withTiming(1, { duration: motion.slowMs, easing })));
  }, [delayMs, progress]);

  const style = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get()),
    transform: [{ scale: initialScale + (1 - initialScale) * progress.get() }],
  }));

  return <Animated.View style={style}>{children}</Animated.View>;
}
