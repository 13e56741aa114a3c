import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { createStylesHook, motion, radii, sizes, spacing } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { IconBadge, type Tone } from "./IconBadge";
import { Column } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ItemProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Removes the side padding, for a row inside a padded card or a sheet. */
  isFlush?: boolean;
};

function ItemLabel({ title, subtitle, icon, tone }: ItemProps) {
  return (
    <>
      {icon && <IconBadge icon={icon} tone={tone} />}
      <Column flex={1}>
        <Text variant="rowTitle" color={tone === "danger" ? "missed" : "heading"}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="bodySmall" color="muted">
            {subtitle}
          </Text>
        )}
      </Column>
    </>
  );
}

type ListItemProps = ItemProps & {
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
};

export function ListItem({ trailing, onPress, ...props }: ListItemProps) {
  const styles = useStyles();
  const style = [styles.item, !props.isFlush && styles.padded];
  if (!onPress) {
    return (
      <View style={style}>
        <ItemLabel {...props} />
        {trailing}
      </View>
    );
  }
  return (
    <Touchable feedback="highlight" onPress={() => onPress()} style={style}>
      <ItemLabel {...props} />
      {trailing ?? <Icon name="chevron-forward" color="muted" />}
    </Touchable>
  );
}

const SWITCH_TRAVEL = 20;

/** A row that is one switch, so that the whole row is its touch target. */
export function SwitchItem({
  isOn,
  onChange,
  ...props
}: ItemProps & { isOn: boolean; onChange: (isOn: boolean) => void }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? SWITCH_TRAVEL : 0, { duration: motion.fastMs }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={props.title}
      accessibilityHint={props.subtitle}
      feedback="highlight"
      onPress={() => onChange(!isOn)}
      style={[styles.item, !props.isFlush && styles.padded]}
    >
      <ItemLabel {...props} />
      <View style={[styles.switchTrack, isOn && styles.switchTrackOn]}>
        <Animated.View style={[styles.switchThumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  item: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.listItem,
    paddingVertical: spacing.sm,
  },
  padded: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  switchTrack: {
    width: 30 + SWITCH_TRAVEL,
    padding: 3,
    borderRadius: radii.full,
    backgroundColor: colors.borderStrong,
  },
  switchTrackOn: { backgroundColor: colors.primary },
  switchThumb: { width: 24, height: 24, borderRadius: radii.full, backgroundColor: colors.thumb },
}));
