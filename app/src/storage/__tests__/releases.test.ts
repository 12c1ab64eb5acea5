import { readFileSync } from "node:fs";
import { CONTENT_KINDS, contentSchemas } from "@machiayumi/contract";
import { openNodeSqlite } from "@/test/node-sqlite";
import { emptyDatabase } from "@/test/test-phone";
import { listProgress } from "../campaigns";
import { listContent } from "../content";
import { listCustomSpots } from "../custom-spots";
import { listWaitingDays, totalSteps } from "../daily-steps";
import { createDatabase } from "../database";
import { listReadIds } from "../notice-marks";
import { findRanking } from "../rankings";
import { listUnlockedPhotos } from "../unlocked-photos";
import { findFilterState, readStretches } from "../walk-points";
import { readWalker } from "../walker";
import { batteryWarningSeen, findRecording, listWalks } from "../walks";

async function openRelease(version) {
  const connection = openNodeSqlite();
  await connection.exec(readFileSync(`${__dirname}/releases/${version}.sql`, "utf8"));
  return createDatabase(async () => connection);
}

async function schemaOf(db) {
  const rows = await db.read("SELECT sql FROM sqlite_schema WHERE sql IS NOT NULL ORDER BY name");
  return rows.map(({ sql }) => sql.replace(/\s+/g, " "));
}

describe("a filled database of version 1.0.0, after all migrations", () => {
  test("has the schema of a new one", async () => {
    expect(await schemaOf(await openRelease("1.0.0"))).toEqual(await schemaOf(emptyDatabase()));
  });

  test.each([
    [
      "the profile and its unsent change",
      readWalker,
      { profile: { nickname: "うみかぜ" }, pending: { rankingOptOut: true } },
    ],
    ["the total of its steps", totalSteps, 11_500],
    ["the day that waits to be sent", (db) => listWaitingDays(db, "2027-03-01"), [{ date: "2027-03-10", steps: 2500 }]],
    ["the unlocked photo", listUnlockedPhotos, [{ milestone: { id: "m1" }, reachedOn: "2027-03-10" }]],
    ["the cached ranking", (db) => findRanking(db, "day"), { entries: [{ steps: 2000, isMe: true }] }],
    ["the stamp and the receipt", listProgress, [{ checkins: [{ spotId: "s1" }], receipt: "1234-0001" }]],
    ["the custom spot", listCustomSpots, [{ name: "ベンチ", note: "日陰" }]],
    ["the finished walk", listWalks, [{ distanceM: 100 }]],
    ["that walk's path", async (db) => (await readStretches(db, "finished-walk")).flat().length, 3],
    ["the walk under way", findRecording, { id: "walk-under-way" }],
    [
      "how far that walk has come",
      (db) => findFilterState(db, "walk-under-way"),
      { point: { distanceM: expect.closeTo(100, 0) } },
    ],
    ["the read mark", listReadIds, ["n1"]],
    ["the walker's choices", batteryWarningSeen.get, true],
  ])("still has %s", async (_name, read, expected) => {
    expect({ found: await read(await openRelease("1.0.0")) }).toMatchObject({ found: expected });
  });

  test.each(CONTENT_KINDS)("still has readable %s", async (kind) => {
    const [item] = await listContent(await openRelease("1.0.0"), kind);
    expect(contentSchemas[kind].parse(item)).toEqual(item);
  });
});
