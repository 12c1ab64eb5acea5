import { describe, expect, it } from "vitest";
import { readSpotList } from "../spots/read-spot-list.ts";
import { csvFile, refusalFrom } from "./files.ts";

/** The heading that each field is read from, when every column holds something different. */
async function mappingOf(header) {
  const labels = header.split(",");
  const { layout, obstacle } = await readSpotList(csvFile(header, [...labels.keys()].join(",")));
  const mapped = Object.entries(layout.columns).map(([field, column]) => [field, labels[column]]);
  return { ...Object.fromEntries(mapped), obstacle };
}

describe("columns are found", () => {
  it("in the national standard list", async () => {
    const header =
      "全国地方公共団体コード,ID,地方公共団体名,名称,名称_カナ,名称_英語,場所名称,町字ID,所在地_連結表記,所在地_都道府県,緯度,経度,概要,説明,説明_英語";
    expect(await mappingOf(header)).toMatchObject({
      rowId: "ID",
      name: "名称",
      nameEn: "名称_英語",
      address: "所在地_連結表記",
      lat: "緯度",
      lng: "経度",
      description: "説明",
      descriptionEn: "説明_英語",
    });
  });

  it.each([
    ["施設名", "緯度（世界測地系）", "経度（世界測地系）"],
    ["名\u3000称【必須】", "緯度※10進法", "経度※10進法"],
    ["銭湯名称", "Y座標", "X座標"],
    ["店名(日本語)", "北緯", "東経"],
    ["ページタイトル", "観光ポイント_緯度", "観光ポイント_経度"],
    ["Facility Name", "Latitude (deg)", "LONGITUDE [WGS84]"],
    ["ｎａｍｅ", "lat", "lon"],
  ])("under %s, %s and %s", async (name, lat, lng) => {
    expect(await mappingOf(`市区町村名,${lng},${lat},施設名（カナ）,${name}`)).toMatchObject({ name, lat, lng });
  });

  it.each(["名称（英語）", "英語名", "name_en", "nameEn", "English name"])("for English under %s", async (nameEn) => {
    expect(await mappingOf(`${nameEn},名称,緯度,経度`)).toMatchObject({ name: "名称", nameEn });
  });

  it("when one holds both numbers", async () => {
    const { rows } = await readSpotList(csvFile("名称,緯度・経度", '公園,"33.025, 130.435"'));
    expect(rows).toMatchObject([{ listing: { lat: 33.025, lng: 130.435 } }]);
  });

  it("in a header that is merged over two rows", async () => {
    const list = await readSpotList(csvFile("名称,位置,", ",緯度,経度", "公園,33.025,130.435"));
    expect(list).toMatchObject({ rows: [{ listing: { name: "公園", lat: 33.025 } }], skipped: [] });
  });

  it("past a better-named one that is empty", async () => {
    const { rows } = await readSpotList(csvFile("名称,緯度,経度,説明,概要", "公園,33.025,130.435,,桜の名所"));
    expect(rows[0].listing.description).toBe("桜の名所");
  });
});

describe("the editor is asked", () => {
  it("when two columns fit equally", async () => {
    const { obstacle } = await mappingOf("名称,始点緯度,始点経度,終点緯度,終点経度");
    expect(obstacle).toEqual({ reason: "ambiguous_columns", value: "2. 始点緯度, 4. 終点緯度" });
  });

  it("when the list has only addresses", async () => {
    expect((await mappingOf("名称,住所")).obstacle).toEqual({ reason: "no_position_columns" });
  });

  it("when the only names are the city's", async () => {
    expect((await mappingOf("都道府県名,市区町村名,緯度,経度")).obstacle).toEqual({ reason: "no_name_column" });
  });
});

describe("the old Tokyo datum", () => {
  it("gives way to the world datum beside it", async () => {
    const header = "名称,緯度(日本測地系),経度(日本測地系),緯度(日本測地系2011),経度(世界測地系)";
    expect(await mappingOf(header)).toMatchObject({ lat: "緯度(日本測地系2011)", lng: "経度(世界測地系)" });
  });

  it("stops the import when there is no other", async () => {
    const { obstacle } = await mappingOf("名称,緯度(日本測地系),経度(日本測地系)");
    expect(obstacle).toEqual({ reason: "old_datum", value: "緯度(日本測地系)" });
  });
});

describe("the editor's choices", () => {
  it("replace what was found", async () => {
    const file = csvFile("名称,愛称,緯度,経度,説明", "第一公園,たこ公園,33.025,130.435,内部メモ");
    const { rows } = await readSpotList(file, { columns: { name: 1, description: null } });
    expect(rows[0].listing).toEqual({ rowId: "", name: "たこ公園", lat: 33.025, lng: 130.435 });
  });

  it("read a list that has no header", async () => {
    const choices = { headerRow: 0, columns: { name: 0, lat: 1, lng: 2 } };
    expect((await readSpotList(csvFile("公園,33.025,130.435"), choices)).rows).toMatchObject([{ row: 1 }]);
  });

  it("cannot name a column that is not there", async () => {
    const attempt = () => readSpotList(csvFile("名称,緯度,経度"), { columns: { name: 3 } });
    expect(await refusalFrom(attempt)).toEqual({ reason: "unknown_column", value: "4" });
  });
});
