import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Column, Row, useMeasuredSize } from "@/components/ui";
import { ProfilePicker } from "@/features/billing";
import { sizes, useWindowLayout } from "@/theme";

import { BarProgress } from "../components/BarProgress";
import { LoopStrip } from "../components/LoopStrip";
import { QuickToggles } from "../components/QuickToggles";
import { TabletTransport } from "../components/TabletTransport";
import { TempoCard } from "../components/TempoCard";
import { CompactTimingMeter } from "../components/TimingMeter";
import type { Player } from "../hooks/usePlayer";

export function TabletControls({ player }: { player: Player }) {
  const { isLandscape } = useWindowLayout();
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
      <Column gap="lg">
        <BarsRow player={player} trailing={profiles} />
        <Row align="flex-start" gap="xxl">
          <Column flex={1}>
            <View style={styles.tempo}>
              <TempoCard player={player} />
            </View>
          </Column>
          {transport}
          {toggles}
        </Row>
      </Column>
    );
  }
  return (
    <Column gap="lg">
      <BarsRow player={player} />
      <Row gap="xl">
        <Column flex={1}>
          <TempoCard player={player} />
        </Column>
        {profiles}
      </Row>
      <Row align="flex-start" gap="xl">
        {toggles}
        {transport}
      </Row>
    </Column>
  );
}

/** The loop strip, which a run replaces with its progress and timing meter at the same height. */
function BarsRow({ player, trailing }: { player: Player; trailing?: ReactNode }) {
  const { height, onLayout } = useMeasuredSize();
  if (player.isRunning) {
    return (
      <Column justify="space-between" gap="md" style={{ minHeight: height }}>
        <BarProgress player={player} />
        <Row gap="xl" style={styles.meter}>
          <Column flex={1}>
            <CompactTimingMeter run={player.run} profile={player.options.profile} />
          </Column>
          {trailing}
        </Row>
      </Column>
    );
  }
  return (
    <Row align="flex-end" gap="xl" onLayout={onLayout}>
      <Column flex={1}>
        <LoopStrip player={player} />
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  profiles: { width: 300 },
  tempo: { maxWidth: 360 },
  meter: { minHeight: sizes.touchTarget },
});
