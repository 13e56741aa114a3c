import { useEffect, useRef } from "react";
import { ScrollView, type ScrollViewInstance, StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { Card, Column, Row, Text, useMeasuredSize } from "@/components/ui";
import { GRID_ROWS, locateStep, TICKS_PER_STEP } from "@/domain/composition/grid";
import type { CompositionContent } from "@/domain/composition/types";
import { type DrumVoice, VOICE_LABELS } from "@/domain/lesson/voices";
import { spacing } from "@/theme";

import type { ScrollRequest } from "../hooks/useBarSelection";
import type { CellActions } from "../hooks/useCellEditing";
import type { PlayheadTick } from "../hooks/useLoopPlayback";
import { Barlines } from "./Barlines";
import { CellRows } from "./CellRows";
import { CountRow } from "./CountRow";
import { layoutGrid } from "./gridLayout";
import { GridPlayhead } from "./GridPlayhead";

const ROW_LABELS: Record<DrumVoice, string> = {
  ...VOICE_LABELS,
  hhOpen: "Open hat",
  hhPedal: "Hat pedal",
};

/** Space after the last row and the last column. */
const END_PADDING = spacing.sm;

/** In rows from the top: the kick, and enough of the next row to show that it exists. */
const INITIAL_BOTTOM_EDGE = GRID_ROWS.findIndex((row) => row.includes("kick")) + 1.3;

export type StepGridProps = {
  content: CompositionContent;
  /** The numbers of the bars to show, in order. */
  bars: number[];
  /** Cells grow from this size to fill the grid. When they do not fit, the grid scrolls. */
  minCellSize: number;
  /** Extends the card to the right edge of the screen, which shows that the cells go on. */
  isOpenEnded: boolean;
  scrollRequest: ScrollRequest;
  playheadTick: PlayheadTick;
  actions: CellActions;
  /** Receives the index in `bars` of the bar in the middle of the viewport. */
  onScrolledToBar: (barIndex: number) => void;
};

/** Cells that scroll both ways, between pinned row labels and pinned counts. */
export function StepGrid({
  content,
  bars,
  minCellSize,
  isOpenEnded,
  scrollRequest,
  playheadTick,
  actions,
  onScrolledToBar,
}: StepGridProps) {
  const { height: viewportHeight, onLayout: onRowsLayout } = useMeasuredSize();
  const { width: viewportWidth, onLayout: onColumnsLayout } = useMeasuredSize();
  const rowsRef = useRef<ScrollViewInstance>(null);
  const columnsRef = useAnimatedRef<Animated.ScrollView>();
  const scrollX = useSharedValue(0);

  const rowHeight = Math.max(minCellSize, (viewportHeight - END_PADDING) / GRID_ROWS.length);
  const layout = layoutGrid(content, bars, {
    viewportWidth: viewportWidth - END_PADDING,
    minColumnWidth: minCellSize,
  });

  const barWidth = layout.width / bars.length;
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollX.set(contentOffset.x);
    scheduleOnRN(onScrolledToBar, Math.floor((contentOffset.x + viewportWidth / 2) / barWidth));
  });

  // Where not every row fits, the kick and the snare matter more than the cymbals.
  const initialScrollY = Math.max(0, INITIAL_BOTTOM_EDGE * rowHeight - viewportHeight);
  useEffect(() => {
    rowsRef.current?.scrollTo({ y: initialScrollY, animated: false });
  }, [initialScrollY]);

  const requestedScrollX =
    layout.columns.find(({ step }) => locateStep(content, step).bar === scrollRequest.bar)?.left ??
    0;
  useEffect(() => {
    columnsRef.current?.scrollTo({ x: requestedScrollX, animated: false });
  }, [columnsRef, scrollRequest, requestedScrollX]);

  return (
    <Card
      isFlush
      role="group"
      aria-label="Step grid"
      style={[styles.card, isOpenEnded && styles.openEnded]}
    >
      <CountRow format={content} layout={layout} viewportWidth={viewportWidth} scrollX={scrollX} />
      <ScrollView
        ref={rowsRef}
        onLayout={onRowsLayout}
        bounces={false}
        contentContainerStyle={styles.rows}
      >
        <Row align="flex-start">
          <Column aria-hidden style={styles.labels}>
            {GRID_ROWS.map(([voice]) => (
              <Row key={voice} style={{ height: rowHeight }}>
                <Text variant="caption" weight="semibold">
                  {ROW_LABELS[voice]}
                </Text>
              </Row>
            ))}
          </Column>
          <Animated.ScrollView
            ref={columnsRef}
            horizontal
            bounces={false}
            showsHorizontalScrollIndicator={false}
            onLayout={onColumnsLayout}
            onScroll={handleScroll}
            style={styles.columnsViewport}
            contentContainerStyle={styles.columns}
          >
            <View>
              <GridPlayhead
                layout={layout}
                ticksPerStep={TICKS_PER_STEP[content.resolution]}
                tick={playheadTick}
              />
              <Barlines layout={layout} />
              <CellRows content={content} layout={layout} rowHeight={rowHeight} actions={actions} />
            </View>
          </Animated.ScrollView>
        </Row>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  openEnded: {
    marginRight: -spacing.lg,
    borderRightWidth: 0,
    borderTopRightRadius: 0,
    borderBottomRightRadius: 0,
  },
  rows: { paddingBottom: END_PADDING },
  labels: { paddingLeft: spacing.md, paddingRight: spacing.sm },
  columnsViewport: { flex: 1 },
  columns: { paddingRight: END_PADDING },
});
