import { View } from "react-native";

import { Icon, type IconName, Row, Text, Touchable } from "@/components/ui";
import { formatCount } from "@/domain/text/formatCount";
import { createStylesHook, radii, sizes, spacing } from "@/theme";

import type { Player } from "../hooks/usePlayer";

const NEXT_COUNT_IN_BARS = { 0: 1, 1: 2, 2: 0 } as const;

export function QuickToggles({ player }: { player: Player }) {
  const { changeOptions, changeSettings } = player;
  const { isSpeedBuilderOn = false } = player.options;
  const { isMetronomeOn, isGuideOn, countInBars } = player.settings;
  return (
    <Row align="flex-start">
      <Toggle
        icon="trending-up"
        label="Speed Builder"
        isOn={isSpeedBuilderOn}
        onPress={() => changeOptions({ isSpeedBuilderOn: !isSpeedBuilderOn })}
      />
      <Toggle
        icon="pulse"
        label="Metronome"
        isOn={isMetronomeOn}
        onPress={() => changeSettings({ isMetronomeOn: !isMetronomeOn })}
      />
      <Toggle
        icon="musical-notes"
        label="Guide drums"
        isOn={isGuideOn}
        onPress={() => changeSettings({ isGuideOn: !isGuideOn })}
      />
      <Toggle
        icon="timer-outline"
        label={`Count-in: ${countInBars}`}
        buttonLabel={`Count-in: ${formatCount(countInBars, "bar")}`}
        isOn={countInBars > 0}
        onPress={() => changeSettings({ countInBars: NEXT_COUNT_IN_BARS[countInBars] })}
      />
    </Row>
  );
}

type ToggleProps = {
  icon: IconName;
  label: string;
  /** The accessible name of a control that cycles through values, and so is not a switch. */
  buttonLabel?: string;
  isOn: boolean;
  onPress: () => void;
};

function Toggle({ icon, label, buttonLabel, isOn, onPress }: ToggleProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={buttonLabel ? "button" : "switch"}
      aria-checked={buttonLabel ? undefined : isOn}
      aria-label={buttonLabel ?? label}
      onPress={onPress}
      style={styles.toggle}
    >
      <View style={[styles.disc, isOn && styles.discOn]}>
        <Icon name={icon} size={24} color={isOn ? "onPrimary" : "heading"} />
      </View>
      <Text variant="tabLabel" align="center" maxFontSizeMultiplier={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  toggle: { flex: 1, alignItems: "center", gap: spacing.xs },
  disc: {
    width: sizes.largeControl,
    height: sizes.largeControl,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.control,
  },
  discOn: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
