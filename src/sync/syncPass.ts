import { hasFailureKind } from "@/api/apiError";
import { createApiClient, type ServerAccess } from "@/api/client";
import { storedCurrentOwnerId } from "@/database/accounts";
import type { Database } from "@/database/database";
import { DEVICE_OWNER_ID } from "@/database/keyValues";
import type { AuthSession } from "@/domain/account/types";
import type { TokenStore } from "@/services/tokenStore";

import type { DataTopic, SyncContext } from "./context";
import { pullChanges } from "./pullChanges";
import { pushCompositions } from "./pushCompositions";
import { pushPractice } from "./pushPractice";
import { pushProfile } from "./pushProfile";
import { pushPurchases } from "./pushPurchases";

/** Purchases precede compositions, because a purchase lifts the composition limit. */
const STEPS = [pushPurchases, pushProfile, pushPractice, pushCompositions, pullChanges];

type PassOptions = {
  session: AuthSession;
  database: Database;
  services: ServerAccess & { tokenStore: TokenStore };
  /** Called after each commit that changed `topics`. */
  onChange(topics: DataTopic[]): Promise<void>;
};

/**
 * Pushes the queue of `session.userId`, then pulls. Rejects if anything is left to retry. A device
 * must not run two passes at once.
 */
export async function runSyncPass(options: PassOptions): Promise<void> {
  const context = await createSyncContext(options);
  const failures: unknown[] = [];
  for (const runStep of STEPS) {
    try {
      await runStep(context);
    } catch (error) {
      // One failing route, such as purchases while the store is down, must not block the others.
      if (!hasFailureKind(error, "unavailable") && !hasFailureKind(error, "unreachable"))
        throw error;
      failures.push(error);
    }
  }
  if (failures.length > 0) throw failures[0];
}

async function createSyncContext({
  session,
  database,
  services,
  onChange,
}: PassOptions): Promise<SyncContext> {
  return {
    userId: session.userId,
    deviceId: await services.tokenStore.getDeviceId(),
    api: createApiClient(services, session.token),
    async runTransaction(task, changedTopics) {
      const result = await database.runTransaction(async (sql) => {
        // Without this check, a late response could restore the data of a deleted account.
        const ownerId = await storedCurrentOwnerId.read(sql, DEVICE_OWNER_ID);
        if (ownerId !== session.userId) {
          throw new Error(`The owner changed from ${session.userId} to ${ownerId} during the pass`);
        }
        return task(sql);
      });
      if (changedTopics) await onChange(changedTopics);
      return result;
    },
  };
}
