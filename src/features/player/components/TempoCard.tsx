import { StyleSheet } from "react-native";

import { Card, Row, Slider, Text } from "@/components/ui";
import { MAX_START_TEMPO_PCT, MIN_START_TEMPO_PCT } from "@/domain/run/speedBuilder";
import { FULL_TEMPO_PCT, getPlayedBpm, MIN_TEMPO_PCT, TEMPO_STEP_PCT } from "@/domain/run/tempo";
import { spacing } from "@/theme";

import type { Player } from "../hooks/usePlayer";

export function TempoCard({ player }: { player: Player }) {
  const { tempoPct, isSpeedBuilderOn } = player.options;
  const bpm = Math.round(getPlayedBpm(player.lesson.bpm, tempoPct));
  const label = isSpeedBuilderOn ? "Starting tempo" : "Tempo";
  return (
    <Card isFlush style={styles.card}>
      <Row align="baseline" gap="sm">
        <Text variant="overline" color="muted" style={styles.label}>
          {label}
        </Text>
        <Text variant="title">{bpm} BPM</Text>
        <Text variant="bodySmall" color="muted" align="right" style={styles.percentage}>
          {tempoPct}%
        </Text>
      </Row>
      <Slider
        label={label}
        value={tempoPct}
        valueText={`${tempoPct}%, ${bpm} BPM`}
        min={isSpeedBuilderOn ? MIN_START_TEMPO_PCT : MIN_TEMPO_PCT}
        max={isSpeedBuilderOn ? MAX_START_TEMPO_PCT : FULL_TEMPO_PCT}
        step={TEMPO_STEP_PCT}
        color="brass"
        onChange={(value) => player.changeOptions({ tempoPct: value })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  label: { flex: 1 },
  percentage: { minWidth: spacing.xxl },
});
