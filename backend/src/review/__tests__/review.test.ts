import { randomUUID } from "node:crypto";
import { MINUTE_MS } from "@machiayumi/contract";
import { describe, expect, it } from "vitest";
import { setUpBackend } from "../../test/backend.ts";
import { TODAY } from "../../test/clock.ts";
import { addWalker, newPhone } from "../../test/walkers.ts";
import { dismissFlags, excludeWalker, readmitWalker, resetNickname } from "../decisions.ts";
import { listWalkersForReview } from "../queries.ts";

const backend = setUpBackend();
const [SUNDAY, MONDAY, TUESDAY] = ["2027-03-07", "2027-03-08", "2027-03-09"];

const list = (filter, page) =>
  listWalkersForReview(backend.database, filter, { days: { from: MONDAY, to: TODAY }, limit: 50, offset: 0, ...page });
const flagged = async () => (await list({ show: "flagged" })).walkers;
const decide = (decision, { walkerId }) => decision(backend.database, walkerId, backend.clock.now());
const uploadAll = (phone, days) => Promise.all(Object.entries(days).map(([date, steps]) => phone.upload(date, steps)));

async function addFlaggedWalker(facts) {
  const phone = await addWalker(backend, facts);
  await phone.upload(TUESDAY, 100_001);
  return phone;
}

describe("a flag", () => {
  it("is raised once for a day above 100,000, however often the phone retries", async () => {
    const phone = await addFlaggedWalker();

    await phone.upload(TUESDAY, 120_000);

    expect(await flagged()).toMatchObject([{ flags: [{ reason: "over_daily_limit", date: TUESDAY, steps: 120_000 }] }]);
  });

  it("is raised for three days over 50,000 in a week, even when they arrive together", async () => {
    await uploadAll(newPhone(backend), { [MONDAY]: 50_001, [TUESDAY]: 70_000, [TODAY]: 60_000 });

    expect(await flagged()).toMatchObject([{ flags: [{ reason: "heavy_week", date: MONDAY, steps: 70_000 }] }]);
  });

  it.each([
    ["one is exactly 50,000", { [MONDAY]: 50_000, [TUESDAY]: 70_000, [TODAY]: 60_000 }],
    ["they fall in two weeks", { [SUNDAY]: 60_000, [MONDAY]: 60_000, [TUESDAY]: 60_000 }],
  ])("is not raised for three long days when %s", async (_, days) => {
    await uploadAll(newPhone(backend), days);

    expect(await flagged()).toEqual([]);
  });

  it("leaves the walker in the ranking", async () => {
    const phone = await addFlaggedWalker({ days: { [TODAY]: 900 } });

    expect((await phone.get("/ranking?period=day")).json().entries).toMatchObject([{ isMe: true }]);
  });

  it("stays dismissed when the phone retries the day", async () => {
    const phone = await addFlaggedWalker();
    await decide(dismissFlags, phone);

    await phone.upload(TUESDAY, 100_001);

    expect(await flagged()).toEqual([]);
  });

  it("is raised for a new day after a dismissal", async () => {
    const phone = await addFlaggedWalker();
    await decide(dismissFlags, phone);

    await phone.upload(TODAY, 100_001);

    expect(await flagged()).toMatchObject([{ flags: [{ date: TODAY }] }]);
  });
});

describe("the review list", () => {
  it("gives the days asked for and those of a flagged week", async () => {
    const phone = await addWalker(backend, { days: { "2027-01-04": 1, "2027-02-01": 2, [TODAY]: 3 } });
    await phone.upload("2027-01-06", 100_001);

    expect((await flagged())[0].days).toEqual([
      { date: "2027-01-04", steps: 1, source: "health" },
      { date: TODAY, steps: 3, source: "health" },
    ]);
  });

  it("pages from the latest flagged", async () => {
    for (const nickname of ["一", "二", "三"]) {
      await addFlaggedWalker({ nickname });
      backend.clock.advance(MINUTE_MS);
    }

    expect(await list({ show: "flagged" }, { limit: 2, offset: 1 })).toMatchObject({
      total: 3,
      walkers: [{ nickname: "二" }, { nickname: "一" }],
    });
  });

  it.each([
    ["ﾐﾅﾄ", ["ミナトWalk"]],
    ["ｗａｌｋ", ["ミナトWalk"]],
    ["%", ["100%"]],
  ])("finds nicknames that hold %s", async (nickname, found) => {
    await addWalker(backend, { nickname: "ミナトWalk" });
    await addWalker(backend, { nickname: "100%" });

    const { walkers } = await list({ show: "named", nickname });

    expect(walkers.map((walker) => walker.nickname)).toEqual(found);
  });
});

describe("excluding a walker", () => {
  it("moves them from the flagged to the excluded", async () => {
    const phone = await addFlaggedWalker();
    await addWalker(backend, { rankingOptOut: true });

    await decide(excludeWalker, phone);

    expect(await flagged()).toEqual([]);
    expect((await list({ show: "excluded" })).walkers).toMatchObject([{ id: phone.walkerId }]);
  });

  it("is not undone by the phone", async () => {
    const phone = await addWalker(backend, { days: { [TODAY]: 900 } });
    await decide(excludeWalker, phone);

    await phone.put("/device", { nickname: "うみ", rankingOptOut: false, language: "ja" });

    expect((await phone.get("/ranking?period=day")).json().entries).toEqual([]);
  });

  it("is undone by readmitting, with the steps sent meanwhile", async () => {
    const phone = await addWalker(backend);
    await decide(excludeWalker, phone);
    await phone.upload(TODAY, 900);

    await decide(readmitWalker, phone);

    expect((await phone.get("/ranking?period=week")).json().entries).toMatchObject([{ steps: 900, isMe: true }]);
  });

  it("is refused when the walker is gone", async () => {
    await expect(decide(excludeWalker, { walkerId: randomUUID() })).rejects.toMatchObject({
      body: { code: "unknown_walker" },
    });
  });
});

describe("a reset nickname", () => {
  const rename = async (phone, nickname) =>
    (await phone.put("/device", { nickname, rankingOptOut: true, language: "ja" })).json();

  it("is not put back by the phone, whose other settings are saved", async () => {
    const phone = await addWalker(backend, { nickname: "わるぐち" });
    const { nickname } = await decide(resetNickname, phone);

    expect(nickname).toMatch(/^Walker\d{4}$/);
    expect(await rename(phone, "わるぐち")).toMatchObject({ nickname, rankingOptOut: true });
  });

  it("gives way to a different one", async () => {
    const phone = await addWalker(backend, { nickname: "わるぐち" });
    await decide(resetNickname, phone);

    expect(await rename(phone, "うみ")).toMatchObject({ nickname: "うみ" });
  });

  it("stays barred after a different one", async () => {
    const phone = await addWalker(backend, { nickname: "わるぐち" });
    await decide(resetNickname, phone);
    await rename(phone, "うみ");

    expect(await rename(phone, "わるぐち")).toMatchObject({ nickname: "うみ" });
  });
});
