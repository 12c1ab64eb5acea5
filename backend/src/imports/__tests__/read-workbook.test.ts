import { BYTES_PER_MB, IMPORT_LIMITS } from "@machiayumi/contract/admin/imports";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { describe, expect, it } from "vitest";
import { readSpotList } from "../spots/read-spot-list.ts";
import { refusalFrom, textFile, workbookFile } from "./files.ts";

const HEADER = ["名称", "緯度", "経度"];
const listOf = (name) => [HEADER, [name, 33.025, 130.435]];

async function namesIn(file, choices) {
  return (await readSpotList(file, choices)).rows.map(({ listing }) => listing.name);
}

function withXmlReplaced({ bytes }, path, from, to) {
  const parts = unzipSync(bytes);
  return textFile(zipSync({ ...parts, [path]: strToU8(strFromU8(parts[path]).replace(from, to)) }));
}

describe("a workbook", () => {
  it("is read below a merged title, whether its numbers are numbers or text", async () => {
    const title = [{ value: "公共施設一覧", columnSpan: 3 }, null, null];
    const { rows } = await readSpotList(
      await workbookFile({ 一覧: [title, [], HEADER, ["公園", 33.025, " 130.435"]] }),
    );
    expect(rows).toMatchObject([{ row: 4, listing: { name: "公園", lat: 33.025, lng: 130.435 } }]);
  });

  it("is read past its cover and its example sheet", async () => {
    const file = await workbookFile({ 表紙: [["施設一覧"]], 記入例: listOf("○○公園"), 一覧: listOf("港公園") });
    expect(await namesIn(file)).toEqual(["港公園"]);
  });

  it("does not fall back on its example when the form is still empty", async () => {
    expect(await namesIn(await workbookFile({ 作成例: listOf("○○公園"), フォーマット: [HEADER] }))).toEqual([]);
  });

  it("is read past a hidden sheet", async () => {
    const file = await workbookFile({ 昨年: listOf("旧公園"), 今年: listOf("港公園") });
    expect(await namesIn(withXmlReplaced(file, "xl/workbook.xml", "<sheet ", '<sheet state="hidden" '))).toEqual([
      "港公園",
    ]);
  });

  it("is read from the sheet that the editor chooses", async () => {
    const file = await workbookFile({ 北部: listOf("北公園"), 南部: listOf("南公園") });
    expect(await namesIn(file, { sheet: "南部" })).toEqual(["南公園"]);
  });
});

describe("a workbook is refused", () => {
  it("when it lacks the chosen sheet", async () => {
    const file = await workbookFile({ 北部: listOf("北公園") });
    expect(await refusalFrom(() => namesIn(file, { sheet: "西部" }))).toEqual({
      reason: "unknown_sheet",
      value: "西部",
    });
  });

  it("when it is cut short", async () => {
    const { bytes } = await workbookFile({ 一覧: listOf("公園") });
    expect(await refusalFrom(() => namesIn(textFile(bytes.subarray(0, 500))))).toMatchObject({
      reason: "damaged_file",
    });
  });

  it("when it is some other archive", async () => {
    const file = textFile(zipSync({ "word/document.xml": strToU8("<document/>") }));
    expect(await refusalFrom(() => namesIn(file))).toEqual({ reason: "not_a_table" });
  });

  it("when a stray value sits in the far corner of a sheet", async () => {
    const corner = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>';
    const file = withXmlReplaced(
      await workbookFile({ 一覧: listOf("公園") }),
      "xl/worksheets/sheet1.xml",
      "</sheetData>",
      corner,
    );
    expect(await refusalFrom(() => namesIn(file))).toMatchObject({ reason: "too_many_cells" });
  });

  it("when it would unpack past the limit", async () => {
    const file = textFile(
      zipSync({ "xl/workbook.xml": new Uint8Array(IMPORT_LIMITS.unpackedMb * BYTES_PER_MB + 1) }, { level: 1 }),
    );
    expect(await refusalFrom(() => namesIn(file))).toEqual({ reason: "unpacks_too_large", limit: 100 });
  });
});
