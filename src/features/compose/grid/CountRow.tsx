import { StyleSheet, View } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import { Text } from "@/components/ui";
import { type BarFormat, getCount } from "@/domain/composition/grid";

import type { GridLayout } from "./gridLayout";

type CountRowProps = {
  format: BarFormat;
  layout: GridLayout;
  viewportWidth: number;
  scrollX: SharedValue<number>;
};

/** The counts above the cells. They follow the cells sideways, and stay when the rows scroll. */
export function CountRow({ format, layout, viewportWidth, scrollX }: CountRowProps) {
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));
  return (
    <View aria-hidden style={[styles.viewport, { width: viewportWidth }]}>
      <Animated.View style={[styles.counts, { width: layout.width }, scrollStyle]}>
        {layout.columns.map(({ step, left, isBeatStart }, columnIndex) => {
          const { number, syllable } = getCount(format, step);
          return (
            <View key={columnIndex} style={[styles.count, { left, width: layout.columnWidth }]}>
              <Text
                variant="bodySmall"
                weight={isBeatStart ? "bold" : "regular"}
                color={isBeatStart ? "heading" : "muted"}
                numberOfLines={1}
              >
                {syllable ?? number}
              </Text>
            </View>
          );
        })}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { alignSelf: "flex-end", overflow: "hidden" },
  counts: { height: 28 },
  count: {
    position: "absolute",
    top: 0,
    bottom: 0,
    alignItems: "center",
    justifyContent: "center",
  },
});
