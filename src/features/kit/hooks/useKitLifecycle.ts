import { useEffect } from "react";
import { AppState } from "react-native";

import { useServices } from "@/services/ServicesContext";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { recordConnection, selectKitProfiles, selectLastSource } from "@/store/kitSlice";

/** Keeps the kit connection and the store in step. The app calls it once. */
export function useKitLifecycle() {
  const { kit } = useServices();
  const dispatch = useAppDispatch();
  const profiles = useAppSelector(selectKitProfiles);
  const lastSource = useAppSelector(selectLastSource);

  useEffect(() => kit.start(), [kit]);

  useEffect(() => kit.setProfiles(profiles), [kit, profiles]);

  useEffect(
    () =>
      kit.subscribeToLinkChanges(() => {
        const { link } = kit.getState();
        if (link.status === "connected") void dispatch(recordConnection(link.source));
      }),
    [kit, dispatch],
  );

  useEffect(() => {
    // Waiting for a Bluetooth kit keeps the radio scanning, so it stops in the background.
    function applyAppState() {
      kit.setAutoConnectSource(AppState.currentState === "background" ? null : lastSource);
    }
    applyAppState();
    const subscription = AppState.addEventListener("change", applyAppState);
    return () => subscription.remove();
  }, [kit, lastSource]);
}
