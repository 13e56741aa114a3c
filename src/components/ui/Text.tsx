import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import {
  type ColorName,
  fontFamilies,
  type FontWeight,
  MAX_FONT_SCALE,
  type TextVariant,
  typography,
  useTheme,
} from "@/theme";

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  /** Defaults to `body` for the regular weight and `heading` for the others. */
  color?: ColorName;
  weight?: FontWeight;
  align?: "left" | "center" | "right";
};

export function Text({ variant = "body", color, weight, align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const fontFamily = weight ? fontFamilies[weight] : typography[variant].fontFamily;
  const colorName = color ?? (fontFamily === fontFamilies.regular ? "body" : "heading");
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { fontFamily, color: colors[colorName], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
