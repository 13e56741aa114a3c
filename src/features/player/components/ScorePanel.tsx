import { type ReactNode, useMemo } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { createBarRange } from "@/domain/lesson/barRange";
import { DisconnectionBanner } from "@/features/kit";
import { applyOpacity, createStylesHook, spacing } from "@/theme";

import type { Player } from "../hooks/usePlayer";
import { useSnapshot } from "../hooks/useSnapshot";
import { LiveScore } from "../score/LiveScore";
import { CountIn } from "./CountIn";

type ScorePanelProps = { player: Player; header?: ReactNode; style?: StyleProp<ViewStyle> };

/** The live staff, with the count-in and the disconnection banner over it. */
export function ScorePanel({ player, header, style }: ScorePanelProps) {
  const styles = useStyles();
  const { lesson, run, options, settings } = player;
  const allBars = useMemo(() => createBarRange(1, lesson.bars), [lesson.bars]);
  return (
    <View style={[styles.panel, style]}>
      <LiveScore
        lesson={lesson}
        run={run}
        loop={player.isLooping ? (options.loop ?? allBars) : undefined}
        practisedVoices={options.practisedVoices}
        hasCounting={settings.isCountingShown}
        hasSticking={settings.isStickingShown}
        header={header}
        listenPlayback={player.listenPlayback}
        onLoopChange={(loop) => player.changeOptions({ loop })}
      />
      <CountIn run={run} />
      {player.pauseReason === "disconnection" && <DisconnectionOverlay player={player} />}
    </View>
  );
}

function DisconnectionOverlay({ player }: { player: Player }) {
  const styles = useStyles();
  const bar = useSnapshot(player.run.position, "bar");
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <DisconnectionBanner barNumber={bar} onResume={player.startOrResumeRun} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: { flex: 1 },
  overlay: {
    justifyContent: "center",
    padding: spacing.md,
    backgroundColor: applyOpacity(colors.screen, 0.6),
  },
}));
