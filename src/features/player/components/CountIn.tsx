import { View } from "react-native";

import { Text } from "@/components/ui";
import type { Run } from "@/domain/run/types";
import { createStylesHook, radii, spacing } from "@/theme";

import { useSnapshot } from "../hooks/useSnapshot";

const DIAMETER = 88;

/** The count-in beat, in the corner of the score farthest from the first note to be read. */
export function CountIn({ run }: { run: Run }) {
  const styles = useStyles();
  const beat = useSnapshot(run.position, "countInBeat");
  if (beat === null) return null;
  return (
    <View accessible role="timer" aria-label={`Count-in beat ${beat}`} style={styles.disc}>
      <Text variant="score" color="onBrass" maxFontSizeMultiplier={1}>
        {beat}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  disc: {
    position: "absolute",
    right: spacing.sm,
    bottom: spacing.sm,
    width: DIAMETER,
    height: DIAMETER,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: colors.brass,
    pointerEvents: "none",
  },
}));
