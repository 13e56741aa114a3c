import type { ReactNode } from "react";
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

/** From this width, a loop's status fits the header, and the staff gains the height of its row. */
const MIN_HEADER_STATUS_WIDTH = 840;

/** A phone during a run: the music and the pads, and no control except Pause. */
export function PhoneRunLayout({ player }: { player: Player }) {
  const { isLandscape, width } = useWindowLayout();
  const isDisconnected = player.pauseReason === "disconnection";
  const isStatusInHeader = width >= MIN_HEADER_STATUS_WIDTH;
  const loopStatus = player.isLooping && (
    <View style={styles.repetitions}>
      <RepetitionStatus player={player} />
    </View>
  );
  return (
    <Column flex={1} gap="sm">
      <PlayerHeader player={player} hasPosition>
        {isStatusInHeader && loopStatus}
        {isLandscape && (
          <View style={styles.readouts}>
            <CompactReadouts run={player.run} />
          </View>
        )}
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
      {isLandscape ? (
        <LandscapeBody player={player} loopStatus={!isStatusInHeader && loopStatus} />
      ) : (
        <PortraitBody player={player} />
      )}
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
        <View style={styles.portraitPads}>
          <PlayerPads player={player} />
        </View>
      ) : (
        <TimingMeter run={run} profile={options.profile} />
      )}
    </>
  );
}

function LandscapeBody({ player, loopStatus }: { player: Player; loopStatus: ReactNode }) {
  const { run, options } = player;
  return (
    <>
      <ScorePanel player={player} />
      <Row gap="xl">
        <Column flex={1}>
          <BarProgress player={player} />
        </Column>
        {!player.hasPads && (
          <Column flex={1}>
            <CompactTimingMeter run={run} profile={options.profile} />
          </Column>
        )}
        {loopStatus}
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
  // Not `flex: 1`: Yoga, unlike CSS, would add a flex share to the minHeight of the score.
  portraitPads: { height: "44%", flexShrink: 1 },
  repetitions: { width: 272 },
  readouts: { minWidth: 176, alignItems: "flex-end" },
  landscapePads: { height: "26%" },
});
