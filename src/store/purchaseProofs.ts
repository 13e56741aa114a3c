import { enqueuePurchaseProof } from "@/database/purchases";
import type { PurchaseProof } from "@/domain/entitlement/entitlement";

import { writeSyncedData } from "./ownerData";
import type { AppThunk } from "./store";

/** Resolves once `proof` is committed to the sync queue. */
export function queuePurchaseProof(proof: PurchaseProof): AppThunk {
  return writeSyncedData((sql, ownerId) => enqueuePurchaseProof(sql, ownerId, proof));
}
