import { clearRefusals } from "@/database/syncQueue";
import type { Unsubscribe } from "@/domain/events/emitter";
import type { DataTopic } from "@/sync/context";
import { subscribeToNotices } from "@/sync/notices";
import { createSyncScheduler } from "@/sync/scheduler";
import { runSyncPass } from "@/sync/syncPass";

import { loadProfile } from "./accountManagement";
import { selectAuthenticatedUserId, selectOwnerId } from "./accountSlice";
import { runAuthenticated } from "./authentication";
import { loadCompositions } from "./compositionsSlice";
import { loadEntitlement } from "./entitlementSlice";
import { loadQueueCounts, writeSyncedData } from "./ownerData";
import { loadPractice } from "./runs";
import type { AppThunk } from "./store";
import { connectionChanged, passEnded, passStarted, selectIsOnline } from "./syncSlice";

const TOPIC_LOADERS: Record<DataTopic, () => AppThunk> = {
  practice: loadPractice,
  profile: loadProfile,
  compositions: loadCompositions,
  entitlement: loadEntitlement,
};

function loadTopics(topics: DataTopic[]): AppThunk {
  return async (dispatch) => {
    await Promise.all(topics.map((topic) => dispatch(TOPIC_LOADERS[topic]())));
    await dispatch(loadQueueCounts());
  };
}

/** Runs one pass for the signed-in user, if there is one. Rejects if anything is left to retry. */
export function syncAccount(): AppThunk {
  return async (dispatch, getState, { database, services }) => {
    const userId = selectAuthenticatedUserId(getState());
    if (userId === null) return;
    const onChange = (topics: DataTopic[]) => dispatch(loadTopics(topics));
    let outcome: "synced" | "failed" = "failed";
    dispatch(passStarted());
    try {
      await dispatch(
        runAuthenticated((session) => runSyncPass({ session, database, services, onChange })),
      );
      outcome = "synced";
    } finally {
      if (selectOwnerId(getState()) === userId) dispatch(passEnded(outcome));
    }
  };
}

/** Syncs now, after each write and on reconnection, until the returned function is called. */
export function startSync(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { services, syncRequests }) => {
    const scheduler = createSyncScheduler(() => dispatch(syncAccount()));
    const unsubscribeFromRequests = syncRequests.subscribe(scheduler.requestPass);
    const unsubscribeFromNetwork = services.network.subscribe((isOnline) => {
      const hasReconnected = isOnline && !selectIsOnline(getState());
      dispatch(connectionChanged(isOnline));
      if (hasReconnected) scheduler.requestPass();
    });
    scheduler.requestPass();
    return () => {
      unsubscribeFromRequests();
      unsubscribeFromNetwork();
      scheduler.stop();
    };
  };
}

/** Requests a pass whenever another device writes, until the returned function is called. */
export function watchRemoteChanges(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { services, syncRequests }) => {
    const subscription = dispatch(
      runAuthenticated(async ({ token }) => subscribeToNotices(services, token, syncRequests.emit)),
      // Without a token there is nothing to watch, and the pass reports that.
    ).catch(() => undefined);
    return () => void subscription.then((unsubscribe) => unsubscribe?.());
  };
}

export function requestSync(): AppThunk<void> {
  return (_dispatch, _getState, { syncRequests }) => syncRequests.emit();
}

/** Requests a pass that also resends the writes that the server refused. */
export function retrySync(): AppThunk {
  return async (dispatch) => {
    await dispatch(writeSyncedData(clearRefusals));
    await dispatch(loadTopics(["practice", "compositions"]));
  };
}
