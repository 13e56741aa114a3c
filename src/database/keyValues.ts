import type { Sql } from "./database";

/** Owner of the values that stay on the device, whoever is signed in. */
export const DEVICE_OWNER_ID = "device";

type StoredValue<Value> = {
  read(sql: Sql, ownerId: string): Promise<Value>;
  write(sql: Sql, ownerId: string, value: Value): Promise<void>;
};

/** Defines one JSON value for each owner. It reads as `defaultValue` until it is written. */
export function defineStoredValue<Value>(key: string, defaultValue: Value): StoredValue<Value> {
  return {
    async read(sql, ownerId) {
      const [row] = await sql.query<{ json: string }>(
        "SELECT json FROM key_values WHERE owner_id = ? AND key = ?",
        [ownerId, key],
      );
      return row ? JSON.parse(row.json) : defaultValue;
    },
    write: (sql, ownerId, value) =>
      sql.run("REPLACE INTO key_values (owner_id, key, json) VALUES (?, ?, ?)", [
        ownerId,
        key,
        JSON.stringify(value),
      ]),
  };
}
