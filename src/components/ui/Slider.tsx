import NativeSlider from "@react-native-community/slider";
import { type AccessibilityActionEvent, StyleSheet, View } from "react-native";

import { clamp } from "@/domain/math/clamp";
import { type ColorName, sizes, useTheme } from "@/theme";

const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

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

/** The outer view is the accessible element, because VoiceOver cannot adjust the library's. */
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

  function adjustValue({ nativeEvent }: AccessibilityActionEvent) {
    const change = nativeEvent.actionName === "increment" ? step : -step;
    const nextValue = clamp(value + change, min, max);
    onChange?.(nextValue);
    onCommit?.(nextValue);
  }

  return (
    <View
      accessible
      // `role="slider"` does not set the adjustable trait on iOS.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={adjustValue}
    >
      <View aria-hidden>
        <NativeSlider
          // iOS clamps a new `value` to the previous range.
          key={`${min}:${max}`}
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
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: sizes.touchTarget } });
