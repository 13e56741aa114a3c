import { useWindowDimensions, View } from "react-native";

import { createStylesHook, radii, sizes, spacing } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** With less window width for each segment, at the normal text size, widths follow the labels. */
const MIN_EQUAL_SEGMENT_WIDTH = 120;

type Segment<Value> = {
  value: Value;
  label: string;
  icon?: IconName;
  accessibilityLabel?: string;
  isDisabled?: boolean;
};

type SegmentedControlProps<Value> = {
  /** The accessible name of the group. */
  label: string;
  options: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const hasEqualWidths = width / fontScale >= options.length * MIN_EQUAL_SEGMENT_WIDTH;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? "onPrimary" : "heading";
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel ?? option.label}
            disabled={option.isDisabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              hasEqualWidths && styles.equalWidth,
              isSelected && styles.selected,
            ]}
          >
            {option.icon && <Icon name={option.icon} size={14} color={color} />}
            <Text variant="label" color={color} align="center" style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: "row",
    padding: spacing.xxs,
    borderRadius: radii.md + spacing.xxs,
    backgroundColor: colors.inset,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
  },
  equalWidth: { flexBasis: 0, paddingHorizontal: spacing.xxs },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
