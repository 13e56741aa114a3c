import { useEffect } from "react";
import { AppState } from "react-native";

import type { Run } from "@/domain/run/types";
import { useStackNavigation } from "@/routes";
import { useServices } from "@/services/ServicesContext";

/** Pauses `run` whenever the drummer could no longer see it, hear it or be graded fairly. */
export function useAutomaticPause(run: Run) {
  const { audio, audioRoute, kit } = useServices();
  const navigation = useStackNavigation();

  useEffect(() => audio.subscribeToInterruptions(() => run.pause("interruption")), [audio, run]);
  useEffect(
    () => audioRoute.subscribeToDeviceChanges(() => run.pause("routeChange")),
    [audioRoute, run],
  );
  useEffect(
    // A kit that connects mid-run removes the pads, so that pauses too. Kit Connect, which can be
    // open above the Player, reports its own changes.
    () =>
      kit.subscribeToLinkChanges((change) => {
        if (navigation.isFocused()) run.pause(change === "disconnected" ? "disconnection" : "user");
      }),
    [kit, navigation, run],
  );
  useEffect(() => navigation.addListener("blur", () => run.pause("user")), [navigation, run]);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState !== "active") run.pause("background");
    });
    return () => subscription.remove();
  }, [run]);
}
