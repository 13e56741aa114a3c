import { ScrollView, StyleSheet, View } from "react-native";

import { Column, Row, Text } from "@/components/ui";
import { ProfilePicker } from "@/features/billing";
import { spacing, useWindowLayout } from "@/theme";

import { CalibrationOffer } from "../components/CalibrationOffer";
import { InputChip } from "../components/InputChip";
import { LoopStrip } from "../components/LoopStrip";
import { PhoneTransport } from "../components/PhoneTransport";
import { PlayerHeader } from "../components/PlayerHeader";
import { PlayerNotices } from "../components/PlayerNotices";
import { PlayerPads } from "../components/PlayerPads";
import { QuickToggles } from "../components/QuickToggles";
import { PausedReadout } from "../components/Readouts";
import { RepetitionStatus } from "../components/RepetitionStatus";
import { ScorePanel } from "../components/ScorePanel";
import { ScoreToolbar } from "../components/ScoreToolbar";
import { TempoCard } from "../components/TempoCard";
import type { Player } from "../hooks/usePlayer";

/** More pads than this do not fit one row, and appear only once the run starts. */
const MAX_WARM_UP_PAD_COUNT = 5;

/** In a shorter portrait window, the warm-up pads would push the tempo slider out of view. */
const MIN_WARM_UP_PORTRAIT_HEIGHT = 640;

/** A phone before a run and while it is paused. */
export function PhoneSetupLayout({ player }: { player: Player }) {
  const { isLandscape, height } = useWindowLayout();
  const isPaused = player.status === "paused";
  const hasWarmUpPads =
    !isPaused &&
    player.hasPads &&
    player.padVoices.length <= MAX_WARM_UP_PAD_COUNT &&
    (isLandscape || height >= MIN_WARM_UP_PORTRAIT_HEIGHT);
  const toolbar = (
    <ScoreToolbar
      sheets={["drumKey"]}
      player={player}
      leading={isPaused ? <PausedReadout run={player.run} /> : undefined}
    />
  );
  const controls = (
    <>
      {isPaused && player.options.isSpeedBuilderOn && <RepetitionStatus player={player} />}
      {isPaused && (
        <Text variant="caption" color="muted">
          A new loop, tempo or profile restarts the run.
        </Text>
      )}
      <LoopStrip player={player} />
      <TempoCard player={player} />
      <ProfilePicker
        label="Practice profile"
        value={player.options.profile}
        onChange={(profile) => player.changeOptions({ profile })}
      />
      <QuickToggles player={player} />
    </>
  );
  const footer = (
    <>
      {hasWarmUpPads && (
        <View style={styles.pads}>
          <PlayerPads player={player} />
        </View>
      )}
      <PhoneTransport player={player} />
    </>
  );

  return (
    <Column flex={1} gap="sm">
      <PlayerHeader player={player} hasPosition={isPaused}>
        {isLandscape && <CalibrationOffer player={player} isInHeader />}
        <InputChip />
      </PlayerHeader>
      {isLandscape ? (
        <Row flex={1} align="stretch" gap="lg">
          <Column flex={1} gap="sm">
            <ScorePanel player={player} header={toolbar} />
            {footer}
          </Column>
          <ScrollView style={styles.scroller} contentContainerStyle={styles.content}>
            <PlayerNotices player={player} />
            {controls}
          </ScrollView>
        </Row>
      ) : (
        <>
          <ScrollView style={styles.scroller} contentContainerStyle={styles.content}>
            <PlayerNotices player={player} />
            <ScorePanel player={player} header={toolbar} style={styles.score} />
            {controls}
            <CalibrationOffer player={player} />
          </ScrollView>
          {footer}
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  scroller: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.sm + spacing.xxs },
  score: { minHeight: 200 },
  pads: { height: 56 },
});
