import { ActivityIndicator } from "react-native";

import { ListItem, ListSection } from "@/components/ui";
import { getKitId } from "@/domain/midi/mapping";
import { detectPreset } from "@/domain/midi/presets";
import type { KitLink } from "@/services/midi/kitConnection";
import type { KitSource } from "@/services/midi/sourceDiscovery";
import { useAppSelector } from "@/store/hooks";
import { selectKitProfile } from "@/store/kitSlice";
import { useTheme } from "@/theme";

import { describeKit, TRANSPORTS } from "../kitText";

type SourceListProps = {
  sources: KitSource[];
  link: KitLink;
  onPick: (source: KitSource) => void;
};

export function SourceList({ sources, link, onPick }: SourceListProps) {
  return (
    <ListSection title="Kits found">
      {sources.map((source) => (
        <SourceItem
          key={source.id}
          source={source}
          status={link.status !== "idle" && link.source.id === source.id ? link.status : "idle"}
          onPress={() => onPick(source)}
        />
      ))}
    </ListSection>
  );
}

type SourceItemProps = { source: KitSource; status: KitLink["status"]; onPress: () => void };

function SourceItem({ source, status, onPress }: SourceItemProps) {
  const { colors } = useTheme();
  const profile = useAppSelector((state) => selectKitProfile(state, getKitId(source)));
  const identity = { title: source.name, icon: TRANSPORTS[source.transport].icon };
  if (status === "connecting") {
    return (
      <ListItem
        {...identity}
        subtitle="Connecting…"
        trailing={<ActivityIndicator color={colors.primary} aria-hidden />}
      />
    );
  }
  return (
    <ListItem
      {...identity}
      tone={status === "connected" ? "success" : "info"}
      subtitle={
        status === "connected"
          ? `Connected over ${TRANSPORTS[source.transport].label}`
          : describeKit(source.transport, profile?.presetId ?? detectPreset(source.name))
      }
      onPress={onPress}
    />
  );
}
