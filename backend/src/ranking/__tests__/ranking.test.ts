import { describe, expect, it } from "vitest";
import { excludeWalker } from "../../review/decisions.ts";
import { setUpBackend } from "../../test/backend.ts";
import { TODAY } from "../../test/clock.ts";
import { refusalOf } from "../../test/replies.ts";
import { addWalker, newPhone } from "../../test/walkers.ts";

const backend = setUpBackend();
const profile = { nickname: "さんぽ", rankingOptOut: false, language: "ja" };

const addWalkers = (totals) => Promise.all(totals.map((steps) => addWalker(backend, { days: { [TODAY]: steps } })));
const countDownFrom = (highest, length) => Array.from({ length }, (_, index) => highest - index);
const ranking = async (phone, period = "day") => (await phone.get(`/ranking?period=${period}`)).json();
const ownRow = async (phone, period) => (await ranking(phone, period)).entries.find(({ isMe }) => isMe);

describe("GET /ranking", () => {
  it("gives ties one rank and skips the next", async () => {
    const [phone] = await addWalkers([500, 700, 900, 700]);

    expect((await ranking(phone)).entries).toMatchObject([
      { rank: 1, steps: 900, isMe: false },
      { rank: 2, steps: 700, isMe: false },
      { rank: 2, steps: 700, isMe: false },
      { rank: 4, steps: 500, isMe: true },
    ]);
  });

  it("shows three walkers tied at 100th the same rank", async () => {
    await addWalkers(countDownFrom(9000, 99));
    const tied = await addWalkers([500, 500, 500]);

    const rows = await Promise.all(tied.map((phone) => ownRow(phone)));

    expect(rows.map(({ rank }) => rank)).toEqual([100, 100, 100]);
  });

  it("adds the caller as entry 101 when they are outside the top 100", async () => {
    const [phone] = await addWalkers([500, 100, ...countDownFrom(9000, 120)]);

    const { entries, walkerCount } = await ranking(phone);

    expect(entries.slice(100)).toEqual([{ rank: 121, nickname: "さんぽ", steps: 500, isMe: true }]);
    expect(walkerCount).toBe(122);
  });

  it.each([
    [[500, 500, 700, 900], 200],
    [[900, 900, 700], null],
  ])("tells the first of %j that the next rank is %j steps away", async (totals, stepsToNextRank) => {
    const [phone] = await addWalkers(totals);

    expect(await ranking(phone)).toMatchObject({ stepsToNextRank });
  });

  it.each(["day", "week", "month"])("lists nobody who has no steps in the %s", async (period) => {
    const [phone] = await addWalkers([0]);

    expect(await ranking(phone, period)).toMatchObject({ entries: [], walkerCount: 0, stepsToNextRank: null });
  });

  it("gives no rank to opted-out and excluded walkers", async () => {
    const [phone, excluded] = await addWalkers([500, 9000]);
    await excludeWalker(backend.database, excluded.walkerId, backend.clock.now());
    await addWalker(backend, { rankingOptOut: true, days: { [TODAY]: 8000 } });

    expect(await ranking(phone)).toMatchObject({ entries: [{ rank: 1, isMe: true }], walkerCount: 1 });
  });

  it("shows an opted-out caller the others", async () => {
    await addWalkers([500]);
    const phone = await addWalker(backend, { rankingOptOut: true, days: { [TODAY]: 8000 } });

    expect((await ranking(phone)).entries).toMatchObject([{ rank: 1, steps: 500, isMe: false }]);
  });

  it("reveals no id", async () => {
    const [phone] = await addWalkers([500, 700]);

    expect((await phone.get("/ranking?period=day")).body).not.toMatch(/[\da-f]{8}-/);
  });

  it.each(["", "?period=year", "?period=day&period=week"])("refuses the query '%s'", async (query) => {
    expect(refusalOf(await newPhone(backend).get(`/ranking${query}`))).toBe("400 invalid_request");
  });
});

describe("the periods", () => {
  const days = { "2027-01-31": 4000, "2027-02-01": 1000 };

  it.each([
    ["2027-01-31T23:59", "week", "2027-01-25", "2027-01-31", 4000],
    ["2027-01-31T23:59", "month", "2027-01-01", "2027-01-31", 4000],
    ["2027-02-01T00:00", "week", "2027-02-01", "2027-02-07", 1000],
    ["2027-02-01T00:00", "month", "2027-02-01", "2027-02-28", 1000],
  ])("at %s make the %s run from %s to %s", async (time, period, from, to, steps) => {
    const phone = await addWalker(backend, { days });
    backend.clock.set(time);

    expect(await ranking(phone, period)).toMatchObject({ period, from, to, entries: [{ steps }] });
  });

  it("turn at midnight, however fresh yesterday's list is", async () => {
    await addWalkers([500]);
    backend.clock.set(`${TODAY}T23:59`);
    backend.clock.advance(59_000);
    await ranking(newPhone(backend));

    backend.clock.advance(1000);

    expect((await ranking(newPhone(backend))).entries).toEqual([]);
  });

  it("go on counting past a refused day", async () => {
    const phone = newPhone(backend);

    await phone.upload("2027-03-08", 5000);
    await phone.upload("2027-03-09", 100_001);
    await phone.upload("2027-03-10", 7000);

    expect(await ownRow(phone, "week")).toMatchObject({ steps: 12_000 });
  });
});

describe("a change", () => {
  it("to the caller's steps shows at once, and moves those they pass", async () => {
    const [phone] = await addWalkers([500, 700, 900]);
    await ranking(phone);

    await phone.upload(TODAY, 800);

    expect((await ranking(phone)).entries).toMatchObject([
      { rank: 1, steps: 900 },
      { rank: 2, steps: 800, isMe: true },
      { rank: 3, steps: 700 },
    ]);
  });

  it("to the caller's opt-out shows at once", async () => {
    const [phone] = await addWalkers([900, 700]);
    await ranking(phone);

    await phone.put("/device", { ...profile, rankingOptOut: true });

    expect(await ranking(phone)).toMatchObject({ entries: [{ rank: 1, steps: 700 }], walkerCount: 1 });
  });

  it.each([
    ["steps", (other) => other.upload(TODAY, 800), [{ steps: 800 }]],
    ["nickname", (other) => other.put("/device", { ...profile, nickname: "うみ" }), [{ nickname: "うみ" }]],
    ["opt-out", (other) => other.put("/device", { ...profile, rankingOptOut: true }), []],
    ["deletion", (other) => other.delete(`/device/${other.deviceId}`), []],
  ])("by another walker's %s shows within 10 seconds", async (_, change, entries) => {
    const [other] = await addWalkers([700]);
    await ranking(newPhone(backend));

    await change(other);
    backend.clock.advance(10_000);

    expect((await ranking(newPhone(backend))).entries).toMatchObject(entries);
  });
});
