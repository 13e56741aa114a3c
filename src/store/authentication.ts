import { ApiError, hasFailureKind } from "@/api/apiError";
import { createApiClient } from "@/api/client";
import type { ApiTypes } from "@/api/responseSchemas";
import { mergeGuestData, storedCurrentOwnerId } from "@/database/accounts";
import { DEVICE_OWNER_ID } from "@/database/keyValues";
import { adoptServerProfile } from "@/database/profile";
import { storeAccountEntitlement } from "@/database/purchases";
import { type AuthSession, GUEST_OWNER_ID } from "@/domain/account/types";

import { selectOwnerId, sessionExpired } from "./accountSlice";
import { markWelcomeSeen } from "./onboardingSlice";
import { loadCurrentOwner } from "./startup";
import type { AppThunk } from "./store";

export function requestSignInCode(email: string): AppThunk<Promise<ApiTypes["CodeReceipt"]>> {
  return (_dispatch, _getState, { services }) => createApiClient(services).requestCode({ email });
}

/** Exchanges `code` for a token, and merges the guest into the account, the new current owner. */
export function signIn(email: string, code: string): AppThunk<Promise<ApiTypes["User"]>> {
  return async (
    dispatch,
    _getState,
    { services, database, syncRequests, enqueueAccountChange },
  ) => {
    const { token, user, entitlement } = await createApiClient(services).verifyCode({
      email,
      code,
    });
    await enqueueAccountChange(async () => {
      // A token is used only while its user is the current owner, so it is safe to store first.
      await services.tokenStore.writeSession({ userId: user.id, token });
      await database.runTransaction(async (sql) => {
        await adoptServerProfile(sql, user);
        await storeAccountEntitlement(sql, user.id, entitlement);
        await mergeGuestData(sql, user.id);
        await storedCurrentOwnerId.write(sql, DEVICE_OWNER_ID, user.id);
      });
      await dispatch(markWelcomeSeen());
      await dispatch(loadCurrentOwner());
    });
    syncRequests.emit();
    return user;
  };
}

/** Works offline. The account's data and queue stay on the device for its next sign-in. */
export function signOut(): AppThunk {
  return (dispatch, _getState, { services, database, enqueueAccountChange }) =>
    enqueueAccountChange(async () => {
      const session = await services.tokenStore.readSession();
      await database.runTransaction((sql) =>
        storedCurrentOwnerId.write(sql, DEVICE_OWNER_ID, GUEST_OWNER_ID),
      );
      await dispatch(loadCurrentOwner());
      await services.tokenStore.deleteSession();
      // Not awaited or retried: nobody holds the token any more, and it expires by itself.
      if (session) void Promise.allSettled([createApiClient(services, session.token).signOut()]);
    });
}

/** Runs `task` with the current owner's token. A 401 expires the session and keeps local data. */
export function runAuthenticated<Result>(
  task: (session: AuthSession) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (dispatch, getState, { services }) => {
    const session = await services.tokenStore.readSession();
    const ownerId = selectOwnerId(getState());
    if (session?.userId !== ownerId)
      throw new ApiError("unauthorized", `No token is stored for owner ${ownerId}`);
    try {
      return await task(session);
    } catch (error) {
      if (hasFailureKind(error, "unauthorized")) await dispatch(expireSession(session));
      throw error;
    }
  };
}

function expireSession(refusedSession: AuthSession): AppThunk {
  return (dispatch, _getState, { services, enqueueAccountChange }) =>
    enqueueAccountChange(async () => {
      // The 401 can arrive after a sign-out, a deletion or a new sign-in.
      const session = await services.tokenStore.readSession();
      if (session?.token !== refusedSession.token) return;
      await services.tokenStore.deleteSession();
      dispatch(sessionExpired());
    });
}
