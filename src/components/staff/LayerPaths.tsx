import { memo } from "react";
import { Path } from "react-native-svg";

import { useTheme } from "@/theme";

import { getLayerKey, type Layer } from "./layers";
import { getLayerStyle } from "./layerStyle";

type LayerPathsProps = { layers: Layer[]; color?: string };

export const LayerPaths = memo(function LayerPaths({ layers, color }: LayerPathsProps) {
  const { colors, scheme } = useTheme();
  const palette = { colors, color, isDark: scheme === "dark" };
  return layers.map((layer) => (
    <Path
      key={getLayerKey(layer)}
      testID={getLayerKey(layer)}
      d={layer.pathData}
      {...getLayerStyle(layer, palette)}
    />
  ));
});
