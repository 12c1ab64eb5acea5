import { CONTENT_KINDS, MINUTE_MS } from "@machiayumi/contract";
import { describe, expect, it } from "vitest";
import { setUpBackend } from "../../test/backend.ts";
import { addContent, exampleItem } from "../../test/content.ts";
import { findContent, findManyContent, findPublished, selectContent } from "../queries.ts";
import { deleteDraft, saveContent, saveManyContent } from "../store.ts";

const backend = setUpBackend();

const saveSpot = (fields, options = {}) =>
  saveContent(
    backend.database,
    "spots",
    { item: exampleItem("spots", fields), status: "published", ...options },
    backend.clock.now(),
  );
const saveSpots = (spots) =>
  saveManyContent(
    backend.database,
    "spots",
    spots.map((fields) => ({ item: exampleItem("spots", fields), status: "published" })),
    backend.clock.now(),
  );

describe("saving an item", () => {
  it.each(CONTENT_KINDS)("keeps one of the %s as it was given", async (kind) => {
    const { updatedAt, ...item } = exampleItem(kind);
    await addContent(backend, kind);

    expect(await findPublished(backend.database, kind, item.id)).toMatchObject(item);
  });

  it("stamps a spot with the time of the write", async () => {
    const { item } = await saveSpot({});

    expect(Date.parse(item.updatedAt)).toBe(backend.clock.now());
  });

  it("raises the version with each change", async () => {
    await saveSpot({ name: "旧館" }, { expectedVersion: 0 });

    expect(await saveSpot({ name: "新館" }, { expectedVersion: 1 })).toMatchObject({ version: 2 });
  });

  it("leaves an unchanged item alone", async () => {
    const first = await saveSpot({});
    backend.clock.advance(MINUTE_MS);

    expect(await saveSpot({})).toEqual(first);
  });

  it("lets only one of two editors save the version that both opened", async () => {
    await saveSpot({});

    const results = await Promise.allSettled(
      ["東館", "西館"].map((name) => saveSpot({ name }, { expectedVersion: 1 })),
    );

    expect(results.flatMap(({ reason }) => reason?.body.code ?? [])).toEqual(["edit_conflict"]);
  });

  it("refuses a new item whose id is taken", async () => {
    await saveSpot({});

    await expect(saveSpot({}, { expectedVersion: 0 })).rejects.toMatchObject({ body: { code: "edit_conflict" } });
  });

  it("withdraws a published item that is saved as a draft", async () => {
    await saveSpot({});

    expect(await saveSpot({}, { status: "draft" })).toMatchObject({ status: "withdrawn" });
  });
});

describe("saving many items", () => {
  it("creates and replaces in one call", async () => {
    await saveSpot({ id: "s1", name: "旧館" });

    await saveSpots([
      { id: "s1", name: "新館" },
      { id: "s2", name: "別館" },
    ]);

    const stored = await findManyContent(backend.database, "spots", ["s1", "s2"]);
    expect(Object.fromEntries(stored.map(({ item }) => [item.id, item.name]))).toEqual({ s1: "新館", s2: "別館" });
  });

  it("stores nothing when one item is invalid", async () => {
    await expect(saveSpots([{ id: "s1" }, { id: "s2", lat: 91 }])).rejects.toThrow("lat");

    expect(await selectContent(backend.database, "spots").execute()).toEqual([]);
  });
});

describe("looking up a published item", () => {
  it.each(["draft", "withdrawn"])("finds none that is %s", async (status) => {
    await addContent(backend, "campaigns", { id: "c1" }, status);

    expect(await findPublished(backend.database, "campaigns", "c1")).toBeUndefined();
  });

  it("keeps kinds with the same id apart", async () => {
    await addContent(backend, "spots", { id: "harbour" });

    expect(await findPublished(backend.database, "routes", "harbour")).toBeUndefined();
  });
});

describe("deleting", () => {
  it("removes a draft", async () => {
    await saveSpot({ id: "s1" }, { status: "draft" });

    await deleteDraft(backend.database, "spots", "s1");

    expect(await findContent(backend.database, "spots", "s1")).toBeUndefined();
  });

  it.each(["published", "withdrawn"])("keeps a %s item, which phones may hold", async (status) => {
    await saveSpot({ id: "s1" }, { status });

    expect(await deleteDraft(backend.database, "spots", "s1")).toBe(false);
  });
});
