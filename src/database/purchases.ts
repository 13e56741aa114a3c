import type { AccountEntitlement, PurchaseProof } from "@/domain/account/types";

import type { Sql } from "./database";
import { defineStoredValue } from "./keyValues";
import { enqueueRecord } from "./syncQueue";

/** `checkedAt` is the device's time when the server reported the entitlement. */
type EntitlementCheck = AccountEntitlement & { checkedAt: string };

/** Null for the guest. */
export const storedAccountEntitlement = defineStoredValue<EntitlementCheck | null>(
  "accountEntitlement",
  null,
);

/** The server's error code for the account's latest purchase proof; null if it was accepted. */
export const storedPurchaseRefusal = defineStoredValue<string | null>("purchaseRefusal", null);

export function storeAccountEntitlement(sql: Sql, userId: string, entitlement: AccountEntitlement) {
  const checkedAt = new Date().toISOString();
  return storedAccountEntitlement.write(sql, userId, { ...entitlement, checkedAt });
}

/** A proof queued for the guest moves to the account that signs in next. */
export function enqueuePurchaseProof(sql: Sql, ownerId: string, proof: PurchaseProof) {
  return enqueueRecord(sql, ownerId, { kind: "purchase", recordId: proof.token, record: proof });
}
