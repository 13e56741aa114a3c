import {
  acknowledgeEntries,
  listPendingEntries,
  type QueueEntry,
  refuseEntry,
} from "@/database/syncQueue";

import { awaitAnswer, type SyncContext } from "./context";

export async function pushProfile({ userId, api, runTransaction }: SyncContext): Promise<void> {
  async function settleEntry(entry: QueueEntry, request: Promise<unknown>) {
    const { refusal } = await awaitAnswer(request);
    await runTransaction((sql) =>
      refusal ? refuseEntry(sql, entry, refusal) : acknowledgeEntries(sql, [entry]),
    );
  }

  // The guest's sessions and progress were queued as the account's own, and are pushed in batches.
  const guestEntries = await runTransaction((sql) =>
    listPendingEntries(sql, userId, "guestSettings"),
  );
  for (const entry of guestEntries) {
    await settleEntry(
      entry,
      api.mergeGuest({ sessions: [], progress: [], settings: entry.record }),
    );
  }
  for (const entry of await runTransaction((sql) => listPendingEntries(sql, userId, "profile"))) {
    await settleEntry(entry, api.updateUser(entry.record));
  }
}
