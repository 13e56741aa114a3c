export { applyOpacity, type ColorName, type Colors } from "./colors";
export { motion, radii, sizes, spacing, type SpacingName } from "./dimensions";
export { createStylesHook, ThemeProvider, useTheme } from "./ThemeProvider";
export {
  FONT_ASSETS,
  fontFamilies,
  type FontWeight,
  MAX_FONT_SCALE,
  type TextVariant,
  typography,
} from "./typography";
export { useWindowLayout } from "./useWindowLayout";
