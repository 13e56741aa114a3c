import { memo } from "react";
import { Path } from "react-native-svg";

import { useTheme } from "@/theme";

import { getLayerKey, type Layer } from "./layers";
import { getLayerStyle } from "./layerStyle";

type LayerPathsProps = { layers: Layer[]; color?: string };

/** Its props are primitives, so a hit renders only the paths that it changes. */
const LayerPath = memo(function LayerPath({ color, ...layer }: Layer & { color?: string }) {
  const { colors, scheme } = useTheme();
  const style = getLayerStyle(layer, { colors, color, isDark: scheme === "dark" });
  return <Path testID={getLayerKey(layer)} d={layer.pathData} {...style} />;
});

export const LayerPaths = memo(function LayerPaths({ layers, color }: LayerPathsProps) {
  return layers.map((layer) => <LayerPath key={getLayerKey(layer)} {...layer} color={color} />);
});
