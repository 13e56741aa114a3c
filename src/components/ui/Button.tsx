import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { type ColorName, radii, sizes, spacing, useTheme } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ButtonVariant = "primary" | "secondary" | "brass" | "danger" | "onHero" | "text";

const VARIANT_COLORS: Record<ButtonVariant, { fill?: ColorName; content: ColorName }> = {
  primary: { fill: "primary", content: "onPrimary" },
  secondary: { fill: "primaryTint", content: "primary" },
  brass: { fill: "brass", content: "onBrass" },
  danger: { fill: "missed", content: "onGrade" },
  onHero: { fill: "heroOverlay", content: "onHero" },
  text: { content: "primary" },
};

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: "large" | "medium";
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  size = variant === "text" ? "medium" : "large",
  icon,
  trailingIcon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={() => {
        if (!isLoading) onPress();
      }}
      style={[
        styles.button,
        styles[size],
        fill ? { backgroundColor: colors[fill] } : styles.unfilled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[content]} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} color={content} />}
      <Text
        variant={size === "large" ? "button" : "body"}
        weight="bold"
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} color={content} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  large: { minHeight: sizes.largeControl, borderRadius: radii.lg },
  medium: { minHeight: sizes.touchTarget, borderRadius: radii.md },
  unfilled: { paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});
