import { BYTES_PER_MB, IMPORT_LIMITS } from "@machiayumi/contract/admin/imports";
import Encoding from "encoding-japanese";
import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { readSpotList } from "../spots/read-spot-list.ts";
import { csvFile, refusalFrom, textFile } from "./files.ts";

const HEADER = "名称,緯度,経度";
const HALL = "市役所,33.025,130.435";
const hall = { rowId: "", name: "市役所", lat: 33.025, lng: 130.435 };

async function listingsIn(file) {
  return (await readSpotList(file)).rows.map(({ listing }) => listing);
}

describe("a CSV list", () => {
  const text = `${HEADER}\r\n髙﨑①会館,33.025,130.435`;

  it.each([
    ["Shift_JIS", Buffer.from(Encoding.convert(Encoding.stringToCode(text), "SJIS", "UNICODE"))],
    ["UTF-8 with a byte order mark", Buffer.from(`\uFEFF${text}`)],
    ["UTF-16", Buffer.from(`\uFEFF${text}`, "utf16le")],
  ])("is read from %s", async (_encoding, bytes) => {
    expect(await listingsIn({ name: "list.csv", bytes })).toEqual([{ ...hall, name: "髙﨑①会館" }]);
  });

  it.each([
    ["tabs", "ID\t名称\t備考\t緯度\t経度\n\t市役所\t\t33.025\t130.435"],
    ["semicolons and decimal commas", "名称;緯度;経度\n市役所;33,025;130,435"],
    ["padding", `${HEADER}\n\u3000市役所\u200B , "33.025" ,130.435 `],
    ["blank rows and mixed line ends", `\n${HEADER}\r\n,,\r${HALL}\n,,,,\n`],
    ["a title and a date above the header", `公共施設一覧,,\n更新日,2027/1/4\n\n${HEADER}\n${HALL}`],
    ["column numbers above the header", `項目No.,1,2,3\n項目名,${HEADER}\n,${HALL}`],
  ])("reads the same with %s", async (_quirk, text) => {
    expect(await listingsIn(textFile(text))).toEqual([hall]);
  });

  it("keeps a name as it is written, on one line", async () => {
    const [{ name }] = await listingsIn(csvFile(HEADER, '"第１分団（\uFA19明）\n詰所",33.025,130.435'));
    expect(name).toBe("第１分団（\uFA19明） 詰所");
  });

  it("keeps commas, quotes and line breaks inside a description", async () => {
    const [{ description }] = await listingsIn(csvFile(`${HEADER},説明`, `${HALL},"""本庁""\r\n1階, 2階"`));
    expect(description).toBe('"本庁"\n1階, 2階');
  });

  it("gives the address in place of a description that is only a dash", async () => {
    const [{ description }] = await listingsIn(csvFile(`${HEADER},住所,説明`, `${HALL},本町1-1,-`));
    expect(description).toBe("本町1-1");
  });

  it("fills a ditto mark from the row above", async () => {
    expect(await listingsIn(csvFile(HEADER, HALL, "食堂,〃,同上"))).toEqual([hall, { ...hall, name: "食堂" }]);
  });
});

describe("a row that cannot come in", () => {
  it.each([
    [",33.025,130.435", "no_name"],
    ["公園,,", "no_position"],
    ["公園,#N/A,-", "no_position"],
    ["公園,0,0", "zero_position"],
    ["（例）○○公園,33.025,130.435", "example"],
    [`${"長".repeat(201)},33.025,130.435`, "too_long"],
    ["公\b園,33.025,130.435", "bad_character"],
  ])("is skipped while the rest come in (%#)", async (line, cause) => {
    const list = await readSpotList(csvFile(HEADER, line, HALL));
    expect(list).toMatchObject({ skipped: [{ row: 2, cause }], rows: [{ row: 3, listing: hall }] });
  });

  it("is named by its value and by the row that a spreadsheet shows", async () => {
    const { skipped } = await readSpotList(csvFile("一覧", "", HEADER, '"二\n行",33.025,130.435', "公園,調査中,130.4"));
    expect(skipped).toEqual([{ row: 5, name: "公園", cause: "unreadable_position", value: "調査中, 130.4" }]);
  });

  it("stops the import when there is no other", async () => {
    expect((await readSpotList(csvFile(HEADER, "公園,0,0"))).obstacle).toEqual({ reason: "no_usable_rows" });
  });
});

describe("a whole file", () => {
  it.each([
    ["empty", "", { reason: "empty_file" }],
    ["blank", ",,\n\n", { reason: "empty_file" }],
    ["a web page", "<!DOCTYPE html><p>Not found", { reason: "not_a_table" }],
    ["an .xls workbook", Buffer.from("d0cf11e0a1b11ae1", "hex"), { reason: "old_workbook" }],
    ["garbled by a NUL", `${HEADER}\n市\0役所,33,130`, { reason: "control_character", at: 2 }],
    ["left with an open quote", `${HEADER}\n\n"公園,33,130\n${HALL}`, { reason: "unclosed_quote", at: 3 }],
    ["run together by a stray quote", `${HEADER}\n"公園,33,130\n"JR駅",33,130`, { reason: "unclosed_quote", at: 2 }],
    ["too large", Buffer.alloc(IMPORT_LIMITS.fileMb * BYTES_PER_MB + 1), { reason: "file_too_large", limit: 25 }],
    ["too long", HEADER + "\na,1,1".repeat(IMPORT_LIMITS.rows + 1), { reason: "too_many_rows", limit: 50_000 }],
    ["too wide", "a,".repeat(IMPORT_LIMITS.columns + 1), { reason: "too_many_columns", at: 1, limit: 1024 }],
  ])("is refused when it is %s", async (_fault, contents, refusal) => {
    expect(await refusalFrom(() => readSpotList(textFile(contents)))).toEqual(refusal);
  });

  it("is read or refused whatever it holds, and never crashes the reader", async () => {
    const pieces = fc.constantFrom(HEADER, HALL, ",", "\n", '"', "\t", " ", "〃", "緯度", "33", "\0");
    await fc.assert(
      fc.asyncProperty(fc.oneof(fc.uint8Array(), fc.string({ unit: pieces, maxLength: 30 })), async (contents) => {
        expect(await refusalFrom(() => readSpotList(textFile(contents)))).not.toBeInstanceOf(Error);
      }),
    );
  });
});
