import { useWindowDimensions } from "react-native";

import { sizes } from "./dimensions";

export function useWindowLayout() {
  const { width, height } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= sizes.tabletShortSide;
  const isLandscape = width > height;
  return {
    width,
    height,
    isTablet,
    isLandscape,
    isLandscapePhone: isLandscape && !isTablet,
    /** True where two columns of cards fit: on tablets, and on most phones in landscape. */
    hasTwoColumns: width >= sizes.tabletShortSide,
  };
}
