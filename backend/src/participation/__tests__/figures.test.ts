import { addDays, datesIn, instantOfCityDateTime } from "@machiayumi/contract";
import * as fc from "fast-check";
import { beforeEach, describe, expect, it } from "vitest";
import { setUpBackend } from "../../test/backend.ts";
import { addContent } from "../../test/content.ts";
import { signedInEditor } from "../../test/editors.ts";
import { addEntrant, JUST_CLOSED } from "../../test/entries.ts";
import { refusalOf } from "../../test/replies.ts";
import { addWalker } from "../../test/walkers.ts";
import { getStepParticipation } from "../figures.ts";

const backend = setUpBackend();
let editor;

beforeEach(async () => {
  editor = await signedInEditor(backend);
});

const get = async (path) => (await editor.get(path)).json();

describe("stamps", () => {
  beforeEach(async () => {
    await addContent(backend, "spots", { id: "s1" });
    await addContent(backend, "spots", { id: "s2" });
    await addContent(backend, "campaigns", { requiredCheckins: ["s2", "s1"] });
  });

  async function addCard(spotIds, at = "2027-03-01T00:00") {
    const { walkerId } = await addWalker(backend);
    const checkedInAt = new Date(instantOfCityDateTime(at));
    const checkins = spotIds.map((spotId) => ({ walkerId, campaignId: "c1", spotId, checkedInAt }));
    await backend.database.insertInto("checkins").values(checkins).execute();
  }

  it("are counted by spot, in the order of the card", async () => {
    await addCard(["s1"]);
    await addCard(["s1"]);

    expect((await get("/campaigns/c1")).stampsBySpot).toMatchObject([
      { spot: { id: "s2" }, stamps: 0 },
      { spot: { id: "s1" }, stamps: 2 },
    ]);
  });

  it("fill a card only at the spots that the campaign now has", async () => {
    await addCard(["s1", "s2"]);
    await addCard(["s1", "dropped"]);

    expect(await get("/campaigns/c1")).toMatchObject({ walkersWithStamps: 2, walkersWithAllStamps: 1 });
  });

  it.each(["2027-02-28T23:59", "2027-04-01T00:00"])("do not count from %s, outside the period", async (at) => {
    await addCard(["s1"], at);

    expect(await get("/campaigns/c1")).toMatchObject({ walkersWithStamps: 0 });
  });

  it("each have a poster", async () => {
    expect((await get("/campaigns/c1/posters")).spots).toMatchObject([{ id: "s2" }, { id: "s1" }]);
  });
});

it("counts each day of any period's steps exactly once", async () => {
  const dates = datesIn({ from: "2027-01-01", to: "2027-02-28" });
  await addWalker(backend, { days: Object.fromEntries(dates.map((date) => [date, 1])) });
  const reaches = async (period, requiredSteps) =>
    (await getStepParticipation(backend.database, { ...period, requiredSteps })).walkersAtTarget === 1;

  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 7, max: 20 }), fc.integer({ min: 1, max: 30 }), async (start, length) => {
      const period = { startsAt: dates[start], endsAt: addDays(dates[start], length - 1) };

      expect([await reaches(period, length), await reaches(period, length + 1)]).toEqual([true, false]);
    }),
  );
});

describe("the list of campaigns", () => {
  it.each([
    ["running", {}],
    ["entryOnly", { endsAt: "2027-03-03" }],
    ["awaitingDraw", JUST_CLOSED],
    ["closed", { startsAt: "2026-12-01", endsAt: "2026-12-10" }],
  ])("shows one with an entry as %s", async (stage, dates) => {
    await addContent(backend, "campaigns", dates);
    await addEntrant(backend);

    expect((await get("/campaigns")).rows).toMatchObject([{ stage, entryCount: 1 }]);
  });

  it("awaits no draw where nobody entered", async () => {
    await addContent(backend, "campaigns", JUST_CLOSED);

    expect((await get("/campaigns")).rows).toMatchObject([{ stage: "closed" }]);
  });

  it("leaves drafts out", async () => {
    await addContent(backend, "campaigns", {}, "draft");

    expect(await get("/campaigns")).toEqual({ rows: [], total: 0 });
  });
});

it("refuses an unknown campaign", async () => {
  expect(refusalOf(await editor.get("/campaigns/c9"))).toBe("404 not_found");
});
