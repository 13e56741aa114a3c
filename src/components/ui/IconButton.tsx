import { StyleSheet } from "react-native";

import { type ColorName, radii, sizes, useTheme } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type IconButtonVariant = "outlined" | "primary" | "brass" | "plain";

const VARIANT_COLORS: Record<IconButtonVariant, { fill?: ColorName; content: ColorName }> = {
  outlined: { fill: "control", content: "heading" },
  primary: { fill: "primary", content: "onPrimary" },
  brass: { fill: "brass", content: "onBrass" },
  plain: { content: "heading" },
};

type IconButtonProps = {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  /** Diameter in points. */
  size?: number;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = "outlined",
  size = sizes.touchTarget,
  isDisabled,
}: IconButtonProps) {
  const { colors } = useTheme();
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: fill && colors[fill] },
        variant === "outlined" && { borderWidth: 1, borderColor: colors.border },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.48)} color={content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: radii.full },
});
