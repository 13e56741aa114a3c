import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { storedEntitlement } from "@/database/entitlements";
import { DEVICE_OWNER_ID } from "@/database/keyValues";
import { storedPurchaseRefusal } from "@/database/purchases";
import { type EntitlementChecks, getSubscription } from "@/domain/entitlement/entitlement";

import { ownerChanged } from "./accountSlice";
import { loadOwnerData } from "./ownerData";
import type { AppThunk } from "./store";

type EntitlementState = EntitlementChecks & {
  /** The server's error code for this device's purchase; null unless it was refused. */
  refusalCode: string | null;
  /** The `Date.now()` at which the checks are evaluated. */
  nowMs: number;
};

const initialState: EntitlementState = { device: null, account: null, refusalCode: null, nowMs: 0 };

const evaluateChecks = createSelector(
  (state: EntitlementState) => state.device,
  (state: EntitlementState) => state.account,
  (state: EntitlementState) => state.nowMs,
  (device, account, nowMs) => getSubscription({ device, account }, nowMs),
);

export const entitlementSlice = createSlice({
  name: "entitlement",
  initialState,
  reducers: {
    entitlementChanged(
      state,
      action: PayloadAction<Partial<EntitlementState> & { nowMs: number }>,
    ) {
      Object.assign(state, action.payload);
    },
    // The store's answer reaches memory before the database, so the one in memory is never older.
    entitlementLoaded: (state, action: PayloadAction<EntitlementState>) => ({
      ...action.payload,
      device: state.device ?? action.payload.device,
    }),
  },
  extraReducers(builder) {
    builder.addCase(ownerChanged, (state) => ({ ...state, account: null, refusalCode: null }));
  },
  selectors: {
    selectSubscription: evaluateChecks,
    selectSubscriptionStatus: (state) => evaluateChecks(state).status,
    selectIsPro: (state) => evaluateChecks(state).status === "active",
    /** Null unless the refusal leaves Pro on this device only. */
    selectPurchaseRefusalCode: ({ device, account, refusalCode }) =>
      device?.pro && !account?.pro ? refusalCode : null,
  },
});

export const { entitlementChanged } = entitlementSlice.actions;

export const {
  selectSubscription,
  selectSubscriptionStatus,
  selectIsPro,
  selectPurchaseRefusalCode,
} = entitlementSlice.selectors;

export function loadEntitlement(): AppThunk {
  return loadOwnerData(
    async (sql, ownerId) => ({
      device: await storedEntitlement.read(sql, DEVICE_OWNER_ID),
      account: await storedEntitlement.read(sql, ownerId),
      refusalCode: await storedPurchaseRefusal.read(sql, ownerId),
      nowMs: Date.now(),
    }),
    entitlementSlice.actions.entitlementLoaded,
  );
}
