import { createNodeSqlDriver } from "@test/nodeSqlDriver";

import { openDatabase, type Sql } from "../database";
import { defineStoredValue } from "../keyValues";

const storedCount = defineStoredValue("count", 0);

const readCount = (sql: Sql) => storedCount.read(sql, "owner");

async function incrementCount(sql: Sql) {
  await storedCount.write(sql, "owner", (await readCount(sql)) + 1);
}

test("concurrent transactions run one after another", async () => {
  const { runTransaction } = await openDatabase(createNodeSqlDriver());

  await Promise.all([runTransaction(incrementCount), runTransaction(incrementCount)]);

  expect(await runTransaction(readCount)).toBe(2);
});

test("a rejected transaction is rolled back and does not affect the next", async () => {
  const { runTransaction } = await openDatabase(createNodeSqlDriver());

  await Promise.allSettled([
    runTransaction((sql) => incrementCount(sql).then(() => Promise.reject(new Error("failure")))),
    runTransaction(incrementCount),
  ]);

  expect(await runTransaction(readCount)).toBe(1);
});

test("a full disk rejects with SQLite's own error", async () => {
  const driver = createNodeSqlDriver();
  const { runTransaction } = await openDatabase(driver);
  await driver.runScript("PRAGMA max_page_count = 1");

  const write = runTransaction((sql) =>
    defineStoredValue("text", "").write(sql, "owner", "x".repeat(100_000)),
  );

  await expect(write).rejects.toMatchObject({ message: "database or disk is full" });
});

test("a stored value is not visible to another owner", async () => {
  const { runTransaction } = await openDatabase(createNodeSqlDriver());

  await runTransaction(incrementCount);

  expect(await runTransaction((sql) => storedCount.read(sql, "other owner"))).toBe(0);
});

test("an interrupted migration runs again from the start", async () => {
  const driver = createNodeSqlDriver();
  driver.failStatements(/user_version =/);
  await expect(openDatabase(driver)).rejects.toThrow();
  driver.failStatements(null);

  const { runTransaction } = await openDatabase(driver);

  expect(await runTransaction(readCount)).toBe(0);
});

test("a database from a newer release is not opened", async () => {
  const driver = createNodeSqlDriver();
  await driver.runScript("PRAGMA user_version = 99");

  await expect(openDatabase(driver)).rejects.toThrow("Schema version 99");
});
