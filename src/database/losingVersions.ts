import type { Composition } from "@/domain/composition/types";

import type { Sql } from "./database";

/** A version that lost a conflict. `conflictId` is unique on the device. */
export type LosingVersion = Composition & { conflictId: number };

/** Returns the versions that the user has neither kept nor discarded, latest conflict first. */
export async function listLosingVersions(sql: Sql, ownerId: string): Promise<LosingVersion[]> {
  const rows = await sql.query<{ id: number; json: string }>(
    "SELECT id, json FROM losing_versions WHERE owner_id = ? AND NOT is_resolved ORDER BY id DESC",
    [ownerId],
  );
  return rows.map(({ id, json }) => ({ ...JSON.parse(json), conflictId: id }));
}

export function addLosingVersion(sql: Sql, ownerId: string, version: Composition): Promise<void> {
  return sql.run(
    "INSERT INTO losing_versions (owner_id, json) VALUES (?, ?) ON CONFLICT DO NOTHING",
    [ownerId, JSON.stringify(version)],
  );
}

/** Returns false if `version` was already resolved. */
export async function resolveLosingVersion(sql: Sql, ownerId: string, version: LosingVersion) {
  const resolvedRows = await sql.query(
    `UPDATE losing_versions SET is_resolved = 1
     WHERE owner_id = ? AND id = ? AND NOT is_resolved RETURNING id`,
    [ownerId, version.conflictId],
  );
  return resolvedRows.length > 0;
}
