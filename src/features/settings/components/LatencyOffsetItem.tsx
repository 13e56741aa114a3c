import { useEffect, useEffectEvent, useState } from "react";

import { Column, IconButton, Row, Slider, Text } from "@/components/ui";
import { MAX_LATENCY_OFFSET_MS } from "@/domain/settings/settings";
import { ProfileFieldRefusal } from "@/features/auth";

import { ControlItem } from "./ControlItem";

/** The slider library treats a value of 0 as unset, so its range starts at 0 and not below. */
const SLIDER_CENTER = MAX_LATENCY_OFFSET_MS;

const COMMIT_DELAY_MS = 800;

function formatSignedOffset(offsetMs: number): string {
  if (offsetMs === 0) return "0 ms";
  return `${offsetMs < 0 ? "−" : "+"}${Math.abs(offsetMs)} ms`;
}

type LatencyOffsetItemProps = { offsetMs: number; onChange: (offsetMs: number) => void };

export function LatencyOffsetItem({ offsetMs, onChange }: LatencyOffsetItemProps) {
  // A drag is stored when it ends or rests, not at each step.
  const [draggedOffsetMs, setDraggedOffsetMs] = useState<number | null>(null);
  const valueText = formatSignedOffset(draggedOffsetMs ?? offsetMs);

  function commitOffset(nextOffsetMs: number) {
    setDraggedOffsetMs(null);
    onChange(nextOffsetMs);
  }

  // A hardware keyboard moves the slider without ending a drag.
  const commitRestingOffset = useEffectEvent(commitOffset);
  useEffect(() => {
    if (draggedOffsetMs === null) return;
    const timer = setTimeout(() => commitRestingOffset(draggedOffsetMs), COMMIT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draggedOffsetMs]);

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
            value={offsetMs + SLIDER_CENTER}
            valueText={valueText}
            min={0}
            max={2 * SLIDER_CENTER}
            step={1}
            onChange={(value) => setDraggedOffsetMs(value - SLIDER_CENTER)}
            onCommit={(value) => commitOffset(value - SLIDER_CENTER)}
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
        Raise it if hits that felt right are marked late, and lower it if they’re marked early.
      </Text>
      <ProfileFieldRefusal field="latencyOffsetMs" />
    </ControlItem>
  );
}
