import { useEffect } from "react";
import { Linking } from "react-native";

import { ListItem, ListSection, Notice } from "@/components/ui";
import { formatCount } from "@/domain/text/formatCount";
import { useStackNavigation } from "@/routes";
import type { KitConnectionState } from "@/services/midi/kitConnection";
import type { KitSource } from "@/services/midi/sourceDiscovery";
import { useServices } from "@/services/ServicesContext";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { choosePads, disconnectKit, selectKitProfiles } from "@/store/kitSlice";

import { useKitState } from "../hooks/useKitState";
import { FAILURE_TEXT } from "../kitText";
import { ConnectionHelp } from "./ConnectionHelp";
import { ConnectionPrompt } from "./ConnectionPrompt";
import { LinkNotice } from "./LinkNotice";
import { SaveFailureNotice } from "./SaveFailureNotice";
import { SetupColumns, SetupFrame } from "./SetupFrame";
import { SourceList } from "./SourceList";

const SETTINGS_ACTION = { label: "Open settings", onPress: () => void Linking.openSettings() };

/** A connected Bluetooth kit stops advertising, so a later scan does not list it. */
function listShownSources({ sources, link }: KitConnectionState): KitSource[] {
  if (link.status !== "connected" && link.status !== "connecting") return sources;
  return sources.some(({ id }) => id === link.source.id) ? sources : [link.source, ...sources];
}

export function PickKitStep({ onConnected }: { onConnected: (source: KitSource) => void }) {
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const { kit } = useServices();
  const state = useKitState();
  const { link, isScanning, scanFailure } = state;
  const sources = listShownSources(state);
  const savedKitCount = useAppSelector(selectKitProfiles).length;

  useEffect(() => kit.stopScan, [kit]);

  function isConnectedTo(source: KitSource): boolean {
    const current = kit.getState().link;
    return current.status === "connected" && current.source.id === source.id;
  }

  async function pickSource(source: KitSource) {
    if (!isConnectedTo(source)) await kit.connect(source);
    if (isConnectedTo(source)) onConnected(source);
  }

  function switchToPads() {
    // A kit that is merely absent stays the last kit, and reconnects when it is plugged in.
    if (link.status === "connected" || link.status === "connecting") void dispatch(disconnectKit());
    void dispatch(choosePads());
    navigation.goBack();
  }

  const statusPanel = (
    <>
      <SaveFailureNotice />
      <LinkNotice />
      {scanFailure && (
        <Notice
          tone="warning"
          {...FAILURE_TEXT[scanFailure]}
          action={scanFailure === "permissionDenied" ? SETTINGS_ACTION : undefined}
        />
      )}
      <ConnectionPrompt
        link={link}
        hasSources={sources.length > 0}
        isScanning={isScanning}
        onUsePads={switchToPads}
      />
    </>
  );
  const optionPanel = (
    <>
      {sources.length > 0 && <SourceList sources={sources} link={link} onPick={pickSource} />}
      {(sources.length > 0 || savedKitCount > 0) && (
        <ListSection>
          {sources.length > 0 && (
            <ListItem
              icon="grid-outline"
              title="Use on-screen pads"
              subtitle="Play every lesson without a kit"
              onPress={switchToPads}
            />
          )}
          {savedKitCount > 0 && (
            <ListItem
              icon="bookmarks-outline"
              title="Saved kits"
              subtitle={formatCount(savedKitCount, "kit")}
              onPress={() => navigation.navigate("SavedKits")}
            />
          )}
        </ListSection>
      )}
      {link.status !== "connected" && <ConnectionHelp />}
    </>
  );

  const scanAction = {
    label: isScanning ? "Scanning…" : "Scan",
    isLoading: isScanning,
    onPress: kit.startScan,
  };
  return (
    <SetupFrame
      stepIndex={0}
      actions={
        link.status === "connected"
          ? [
              { ...scanAction, variant: "secondary" },
              { label: "Check drums", onPress: () => onConnected(link.source) },
            ]
          : [{ ...scanAction, icon: "bluetooth" }]
      }
    >
      <SetupColumns first={statusPanel} second={optionPanel} />
    </SetupFrame>
  );
}
