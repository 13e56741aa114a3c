import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { selectAuthenticatedUserId } from "@/store/accountSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { requestSync, startSync, watchRemoteChanges } from "@/store/synchronization";
import { selectIsOnline } from "@/store/syncSlice";

import { useExpiryPrompt } from "./useExpiryPrompt";

/** Keeps the signed-in account in sync. Call it once, inside the navigation container. */
export function useSyncLifecycle(): void {
  const dispatch = useAppDispatch();
  const userId = useAppSelector(selectAuthenticatedUserId);
  const isOnline = useAppSelector(selectIsOnline);
  const [isInBackground, setIsInBackground] = useState(false);

  useEffect(() => dispatch(startSync()), [dispatch]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      setIsInBackground(appState === "background");
      if (appState === "active") dispatch(requestSync());
    });
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(() => {
    if (userId !== null && isOnline && !isInBackground) return dispatch(watchRemoteChanges());
  }, [dispatch, userId, isOnline, isInBackground]);

  useExpiryPrompt();
}
