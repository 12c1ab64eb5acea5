import { beforeEach, describe, expect, it } from "vitest";
import { setUpBackend } from "../../test/backend.ts";
import { addContent } from "../../test/content.ts";
import { auditLines, signedInEditor } from "../../test/editors.ts";
import { addEntrant } from "../../test/entries.ts";
import { refusalOf } from "../../test/replies.ts";

const backend = setUpBackend();
let editor;

beforeEach(async () => {
  editor = await signedInEditor(backend);
  await addContent(backend, "campaigns");
});

const list = async (query = {}) => (await editor.get(`/campaigns/c1/entries?${new URLSearchParams(query)}`)).json();
const listedIds = async (query) => (await list(query)).rows.map(({ id }) => id);
const setAside = ({ id }, isSetAside = true) => editor.put(`/campaigns/c1/entries/${id}`, { isSetAside });

describe("the list", () => {
  it("comes in pages, oldest first", async () => {
    await Promise.all(Array.from({ length: 25 }, () => addEntrant(backend)));
    const last = await addEntrant(backend, { name: "潮見 花子" });

    expect(await list({ page: 2 })).toMatchObject({
      total: 26,
      rows: [{ id: last.id, fields: { name: "潮見 花子" } }],
    });
  });

  it.each(["1234-5678", "12345678", "１２３４ー５６７８", "No.1234-5678", " 34-567"])(
    "finds a receipt typed as %s",
    async (search) => {
      const [wanted] = [await addEntrant(backend), await addEntrant(backend)];
      await backend.database.updateTable("entries").set({ receipt: "1234-5678" }).where("id", "=", wanted.id).execute();

      expect(await listedIds({ search })).toEqual([wanted.id]);
    },
  );

  it("finds nothing for a search with no digits", async () => {
    await addEntrant(backend);

    expect(await listedIds({ search: "%" })).toEqual([]);
  });
});

describe("matching contact details", () => {
  it.each([
    ["phone", "09000001234", "09000001234"],
    ["email", "taro@example.jp", "taro+2@example.jp"],
    ["address", "潮凪市港町1-2-3", "潮凪市 港町 一丁目2番3号"],
    ["address", "潮凪市本町12-4 コーポa 101", "潮凪市本町12番地の4 コーポA101号室"],
  ])("pairs the %s %s with %s", async (field, one, other) => {
    const first = await addEntrant(backend, { [field]: one });
    const second = await addEntrant(backend, { [field]: other });

    expect((await list()).rows.map(({ matches }) => matches)).toEqual([
      [{ field, entryCount: 2, receipt: second.receipt }],
      [{ field, entryCount: 2, receipt: first.receipt }],
    ]);
  });

  it.each([
    ["neighbours", { address: "港町1-23" }, { address: "港町12-3" }],
    ["namesakes", { name: "佐藤 誠" }, { name: "佐藤 誠" }],
    ["entries with no contact details", {}, {}],
  ])("does not pair %s", async (_, one, other) => {
    await addEntrant(backend, one);
    await addEntrant(backend, other);

    expect(await listedIds({ show: "matching" })).toEqual([]);
  });

  it("does not pair entries in different campaigns", async () => {
    await addEntrant(backend, { phone: "09000001234" });
    await addEntrant(backend, { phone: "09000001234" }, "c2");

    expect(await listedIds({ show: "matching" })).toEqual([]);
  });

  it("lists the entries that match side by side", async () => {
    for (const phone of ["1", "2", "3", "1", "2"]) await addEntrant(backend, { phone });

    const { rows } = await list({ show: "matching" });

    expect(rows.map(({ fields }) => fields.phone).join("")).toBeOneOf(["1122", "2211"]);
  });
});

describe("setting an entry aside", () => {
  it("takes it out of the draw's count", async () => {
    await setAside(await addEntrant(backend));

    expect((await editor.get("/campaigns/c1")).json()).toMatchObject({ entryCount: 1, candidateCount: 0 });
  });

  it("can be undone", async () => {
    const entry = await addEntrant(backend);
    await setAside(entry);

    await setAside(entry, false);

    expect((await list()).rows).toMatchObject([{ standing: "eligible" }]);
  });

  it("is recorded by receipt, once for each change", async () => {
    const entry = await addEntrant(backend);

    await Promise.all([setAside(entry), setAside(entry)]);
    await setAside(entry, false);

    const subject = `春のスタンプラリー ${entry.receipt}`;
    expect(await auditLines(backend)).toMatchObject([
      { action: "entry_set_aside", subject },
      { action: "entry_restored", subject },
    ]);
  });

  it("refuses another campaign's entry", async () => {
    expect(refusalOf(await setAside(await addEntrant(backend, {}, "c2")))).toBe("404 not_found");
  });
});
