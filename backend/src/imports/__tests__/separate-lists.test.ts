import { describe, expect, it } from "vitest";
import { deleteDraft } from "../../content/store.ts";
import { setUpBackend } from "../../test/backend.ts";
import { HALL, LIBRARY, PARK, spotImports } from "./spot-imports.ts";

const backend = setUpBackend();
const { importRows, spots, spotNamed } = spotImports(backend);

describe("a new list", () => {
  it("is published in the chosen category", async () => {
    await importRows([`${PARK}桜の名所,Park`], { category: "tourism" });
    expect(await spots()).toMatchObject([
      {
        name: "公園",
        nameEn: "Park",
        description: "桜の名所",
        lat: 33.03,
        lng: 130.43,
        category: "tourism",
        status: "published",
      },
    ]);
  });

  it("keeps spots that share a name, a position or both, however often it is imported", async () => {
    const statues = [",仏像,33.01,130.41,", ",仏像,33.01,130.41,", ",仏像,33.02,130.42,", ",梵鐘,33.01,130.41,"];
    await importRows(statues);
    await importRows(statues);
    expect(await spots()).toHaveLength(4);
  });

  it("comes in once when it is sent twice at the same moment", async () => {
    await Promise.all([importRows([HALL, PARK]), importRows([HALL, PARK])]);
    expect(await spots()).toHaveLength(2);
  });

  it("can come in as drafts, which an editor may delete", async () => {
    await importRows([PARK], { publish: false });
    expect(await deleteDraft(backend.database, "spots", (await spotNamed("公園")).id)).toBe(true);
  });
});

describe("another list overwrites nothing", () => {
  it.each([
    ["the row ids and the file name", [HALL, LIBRARY], ["1,古墳,33.011,130.41,", "2,城跡,33.05,130.45,"], {}],
    [
      "the row ids and one common name",
      ["1,トイレ,33.01,130.41,", "2,トイレ,33.02,130.42,"],
      ["1,トイレ,33.04,130.44,", "2,トイレ,33.05,130.45,"],
      {},
    ],
    [
      "the row ids and the positions",
      [HALL, LIBRARY],
      ["1,売店,33.01,130.41,", "2,喫茶,33.02,130.42,"],
      { fileName: "shops.csv" },
    ],
    ["one row of three", [HALL, LIBRARY, PARK], [`${HALL}避難所`, "2,学校,33.021,130.42,", "3,寺,33.05,130.45,"], {}],
    ["half its rows, and an id with a neighbour", [HALL, LIBRARY], [HALL, "2,児童館,33.021,130.42,"], {}],
    ["all its rows, under ids of its own", [HALL, LIBRARY, PARK], ["1,公園,33.03,130.43,遊具あり"], {}],
    [
      "half its rows, and has no ids",
      [",市役所,33.01,130.41,", ",図書館,33.02,130.42,"],
      [",市役所,33.01,130.41,AEDあり", ",駅,33.05,130.45,AEDあり"],
      { fileName: "aed.csv" },
    ],
    [
      "most of its rows, in another category and under ids of its own",
      [HALL, LIBRARY, PARK],
      ["1,公園,33.03,130.43,桜の名所", "2,市役所,33.01,130.41,展望室", "3,灯台,33.05,130.45,"],
      { category: "tourism" },
    ],
    ["all its rows, in another category", [HALL, LIBRARY, PARK], [`${PARK}桜の名所`], { category: "tourism" }],
  ])("though it shares %s", async (_shared, first, second, options) => {
    await importRows(first);
    const before = await spots();
    const { rows } = await importRows(second, options);
    expect(rows.new).toHaveLength(second.length);
    expect(await spots()).toEqual(expect.arrayContaining(before));
  });
});

describe("the editor can say", () => {
  it("that a lookalike is a new list", async () => {
    await importRows([HALL, PARK]);
    await importRows([HALL, PARK], { list: "new" });
    expect(await spots()).toHaveLength(4);
  });

  it("which list an unrecognisable copy updates", async () => {
    await importRows([HALL]);
    const { id } = await backend.database.selectFrom("importLists").select("id").executeTakeFirstOrThrow();
    await importRows(["1,本庁舎,33.011,130.41,"], { list: id });
    expect(await spots()).toMatchObject([{ name: "本庁舎", version: 2 }]);
  });
});
