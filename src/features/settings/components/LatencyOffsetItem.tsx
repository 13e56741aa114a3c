import { useState } from "react";

import { Column, IconButton, Row, Slider, Text } from "@/components/ui";
import { MAX_LATENCY_OFFSET_MS } from "@/domain/settings/settings";

import { ControlItem } from "./ControlItem";

function formatSignedOffset(offsetMs: number): string {
  if (offsetMs === 0) return "0 ms";
  return `${offsetMs < 0 ? "−" : "+"}${Math.abs(offsetMs)} ms`;
}

type LatencyOffsetItemProps = { offsetMs: number; onChange: (offsetMs: number) => void };

export function LatencyOffsetItem({ offsetMs, onChange }: LatencyOffsetItemProps) {
  // A drag is stored once, when it ends.
  const [draggedOffsetMs, setDraggedOffsetMs] = useState<number | null>(null);
  const valueText = formatSignedOffset(draggedOffsetMs ?? offsetMs);

  function commitOffset(nextOffsetMs: number) {
    setDraggedOffsetMs(null);
    onChange(nextOffsetMs);
  }

  return (
    <ControlItem
      icon="swap-horizontal-outline"
      title="Latency offset"
      trailing={
        <Text variant="titleSmall" aria-live="polite">
          {valueText}
        </Text>
      }
    >
      <Row gap="sm">
        <IconButton
          icon="remove"
          label="Decrease latency offset"
          isDisabled={offsetMs <= -MAX_LATENCY_OFFSET_MS}
          onPress={() => commitOffset(offsetMs - 1)}
        />
        <Column flex={1}>
          <Slider
            label="Latency offset"
            value={offsetMs}
            valueText={valueText}
            min={-MAX_LATENCY_OFFSET_MS}
            max={MAX_LATENCY_OFFSET_MS}
            step={1}
            onChange={setDraggedOffsetMs}
            onCommit={commitOffset}
          />
        </Column>
        <IconButton
          icon="add"
          label="Increase latency offset"
          isDisabled={offsetMs >= MAX_LATENCY_OFFSET_MS}
          onPress={() => commitOffset(offsetMs + 1)}
        />
      </Row>
      <Text variant="caption" color="muted">
        Fine-tunes your calibration. Raise it if hits that felt right are marked late, and lower it
        if they’re marked early.
      </Text>
    </ControlItem>
  );
}
