import type { Entitlement, PurchaseProof } from "@/domain/entitlement/entitlement";

import type { Sql } from "./database";
import { storedEntitlement } from "./entitlements";
import { defineStoredValue } from "./keyValues";
import { enqueueRecord } from "./syncQueue";

/** The server's error code for the account's latest purchase proof; null if it was accepted. */
export const storedPurchaseRefusal = defineStoredValue<string | null>("purchaseRefusal", null);

export function storeAccountEntitlement(sql: Sql, userId: string, entitlement: Entitlement) {
  return storedEntitlement.write(sql, userId, { ...entitlement, checkedAtMs: Date.now() });
}

/** Replaces the same store's earlier proof. The guest's proof moves to the account at sign-in. */
export function enqueuePurchaseProof(sql: Sql, ownerId: string, proof: PurchaseProof) {
  return enqueueRecord(sql, ownerId, { kind: "purchase", recordId: proof.store, record: proof });
}
