import { useMemo } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";

import type { DrumVoice } from "@/domain/lesson/voices";
import type { BarLayout } from "@/domain/notation/layoutBar";

import { listBackgroundLayers, listForegroundLayers, type TimedGrades } from "./barLayers";
import { describeBar } from "./describeBar";
import { LayerPaths } from "./LayerPaths";

type BarDrawingProps = {
  layout: BarLayout;
  /** Points per staff space. */
  scale: number;
  color?: string;
  timedGrades?: TimedGrades;
  /** When given, the other voices are dimmed. */
  practisedVoices?: DrumVoice[];
};

/** Draws one bar in its own `Svg`, because any change repaints a whole `Svg` on a phone. */
export function BarDrawing({
  layout,
  scale,
  color,
  timedGrades,
  practisedVoices,
}: BarDrawingProps) {
  const { bar, frame, width } = layout;
  const background = useMemo(
    () => listBackgroundLayers(layout, practisedVoices),
    [layout, practisedVoices],
  );
  return (
    <View
      accessible
      role="img"
      aria-label={describeBar(bar, timedGrades?.grades)}
      style={{ width: width * scale, height: frame.height * scale }}
    >
      {/* `Svg` truncates a numeric size to whole points, which would leave gaps between bars. */}
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 ${frame.top} ${width} ${frame.height}`}
        preserveAspectRatio="none"
      >
        <LayerPaths layers={background} color={color} />
        <LayerPaths
          layers={listForegroundLayers(layout, timedGrades, practisedVoices)}
          color={color}
        />
      </Svg>
    </View>
  );
}
