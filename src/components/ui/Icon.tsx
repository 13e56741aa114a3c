import Ionicons from "@expo/vector-icons/Ionicons";

import { type ColorName, useTheme } from "@/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT_ASSETS = Ionicons.font;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = "heading" }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
