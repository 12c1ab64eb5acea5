import { addDays } from "@machiayumi/contract";
import { describe, expect, it } from "vitest";
import { HALL, LIBRARY, PARK, spotImports } from "../../imports/__tests__/spot-imports.ts";
import { setUpBackend } from "../../test/backend.ts";
import { TODAY } from "../../test/clock.ts";
import { addContent } from "../../test/content.ts";
import { auditLines } from "../../test/editors.ts";
import { addWalker } from "../../test/walkers.ts";
import { setUpEditor } from "./editing.ts";

const backend = setUpBackend();
const editor = setUpEditor(backend);
const { importRows, spots } = spotImports(backend);

const PUBLISH = { action: "publish" };
const WITHDRAW = { action: "withdraw" };

const preview = async (request) => (await editor.get(`/bulk/spots?${new URLSearchParams(request)}`)).json();
const confirm = async (request, { fingerprint }) =>
  (await editor.post("/bulk/spots", { ...request, fingerprint })).json();
const change = async (request) => confirm(request, await preview(request));

const addSpot = (name, status, fields) => addContent(backend, "spots", { id: name, name, ...fields }, status);
const statuses = async () => Object.fromEntries((await spots()).map(({ name, status }) => [name, status]));
const importedLists = async () => (await editor.get("/imports/lists")).json();

function addRally(spotId, endsAt = TODAY) {
  const rally = { id: "rally", title: "ラリー", startsAt: addDays(endsAt, -20), endsAt, requiredCheckins: [spotId] };
  return addContent(backend, "campaigns", rally);
}

describe("changing many spots", () => {
  it.each([
    ["publish", 2, { hall: "published", park: "published", pier: "published" }],
    ["withdraw", 1, { hall: "draft", park: "withdrawn", pier: "withdrawn" }],
  ])("counts and changes only those that there are to %s", async (action, total, after) => {
    await addSpot("hall", "draft");
    await addSpot("park", "published");
    await addSpot("pier", "withdrawn");
    expect((await change({ action })).total).toBe(total);
    expect(await statuses()).toEqual(after);
  });

  it.each([{ search: "hall" }, { category: "heritage" }, { status: "draft" }])("keeps to %o", async (filter) => {
    await addSpot("hall", "draft", { category: "heritage" });
    await addSpot("pier", "withdrawn", { category: "tourism" });
    await change({ ...PUBLISH, ...filter });
    expect(await statuses()).toEqual({ hall: "published", pier: "withdrawn" });
  });

  it("keeps to one imported list", async () => {
    await importRows([HALL, LIBRARY]);
    await importRows([PARK], { fileName: "wrong.csv", list: "new" });
    const [wrong] = await importedLists();
    await change({ ...WITHDRAW, list: wrong.id });
    expect(await statuses()).toEqual({ 市役所: "published", 図書館: "published", 公園: "withdrawn" });
  });

  it("reaches every spot of a list that is longer than a batch", async () => {
    const rows = Array.from({ length: 1001 }, (_, index) => `${index},公園${index},33.01,130.41,`);
    await importRows(rows, { publish: false });
    await change(PUBLISH);
    expect((await editor.get("/content/spots?status=published")).json().total).toBe(1001);
  });

  it("tells phones at their next sync", async () => {
    await addSpot("hall", "draft");
    const { headers } = await addWalker(backend);
    const sync = async (query) => (await backend.server.inject({ url: "/content", query, headers })).json();
    const { cursor } = await sync();
    await change(PUBLISH);
    expect((await sync({ since: cursor })).spots).toMatchObject([{ id: "hall" }]);
  });

  it("is one audit line, with the count and the list", async () => {
    await importRows([HALL, LIBRARY], { publish: false });
    const [list] = await importedLists();
    await change({ ...PUBLISH, list: list.id });
    expect(await auditLines(backend)).toMatchObject([
      { action: "spots_imported" },
      { action: "spots_published", subject: "2 / list.csv", editorName: editor.name },
    ]);
  });

  it("records nothing when no spot changes", async () => {
    await change(PUBLISH);
    expect(await auditLines(backend)).toEqual([]);
  });

  it("is refused without a preview", async () => {
    expect((await confirm(PUBLISH, {})).code).toBe("invalid_request");
  });
});

describe("withdrawing many spots", () => {
  it("keeps and names a spot that a live campaign needs", async () => {
    await addSpot("hall");
    await addSpot("park");
    await addRally("hall");
    expect((await change(WITHDRAW)).kept).toMatchObject([
      { spot: { id: "hall", title: "hall" }, neededBy: [{ kind: "campaigns", id: "rally", title: "ラリー" }] },
    ]);
    expect(await statuses()).toEqual({ hall: "published", park: "withdrawn" });
  });

  it("keeps a spot that has a published AR asset", async () => {
    await addSpot("hall");
    await addContent(backend, "arAssets", { spotId: "hall" });
    expect((await change(WITHDRAW)).kept).toMatchObject([{ neededBy: [{ kind: "arAssets" }] }]);
    expect(await statuses()).toEqual({ hall: "published" });
  });

  it("takes a spot whose campaign has closed", async () => {
    await addSpot("hall");
    await addRally("hall", addDays(TODAY, -8));
    await change(WITHDRAW);
    expect(await statuses()).toEqual({ hall: "withdrawn" });
  });

  it.each([
    ["another spot matches", () => addSpot("pier")],
    ["a spot has been edited", () => addSpot("hall", "published", { description: "改装しました" })],
    ["one spot has taken another's place", () => Promise.all([addSpot("hall", "withdrawn"), addSpot("pier")])],
    ["a campaign has come to need a spot", () => addRally("hall")],
  ])("is refused and changes nothing when, since the preview, %s", async (_event, happen) => {
    await addSpot("hall");
    await addSpot("park");
    const shown = await preview(WITHDRAW);
    await happen();
    const before = await spots();

    expect((await confirm(WITHDRAW, shown)).code).toBe("spots_changed");
    expect(await spots()).toEqual(before);
  });
});

it("offers the imported lists with their sizes, latest first", async () => {
  await importRows([HALL, LIBRARY]);
  await importRows([PARK], { fileName: "parks.csv", list: "new" });
  expect(await importedLists()).toMatchObject([
    { fileName: "parks.csv", spotCount: 1 },
    { fileName: "list.csv", spotCount: 2 },
  ]);
});
