import { View } from "react-native";

import { type ColorName, createStylesHook, radii, useTheme } from "@/theme";

type ProgressBarProps = { value: number; max: number; label: string; color?: ColorName };

export function ProgressBar({ value, max, label, color = "primary" }: ProgressBarProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const fillPct = Math.min(value / max, 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${fillPct}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { height: 6, borderRadius: radii.full, backgroundColor: colors.inset },
  fill: { height: "100%", borderRadius: radii.full },
}));
