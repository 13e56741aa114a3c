import { useWindowDimensions } from "react-native";

import { sizes } from "./dimensions";

export function useWindowLayout() {
  const { width, height } = useWindowDimensions();
  return {
    width,
    height,
    isTablet: Math.min(width, height) >= sizes.tabletShortSide,
    isLandscape: width > height,
    /** True where two columns of cards fit: on tablets, and on most phones in landscape. */
    hasTwoColumns: width >= sizes.tabletShortSide,
  };
}
