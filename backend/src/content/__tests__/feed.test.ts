import { randomUUID } from "node:crypto";
import { gunzipSync } from "node:zlib";
import { CONTENT_KINDS, contentReplySchema, HOUR_MS } from "@machiayumi/contract";
import * as fc from "fast-check";
import { sql } from "kysely";
import { describe, expect, it } from "vitest";
import { setUpBackend } from "../../test/backend.ts";
import { addContent } from "../../test/content.ts";
import { newPhone } from "../../test/walkers.ts";
import { withContentLock } from "../store.ts";

const backend = setUpBackend();

const content = async (since) => (await newPhone(backend).get(since ? `/content?since=${since}` : "/content")).json();
const idsOf = (items) => items.map(({ id }) => id).sort();
const inHours = (hours) => new Date(backend.clock.now() + hours * HOUR_MS).toISOString();

describe("a first GET /content", () => {
  it("holds every kind, in the contract's shape", async () => {
    const expected = { full: true, removed: [] };
    for (const kind of CONTENT_KINDS) expected[kind] = [await addContent(backend, kind)];

    expect(contentReplySchema.parse(await content())).toMatchObject(expected);
  });

  it("leaves out drafts, withdrawn items and scheduled notices", async () => {
    await addContent(backend, "notices", { id: "n1" }, "draft");
    await addContent(backend, "notices", { id: "n2" }, "withdrawn");
    await addContent(backend, "notices", { id: "n3", publishedAt: inHours(1) });

    expect(await content()).toMatchObject({ notices: [], removed: [] });
  });

  it("shows an edit at once, though the last reply was kept", async () => {
    await addContent(backend, "spots", { name: "旧館" });
    await content();

    await addContent(backend, "spots", { name: "新館" });

    expect((await content()).spots).toMatchObject([{ name: "新館" }]);
  });

  it("is compressed for a phone that accepts it", async () => {
    await addContent(backend, "spots");
    const headers = { ...newPhone(backend).headers, "accept-encoding": "gzip, deflate, br" };

    const reply = await backend.server.inject({ url: "/content", headers });

    expect(reply.headers["content-encoding"]).toBe("gzip");
    expect(JSON.parse(gunzipSync(reply.rawPayload))).toEqual(await content());
  });
});

describe("GET /content?since=", () => {
  it("is under 1 kB when nothing has changed", async () => {
    await addContent(backend, "notices", { body: "あ".repeat(2000) });

    const reply = await newPhone(backend).get(`/content?since=${(await content()).cursor}`);

    expect(reply.rawPayload.length).toBeLessThan(1000);
  });

  it("holds only what has changed", async () => {
    await addContent(backend, "notices");
    await addContent(backend, "spots", { id: "s1" });
    const { cursor } = await content();

    await addContent(backend, "spots", { id: "s2" });

    expect(await content(cursor)).toMatchObject({ full: false, spots: [{ id: "s2" }], notices: [] });
  });

  it("gives phones that last asked at different times each their own changes", async () => {
    await addContent(backend, "routes");
    const earlier = await content();
    await addContent(backend, "spots", { id: "s1" });
    const later = await content();
    await addContent(backend, "spots", { id: "s2" });

    expect(idsOf((await content(later.cursor)).spots)).toEqual(["s2"]);
    expect(idsOf((await content(earlier.cursor)).spots)).toEqual(["s1", "s2"]);
  });

  it("names a withdrawn item as removed", async () => {
    await addContent(backend, "routes", { id: "r1" });
    const { cursor } = await content();

    await addContent(backend, "routes", { id: "r1" }, "withdrawn");

    expect(await content(cursor)).toMatchObject({ routes: [], removed: [{ kind: "routes", id: "r1" }] });
  });

  it("says nothing of a draft", async () => {
    await addContent(backend, "routes");
    const { cursor } = await content();

    await addContent(backend, "campaigns", {}, "draft");

    expect(await content(cursor)).toMatchObject({ campaigns: [], removed: [] });
  });

  it("brings a scheduled notice when its time comes, with no edit", async () => {
    await addContent(backend, "notices", { id: "n7", publishedAt: inHours(1) });
    const { cursor } = await content();

    backend.clock.advance(HOUR_MS);

    expect(idsOf((await content(cursor)).notices)).toEqual(["n7"]);
  });

  it("misses no edit that was still being written during the last call", async () => {
    await addContent(backend, "routes");
    let cursor, laterEdit;

    await withContentLock(backend.database, async (database) => {
      await addContent({ ...backend, database }, "spots", { id: "slow" });
      laterEdit = addContent(backend, "spots", { id: "quick" });
      ({ cursor } = await content());
    });
    await laterEdit;

    expect(idsOf((await content(cursor)).spots)).toEqual(["quick", "slow"]);
  });

  it("starts afresh when a rebuilt database has reached the cursor's revision again", async () => {
    const rebuild = () => sql`truncate content_revisions restart identity cascade`.execute(backend.database);
    await rebuild();
    await addContent(backend, "spots", { id: "lost" });
    const { cursor } = await content();

    await rebuild();
    await addContent(backend, "spots", { id: "new" });

    expect(await content(cursor)).toMatchObject({ full: true, spots: [{ id: "new" }] });
  });

  it.each(["0", "%00", "2027-03-01T00:00:00Z", `${randomUUID()}.${"9".repeat(30)}`])(
    "starts afresh from a cursor that it never gave out (%#)",
    async (since) => {
      await addContent(backend, "spots");

      expect(await content(since)).toMatchObject({ full: true, spots: [{ id: "s1" }] });
    },
  );

  it("keeps a phone equal to the server through any edits and moves of the clock", async () => {
    const hours = fc.integer({ min: -2, max: 3 });
    const edit = fc.record({
      id: fc.constantFrom("n1", "n2", "n3"),
      status: fc.constantFrom("draft", "published", "published", "withdrawn"),
      dueIn: hours,
    });
    const round = fc.record({ edits: fc.array(edit, { maxLength: 2 }), wait: hours });
    const cached = new Map();
    let cursor;

    await fc.assert(
      fc.asyncProperty(round, async ({ edits, wait }) => {
        for (const { id, status, dueIn } of edits) {
          await addContent(backend, "notices", { id, publishedAt: inHours(dueIn) }, status);
        }
        backend.clock.advance(wait * HOUR_MS);

        const reply = await content(cursor);
        cursor = reply.cursor;
        if (reply.full) cached.clear();
        for (const notice of reply.notices) cached.set(notice.id, notice);
        for (const { id } of reply.removed) cached.delete(id);

        expect(cached).toEqual(new Map((await content()).notices.map((notice) => [notice.id, notice])));
      }),
      { endOnFailure: true },
    );
  });
});
