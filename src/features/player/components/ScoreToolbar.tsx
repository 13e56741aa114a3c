import { type ReactNode, useSyncExternalStore } from "react";
import { StyleSheet } from "react-native";

import { Button, Column, Row, Text } from "@/components/ui";
import { spacing, useWindowLayout } from "@/theme";

import type { Player } from "../hooks/usePlayer";
import type { SheetName } from "../hooks/usePlayerSheets";

const SHEET_BUTTONS = {
  introduction: { icon: "bulb-outline", label: "About", accessibilityLabel: "About this lesson" },
  options: { icon: "options-outline", label: "Options", accessibilityLabel: "Practice options" },
  drumKey: { icon: "list", label: "Key", accessibilityLabel: "Drum key" },
} as const;

type ScoreToolbarProps = {
  player: Player;
  /** Replaces the bar number. */
  leading?: ReactNode;
  /** The sheets that get a button. */
  sheets: SheetName[];
};

/** The top row of the score card: the bar number, buttons that open sheets, and Listen. */
export function ScoreToolbar({ player, leading, sheets }: ScoreToolbarProps) {
  const { isTablet } = useWindowLayout();
  return (
    <Row gap={isTablet ? "xl" : "lg"} style={styles.toolbar}>
      <Column flex={1} align="flex-start">
        {leading ?? <BarLabel player={player} />}
      </Column>
      {sheets.map((sheet) => (
        <Button
          key={sheet}
          variant="text"
          {...SHEET_BUTTONS[sheet]}
          onPress={() => player.openSheet(sheet)}
        />
      ))}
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
