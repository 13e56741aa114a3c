import { type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import type { BarGrades } from "@/domain/grading/types";
import type { DrumVoice } from "@/domain/lesson/voices";
import type { BarLayout } from "@/domain/notation/layoutBar";

import { listBackgroundLayers } from "./barLayers";
import { describeBar } from "./describeBar";
import { LayerPaths } from "./LayerPaths";

type BarDrawingProps = {
  layout: BarLayout;
  /** Points per staff space. */
  scale: number;
  color?: string;
  /** When given, the other voices are dimmed. */
  practisedVoices?: DrumVoice[];
  /** The grades that the accessibility label states. */
  labelGrades?: BarGrades;
  /** SVG elements over the notation, in staff spaces. */
  children?: ReactNode;
};

/** Draws one bar in its own `Svg`, because any change repaints a whole `Svg` on a phone. */
export function BarDrawing({
  layout,
  scale,
  color,
  practisedVoices,
  labelGrades,
  children,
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
      aria-label={describeBar(bar, labelGrades)}
      style={{ width: width * scale, height: frame.height * scale }}
    >
      {/* `Svg` truncates a numeric size to whole points, which would leave gaps between bars. */}
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 ${frame.top} ${width} ${frame.height}`}
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <LayerPaths layers={background} color={color} />
        {children}
      </Svg>
    </View>
  );
}
