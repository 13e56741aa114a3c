import { createApiClient } from "@/api/client";
import { eraseAccount } from "@/database/accounts";
import { storedUser, updateProfile } from "@/database/profile";
import { getLocalDate } from "@/domain/progress/dates";

import { userLoaded } from "./accountSlice";
import { runAuthenticated } from "./authentication";
import { loadOwnerData, writeSyncedData } from "./ownerData";
import { loadSettings } from "./settingsSlice";
import { loadCurrentOwner } from "./startup";
import type { AppThunk } from "./store";

export function loadProfile(): AppThunk {
  return async (dispatch) => {
    await Promise.all([
      dispatch(loadOwnerData(storedUser.read, userLoaded)),
      dispatch(loadSettings()),
    ]);
  };
}

/** An empty `displayName` removes the name. */
export function updateDisplayName(displayName: string): AppThunk {
  return async (dispatch) => {
    await dispatch(writeSyncedData((sql, ownerId) => updateProfile(sql, ownerId, { displayName })));
    await dispatch(loadProfile());
  };
}

/** Downloads everything that the server holds for the account, and offers it as a file. */
export function shareAccountData(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const data = await dispatch(
      runAuthenticated(({ token }) => createApiClient(services, token).exportAccount()),
    );
    const fileName = `stickwise-data-${getLocalDate(Date.now())}.json`;
    await services.fileSharer.shareJson(fileName, JSON.stringify(data, null, 2));
  };
}

/** Local data is erased only after the server has confirmed the deletion. */
export function deleteAccount(): AppThunk {
  return (dispatch, _getState, { services, database, enqueueAccountChange }) =>
    dispatch(
      runAuthenticated(({ userId, token }) =>
        enqueueAccountChange(async () => {
          await createApiClient(services, token).deleteAccount();
          await database.runTransaction((sql) => eraseAccount(sql, userId));
          await dispatch(loadCurrentOwner());
          await services.tokenStore.deleteSession();
        }),
      ),
    );
}
