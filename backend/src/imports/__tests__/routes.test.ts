import { BYTES_PER_MB, IMPORT_LIMITS } from "@machiayumi/contract/admin/imports";
import { describe, expect, it } from "vitest";
import { selectContent } from "../../content/queries.ts";
import { setUpBackend } from "../../test/backend.ts";
import { addContent } from "../../test/content.ts";
import { auditLines, signedInEditor } from "../../test/editors.ts";
import { newPhone } from "../../test/walkers.ts";
import { geoJsonOf, northward } from "./files.ts";

const backend = setUpBackend();
const LIST = Buffer.from("名称,緯度,経度\n公園,33.025,130.435\n駅,,\n東京事務所,139.76,35.68");
const TWO_LINES = geoJsonOf(northward(33, 33.009), northward(33.02, 33.038));
const category = "facility";

async function upload(path, bytes, options) {
  const editor = await signedInEditor(backend);
  const query = new URLSearchParams({ fileName: "一覧", options: JSON.stringify(options) });
  return editor.post(`/imports/${path}?${query}`, bytes, { "content-type": "application/octet-stream" });
}

const stored = (kind) => selectContent(backend.database, kind).execute();

describe("importing spots", () => {
  it("previews each row and saves nothing", async () => {
    expect((await upload("spots/preview", LIST, { category })).json()).toMatchObject({
      rows: {
        new: [
          { row: 2, notes: [] },
          { row: 4, notes: ["swapped", "off_map"] },
        ],
      },
      skipped: [{ row: 3, cause: "no_position" }],
    });
    expect(await stored("spots")).toEqual([]);
  });

  it("publishes them to phones", async () => {
    await upload("spots", LIST, { category });
    const { spots } = (await newPhone(backend).get("/content")).json();
    expect(spots.map(({ name }) => name).sort()).toEqual(["公園", "東京事務所"]);
  });

  it("records who did it", async () => {
    await upload("spots", LIST, { category });
    expect(await auditLines(backend)).toEqual([{ editorName: "山田 花子", action: "spots_imported", subject: "一覧" }]);
  });

  it("refuses a list that has no positions, and says why", async () => {
    const reply = await upload("spots", Buffer.from("名称,住所\n公園,本町1"), { category });
    expect(reply.json()).toMatchObject({
      status: 422,
      code: "import_refused",
      refusal: { reason: "no_position_columns" },
    });
  });

  it.each([[{ category: "parks" }], [undefined]])("refuses the options %j", async (options) => {
    expect((await upload("spots", LIST, options)).statusCode).toBe(400);
  });

  it("refuses a file past the size limit", async () => {
    const reply = await upload("spots", Buffer.alloc(IMPORT_LIMITS.fileMb * BYTES_PER_MB + 1), { category });
    expect(reply.statusCode).toBe(413);
  });
});

describe("importing a route", () => {
  it("leaves the choice among several lines to the editor", async () => {
    const preview = (await upload("route/preview", TWO_LINES, {})).json();
    expect(preview).toMatchObject({ lines: [{ lengthM: 1001 }, { lengthM: 2002 }], chosen: [] });
  });

  it("says in the preview that the chosen lines lie apart", async () => {
    const { obstacle } = (await upload("route/preview", TWO_LINES, { lines: [1, 2] })).json();
    expect(obstacle).toEqual({ reason: "lines_apart", at: 2 });
  });

  it("publishes the chosen line with its length and time", async () => {
    await upload("route", TWO_LINES, { lines: [2], name: "山手" });
    const polyline = [
      [33.02, 130.43],
      [33.038, 130.43],
    ];
    expect(await stored("routes")).toMatchObject([
      { status: "published", item: { name: "山手", polyline, lengthM: 2002, estMinutes: 30 } },
    ]);
  });

  it("happens and is recorded once, however often it is sent", async () => {
    await upload("route", TWO_LINES, { lines: [2], name: "山手" });
    const again = await upload("route", TWO_LINES, { lines: [2], name: "山手" });
    expect(again.json().outcome).toBe("unchanged");
    expect(await auditLines(backend)).toMatchObject([{ action: "route_imported", subject: "山手" }]);
  });

  it("does not overwrite another route of the same name", async () => {
    const { name } = await addContent(backend, "routes");
    const reply = await upload("route", TWO_LINES, { lines: [2], name });
    expect(reply.json().refusal.reason).toBe("route_name_taken");
  });

  it("can replace a route's line, keeping its texts and status", async () => {
    const { id, name } = await addContent(backend, "routes", { description: "海沿い" }, "draft");
    await upload("route", TWO_LINES, { lines: [2], replace: id });
    expect(await stored("routes")).toMatchObject([
      { status: "draft", item: { id, name, description: "海沿い", lengthM: 2002 } },
    ]);
  });
});
