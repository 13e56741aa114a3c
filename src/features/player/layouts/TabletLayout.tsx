import { StyleSheet, View } from "react-native";

import { Column, Row } from "@/components/ui";
import { spacing, useWindowLayout } from "@/theme";

import { BarProgress } from "../components/BarProgress";
import { CalibrationOffer } from "../components/CalibrationOffer";
import { InputChip } from "../components/InputChip";
import { PlayerHeader } from "../components/PlayerHeader";
import { PlayerNotices } from "../components/PlayerNotices";
import { PlayerPads } from "../components/PlayerPads";
import { CompactReadouts, TabletReadouts } from "../components/Readouts";
import { RepetitionStatus } from "../components/RepetitionStatus";
import { ScorePanel } from "../components/ScorePanel";
import { ScoreToolbar } from "../components/ScoreToolbar";
import { TabletTransport } from "../components/TabletTransport";
import type { Player } from "../hooks/usePlayer";
import { TabletControls } from "./TabletControls";

const MIN_FULL_READOUTS_WIDTH = 800;

/** One layout for every status, so that the line being read stays still when a run starts. */
export function TabletLayout({ player }: { player: Player }) {
  const { lesson, status } = player;
  const toolbar = (
    <View style={styles.toolbar}>
      <ScoreToolbar
        player={player}
        leading={player.isLooping ? <RepetitionStatus player={player} /> : undefined}
        sheets={lesson.courseId ? ["introduction", "options", "drumKey"] : ["options", "drumKey"]}
      />
    </View>
  );

  return (
    <Column flex={1} gap="md">
      <PlayerHeader player={player}>
        {status !== "ready" || player.isCalibrated ? (
          <HeaderReadouts player={player} />
        ) : (
          <CalibrationOffer player={player} isInHeader />
        )}
        <InputChip />
      </PlayerHeader>
      {!player.isRunning && <PlayerNotices player={player} />}
      <ScorePanel player={player} header={toolbar} />
      {player.hasPads ? <PadArea player={player} /> : <TabletControls player={player} />}
    </Column>
  );
}

function HeaderReadouts({ player: { lesson, run } }: { player: Player }) {
  const { width } = useWindowLayout();
  if (width < MIN_FULL_READOUTS_WIDTH) return <CompactReadouts run={run} />;
  return <TabletReadouts run={run} writtenBpm={lesson.bpm} />;
}

/** During a run the pads replace the controls, where a stray finger would restart it. */
function PadArea({ player }: { player: Player }) {
  const { isLandscape } = useWindowLayout();
  return (
    <Column gap="md" style={isLandscape ? styles.landscapePadArea : styles.portraitPadArea}>
      {player.isRunning ? (
        <>
          <BarProgress player={player} />
          <Row justify="center">
            <TabletTransport player={player} />
          </Row>
        </>
      ) : (
        <TabletControls player={player} />
      )}
      <PlayerPads player={player} />
    </Column>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingVertical: spacing.xs + spacing.xxs },
  landscapePadArea: { height: "34%", minHeight: 270 },
  portraitPadArea: { height: "37%", minHeight: 370 },
});
