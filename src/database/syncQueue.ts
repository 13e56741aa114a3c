import type { Refusal } from "@/domain/account/refusal";
import type { ProfileUpdate } from "@/domain/account/types";
import type { Composition } from "@/domain/composition/types";
import type { PurchaseProof } from "@/domain/entitlement/entitlement";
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

type RecordKind = keyof QueuedRecords;

export type QueueEntry<Kind extends RecordKind = RecordKind> = {
  sequence: number;
  record: QueuedRecords[Kind];
};

export type QueueCounts = {
  pendingCount: number;
  refusedCount: number;
  refusedProfileFields: string[];
};

/** Counting stops here, so that a long queue does not slow start-up or saving. */
export const MAX_QUEUE_COUNT = 100;

const NO_LIMIT = -1;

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

async function listEntries<Kind extends RecordKind>(
  sql: Sql,
  ownerId: string,
  filter: { kind: Kind; errorCode: string | null; limit?: number },
): Promise<QueueEntry<Kind>[]> {
  const rows = await sql.query<{ sequence: number; json: string }>(
    `SELECT sequence, json FROM sync_queue
     WHERE owner_id = ? AND error_code IS ? AND kind = ? ORDER BY sequence LIMIT ?`,
    [ownerId, filter.errorCode, filter.kind, filter.limit ?? NO_LIMIT],
  );
  return rows.map(({ sequence, json }) => ({ sequence, record: JSON.parse(json) }));
}

/** Returns the entries that were not refused, oldest first. */
export function listPendingEntries<Kind extends RecordKind>(
  sql: Sql,
  ownerId: string,
  kind: Kind,
  limit?: number,
) {
  return listEntries(sql, ownerId, { kind, errorCode: null, limit });
}

export function listRefusedEntries<Kind extends RecordKind>(
  sql: Sql,
  ownerId: string,
  kind: Kind,
  errorCode: string,
) {
  return listEntries(sql, ownerId, { kind, errorCode });
}

export function acknowledgeEntries(sql: Sql, entries: QueueEntry[]): Promise<void> {
  return sql.run("DELETE FROM sync_queue WHERE sequence IN (SELECT value FROM json_each(?))", [
    JSON.stringify(entries.map((entry) => entry.sequence)),
  ]);
}

/** Keeps `entry` in the queue, but no longer as pending. */
export function refuseEntry(sql: Sql, entry: QueueEntry, refusal: Refusal): Promise<void> {
  return sql.run("UPDATE sync_queue SET error_code = ?, error_field = ? WHERE sequence = ?", [
    refusal.code,
    refusal.field ?? null,
    entry.sequence,
  ]);
}

/** Makes every refused entry pending again. */
export function clearRefusals(sql: Sql, ownerId: string): Promise<void> {
  return sql.run(
    `UPDATE sync_queue SET error_code = NULL, error_field = NULL
     WHERE owner_id = ? AND error_code IS NOT NULL`,
    [ownerId],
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
  const refusedProfileEntries = await sql.query<{ field: string }>(
    `SELECT record_id AS field FROM sync_queue
     WHERE owner_id = ? AND kind = 'profile' AND error_code IS NOT NULL`,
    [ownerId],
  );
  return {
    refusedProfileFields: refusedProfileEntries.map(({ field }) => field),
    pendingCount: await countEntries("error_code IS NULL"),
    refusedCount: await countEntries("error_code IS NOT NULL"),
  };
}
