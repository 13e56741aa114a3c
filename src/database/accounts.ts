import { GUEST_OWNER_ID } from "@/domain/account/types";

import type { Sql } from "./database";
import { defineStoredValue, DEVICE_OWNER_ID } from "./keyValues";
import { enqueueLessonProgress, listLessonProgress, mergeLessonProgress } from "./lessonProgress";
import { storedAccountSettings } from "./profile";
import { enqueueRecord } from "./syncQueue";

/** The owner whose data the app shows. A device value. */
export const storedCurrentOwnerId = defineStoredValue("currentOwnerId", GUEST_OWNER_ID);

/** Moves the guest's records to the account and queues them, leaving the guest empty. */
export async function mergeGuestData(sql: Sql, userId: string): Promise<void> {
  const owners = [userId, GUEST_OWNER_ID];
  await sql.run(
    `INSERT INTO practice_sessions (owner_id, id, lesson_id, local_date, started_at, json)
     SELECT ?, id, lesson_id, local_date, started_at, json FROM practice_sessions WHERE owner_id = ?
     ON CONFLICT DO NOTHING`,
    owners,
  );
  await sql.run(
    `REPLACE INTO sync_queue (owner_id, kind, record_id, json)
     SELECT ?, 'session', id, json FROM practice_sessions WHERE owner_id = ?`,
    owners,
  );
  await sql.run("UPDATE OR REPLACE sync_queue SET owner_id = ? WHERE owner_id = ?", owners);
  await sql.run("UPDATE run_checkpoints SET owner_id = ? WHERE owner_id = ?", owners);

  const progressRows = await listLessonProgress(sql, GUEST_OWNER_ID);
  for (const progress of progressRows) {
    await mergeLessonProgress(sql, userId, progress);
    await enqueueLessonProgress(sql, userId, progress.lessonId);
  }
  const record = await storedAccountSettings.read(sql, GUEST_OWNER_ID);
  if (Object.keys(record).length > 0) {
    await enqueueRecord(sql, userId, { kind: "guestSettings", recordId: GUEST_OWNER_ID, record });
  }
  await eraseOwnerData(sql, GUEST_OWNER_ID);
}

/**
 * Erases the account's data, and that of any earlier account with its email address, and makes the
 * guest the current owner.
 */
export async function eraseAccount(sql: Sql, userId: string): Promise<void> {
  const users = await sql.query<{ id: string }>(
    `WITH users AS (SELECT owner_id AS id, json ->> 'email' AS email FROM key_values WHERE key = 'user')
     SELECT id FROM users WHERE email = (SELECT email FROM users WHERE id = ?)`,
    [userId],
  );
  for (const { id } of users) await eraseOwnerData(sql, id);
  await storedCurrentOwnerId.write(sql, DEVICE_OWNER_ID, GUEST_OWNER_ID);
}

/** Deletes the owner's rows from every table that has an `owner_id` column. */
async function eraseOwnerData(sql: Sql, ownerId: string): Promise<void> {
  const tables = await sql.query<{ name: string }>(
    `SELECT tables.name FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table' AND columns.name = 'owner_id'`,
    [],
  );
  for (const { name } of tables) await sql.run(`DELETE FROM ${name} WHERE owner_id = ?`, [ownerId]);
}
