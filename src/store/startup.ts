import { storedCurrentOwnerId } from "@/database/accounts";
import { DEVICE_OWNER_ID } from "@/database/keyValues";
import { storedUser } from "@/database/profile";
import { recoverRunCheckpoints } from "@/database/runs";

import { ownerChanged } from "./accountSlice";
import { loadCompositions } from "./compositionsSlice";
import { loadDraft } from "./editorSlice";
import { loadEntitlement } from "./entitlementSlice";
import { loadKitData } from "./kitSlice";
import { loadOnboarding } from "./onboardingSlice";
import { loadQueueCounts } from "./ownerData";
import { loadPractice } from "./runs";
import { loadSettings } from "./settingsSlice";
import type { AppThunk } from "./store";

/** Replaces the store's owner, and all data of that owner, with the database's current one. */
export function loadCurrentOwner(): AppThunk {
  return async (dispatch, _getState, { database, services }) => {
    const session = await services.tokenStore.readSession();
    const user = await database.runTransaction(async (sql) =>
      storedUser.read(sql, await storedCurrentOwnerId.read(sql, DEVICE_OWNER_ID)),
    );
    dispatch(
      ownerChanged({ user, isSessionExpired: user !== null && session?.userId !== user.id }),
    );
    await Promise.all([
      dispatch(loadSettings()),
      dispatch(loadPractice()),
      dispatch(loadCompositions()),
      dispatch(loadDraft()),
      dispatch(loadEntitlement()),
      dispatch(loadQueueCounts()),
    ]);
  };
}

export function loadStartupData(): AppThunk {
  return async (dispatch, _getState, { database }) => {
    // On a full disk the app still opens, and the checkpoints stay for the next launch.
    await Promise.allSettled([database.runTransaction(recoverRunCheckpoints)]);
    await Promise.all([
      dispatch(loadOnboarding()),
      dispatch(loadKitData()),
      dispatch(loadCurrentOwner()),
    ]);
  };
}
