import { Icon, Row, Text } from "@/components/ui";
import { createStylesHook, radii, spacing } from "@/theme";

export function ProBadge() {
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.badge}>
      <Icon name="lock-closed" size={11} color="brassText" />
      <Text variant="overline" color="brassText">
        Pro
      </Text>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.brassBorder,
    backgroundColor: colors.brassTint,
  },
}));
