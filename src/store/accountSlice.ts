import { createSlice, current, type PayloadAction } from "@reduxjs/toolkit";
import { copyWithStructuralSharing } from "@reduxjs/toolkit/query";

import { GUEST_OWNER_ID, type User } from "@/domain/account/types";

type AccountState = {
  /** Null for the guest. */
  user: User | null;
  /** True when the user's token is gone or was refused. The account's local data stays in use. */
  isSessionExpired: boolean;
};

const initialState: AccountState = { user: null, isSessionExpired: false };

export const accountSlice = createSlice({
  name: "account",
  initialState,
  reducers: {
    /** Every slice that holds an owner's data resets on this action. */
    ownerChanged: (_state, action: PayloadAction<AccountState>) => action.payload,
    userLoaded(state, action: PayloadAction<User | null>) {
      state.user = copyWithStructuralSharing(current(state).user, action.payload);
    },
    sessionExpired(state) {
      state.isSessionExpired = true;
    },
  },
  selectors: {
    selectUser: (state) => state.user,
    selectOwnerId: (state) => state.user?.id ?? GUEST_OWNER_ID,
    selectIsSessionExpired: (state) => state.isSessionExpired,
    /** Null for the guest, and while the session is expired. */
    selectAuthenticatedUserId: (state) =>
      state.user && !state.isSessionExpired ? state.user.id : null,
  },
});

export const { ownerChanged, userLoaded, sessionExpired } = accountSlice.actions;

export const { selectUser, selectOwnerId, selectIsSessionExpired, selectAuthenticatedUserId } =
  accountSlice.selectors;
