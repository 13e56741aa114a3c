import { useKeepAwake } from "expo-keep-awake";
import { type GestureResponderEvent, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Column } from "@/components/ui";
import { StrayNotice } from "@/features/kit";
import type { ScreenProps } from "@/routes";
import { createStylesHook, sizes, spacing, ThemeProvider, useWindowLayout } from "@/theme";

import { PlayerSheets } from "../components/PlayerSheets";
import { type Player, usePlayer } from "../hooks/usePlayer";
import { PhoneRunLayout } from "../layouts/PhoneRunLayout";
import { PhoneSetupLayout } from "../layouts/PhoneSetupLayout";
import { TabletLayout } from "../layouts/TabletLayout";

export function PlayerScreen({ route }: ScreenProps<"Player">) {
  const player = usePlayer(route.params);
  // Also before a run: a drummer who starts hands-free never touches the screen.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <ThemeProvider scheme="dark">
      <PlayerFrame player={player} />
      <PlayerSheets player={player} />
    </ThemeProvider>
  );
}

function PlayerFrame({ player }: { player: Player }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isTablet, hasTwoColumns } = useWindowLayout();
  const { status, pauseReason, padsRef } = player;
  const gutter = isTablet ? spacing.xl : spacing.lg;
  const padding = {
    paddingTop: Math.max(insets.top, isTablet ? spacing.md : spacing.xs) + spacing.xs,
    paddingBottom: Math.max(insets.bottom, spacing.md),
    paddingLeft: Math.max(insets.left, gutter),
    paddingRight: Math.max(insets.right, gutter),
  };
  const isSettingUp =
    status === "ready" || (status === "paused" && pauseReason !== "disconnection");
  const PhoneLayout = isSettingUp ? PhoneSetupLayout : PhoneRunLayout;

  function forwardTouchesToPads(event: GestureResponderEvent) {
    padsRef.current?.handleTouches(event);
    return false;
  }

  return (
    <View
      testID="player"
      style={[styles.screen, padding]}
      onStartShouldSetResponderCapture={forwardTouchesToPads}
    >
      <Column flex={1}>
        {isTablet ? <TabletLayout player={player} /> : <PhoneLayout player={player} />}
        <View
          style={player.isRunning && [styles.overTitle, hasTwoColumns && styles.besideReadouts]}
        >
          <StrayNotice isCompact={player.isRunning} onOpen={player.pauseRun} />
        </View>
      </Column>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.screen },
  // Out of the flow, so that the staff does not move when the notice appears mid-run.
  overTitle: {
    position: "absolute",
    top: 0,
    left: sizes.largeControl,
    right: sizes.largeControl + spacing.sm,
  },
  besideReadouts: { maxWidth: 200 },
}));
