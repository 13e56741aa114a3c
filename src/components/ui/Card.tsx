import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { type StyleProp, View, type ViewProps, type ViewStyle } from "react-native";

import { createStylesHook, radii, spacing, useTheme } from "@/theme";

import { Row } from "./Layout";
import { Text } from "./Text";

type CardProps = ViewProps & {
  title?: string;
  /** Shown at the right of `title`. */
  titleAccessory?: ReactNode;
  /** Removes padding and gaps, for rows that reach the card's edges. */
  isFlush?: boolean;
};

export function Card({ title, titleAccessory, isFlush, style, children, ...props }: CardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, !isFlush && styles.padded, style]} {...props}>
      {title !== undefined && (
        <Row justify="space-between" gap="sm">
          <Text variant="rowTitle" role="heading" style={styles.title}>
            {title}
          </Text>
          {titleAccessory}
        </Row>
      )}
      {children}
    </View>
  );
}

/** The navy gradient card. Its content uses the `onHero`, `onHeroMuted` and `brass` colors. */
export function HeroCard({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={[styles.hero, style]}
    >
      <View style={styles.heroDisc} />
      {children}
    </LinearGradient>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radii.lg,
    borderWidth: 1,
    overflow: "hidden",
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  title: { flexShrink: 1 },
  hero: { borderRadius: radii.xl, padding: spacing.lg + spacing.xs, overflow: "hidden" },
  heroDisc: {
    position: "absolute",
    top: -90,
    right: -90,
    width: 180,
    height: 180,
    borderRadius: radii.full,
    backgroundColor: colors.heroOverlay,
  },
}));
