import type { ProfileUpdate, PurchaseProof } from "@/domain/account/types";
import type { Composition } from "@/domain/composition/types";
import type { LessonProgress, PracticeSession } from "@/domain/progress/types";
import type { AccountSettings } from "@/domain/settings/settings";

import type { Sql } from "./database";

export type QueuedRecords = {
  session: PracticeSession;
  progress: Omit<LessonProgress, "attempts">;
  profile: ProfileUpdate;
  guestSettings: Partial<AccountSettings>;
  composition: Composition;
  purchase: PurchaseProof;
};

export type RecordKind = keyof QueuedRecords;

export type QueueEntry<Kind extends RecordKind = RecordKind> = {
  sequence: number;
  record: QueuedRecords[Kind];
};

/** The server's error code for a write that it refused, and the field that it named. */
export type Refusal = { code: string; field?: string };

export type QueueCounts = { pendingCount: number; refusedCount: number };

/** Counting stops here, so that a long queue does not slow start-up or saving. */
export const MAX_QUEUE_COUNT = 100;

/** Queues `record`, in place of any earlier write to the same record. */
export function enqueueRecord<Kind extends RecordKind>(
  sql: Sql,
  ownerId: string,
  { kind, recordId, record }: { kind: Kind; recordId: string; record: QueuedRecords[Kind] },
): Promise<void> {
  return sql.run("REPLACE INTO sync_queue (owner_id, kind, record_id, json) VALUES (?, ?, ?, ?)", [
    ownerId,
    kind,
    recordId,
    JSON.stringify(record),
  ]);
}

/** Returns the oldest entries that were not refused. A negative `limit` returns them all. */
export async function listPendingEntries<Kind extends RecordKind>(
  sql: Sql,
  ownerId: string,
  kind: Kind,
  limit = -1,
): Promise<QueueEntry<Kind>[]> {
  const rows = await sql.query<{ sequence: number; json: string }>(
    `SELECT sequence, json FROM sync_queue
     WHERE owner_id = ? AND error_code IS NULL AND kind = ? ORDER BY sequence LIMIT ?`,
    [ownerId, kind, limit],
  );
  return rows.map(({ sequence, json }) => ({ sequence, record: JSON.parse(json) }));
}

export function acknowledgeEntries(sql: Sql, entries: QueueEntry[]): Promise<void> {
  return sql.run("DELETE FROM sync_queue WHERE sequence IN (SELECT value FROM json_each(?))", [
    JSON.stringify(entries.map((entry) => entry.sequence)),
  ]);
}

/** Keeps `entry` in the queue, but skips it until `retryRefusedEntries`. */
export function refuseEntry(sql: Sql, entry: QueueEntry, refusal: Refusal): Promise<void> {
  return sql.run("UPDATE sync_queue SET error_code = ?, error_field = ? WHERE sequence = ?", [
    refusal.code,
    refusal.field ?? null,
    entry.sequence,
  ]);
}

/** Makes the entries refused with `errorCode` pending again; without a code, all refused entries. */
export function retryRefusedEntries(sql: Sql, ownerId: string, errorCode?: string): Promise<void> {
  return sql.run(
    `UPDATE sync_queue SET error_code = NULL, error_field = NULL
     WHERE owner_id = ? AND error_code = coalesce(?, error_code)`,
    [ownerId, errorCode ?? null],
  );
}

export async function countQueueEntries(sql: Sql, ownerId: string): Promise<QueueCounts> {
  async function countEntries(condition: string) {
    const [row] = await sql.query<{ count: number }>(
      `SELECT count(*) AS count
       FROM (SELECT 1 FROM sync_queue WHERE owner_id = ? AND ${condition} LIMIT ?)`,
      [ownerId, MAX_QUEUE_COUNT],
    );
    return row?.count ?? 0;
  }
  return {
    pendingCount: await countEntries("error_code IS NULL"),
    refusedCount: await countEntries("error_code IS NOT NULL"),
  };
}
