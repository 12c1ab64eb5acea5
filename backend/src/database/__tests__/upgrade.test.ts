import { readFile } from "node:fs/promises";
import { CONTENT_KINDS, contentReplySchema } from "@machiayumi/contract";
import { createThrowAwayDatabase } from "@machiayumi/dev/server/databases.ts";
import { sql } from "kysely";
import { beforeAll, describe, expect, it } from "vitest";
import { buildServer } from "../../server.ts";
import { readSettings } from "../../settings.ts";
import { createTestClock } from "../../test/clock.ts";
import { newPhone } from "../../test/walkers.ts";
import { connectDatabase } from "../database.ts";
import { migrate } from "../migrate.ts";

describe("a filled database of release 1.0, once migrated,", () => {
  let phone, emptyTables;

  beforeAll(async () => {
    const { url, drop } = await createThrowAwayDatabase();
    const database = connectDatabase(url);
    await migrate(database, "007-push");
    await sql.raw(await readFile(new URL("release-1.0.sql", import.meta.url), "utf8")).execute(database);
    emptyTables = await sql`
      select tablename from pg_tables
      where schemaname = 'public' and pg_relation_size(format('%I.%I', schemaname, tablename)) = 0
    `.execute(database);

    await migrate(database);

    const settings = readSettings({ DATABASE_URL: url });
    const log = { level: "warn", stream: process.stderr };
    const server = await buildServer({ database, settings, log, clock: createTestClock() });
    phone = newPhone({ server }, "11111111-1111-4111-8111-111111111111");
    return () => database.destroy().then(drop);
  });

  it("started with a row in every table", () => {
    expect(emptyTables.rows).toEqual([]);
  });

  it("knows its walker, with their days, stamp and entry", async () => {
    expect((await phone.get("/device")).json()).toMatchObject({
      nickname: "みなと",
      days: [{ steps: 8000 }, { steps: 3000 }],
      campaigns: [{ campaignId: "c1", checkins: [{ spotId: "s1" }], entered: true }],
    });
  });

  it("ranks the week's total", async () => {
    expect((await phone.get("/ranking?period=week")).json().entries).toMatchObject([{ steps: 11_000, isMe: true }]);
  });

  it.each(CONTENT_KINDS)("serves its %s in a shape that today's app reads", async (kind) => {
    expect(contentReplySchema.parse((await phone.get("/content")).json())[kind]).toHaveLength(1);
  });
});
