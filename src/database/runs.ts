import { GUEST_OWNER_ID } from "@/domain/account/types";
import { getStars, PASS_ACCURACY } from "@/domain/grading/score";
import type { PracticeSession, RunRecord } from "@/domain/progress/types";

import type { Sql } from "./database";
import { enqueueLessonProgress, mergeLessonProgress } from "./lessonProgress";
import { enqueueRecord } from "./syncQueue";

/** Skips the sessions that are already stored. Triggers count the others in the summary tables. */
export function insertSessions(sql: Sql, ownerId: string, sessions: PracticeSession[]) {
  return sql.run(
    `INSERT INTO practice_sessions (owner_id, id, lesson_id, local_date, started_at, json)
     SELECT ?, value ->> 'id', value ->> 'lessonId', value ->> 'localDate', value ->> 'startedAt', value
     FROM json_each(?) WHERE true
     ON CONFLICT DO NOTHING`,
    [ownerId, JSON.stringify(sessions)],
  );
}

/** Stores a run's session, its lesson progress and their queue entries. Idempotent. */
export async function storeRun(sql: Sql, ownerId: string, record: RunRecord): Promise<void> {
  const { session } = record;
  const bestAccuracy = record.qualifyingAccuracy ?? 0;
  await insertSessions(sql, ownerId, [session]);
  await mergeLessonProgress(sql, ownerId, {
    lessonId: session.lessonId,
    state: bestAccuracy >= PASS_ACCURACY ? "passed" : "unlocked",
    bestAccuracy,
    bestStars: getStars(bestAccuracy),
    updatedAt: session.startedAt,
  });
  await sql.run("DELETE FROM run_checkpoints WHERE session_id = ?", [session.id]);
  if (ownerId === GUEST_OWNER_ID) return;
  await enqueueRecord(sql, ownerId, { kind: "session", recordId: session.id, record: session });
  await enqueueLessonProgress(sql, ownerId, session.lessonId);
}

export function storeRunCheckpoint(sql: Sql, ownerId: string, record: RunRecord): Promise<void> {
  return sql.run("REPLACE INTO run_checkpoints (session_id, owner_id, json) VALUES (?, ?, ?)", [
    record.session.id,
    ownerId,
    JSON.stringify(record),
  ]);
}

/** Turns the checkpoints of runs that never finished into sessions. */
export async function recoverRunCheckpoints(sql: Sql): Promise<void> {
  const rows = await sql.query<{ ownerId: string; json: string }>(
    "SELECT owner_id AS ownerId, json FROM run_checkpoints",
    [],
  );
  for (const { ownerId, json } of rows) await storeRun(sql, ownerId, JSON.parse(json));
}
