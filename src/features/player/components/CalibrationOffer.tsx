import { StyleSheet } from "react-native";

import { Icon, Text, Touchable } from "@/components/ui";
import { useStackNavigation } from "@/routes";
import { sizes, spacing, useWindowLayout } from "@/theme";

import type { Player } from "../hooks/usePlayer";

const MIN_HEADER_SENTENCE_WIDTH = 800;

export function CalibrationOffer({ player, isInHeader }: { player: Player; isInHeader?: boolean }) {
  const navigation = useStackNavigation();
  const isBrief = useWindowLayout().width < MIN_HEADER_SENTENCE_WIDTH && isInHeader;
  if (player.isCalibrated) return null;
  return (
    <Touchable onPress={() => navigation.navigate("Calibration")} style={styles.offer}>
      <Icon name="ear-outline" color="primary" />
      <Text variant="label" color="primary" style={styles.label}>
        {isBrief
          ? "Calibrate"
          : `Calibrate ${player.hasKit ? "your kit" : "the pads"} for fair grades`}
      </Text>
      <Icon name="chevron-forward" size={16} color="primary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  offer: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    flexShrink: 1,
  },
  label: { flexShrink: 1 },
});
