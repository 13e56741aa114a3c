import { type ColorName, useTheme } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Column } from "./Layout";

export type Tone = "info" | "success" | "warning" | "danger";

export const TONE_COLORS: Record<Tone, { fill: ColorName; content: ColorName }> = {
  info: { fill: "primaryTint", content: "primary" },
  success: { fill: "perfectTint", content: "perfect" },
  warning: { fill: "brassTint", content: "brassText" },
  danger: { fill: "missedTint", content: "missed" },
};

type IconBadgeProps = { icon: IconName; tone?: Tone; size?: number };

/** An icon on a tinted rounded square. */
export function IconBadge({ icon, tone = "info", size = 40 }: IconBadgeProps) {
  const { colors } = useTheme();
  const { fill, content } = TONE_COLORS[tone];
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor: colors[fill] }}
    >
      <Icon name={icon} size={size / 2} color={content} />
    </Column>
  );
}
