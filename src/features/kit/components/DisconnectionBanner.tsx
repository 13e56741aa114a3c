import { useEffect, useEffectEvent, useState } from "react";
import { Linking } from "react-native";

import { Button, Column, Icon, Row, Text, useVoiceOverAnnouncement } from "@/components/ui";
import type { KitLink } from "@/services/midi/kitConnection";
import { useServices } from "@/services/ServicesContext";
import { useAppDispatch } from "@/store/hooks";
import { choosePads } from "@/store/kitSlice";
import { createStylesHook, radii, spacing, useWindowLayout } from "@/theme";

import { useKitState } from "../hooks/useKitState";
import { FAILURE_TEXT } from "../kitText";

type DisconnectionBannerProps = {
  /** The bar at which the run resumes. */
  barNumber: number;
  /** Called once the user has an input again: the reconnected kit or the pads. */
  onResume: () => void;
};

/** Shown on the Player's dark background while a run is paused by a lost kit. */
export function DisconnectionBanner({ barNumber, onResume }: DisconnectionBannerProps) {
  const styles = useStyles();
  const { kit } = useServices();
  const dispatch = useAppDispatch();
  const { link } = useKitState();
  const [hasRequestedReconnection, setHasRequestedReconnection] = useState(false);
  const isConnected = link.status === "connected";
  const { title, message } = describeLink(link, barNumber);
  useVoiceOverAnnouncement(`${title}. ${message}`);
  // Yoga gives a row of growing children a whole line, even where it would fit beside the message.
  const actionStyle = !useWindowLayout().hasTwoColumns && styles.action;

  // A kit that returns unasked does not resume the run: its player may still be holding the cable.
  const resumeIfRequested = useEffectEvent(() => hasRequestedReconnection && onResume());
  useEffect(() => {
    if (isConnected) resumeIfRequested();
  }, [isConnected]);

  function reconnect() {
    setHasRequestedReconnection(true);
    kit.reconnect();
  }

  function switchToPads() {
    void dispatch(choosePads());
    onResume();
  }

  return (
    <Row role="alert" aria-live="assertive" gap="lg" isWrapping style={styles.banner}>
      <Row gap="md" style={styles.message}>
        <Icon
          name={isConnected ? "checkmark-circle" : "warning"}
          size={28}
          color={isConnected ? "perfect" : "brass"}
        />
        <Column flex={1} align="flex-start">
          <Text variant="titleSmall" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="bodySmall" color="muted">
            {message}
          </Text>
          {link.status === "failed" && link.failure === "permissionDenied" && (
            <Button
              label="Open settings"
              variant="text"
              onPress={() => void Linking.openSettings()}
            />
          )}
        </Column>
      </Row>
      <Row gap="md" style={styles.actions}>
        {isConnected ? (
          <Button
            label="Carry on"
            variant="brass"
            icon="play"
            onPress={onResume}
            style={actionStyle}
          />
        ) : (
          <>
            <Button label="Use pads" variant="onHero" onPress={switchToPads} style={actionStyle} />
            <Button
              label="Reconnect"
              variant="brass"
              isLoading={link.status === "searching" || link.status === "connecting"}
              onPress={reconnect}
              style={actionStyle}
            />
          </>
        )}
      </Row>
    </Row>
  );
}

function describeLink(link: KitLink, barNumber: number): { title: string; message: string } {
  const message = `Paused in bar ${barNumber}. Your score so far is kept.`;
  switch (link.status) {
    case "idle":
      return { title: "Kit disconnected", message };
    case "lost":
      return { title: `${link.source.name} disconnected`, message };
    case "searching":
      return { title: `Looking for ${link.source.name}…`, message: FAILURE_TEXT.notFound.message };
    case "connecting":
      return { title: `Connecting to ${link.source.name}…`, message };
    case "connected":
      return { title: `${link.source.name} is back`, message };
    case "failed":
      return FAILURE_TEXT[link.failure];
  }
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    width: "100%",
    maxWidth: 720,
    alignSelf: "center",
    padding: spacing.lg + spacing.xs,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.starEmpty,
    backgroundColor: colors.primaryTint,
    boxShadow: [{ offsetX: 0, offsetY: 10, blurRadius: 24, color: colors.scrim }],
  },
  // The message takes the spare width of a shared line; on a line of their own the actions fill it.
  message: { flexGrow: 100, flexShrink: 1, flexBasis: 280 },
  actions: { flexGrow: 1, flexShrink: 1, flexWrap: "wrap" },
  action: { flexGrow: 1 },
}));
