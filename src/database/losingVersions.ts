import type { Composition } from "@/domain/composition/types";

import type { Sql } from "./database";

/** Returns the versions that lost a conflict and that the user has neither kept nor discarded. */
export async function listLosingVersions(sql: Sql, ownerId: string): Promise<Composition[]> {
  const rows = await sql.query<{ json: string }>(
    "SELECT json FROM losing_versions WHERE owner_id = ? AND json IS NOT NULL ORDER BY updated_at DESC",
    [ownerId],
  );
  return rows.map((row) => JSON.parse(row.json));
}

export function addLosingVersion(sql: Sql, ownerId: string, version: Composition): Promise<void> {
  return sql.run(
    `INSERT INTO losing_versions (owner_id, composition_id, updated_at, json) VALUES (?, ?, ?, ?)
     ON CONFLICT DO NOTHING`,
    [ownerId, version.id, version.updatedAt, JSON.stringify(version)],
  );
}

/** Returns false if `version` was already resolved. */
export async function resolveLosingVersion(sql: Sql, ownerId: string, version: Composition) {
  const resolvedRows = await sql.query(
    `UPDATE losing_versions SET json = NULL
     WHERE owner_id = ? AND composition_id = ? AND updated_at = ? AND json IS NOT NULL RETURNING 1`,
    [ownerId, version.id, version.updatedAt],
  );
  return resolvedRows.length > 0;
}
