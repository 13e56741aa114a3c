import { storeAccountEntitlement, storedPurchaseRefusal } from "@/database/purchases";
import { acknowledgeEntries, listPendingEntries } from "@/database/syncQueue";

import { awaitAnswer, type SyncContext } from "./context";

/** A refused proof leaves the queue: the store keeps the purchase, and Restore queues it again. */
export async function pushPurchases({ userId, api, runTransaction }: SyncContext): Promise<void> {
  for (const entry of await runTransaction((sql) => listPendingEntries(sql, userId, "purchase"))) {
    const answer = await awaitAnswer(api.submitPurchase(entry.record));
    await runTransaction(
      async (sql) => {
        await acknowledgeEntries(sql, [entry]);
        await storedPurchaseRefusal.write(sql, userId, answer.refusal?.code ?? null);
        if (!answer.refusal) await storeAccountEntitlement(sql, userId, answer.response);
      },
      ["entitlement"],
    );
  }
}
