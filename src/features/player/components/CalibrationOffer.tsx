import { Icon, Text, Touchable } from "@/components/ui";
import { useStackNavigation } from "@/routes";
import { createStylesHook, radii, sizes, spacing } from "@/theme";

import type { Player } from "../hooks/usePlayer";

export function CalibrationOffer({ player }: { player: Player }) {
  const styles = useStyles();
  const navigation = useStackNavigation();
  if (player.isCalibrated) return null;
  return (
    <Touchable onPress={() => navigation.navigate("Calibration")} style={styles.offer}>
      <Icon name="speedometer-outline" color="brassText" />
      <Text variant="label" style={styles.label}>
        Calibrate {player.hasKit ? "your kit" : "the pads"} for fairer grades
      </Text>
      <Icon name="chevron-forward" size={16} color="brassText" />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  offer: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.brassTint,
  },
  label: { flexGrow: 1, flexShrink: 1 },
}));
