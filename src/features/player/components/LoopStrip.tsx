import { useRef, useState } from "react";
import { View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";

import { Column, Row, Text, Touchable, useMeasuredSize } from "@/components/ui";
import { createBarRange, formatBarRange, isBarInRange } from "@/domain/lesson/barRange";
import type { BarRange } from "@/domain/lesson/types";
import { createStylesHook, radii, sizes, spacing, typography } from "@/theme";

import type { Player } from "../hooks/usePlayer";

const CELL_HEIGHT = sizes.touchTarget + spacing.xs;
const DRAG_THRESHOLD = 8;

export function LoopStrip({ player }: { player: Player }) {
  const barCount = player.lesson.bars;
  const { loop } = player.options;
  const styles = useStyles();
  const { width, onLayout } = useMeasuredSize();
  const [draggedLoop, setDraggedLoop] = useState<BarRange>();
  const dragRef = useRef({ startBar: 1, hasActivated: false });
  const shownLoop = draggedLoop ?? loop;
  const rowCount = width === 0 ? 1 : Math.ceil(barCount / Math.floor(width / sizes.touchTarget));
  const columnCount = Math.ceil(barCount / rowCount);

  function getBarAt(x: number, y: number): number {
    const columnIndex = clampIndex((x / width) * columnCount, columnCount);
    return Math.min(
      barCount,
      clampIndex(y / CELL_HEIGHT, rowCount) * columnCount + columnIndex + 1,
    );
  }

  const drag = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    // A pan's translation counts from its activation, which may already be over the next bar.
    onBegin: ({ x, y }) => {
      dragRef.current = { startBar: getBarAt(x, y), hasActivated: false };
    },
    onActivate: () => {
      dragRef.current.hasActivated = true;
    },
    onUpdate: ({ x, y }) =>
      setDraggedLoop(createBarRange(dragRef.current.startBar, getBarAt(x, y))),
    onDeactivate: ({ x, y, canceled }) => {
      setDraggedLoop(undefined);
      if (canceled) return;
      player.changeOptions({ loop: createBarRange(dragRef.current.startBar, getBarAt(x, y)) });
    },
  });

  function handlePress(bar: number) {
    // With a mouse, a drag ends in a click on its first bar.
    if (dragRef.current.hasActivated) dragRef.current.hasActivated = false;
    else player.changeOptions({ loop: getLoopAfterTap(loop, bar) });
  }

  return (
    <Column gap="xxs">
      <Row align="flex-end" gap="sm">
        <Text variant="overline" color="muted">
          Loop
        </Text>
        <Text
          variant="bodySmall"
          color="muted"
          align="right"
          numberOfLines={1}
          style={styles.summary}
        >
          {shownLoop ? `Repeats ${formatBarRange(shownLoop)}` : "Off · drag across bars"}
        </Text>
        {loop && (
          <Touchable
            aria-label="Clear loop"
            onPress={() => player.changeOptions({ loop: undefined })}
            style={styles.clear}
          >
            <Text variant="label" color="primary">
              Clear
            </Text>
          </Touchable>
        )}
      </Row>
      <GestureDetector gesture={drag}>
        <View
          role="group"
          aria-label="Bars to loop"
          collapsable={false}
          onLayout={onLayout}
          style={styles.cells}
        >
          {Array.from({ length: barCount }, (_, index) => {
            const bar = index + 1;
            const isSelected = shownLoop !== undefined && isBarInRange(bar, shownLoop);
            return (
              <Touchable
                key={bar}
                role="checkbox"
                aria-checked={isSelected}
                aria-label={`Loop bar ${bar}`}
                onPress={() => handlePress(bar)}
                style={[styles.cell, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}
              >
                <View style={[styles.tile, isSelected && styles.selected]}>
                  <Text
                    variant="rowTitle"
                    weight="bold"
                    color={isSelected ? "onPrimary" : "heading"}
                  >
                    {bar}
                  </Text>
                </View>
              </Touchable>
            );
          })}
        </View>
      </GestureDetector>
    </Column>
  );
}

/**
 * Selects a loop without dragging: a first tap loops one bar, a tap on another bar extends the
 * loop to it, and a second tap on the same bar clears it.
 */
function getLoopAfterTap(loop: BarRange | undefined, bar: number): BarRange | undefined {
  if (!loop || loop.firstBar !== loop.lastBar) return createBarRange(bar, bar);
  return loop.firstBar === bar ? undefined : createBarRange(loop.firstBar, bar);
}

function clampIndex(position: number, count: number): number {
  return Math.min(count - 1, Math.max(0, Math.floor(position)));
}

const useStyles = createStylesHook((colors) => ({
  summary: { flex: 1 },
  // The touch target extends above the label row instead of making that row taller.
  clear: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    marginTop: typography.label.lineHeight - sizes.touchTarget,
    alignItems: "flex-end",
    justifyContent: "flex-end",
  },
  cells: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -spacing.xxs },
  cell: { height: CELL_HEIGHT, padding: spacing.xxs },
  tile: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.md,
    backgroundColor: colors.control,
  },
  selected: { backgroundColor: colors.primary },
}));
