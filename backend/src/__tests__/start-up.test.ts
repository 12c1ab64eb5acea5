import { createThrowAwayDatabase } from "@machiayumi/dev/server/databases.ts";
import { beforeEach, expect, it } from "vitest";
import { createDatabaseCable } from "../test/database-cable.ts";
import { spawnServer, startServerProcess } from "../test/server-process.ts";

let database;

beforeEach(async () => {
  database = await createThrowAwayDatabase();
  return database.drop;
});

const oneSentence = (start) => ({ code: 1, stderr: expect.stringMatching(new RegExp(`^${start}[^\n]+\n$`)) });

it("starts two processes together on an empty database", async () => {
  const servers = await Promise.all([startServerProcess(database.url), startServerProcess(database.url)]);

  const replies = await Promise.all(servers.map(({ url }) => fetch(`${url}/readyz`)));

  expect(replies.map(({ status }) => status)).toEqual([200, 200]);
});

it("says in one sentence that DATABASE_URL is missing", async () => {
  expect(await spawnServer({ DATABASE_URL: "" }).ended).toEqual(oneSentence("Set DATABASE_URL"));
});

it("says in one sentence that PostgreSQL is out of reach", async () => {
  const cable = await createDatabaseCable(database.url);
  cable.unplug();

  expect(await spawnServer({ DATABASE_URL: cable.url }).ended).toEqual(oneSentence("Cannot connect to PostgreSQL"));
});

it("says in one sentence that the port is taken", async () => {
  const { port } = new URL((await startServerProcess(database.url)).url);

  const second = spawnServer({ DATABASE_URL: database.url, PORT: port });

  expect(await second.ended).toEqual(oneSentence(`Port ${port} is in use`));
});
