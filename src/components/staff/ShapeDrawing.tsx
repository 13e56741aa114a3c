import { View } from "react-native";
import Svg from "react-native-svg";

import type { Box, Shape } from "@/domain/notation/shapes";

import { LayerPaths } from "./LayerPaths";
import { mergeLayers } from "./layers";
import { createShapeLayer } from "./shapeLayers";

type ShapeDrawingProps = { shapes: Shape[]; bounds: Box; size: number; color?: string };

/** Draws the part of `shapes` inside `bounds` as a decorative square of `size` points. */
export function ShapeDrawing({ shapes, bounds, size, color }: ShapeDrawingProps) {
  const { left, top, right, bottom } = bounds;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`${left} ${top} ${right - left} ${bottom - top}`}>
        <LayerPaths
          layers={mergeLayers(shapes.map((shape) => createShapeLayer(shape)))}
          color={color}
        />
      </Svg>
    </View>
  );
}
