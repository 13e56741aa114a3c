import { StyleSheet, View } from "react-native";

import { Button, Column, Row } from "@/components/ui";
import { KitChip } from "@/features/kit";
import { useWindowLayout } from "@/theme";

import { BarProgress } from "../components/BarProgress";
import { CalibrationOffer } from "../components/CalibrationOffer";
import { LoopStrip } from "../components/LoopStrip";
import { PlayerHeader } from "../components/PlayerHeader";
import { PlayerNotices } from "../components/PlayerNotices";
import { PlayerPads } from "../components/PlayerPads";
import { ProfilePicker } from "../components/ProfilePicker";
import { QuickToggles } from "../components/QuickToggles";
import { CompactReadouts, TabletReadouts } from "../components/Readouts";
import { RepetitionStatus } from "../components/RepetitionStatus";
import { ScorePanel } from "../components/ScorePanel";
import { ScoreToolbar } from "../components/ScoreToolbar";
import { TabletTransport } from "../components/TabletTransport";
import { TempoCard } from "../components/TempoCard";
import { CompactTimingMeter } from "../components/TimingMeter";
import type { Player } from "../hooks/usePlayer";

const MIN_FULL_READOUTS_WIDTH = 800;

/** One layout for every status, so that the line being read stays still when a run starts. */
export function TabletLayout({ player }: { player: Player }) {
  const { isLandscape } = useWindowLayout();
  const { lesson, run, options } = player;
  const toolbar = (
    <ScoreToolbar
      player={player}
      leading={player.isLooping ? <RepetitionStatus player={player} /> : undefined}
    >
      {lesson.courseId !== undefined && (
        <Button
          variant="text"
          icon="bulb-outline"
          label="About"
          accessibilityLabel="About this lesson"
          onPress={() => player.openSheet("introduction")}
        />
      )}
      <Button
        variant="text"
        icon="options-outline"
        label="Options"
        accessibilityLabel="Practice options"
        onPress={() => player.openSheet("options")}
      />
    </ScoreToolbar>
  );

  return (
    <Column flex={1} gap="md">
      <PlayerHeader player={player}>
        {player.isRunning || (player.status !== "ready" && player.isCalibrated) ? (
          <HeaderReadouts player={player} />
        ) : (
          <CalibrationOffer player={player} />
        )}
        <KitChip />
      </PlayerHeader>
      {!player.isRunning && <PlayerNotices player={player} />}
      <ScorePanel player={player} header={toolbar} />
      <BarProgress player={player} />
      {!player.hasPads && <CompactTimingMeter run={run} profile={options.profile} />}
      {isLandscape ? <LandscapeControls player={player} /> : <PortraitControls player={player} />}
      {player.hasPads && (
        <View style={isLandscape ? styles.landscapePads : styles.portraitPads}>
          <PlayerPads player={player} />
        </View>
      )}
    </Column>
  );
}

function HeaderReadouts({ player: { lesson, run } }: { player: Player }) {
  const { width } = useWindowLayout();
  if (width < MIN_FULL_READOUTS_WIDTH) return <CompactReadouts run={run} />;
  return <TabletReadouts run={run} writtenBpm={lesson.bpm} />;
}

function LandscapeControls({ player }: { player: Player }) {
  return (
    <>
      <Row align="flex-end" gap="xl">
        <Column flex={1}>
          <LoopStrip player={player} />
        </Column>
        <View style={styles.profiles}>
          <ProfilePicker player={player} />
        </View>
      </Row>
      <Row align="flex-start" gap="xl">
        <Column flex={1}>
          <TempoCard player={player} />
        </Column>
        <TabletTransport player={player} />
        <Column flex={1}>
          <QuickToggles player={player} />
        </Column>
      </Row>
    </>
  );
}

function PortraitControls({ player }: { player: Player }) {
  return (
    <>
      <LoopStrip player={player} />
      <Row gap="xl">
        <Column flex={1}>
          <TempoCard player={player} />
        </Column>
        <View style={styles.profiles}>
          <ProfilePicker player={player} />
        </View>
      </Row>
      <Row align="flex-start" gap="xl">
        <Column flex={1}>
          <QuickToggles player={player} />
        </Column>
        <TabletTransport player={player} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  profiles: { width: 300 },
  landscapePads: { height: "15%" },
  portraitPads: { height: "22%" },
});
