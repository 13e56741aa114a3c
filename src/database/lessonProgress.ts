import type { LessonProgress } from "@/domain/progress/types";

import type { Sql } from "./database";
import { enqueueRecord, type QueuedRecords } from "./syncQueue";

type SyncedProgress = QueuedRecords["progress"];

const SYNCED_COLUMNS = `lesson_id AS lessonId, state, best_accuracy AS bestAccuracy,
  best_stars AS bestStars, updated_at AS updatedAt`;

export function listLessonProgress(sql: Sql, ownerId: string): Promise<LessonProgress[]> {
  return sql.query(`SELECT ${SYNCED_COLUMNS}, attempts FROM lesson_progress WHERE owner_id = ?`, [
    ownerId,
  ]);
}

/** Keeps the maximum of each field, so the order of merges does not matter. */
export function mergeLessonProgress(sql: Sql, ownerId: string, progress: SyncedProgress) {
  const { lessonId, state, bestAccuracy, bestStars, updatedAt } = progress;
  return sql.run(
    `INSERT INTO lesson_progress (owner_id, lesson_id, state, best_accuracy, best_stars, updated_at)
     VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET
       state = iif(state = 'passed' OR excluded.state = 'locked', state, excluded.state),
       best_accuracy = max(best_accuracy, excluded.best_accuracy),
       best_stars = max(best_stars, excluded.best_stars),
       updated_at = max(updated_at, excluded.updated_at)`,
    [ownerId, lessonId, state, bestAccuracy, bestStars, updatedAt],
  );
}

/** Queues the stored row, which includes every merge since the last push. */
export async function enqueueLessonProgress(sql: Sql, ownerId: string, lessonId: string) {
  const [record] = await sql.query<SyncedProgress>(
    `SELECT ${SYNCED_COLUMNS} FROM lesson_progress WHERE owner_id = ? AND lesson_id = ?`,
    [ownerId, lessonId],
  );
  if (record) await enqueueRecord(sql, ownerId, { kind: "progress", recordId: lessonId, record });
}
