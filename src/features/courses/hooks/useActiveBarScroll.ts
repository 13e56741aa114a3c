import { type ComponentRef, useEffect, useRef } from "react";
import type { ScrollView, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

/**
 * Scrolls the bar being heard to the top of its scroll view. `contentRef` goes on the view that
 * holds all the scrolled content.
 */
export function useActiveBarScroll(activeBar: number | undefined) {
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);
  const activeBarRef = useRef<ComponentRef<typeof View>>(null);

  useEffect(() => {
    if (activeBar === undefined || !contentRef.current) return;
    activeBarRef.current?.measureLayout(contentRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y, animated: !isMotionReduced }),
    );
  }, [activeBar, isMotionReduced]);

  return { scrollRef, contentRef, activeBarRef };
}
