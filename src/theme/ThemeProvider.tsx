import { createContext, type ReactNode, useContext } from "react";
import { type ImageStyle, StyleSheet, type TextStyle, type ViewStyle } from "react-native";

import { type Colors, COLORS_BY_SCHEME, type ColorScheme } from "./colors";

const SchemeContext = createContext<ColorScheme>("light");

/** Sets the color scheme of a subtree. The Player nests a dark one. */
export function ThemeProvider({ scheme, children }: { scheme: ColorScheme; children: ReactNode }) {
  return <SchemeContext value={scheme}>{children}</SchemeContext>;
}

export function useTheme(): { scheme: ColorScheme; colors: Colors } {
  const scheme = useContext(SchemeContext);
  return { scheme, colors: COLORS_BY_SCHEME[scheme] };
}

/** Builds a style sheet once for each scheme, and returns a hook that selects the current one. */
export function createStylesHook<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(COLORS_BY_SCHEME.light)),
    dark: StyleSheet.create(buildStyles(COLORS_BY_SCHEME.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useContext(SchemeContext)];
  };
}
