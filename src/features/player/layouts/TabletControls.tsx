import { StyleSheet, View } from "react-native";

import { Column, Row } from "@/components/ui";
import { ProfilePicker } from "@/features/billing";
import { useWindowLayout } from "@/theme";

import { LoopStrip } from "../components/LoopStrip";
import { QuickToggles } from "../components/QuickToggles";
import { TabletTransport } from "../components/TabletTransport";
import { TempoCard } from "../components/TempoCard";
import type { Player } from "../hooks/usePlayer";

export function TabletControls({ player }: { player: Player }) {
  const { isLandscape } = useWindowLayout();
  const loop = (
    <Column flex={1}>
      <LoopStrip player={player} />
    </Column>
  );
  const tempo = (
    <Column flex={1}>
      <TempoCard player={player} />
    </Column>
  );
  const toggles = (
    <Column flex={1}>
      <QuickToggles player={player} />
    </Column>
  );
  const transport = <TabletTransport player={player} />;
  const profiles = (
    <View style={styles.profiles}>
      <ProfilePicker
        label="Practice profile"
        value={player.options.profile}
        onChange={(profile) => player.changeOptions({ profile })}
      />
    </View>
  );

  if (isLandscape) {
    return (
      <>
        <Row align="flex-end" gap="xl">
          {loop}
          {profiles}
        </Row>
        <Row align="flex-start" gap="xl">
          {tempo}
          {transport}
          {toggles}
        </Row>
      </>
    );
  }
  return (
    <>
      <Row>{loop}</Row>
      <Row gap="xl">
        {tempo}
        {profiles}
      </Row>
      <Row align="flex-start" gap="xl">
        {toggles}
        {transport}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ profiles: { width: 300 } });
