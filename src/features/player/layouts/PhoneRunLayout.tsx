import { StyleSheet, View } from "react-native";

import { Column, IconButton, Row } from "@/components/ui";
import { sizes, useWindowLayout } from "@/theme";

import { BarProgress } from "../components/BarProgress";
import { PlayerHeader } from "../components/PlayerHeader";
import { PlayerNotices } from "../components/PlayerNotices";
import { PlayerPads } from "../components/PlayerPads";
import { CardReadouts, CompactReadouts } from "../components/Readouts";
import { RepetitionStatus } from "../components/RepetitionStatus";
import { ScorePanel } from "../components/ScorePanel";
import { CompactTimingMeter, TimingMeter } from "../components/TimingMeter";
import type { Player } from "../hooks/usePlayer";

/** A phone during a run: the music and the pads, and no control except Pause. */
export function PhoneRunLayout({ player }: { player: Player }) {
  const { isLandscape } = useWindowLayout();
  const isDisconnected = player.pauseReason === "disconnection";
  return (
    <Column flex={1} gap="sm">
      <PlayerHeader player={player} hasPosition>
        {isLandscape && <CompactReadouts run={player.run} />}
        {isDisconnected ? (
          <IconButton
            icon="stop"
            label="Stop and see results"
            size={sizes.largeControl}
            onPress={player.run.stop}
          />
        ) : (
          <IconButton
            icon="pause"
            label="Pause"
            size={sizes.largeControl}
            onPress={player.pauseRun}
          />
        )}
      </PlayerHeader>
      {isDisconnected && <PlayerNotices player={player} />}
      {isLandscape ? <LandscapeBody player={player} /> : <PortraitBody player={player} />}
    </Column>
  );
}

function PortraitBody({ player }: { player: Player }) {
  const { run, options } = player;
  return (
    <>
      <BarProgress player={player} />
      {player.isLooping && <RepetitionStatus player={player} />}
      <ScorePanel
        player={player}
        header={<CardReadouts run={run} />}
        style={styles.portraitScore}
      />
      {player.hasPads ? (
        <PlayerPads player={player} />
      ) : (
        <TimingMeter run={run} profile={options.profile} />
      )}
    </>
  );
}

function LandscapeBody({ player }: { player: Player }) {
  const { run, options } = player;
  return (
    <>
      <ScorePanel player={player} />
      <Row gap="xl">
        <Column flex={1} gap="md">
          <BarProgress player={player} />
          {!player.hasPads && <CompactTimingMeter run={run} profile={options.profile} />}
        </Column>
        {player.isLooping && (
          <View style={styles.repetitions}>
            <RepetitionStatus player={player} />
          </View>
        )}
      </Row>
      {player.hasPads && (
        <View style={styles.landscapePads}>
          <PlayerPads player={player} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  portraitScore: { minHeight: 260 },
  repetitions: { width: 320 },
  landscapePads: { height: "26%" },
});
