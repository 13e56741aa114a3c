import { StyleSheet } from "react-native";

import { Button, Column, IconButton, Row } from "@/components/ui";
import { sizes } from "@/theme";

import type { Player } from "../hooks/usePlayer";
import { HandsFreeHint } from "./HandsFreeHint";

/** Start, or Resume with Restart and Stop, between the buttons of the two sheets. */
export function PhoneTransport({ player }: { player: Player }) {
  const isPaused = player.status === "paused";
  return (
    <Column gap="sm">
      {isPaused && (
        <Row gap="sm">
          <Button
            variant="secondary"
            size="medium"
            icon="play-skip-back"
            label="Restart"
            onPress={player.restartRun}
            style={styles.button}
          />
          <Button
            variant="secondary"
            size="medium"
            icon="stop"
            label="Stop"
            accessibilityLabel="Stop and see results"
            onPress={player.run.stop}
            style={styles.button}
          />
        </Row>
      )}
      <Row gap="sm">
        {player.lesson.courseId !== undefined && (
          <IconButton
            icon="bulb-outline"
            label="About this lesson"
            size={sizes.largeControl}
            onPress={() => player.openSheet("introduction")}
          />
        )}
        <Button
          variant="brass"
          icon="play"
          label={isPaused ? "Resume" : "Start"}
          onPress={player.startOrResumeRun}
          style={styles.button}
        />
        <IconButton
          icon="options-outline"
          label="Practice options"
          size={sizes.largeControl}
          onPress={() => player.openSheet("options")}
        />
      </Row>
      <HandsFreeHint player={player} />
    </Column>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
