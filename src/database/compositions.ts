import type { Refusal } from "@/domain/account/refusal";
import type { Composition } from "@/domain/composition/types";
import type { CompositionDraft } from "@/domain/composition/versions";

import type { Sql } from "./database";
import { defineStoredValue } from "./keyValues";
import { enqueueRecord } from "./syncQueue";

export type SavedComposition = Composition &
  ({ syncState: "synced" | "pending" } | { syncState: "refused"; refusal: Refusal });

type ListedRow = {
  json: string;
  isQueued: number;
  errorCode: string | null;
  errorField: string | null;
};

export const storedCompositionDraft = defineStoredValue<CompositionDraft | null>(
  "compositionDraft",
  null,
);

function parseListedRow({ json, isQueued, errorCode, errorField }: ListedRow): SavedComposition {
  const composition: Composition = JSON.parse(json);
  if (errorCode === null) return { ...composition, syncState: isQueued ? "pending" : "synced" };
  const refusal = { code: errorCode, field: errorField ?? undefined };
  return { ...composition, syncState: "refused", refusal };
}

/** Returns the compositions that are not deleted, last edited first. */
export async function listCompositions(sql: Sql, ownerId: string): Promise<SavedComposition[]> {
  const rows = await sql.query<ListedRow>(
    `SELECT compositions.json, sequence IS NOT NULL AS isQueued,
       error_code AS errorCode, error_field AS errorField
     FROM compositions LEFT JOIN sync_queue
       ON sync_queue.owner_id = compositions.owner_id AND kind = 'composition' AND record_id = id
     WHERE compositions.owner_id = ? AND NOT is_deleted
     ORDER BY compositions.json ->> 'updatedAt' DESC, id`,
    [ownerId],
  );
  return rows.map(parseListedRow);
}

export async function countCompositions(sql: Sql, ownerId: string): Promise<number> {
  const [row] = await sql.query<{ count: number }>(
    "SELECT count(*) AS count FROM compositions WHERE owner_id = ? AND NOT is_deleted",
    [ownerId],
  );
  return row?.count ?? 0;
}

/** Finds tombstones too. */
export async function findComposition(
  sql: Sql,
  ownerId: string,
  id: string,
): Promise<Composition | undefined> {
  const [row] = await sql.query<{ json: string }>(
    "SELECT json FROM compositions WHERE owner_id = ? AND id = ?",
    [ownerId, id],
  );
  return row && JSON.parse(row.json);
}

/** Returns undefined for a composition that the server never acknowledged. */
export async function findBaseUpdatedAt(sql: Sql, ownerId: string, id: string) {
  const [row] = await sql.query<{ baseUpdatedAt: string | null }>(
    "SELECT base_updated_at AS baseUpdatedAt FROM compositions WHERE owner_id = ? AND id = ?",
    [ownerId, id],
  );
  return row?.baseUpdatedAt ?? undefined;
}

/** Records that later local edits build on the server's `version`. */
export function setBaseVersion(sql: Sql, ownerId: string, version: Composition): Promise<void> {
  return sql.run("UPDATE compositions SET base_updated_at = ? WHERE owner_id = ? AND id = ?", [
    version.updatedAt,
    ownerId,
    version.id,
  ]);
}

function upsertVersion(sql: Sql, ownerId: string, version: Composition): Promise<void> {
  return sql.run(
    `INSERT INTO compositions (owner_id, id, json, is_deleted) VALUES (?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET json = excluded.json, is_deleted = excluded.is_deleted`,
    [ownerId, version.id, JSON.stringify(version), version.deletedAt ? 1 : 0],
  );
}

export async function storeLocalVersion(sql: Sql, ownerId: string, version: Composition) {
  await upsertVersion(sql, ownerId, version);
  await enqueueRecord(sql, ownerId, { kind: "composition", recordId: version.id, record: version });
}

/** Does nothing while a local version is queued: pushing that one settles which of them wins. */
export async function adoptServerVersion(sql: Sql, ownerId: string, version: Composition) {
  const queuedRows = await sql.query(
    "SELECT 1 FROM sync_queue WHERE owner_id = ? AND kind = 'composition' AND record_id = ?",
    [ownerId, version.id],
  );
  if (queuedRows.length > 0) return;
  await upsertVersion(sql, ownerId, version);
  await setBaseVersion(sql, ownerId, version);
}
