import { StyleSheet } from "react-native";

import { radii, spacing, useTheme } from "@/theme";

import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { type Tone, TONE_COLORS } from "./IconBadge";
import { Column, Row } from "./Layout";
import { Text } from "./Text";
import { useVoiceOverAnnouncement } from "./useVoiceOverAnnouncement";

const TONE_ICONS: Record<Tone, IconName> = {
  info: "information-circle",
  success: "checkmark-circle",
  warning: "warning",
  danger: "alert-circle",
};

type NoticeProps = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
};

/** An inline message, which screen readers announce. */
export function Notice({ message, title, tone = "info", icon, action }: NoticeProps) {
  const { colors } = useTheme();
  const { fill, content } = TONE_COLORS[tone];
  useVoiceOverAnnouncement(title === undefined ? message : `${title}. ${message}`);
  return (
    <Row
      role={tone === "danger" ? "alert" : "status"}
      aria-live="polite"
      align="flex-start"
      gap="sm"
      style={[styles.notice, { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} color={content} />
      <Column flex={1}>
        {title !== undefined && <Text weight="semibold">{title}</Text>}
        <Text variant="bodySmall">{message}</Text>
        {action && <Button variant="text" {...action} style={styles.action} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.md },
  action: { alignSelf: "flex-start", marginTop: -spacing.xs, marginBottom: -spacing.sm },
});
