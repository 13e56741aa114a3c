import { type ReactNode, useSyncExternalStore } from "react";
import { StyleSheet } from "react-native";

import { Button, Column, Row, Text } from "@/components/ui";
import { spacing } from "@/theme";

import type { Player } from "../hooks/usePlayer";

type ScoreToolbarProps = {
  player: Player;
  /** Replaces the bar number. */
  leading?: ReactNode;
  /** More buttons. */
  children?: ReactNode;
};

/** The top row of the score card: the bar number, the drum key and Listen. */
export function ScoreToolbar({ player, leading, children }: ScoreToolbarProps) {
  return (
    <Row gap="lg" style={styles.toolbar}>
      <Column flex={1} align="flex-start">
        {leading ?? <BarLabel player={player} />}
      </Column>
      {children}
      <Button
        variant="text"
        icon="list"
        label="Key"
        accessibilityLabel="Drum key"
        onPress={() => player.openSheet("drumKey")}
      />
      {player.listenPlayback ? (
        <Button
          variant="text"
          icon="stop"
          label="Stop"
          accessibilityLabel="Stop listening"
          onPress={player.stopListening}
        />
      ) : (
        <Button variant="text" icon="volume-high" label="Listen" onPress={player.startListening} />
      )}
    </Row>
  );
}

function BarLabel({ player: { lesson, run, listenPlayback } }: { player: Player }) {
  const bar = useSyncExternalStore(
    (listenPlayback?.bar ?? run.position).subscribe,
    () => listenPlayback?.bar.getSnapshot() ?? run.position.getSnapshot().bar,
  );
  return (
    <Text variant="overline" color="muted">
      Bar {bar} of {lesson.bars}
    </Text>
  );
}

const styles = StyleSheet.create({ toolbar: { marginBottom: -spacing.xs } });
