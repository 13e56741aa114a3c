import NativeSlider from "@react-native-community/slider";
import { StyleSheet } from "react-native";

import { type ColorName, sizes, useTheme } from "@/theme";

type SliderProps = {
  /** The accessible name. */
  label: string;
  value: number;
  /** `value` as a screen reader says it, with its unit. */
  valueText: string;
  /** An integer, as `max` and `step` are: native accessibility values cannot hold fractions. */
  min: number;
  max: number;
  step: number;
  color?: ColorName;
  /** Called for each step of a drag. */
  onChange?: (value: number) => void;
  /** Called when the drag ends. */
  onCommit?: (value: number) => void;
};

export function Slider({
  label,
  value,
  valueText,
  min,
  max,
  step,
  color = "primary",
  onChange,
  onCommit,
}: SliderProps) {
  const { colors, scheme } = useTheme();
  return (
    <NativeSlider
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      tapToSeek
      thumbSize={24}
      minimumTrackTintColor={colors[color]}
      maximumTrackTintColor={colors.starEmpty}
      thumbTintColor={scheme === "dark" ? colors.thumb : colors[color]}
      onValueChange={onChange}
      onSlidingComplete={onCommit}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: sizes.touchTarget } });
