import {
  acknowledgeEntries,
  listPendingEntries,
  type QueueEntry,
  refuseEntry,
} from "@/database/syncQueue";
import type { Refusal } from "@/domain/account/refusal";

import { awaitAnswer, type SyncContext } from "./context";

/** The server's limit for each array of a push. */
const BATCH_SIZE = 100;

type Batch = { sessions: QueueEntry<"session">[]; progress: QueueEntry<"progress">[] };

type RefusedEntry = { entry: QueueEntry; refusal: Refusal };

export async function pushPractice(context: SyncContext): Promise<void> {
  const { userId, runTransaction } = context;
  while (true) {
    const batch = await runTransaction(async (sql) => ({
      sessions: await listPendingEntries(sql, userId, "session", BATCH_SIZE),
      progress: await listPendingEntries(sql, userId, "progress", BATCH_SIZE),
    }));
    const entries = new Set(listEntries(batch));
    if (entries.size === 0) return;

    const refusedEntries = await sendBatch(context, batch);
    await runTransaction(
      async (sql) => {
        for (const { entry, refusal } of refusedEntries) {
          await refuseEntry(sql, entry, refusal);
          entries.delete(entry);
        }
        await acknowledgeEntries(sql, [...entries]);
      },
      ["practice"],
    );
  }
}

function listEntries(batch: Batch): QueueEntry[] {
  return [...batch.sessions, ...batch.progress];
}

/** Returns the entries that the server refused. It stored all others. */
async function sendBatch(context: SyncContext, batch: Batch): Promise<RefusedEntry[]> {
  const answer = await awaitAnswer(
    context.api.pushPractice({
      sessions: batch.sessions.map((entry) => entry.record),
      progress: batch.progress.map((entry) => entry.record),
    }),
  );
  if (!answer.refusal) {
    return answer.response.rejections.flatMap(({ collection, index, error }) => {
      const entry = batch[collection][index];
      return entry ? [{ entry, refusal: error }] : [];
    });
  }
  const entries = listEntries(batch);
  if (entries.length > 1) return sendSeparately(context, batch);
  return entries.map((entry) => ({ entry, refusal: answer.refusal }));
}

/** Isolates the record that made the server refuse the whole of `batch`. */
async function sendSeparately(context: SyncContext, batch: Batch): Promise<RefusedEntry[]> {
  const singleBatches = [
    ...batch.sessions.map((entry) => ({ sessions: [entry], progress: [] })),
    ...batch.progress.map((entry) => ({ sessions: [], progress: [entry] })),
  ];
  const refusedEntries: RefusedEntry[] = [];
  for (const singleBatch of singleBatches) {
    refusedEntries.push(...(await sendBatch(context, singleBatch)));
  }
  return refusedEntries;
}
