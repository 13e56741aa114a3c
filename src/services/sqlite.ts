import { openDatabaseAsync } from "expo-sqlite";

type SqlValue = string | number | null;

/** One SQLite connection. */
export interface SqlDriver {
  /** Runs any number of statements, without parameters. */
  runScript(script: string): Promise<void>;
  run(statement: string, parameters: SqlValue[]): Promise<void>;
  query<Row>(statement: string, parameters: SqlValue[]): Promise<Row[]>;
}

export async function openDeviceSqlDriver(): Promise<SqlDriver> {
  const connection = await openDatabaseAsync("stickwise.db");
  return {
    runScript: (script) => connection.execAsync(script),
    async run(statement, parameters) {
      await connection.runAsync(statement, parameters);
    },
    query: (statement, parameters) => connection.getAllAsync(statement, parameters),
  };
}
