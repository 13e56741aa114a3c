import { useRef } from "react";
import { StyleSheet, View } from "react-native";

import { Column, IconButton, Row } from "@/components/ui";
import { useServices } from "@/services/ServicesContext";
import { sizes, spacing } from "@/theme";

import type { Player } from "../hooks/usePlayer";
import { HandsFreeHint } from "./HandsFreeHint";

const MAIN_BUTTON_DIAMETER = 72;
const DOUBLE_TAP_MS = 400;

export function TabletTransport({ player }: { player: Player }) {
  const { clock } = useServices();
  const { status, isRunning } = player;
  const lastToggleTimeMsRef = useRef(-Infinity);
  const startLabel = status === "paused" ? "Resume" : "Start";

  function toggleRun() {
    // Start and Pause are one button, so the second tap of a double tap would undo the first.
    if (clock.getTimeMs() - lastToggleTimeMsRef.current < DOUBLE_TAP_MS) return;
    lastToggleTimeMsRef.current = clock.getTimeMs();
    if (isRunning) player.pauseRun();
    else player.startOrResumeRun();
  }

  return (
    <Column>
      <Row gap="lg">
        <IconButton
          icon="play-skip-back"
          label="Restart"
          size={sizes.largeControl}
          isDisabled={status === "ready"}
          onPress={player.restartRun}
        />
        <IconButton
          icon={isRunning ? "pause" : "play"}
          label={isRunning ? "Pause" : startLabel}
          variant="brass"
          size={MAIN_BUTTON_DIAMETER}
          onPress={toggleRun}
        />
        <IconButton
          icon="stop"
          label="Stop and see results"
          size={sizes.largeControl}
          isDisabled={status === "ready"}
          onPress={player.run.stop}
        />
      </Row>
      {player.hasKit && (
        <View style={styles.hint}>
          <HandsFreeHint player={player} />
        </View>
      )}
    </Column>
  );
}

// The hint's row keeps its height during a run, so that the staff does not move.
const styles = StyleSheet.create({ hint: { height: spacing.xl, justifyContent: "flex-end" } });
