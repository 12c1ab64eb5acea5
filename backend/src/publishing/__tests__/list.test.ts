import { expect, it } from "vitest";
import { saveManyContent } from "../../content/store.ts";
import { setUpBackend } from "../../test/backend.ts";
import { addContent, exampleItem } from "../../test/content.ts";
import { setUpEditor } from "./editing.ts";

const backend = setUpBackend();
const editor = setUpEditor(backend);

const list = async (kind, query = {}) => (await editor.get(`/content/${kind}?${new URLSearchParams(query)}`)).json();
const idsIn = async (kind, query) => (await list(kind, query)).rows.map(({ item }) => item.id);

it("shows each spot of one import on exactly one page", async () => {
  const ids = Array.from({ length: 60 }, (_, index) => `s${index}`);
  const writes = ids.map((id) => ({ item: exampleItem("spots", { id }), status: "published" }));
  await saveManyContent(backend.database, "spots", writes, backend.clock.now());
  const pages = await Promise.all([1, 2, 3].map((page) => idsIn("spots", { page })));
  expect(pages.flat().toSorted()).toEqual(ids.toSorted());
});

it("gives the total even past the last page", async () => {
  await addContent(backend, "spots");
  expect(await list("spots", { page: 9 })).toEqual({ rows: [], total: 1 });
});

it("puts the spot that changed last first", async () => {
  await addContent(backend, "spots", { id: "earlier" });
  backend.clock.advance(1);
  await addContent(backend, "spots", { id: "later" });
  expect(await idsIn("spots")).toEqual(["later", "earlier"]);
});

it("puts milestones in the order that walkers reach them", async () => {
  await addContent(backend, "milestones", { id: "far", thresholdSteps: 100_000 });
  await addContent(backend, "milestones", { id: "near", thresholdSteps: 9000 });
  expect(await idsIn("milestones")).toEqual(["near", "far"]);
});

it.each(["jr", "センター", "ｾﾝﾀｰ", "STATION", "駅前\u3000JR", "%"])(
  "finds only the matching spot by %s",
  async (search) => {
    await addContent(backend, "spots", { id: "s1", name: "ＪＲ駅前ｾﾝﾀｰ100%", nameEn: "Station Centre" });
    await addContent(backend, "spots", { id: "s2", name: "駅前公園" });
    expect(await idsIn("spots", { search })).toEqual(["s1"]);
  },
);

it("refuses a search that holds a control character", async () => {
  expect((await list("spots", { search: "\0" })).code).toBe("invalid_request");
});

it("filters spots by status and category together", async () => {
  await addContent(backend, "spots", { id: "s1", category: "heritage" }, "draft");
  await addContent(backend, "spots", { id: "s2", category: "heritage" });
  await addContent(backend, "spots", { id: "s3", category: "tourism" }, "draft");
  expect(await idsIn("spots", { status: "draft", category: "heritage" })).toEqual(["s1"]);
});

it("tells scheduled notices from those that are out", async () => {
  await addContent(backend, "notices", { id: "out" });
  await addContent(backend, "notices", { id: "ahead", publishedAt: "2027-04-01T00:00:00.000Z" });
  expect(await idsIn("notices", { status: "published" })).toEqual(["out"]);
  expect(await idsIn("notices", { status: "scheduled" })).toEqual(["ahead"]);
});

it("finds an AR asset by its spot's name", async () => {
  await addContent(backend, "spots", { name: "灯台" });
  await addContent(backend, "arAssets");
  expect((await list("arAssets", { search: "灯台" })).rows).toMatchObject([{ title: "灯台" }]);
});

it("thins a long route to an outline that keeps both ends", async () => {
  const polyline = Array.from({ length: 5000 }, (_, index) => [33 + index / 1e5, 130.4]);
  await addContent(backend, "routes", { polyline });
  const outline = (await list("routes")).rows[0].item.polyline;
  expect([outline.length, outline[0], outline.at(-1)]).toEqual([61, polyline[0], polyline.at(-1)]);
});
