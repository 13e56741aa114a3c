import { DatabaseSync } from "node:sqlite";

import { createEmitter, type Unsubscribe } from "@/domain/events/emitter";
import type { SqlDriver } from "@/services/sqlite";

export type NodeSqlDriver = SqlDriver & {
  /** Makes every statement that matches `pattern` fail, until it is called with null. */
  failStatements(pattern: RegExp | null): void;
  /** Calls `listener` before each statement. */
  subscribeToStatements(listener: () => void): Unsubscribe;
  close(): void;
};

export function createNodeSqlDriver(path = ":memory:"): NodeSqlDriver {
  const connection = new DatabaseSync(path);
  const statements = createEmitter();
  let failurePattern: RegExp | null = null;

  function checkStatement(statement: string): string {
    statements.emit();
    if (failurePattern?.test(statement)) throw new Error("database or disk is full");
    return statement;
  }

  return {
    async runScript(script) {
      connection.exec(checkStatement(script));
    },
    async run(statement, parameters) {
      connection.prepare(checkStatement(statement)).run(...parameters);
    },
    async query<Row>(...[statement, parameters]: Parameters<SqlDriver["query"]>) {
      const rows = connection.prepare(checkStatement(statement)).all(...parameters);
      // node:sqlite returns rows without a prototype, where expo-sqlite returns plain objects.
      return Array.from(rows, (row) => ({ ...row }) as Row);
    },
    failStatements(pattern) {
      failurePattern = pattern;
    },
    subscribeToStatements: statements.subscribe,
    close: () => connection.close(),
  };
}
