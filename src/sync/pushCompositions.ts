import { adoptServerVersion, findBaseUpdatedAt, setBaseVersion } from "@/database/compositions";
import { addLosingVersion } from "@/database/losingVersions";
import {
  acknowledgeEntries,
  listPendingEntries,
  listRefusedEntries,
  type QueueEntry,
  refuseEntry,
} from "@/database/syncQueue";

import { awaitAnswer, type SyncContext } from "./context";

export async function pushCompositions(context: SyncContext): Promise<void> {
  const { userId, runTransaction } = context;
  const entries = await runTransaction(async (sql) => [
    // Retried on every pass, because a purchase or a deletion on any device can make room.
    ...(await listRefusedEntries(sql, userId, "composition", "composition_limit_reached")),
    ...(await listPendingEntries(sql, userId, "composition")),
  ]);
  // Deletions go first, so that they free their share of the limit.
  const deletions = entries.filter((entry) => entry.record.deletedAt);
  const edits = entries.filter((entry) => !entry.record.deletedAt);
  for (const entry of [...deletions, ...edits]) await pushComposition(context, entry);
}

async function pushComposition(context: SyncContext, entry: QueueEntry<"composition">) {
  const { userId, deviceId, api, runTransaction } = context;
  const baseUpdatedAt = await runTransaction((sql) =>
    findBaseUpdatedAt(sql, userId, entry.record.id),
  );
  const answer = await awaitAnswer(
    api.upsertComposition({ composition: entry.record, deviceId, baseUpdatedAt }),
  );

  await runTransaction(
    async (sql) => {
      if (answer.refusal) return refuseEntry(sql, entry, answer.refusal);
      const { outcome, composition, losingVersions } = answer.response;
      await acknowledgeEntries(sql, [entry]);
      // An edit made during the request stays queued, and builds on the pushed version.
      if (outcome === "stored") await setBaseVersion(sql, userId, composition);
      await adoptServerVersion(sql, userId, composition);
      for (const version of losingVersions) await addLosingVersion(sql, userId, version);
    },
    ["compositions"],
  );
}
