import { View } from "react-native";

import { type ColorName, createStylesHook, radii, sizes, spacing, useTheme } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ChipProps = {
  label: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Shows a status dot of this color before the label. */
  dotColor?: ColorName;
  /** When defined, the chip is one option of a radio group. */
  isSelected?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
};

export function Chip({
  label,
  icon,
  iconColor,
  dotColor,
  isSelected,
  onPress,
  accessibilityLabel,
}: ChipProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const contentColor = isSelected ? "onPrimary" : "heading";
  const capsule = (
    <View style={[styles.capsule, isSelected && styles.selected]}>
      {dotColor && <View style={[styles.dot, { backgroundColor: colors[dotColor] }]} />}
      {icon && <Icon name={icon} size={15} color={iconColor ?? contentColor} />}
      <Text variant="label" color={contentColor} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
  if (!onPress) {
    return (
      <View accessible role="group" aria-label={accessibilityLabel ?? label}>
        {capsule}
      </View>
    );
  }
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      {capsule}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  touchTarget: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: "center",
    flexShrink: 1,
  },
  capsule: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs + spacing.xxs,
    minHeight: 34,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.control,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  dot: { width: 8, height: 8, borderRadius: radii.full },
  label: { flexShrink: 1 },
}));
