import { type ReactNode, useMemo, useSyncExternalStore } from "react";
import { View } from "react-native";

import { Text, useMeasuredSize } from "@/components/ui";
import { getTickDurationMs } from "@/domain/lesson/meter";
import type { BarRange, Pattern } from "@/domain/lesson/types";
import type { DrumVoice } from "@/domain/lesson/voices";
import type { CaptionOptions } from "@/domain/notation/engraveBar";
import type { Playback } from "@/domain/run/playback";
import { getPlayedBpm } from "@/domain/run/tempo";
import type { Run } from "@/domain/run/types";
import { createStylesHook, radii, spacing } from "@/theme";

import { useSnapshot } from "../hooks/useSnapshot";
import { Cursor } from "./Cursor";
import { LoopDragArea } from "./LoopDragArea";
import { SystemView } from "./SystemView";
import { useArrangement } from "./useArrangement";
import { usePlayhead } from "./usePlayhead";

type LiveScoreProps = CaptionOptions & {
  lesson: Pattern;
  run: Run;
  loop?: BarRange;
  practisedVoices?: DrumVoice[];
  /** The top row of the card. */
  header?: ReactNode;
  /** While set, the cursor follows it in place of `run`, and no grade is shown. */
  listenPlayback?: Playback | null;
  onLoopChange: (loop: BarRange) => void;
};

/** The staff of the Player. It fills its parent: bar by bar on a phone, in lines on a tablet. */
export function LiveScore({
  lesson,
  run,
  loop,
  practisedVoices,
  header,
  listenPlayback,
  onLoopChange,
  ...captions
}: LiveScoreProps) {
  const styles = useStyles();
  const { width, height, onLayout } = useMeasuredSize();
  const anchorSource = (listenPlayback ?? run).anchor;
  const anchor = useSyncExternalStore(anchorSource.subscribe, anchorSource.getSnapshot);
  // With an anchor the bar is unused, and its change at a barline must cause no render.
  const bar = useSyncExternalStore(run.position.subscribe, () =>
    anchor ? 1 : run.position.getSnapshot().bar,
  );
  const tempoPct = useSnapshot(run.position, "tempoPct");
  const { order, barIndex, position } = usePlayhead(lesson, anchor, { loop, bar });
  const isRunning = anchor !== null && !listenPlayback;
  const arrangement = useArrangement(lesson, { ...captions, order, width, height, isRunning });
  const systems = useMemo(() => arrangement?.listSystems(barIndex) ?? [], [arrangement, barIndex]);
  const findBarAt = arrangement?.findBarAt;

  const renderSystems = (selection?: BarRange) =>
    arrangement &&
    systems.map((system) => (
      <SystemView
        key={system.key}
        system={system}
        scale={arrangement.scale}
        position={position}
        playedRange={order.range}
        selection={selection}
        run={run}
        tickDurationMs={getTickDurationMs(lesson.timeSig, getPlayedBpm(lesson.bpm, tempoPct))}
        practisedVoices={practisedVoices}
      />
    ));

  return (
    <View style={styles.score}>
      <View style={[styles.card, { bottom: arrangement?.previewHeight ?? 0 }]} />
      {header && <View style={styles.header}>{header}</View>}
      <View onLayout={onLayout} style={styles.viewport}>
        {arrangement && anchor && (
          <Cursor arrangement={arrangement} barIndex={barIndex} position={position} />
        )}
        {findBarAt ? (
          <LoopDragArea
            findBarAt={(x, y) => findBarAt(position.get(), x, y)}
            onLoopChange={onLoopChange}
            renderScore={renderSystems}
          />
        ) : (
          renderSystems()
        )}
        {arrangement?.listLabels(barIndex).map(({ text, x, y, ...size }) => (
          <View key={text} style={[styles.label, size, { left: x, top: y }]}>
            <Text variant="overline" color="muted" numberOfLines={1}>
              {text}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  score: { flex: 1 },
  card: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radii.xl,
    borderWidth: 1,
  },
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  viewport: { flex: 1, marginHorizontal: 1, overflow: "hidden" },
  label: { position: "absolute", alignItems: "center", justifyContent: "center" },
}));
