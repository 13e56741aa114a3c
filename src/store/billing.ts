import { storedEntitlement } from "@/database/entitlements";
import { DEVICE_OWNER_ID } from "@/database/keyValues";
import type { Entitlement, ProductId } from "@/domain/entitlement/entitlement";
import type { PurchaseOutcome, StorePurchase } from "@/services/billing/billingService";

import { selectUser } from "./accountSlice";
import { entitlementChanged } from "./entitlementSlice";
import { queuePurchaseProof } from "./purchaseProofs";
import type { AppThunk } from "./store";

function saveStoreAnswer(purchase: StorePurchase | null): AppThunk {
  return async (dispatch, getState, { database, services }) => {
    const entitlement: Entitlement = purchase
      ? {
          pro: true,
          source: purchase.proof.store,
          productId: purchase.productId,
          expiresAt: purchase.expiresAt,
        }
      : { ...getState().entitlement.device, pro: false };
    const device = { ...entitlement, checkedAtMs: Date.now() };
    dispatch(entitlementChanged({ device, nowMs: device.checkedAtMs }));
    await database.runTransaction((sql) => storedEntitlement.write(sql, DEVICE_OWNER_ID, device));
    if (!purchase) return;
    await dispatch(queuePurchaseProof(purchase.proof));
    await services.billing.acknowledgePurchase(purchase);
  };
}

function applyOutcome(outcome: PurchaseOutcome): AppThunk<Promise<PurchaseOutcome["status"]>> {
  return async (dispatch) => {
    // A failure here is not a failed purchase: Pro is unlocked in memory, and the store reports the
    // unacknowledged purchase again at the next refresh.
    if (outcome.status === "purchased")
      await Promise.allSettled([dispatch(saveStoreAnswer(outcome.purchase))]);
    return outcome.status;
  };
}

export function purchasePlan(planId: ProductId): AppThunk<Promise<PurchaseOutcome["status"]>> {
  return async (dispatch, getState, { services }) => {
    const userId = selectUser(getState())?.id ?? null;
    return dispatch(applyOutcome(await services.billing.purchase(planId, userId)));
  };
}

export function restorePurchase(): AppThunk<Promise<PurchaseOutcome["status"]>> {
  return async (dispatch, _getState, { services }) =>
    dispatch(applyOutcome(await services.billing.restore()));
}

/** Never rejects: while the store cannot be reached, its last answer stands until it is too old. */
export function refreshStoreEntitlement(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    dispatch(entitlementChanged({ nowMs: Date.now() }));
    await Promise.allSettled([
      services.billing.getEntitlement().then((purchase) => dispatch(saveStoreAnswer(purchase))),
    ]);
  };
}
