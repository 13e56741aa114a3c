import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { motion, useTheme } from "@/theme";

type TouchableProps = Omit<PressableProps, "style"> & {
  style?: StyleProp<ViewStyle>;
  /** `highlight` suits full-width rows, whose edges would visibly move if they scaled. */
  feedback?: "scale" | "highlight";
};

/** The base of every tappable part: a button role, press feedback and a disabled look. */
export function Touchable({ style, feedback = "scale", disabled, ...props }: TouchableProps) {
  const { colors } = useTheme();
  const pressedStyle = feedback === "scale" ? styles.scaled : { backgroundColor: colors.inset };
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && pressedStyle, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scaled: { opacity: 0.85, transform: [{ scale: motion.pressScale }] },
  disabled: { opacity: 0.45 },
});
