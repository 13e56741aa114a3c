import { createTaskQueue } from "@/domain/events/taskQueue";
import type { SqlDriver } from "@/services/sqlite";

import { MIGRATIONS } from "./migrations";

/** The connection, inside a transaction. Repository functions take it as their first parameter. */
export type Sql = SqlDriver;

export interface Database {
  /**
   * Runs `task` in a transaction, after every transaction requested before it, and rolls back if it
   * rejects. `task` must not wait for another transaction or for the network.
   */
  runTransaction<Result>(task: (sql: Sql) => Promise<Result>): Promise<Result>;
}

export async function openDatabase(driver: SqlDriver): Promise<Database> {
  await driver.runScript("PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;");
  const enqueueTask = createTaskQueue();
  const database: Database = {
    runTransaction: (task) => enqueueTask(() => runAtomically(driver, task)),
  };
  await database.runTransaction(applyMigrations);
  return database;
}

async function runAtomically<Result>(driver: SqlDriver, task: (sql: Sql) => Promise<Result>) {
  try {
    await driver.runScript("BEGIN");
    const result = await task(driver);
    await driver.runScript("COMMIT");
    return result;
  } catch (error) {
    // ROLLBACK itself fails when SQLite has already rolled back, as it does on a full disk.
    await Promise.allSettled([driver.runScript("ROLLBACK")]);
    throw error;
  }
}

async function applyMigrations(sql: Sql): Promise<void> {
  const [row] = await sql.query<{ user_version: number }>("PRAGMA user_version", []);
  const version = row?.user_version ?? 0;
  if (version === MIGRATIONS.length) return;
  if (version > MIGRATIONS.length) {
    throw new Error(`Schema version ${version} is newer than version ${MIGRATIONS.length}`);
  }
  for (const script of MIGRATIONS.slice(version)) await sql.runScript(script);
  await sql.runScript(`PRAGMA user_version = ${MIGRATIONS.length}`);
}
