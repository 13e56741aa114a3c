import { Button, Card, type IconName, Text } from "@/components/ui";
import type { TipAction } from "@/domain/coaching/tipAction";
import { applyOpacity, createStylesHook, spacing } from "@/theme";

import type { TipText } from "../tipText";

const ACTION_ICONS: Partial<Record<TipAction["type"], IconName>> = {
  calibrate: "ear",
  connectKit: "link",
  nextLesson: "arrow-forward-circle",
};

type TipCardProps = { text: TipText; action: TipAction; hasFault: boolean; onAction: () => void };

export function TipCard({ text, action, hasFault, onAction }: TipCardProps) {
  const styles = useStyles();
  return (
    <Card style={[styles.card, hasFault ? styles.fault : styles.noFault]}>
      <Text variant="overline" color={hasFault ? "brassText" : "perfect"}>
        {hasFault ? "Fix next" : "Nothing to fix"}
      </Text>
      <Text variant="titleSmall" role="heading">
        {text.title}
      </Text>
      <Text>{text.advice}</Text>
      <Button
        variant="text"
        icon={ACTION_ICONS[action.type] ?? "play-circle"}
        label={text.actionLabel}
        onPress={onAction}
        style={styles.action}
      />
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    width: "100%",
    justifyContent: "center",
    gap: spacing.xxs,
    paddingTop: spacing.md + spacing.xxs,
    paddingBottom: spacing.xxs,
  },
  fault: { backgroundColor: colors.brassTint, borderColor: colors.brassBorder },
  noFault: { backgroundColor: colors.perfectTint, borderColor: applyOpacity(colors.perfect, 0.25) },
  action: { alignSelf: "flex-start", marginTop: -spacing.xs },
}));
