import { View } from "react-native";

import { Column, HeroCard, Row } from "@/components/ui";
import { createStylesHook, radii, spacing, useWindowLayout } from "@/theme";

/** A rock beat on hi-hat, snare and kick: `x` is a note and `X` an accent. */
const ROWS = ["xxxxxxxx", "..X...X.", "x..xx..."];

/** Renders nothing on a phone in landscape, where the text and its button need the height. */
export function GridIllustration() {
  const styles = useStyles();
  const { isLandscapePhone } = useWindowLayout();
  if (isLandscapePhone) return null;
  return (
    <HeroCard>
      <Column aria-hidden gap="xs">
        {ROWS.map((steps) => (
          <Row key={steps} gap="xs">
            {[...steps].map((step, index) => (
              <View
                key={index}
                style={[styles.cell, step === "x" && styles.note, step === "X" && styles.accent]}
              />
            ))}
          </Row>
        ))}
      </Column>
    </HeroCard>
  );
}

const useStyles = createStylesHook((colors) => ({
  cell: {
    flex: 1,
    aspectRatio: 1,
    borderRadius: radii.sm + spacing.xxs,
    backgroundColor: colors.heroOverlay,
  },
  note: { backgroundColor: colors.onHeroMuted },
  accent: { backgroundColor: colors.brass },
}));
