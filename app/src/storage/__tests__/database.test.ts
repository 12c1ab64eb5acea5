import { openNodeSqlite } from "@/test/node-sqlite";
import { emptyDatabase, letWorkFinish } from "@/test/test-phone";
import { createDatabase } from "../database";
import { MIGRATIONS } from "../migrations";
import { storedValue } from "../stored-values";

const first = storedValue("first", 0);
const second = storedValue("second", 0);

function failingTransaction(db) {
  const transaction = db.transaction(async (sql) => {
    await first.set(sql, 1);
    await letWorkFinish();
    throw new Error("failed");
  });
  return transaction.catch(() => undefined);
}

test("a transaction that fails leaves nothing behind", async () => {
  const db = emptyDatabase();
  await failingTransaction(db);
  expect(await first.get(db)).toBe(0);
});

test("a write made during another's failing transaction is kept", async () => {
  const db = emptyDatabase();
  await Promise.all([failingTransaction(db), second.set(db, 2)]);
  expect(await second.get(db)).toBe(2);
});

test("only writes that changed something and were committed are announced", async () => {
  const db = emptyDatabase();
  const listener = jest.fn();
  db.onChange(listener);

  await failingTransaction(db);
  await second.set(db, 2);
  await second.set(db, 2);

  expect(listener.mock.calls).toEqual([["stored_values"]]);
});

test.each(MIGRATIONS.map((_, index) => index + 1))(
  "a launch killed during migration %i is finished by the next",
  async (number) => {
    const connection = openNodeSqlite();
    let commits = 0;
    const dying = {
      ...connection,
      exec: (script) =>
        script === "COMMIT" && ++commits === number ? Promise.reject(new Error("killed")) : connection.exec(script),
    };
    await expect(createDatabase(async () => dying).read("SELECT 1")).rejects.toThrow("killed");

    const reopened = createDatabase(async () => connection);

    expect(await reopened.read("PRAGMA user_version")).toEqual([{ user_version: MIGRATIONS.length }]);
  },
);
