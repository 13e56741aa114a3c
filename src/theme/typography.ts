import { Poppins_400Regular } from "@expo-google-fonts/poppins/400Regular";
import { Poppins_600SemiBold } from "@expo-google-fonts/poppins/600SemiBold";
import { Poppins_700Bold } from "@expo-google-fonts/poppins/700Bold";
import { Poppins_800ExtraBold } from "@expo-google-fonts/poppins/800ExtraBold";
import type { TextStyle } from "react-native";

export const FONT_ASSETS = {
  Poppins_400Regular,
  Poppins_600SemiBold,
  Poppins_700Bold,
  Poppins_800ExtraBold,
};

export const fontFamilies = {
  regular: "Poppins_400Regular",
  semibold: "Poppins_600SemiBold",
  bold: "Poppins_700Bold",
  extrabold: "Poppins_800ExtraBold",
} satisfies Record<string, keyof typeof FONT_ASSETS>;

export type FontWeight = keyof typeof fontFamilies;

/** The largest system text scale that the layouts follow. */
export const MAX_FONT_SCALE = 1.35;

function createTextStyle(
  weight: FontWeight,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
) {
  return { fontFamily: fontFamilies[weight], fontSize, lineHeight, letterSpacing };
}

export const typography = {
  score: createTextStyle("extrabold", 48, 60, -1),
  displayLarge: createTextStyle("extrabold", 34, 42, -0.7),
  display: createTextStyle("extrabold", 28, 36, -0.5),
  titleLarge: createTextStyle("bold", 24, 31, -0.3),
  title: createTextStyle("bold", 20, 27, -0.2),
  titleSmall: createTextStyle("bold", 17, 24),
  button: createTextStyle("bold", 16, 22),
  rowTitle: createTextStyle("semibold", 15, 21),
  bodyLarge: createTextStyle("regular", 16, 24),
  body: createTextStyle("regular", 14, 21),
  bodySmall: createTextStyle("regular", 13, 19),
  label: createTextStyle("semibold", 13, 19),
  caption: createTextStyle("regular", 12, 17),
  tabLabel: createTextStyle("semibold", 11, 16),
  overline: { ...createTextStyle("bold", 11, 16, 0.6), textTransform: "uppercase" },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
