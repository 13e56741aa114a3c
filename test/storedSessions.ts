import type { PracticeSession } from "@/domain/progress/types";
import { runOwnerTransaction } from "@/store/ownerData";
import type { AppStore } from "@/store/store";

/** Returns every session of the current owner, ordered by id. */
export async function listStoredSessions(store: AppStore): Promise<PracticeSession[]> {
  const statement = "SELECT json FROM practice_sessions WHERE owner_id = ? ORDER BY id";
  const rows = await store.dispatch(
    runOwnerTransaction((sql, ownerId) => sql.query<{ json: string }>(statement, [ownerId])),
  );
  return rows.map((row) => JSON.parse(row.json));
}
