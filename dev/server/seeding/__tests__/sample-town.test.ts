import { listWalkersForReview } from "@machiayumi/backend/review/queries";
import { setUpBackend } from "@machiayumi/backend/test/backend";
import { TODAY } from "@machiayumi/backend/test/clock";
import { addContent } from "@machiayumi/backend/test/content";
import { addWalker, newPhone } from "@machiayumi/backend/test/walkers";
import { recordAudit } from "@machiayumi/backend/audit/record";
import { addDays, CONTENT_KINDS, DAY_MS, nicknameSchema } from "@machiayumi/contract";
import { describe, expect, it } from "vitest";
import { SAMPLE_WALKERS, sampleSteps } from "../../../sample-town/walkers.ts";
import { seedSampleTown } from "../sample-town.ts";
import { addSampleWalkers, keepTownWalking } from "../walkers.ts";

const backend = setUpBackend();
const seed = () => seedSampleTown(backend.database, backend.clock.now());
const get = async (url) => (await newPhone(backend).get(url)).json();

describe("seeding", () => {
  it("publishes every kind of content, and changes none of it the second time", async () => {
    await seed();
    const first = await get("/content");

    await seed();

    const second = await get(`/content?since=${first.cursor}`);
    expect(CONTENT_KINDS.filter((kind) => first[kind].length > 0)).toEqual(CONTENT_KINDS);
    expect(CONTENT_KINDS.flatMap((kind) => second[kind])).toEqual([]);
  });

  it("moves the dates on weeks later, except in what an editor has changed", async () => {
    await seed();
    const [untouched, chosen] = (await get("/content")).campaigns;
    const edited = await addContent(backend, "campaigns", { ...chosen, title: "編集済み" });
    const line = { action: "content_updated", subject: edited.title, kind: "campaigns", itemId: edited.id };
    await recordAudit(backend.database, { editor: null, now: backend.clock.now() }, line);

    backend.clock.advance(40 * DAY_MS);
    await seed();

    const { campaigns } = await get("/content");
    expect(campaigns.slice(0, 2)).toMatchObject([{ endsAt: addDays(untouched.endsAt, 40) }, edited]);
  });

  it.each([
    ["content", () => addContent(backend, "spots")],
    ["walkers", () => addWalker(backend)],
  ])("refuses a database with a real city's %s", async (_, addRealData) => {
    await addRealData();

    await expect(seed()).rejects.toThrow("not the sample town's");
  });
});

describe("the sample walkers", () => {
  it("fill today's ranking after the clock has moved on by days", async () => {
    await addSampleWalkers(backend.database, backend.clock.now());
    keepTownWalking(backend.server, backend);

    backend.clock.advance(9 * DAY_MS);

    expect((await get("/ranking?period=day")).walkerCount).toBeGreaterThan(250);
  });

  it("include two for staff to review", async () => {
    await addSampleWalkers(backend.database, backend.clock.now());
    const page = { days: { from: TODAY, to: TODAY }, limit: 10, offset: 0 };

    expect(await listWalkersForReview(backend.database, { show: "flagged" }, page)).toMatchObject({ total: 2 });
  });

  it("have nicknames that a phone could have sent", () => {
    const nicknames = SAMPLE_WALKERS.map(({ nickname }) => nickname);

    expect(nicknames.map((nickname) => nicknameSchema.parse(nickname))).toEqual(nicknames);
  });

  it("walk as far as real people do", () => {
    const steps = SAMPLE_WALKERS.map((walker) => sampleSteps(walker, TODAY, Infinity)).sort((a, b) => a - b);

    expect(steps[steps.length / 2]).toSatisfy((median) => median > 6000 && median < 8000);
    expect(steps.at(-1)).toBeLessThan(40_000);
  });
});
