import { Column, Icon, Text } from "@/components/ui";
import { createStylesHook, radii, spacing } from "@/theme";

export function EmptyChart({ message }: { message: string }) {
  const styles = useStyles();
  return (
    <Column gap="sm" align="center" justify="center" style={styles.area}>
      <Icon name="analytics-outline" size={28} color="muted" />
      <Text variant="bodySmall" color="muted" align="center">
        {message}
      </Text>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  area: {
    minHeight: 147,
    padding: spacing.lg,
    borderRadius: radii.md,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.border,
  },
}));
