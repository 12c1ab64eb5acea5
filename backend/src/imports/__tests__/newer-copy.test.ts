import { sql } from "kysely";
import { beforeEach, describe, expect, it, onTestFinished } from "vitest";
import { setUpBackend } from "../../test/backend.ts";
import { HALL, LIBRARY, PARK, spotImports } from "./spot-imports.ts";

const backend = setUpBackend();
const { importRows, spots, spotNamed, edit } = spotImports(backend);

describe("a newer copy of a list", () => {
  beforeEach(async () => {
    await importRows([HALL, LIBRARY, PARK]);
  });

  it("gives phones nothing to fetch when no row has changed", async () => {
    const revisions = () => backend.database.selectFrom("contentRevisions").selectAll().execute();
    const before = await revisions();
    await importRows([PARK, HALL, LIBRARY], { fileName: "list (1).csv" });
    expect(await revisions()).toEqual(before);
  });

  it.each([
    ["renamed", "3,みなと広場,33.03,130.43,", "みなと広場"],
    ["moved", "3,公園,33.05,130.46,", "公園"],
    ["renamed and moved a little", "3,みなと広場,33.031,130.43,", "みなと広場"],
    ["given a longer name and moved", "003,中央公園,33.05,130.46,", "中央公園"],
  ])("keeps the id of a spot that is %s", async (_change, line, name) => {
    const { id } = await spotNamed("公園");
    await importRows([HALL, LIBRARY, line]);
    expect(await spotNamed(name)).toMatchObject({ id, version: 2 });
  });

  it.each([
    ["takes over a row number far away", "3,体育館,33.05,130.46,"],
    ["opens on the same site under a fresh id", "4,体育館,33.03,130.43,"],
  ])("adds a different place that %s, and reports the one that is gone", async (_case, line) => {
    const { rows, absent } = await importRows([HALL, LIBRARY, line]);
    expect({ added: rows.new, absent }).toMatchObject({ added: [{ name: "体育館" }], absent: [{ name: "公園" }] });
  });

  it("leaves a spot that it no longer has published", async () => {
    await importRows([HALL, LIBRARY]);
    expect(await spotNamed("公園")).toMatchObject({ status: "published", version: 1 });
  });

  it("does not report a spot as gone when its row is only skipped", async () => {
    expect((await importRows([HALL, LIBRARY, "3,公園,,,"])).absent).toEqual([]);
  });

  it("reports what each row changes", async () => {
    const { rows } = await importRows([HALL, LIBRARY, `${PARK}桜の名所`]);
    expect(rows.updated).toMatchObject([{ row: 4, changes: [{ field: "description", from: "", to: "桜の名所" }] }]);
  });

  it("is known in a new format", async () => {
    await importRows(["130.41,33.01,市役所", "130.42,33.02,図書館"], { header: "lng,lat,施設名", fileName: "r9.csv" });
    expect(await spots()).toHaveLength(3);
  });

  it("is known when it is only an extract", async () => {
    await importRows([`${PARK}桜の名所`], { fileName: "changes.csv" });
    expect(await spots()).toHaveLength(3);
  });

  it("is known when it has more than doubled and been renumbered", async () => {
    const added = ["駅", "港", "寺", "橋"].map((name, index) => `${index + 1},${name},33.05,130.4${index},`);
    const renumbered = [HALL, LIBRARY, PARK].map((line) => `1${line}`);
    await importRows([...added, ...renumbered], { fileName: "2028.csv" });
    expect(await spots()).toHaveLength(7);
  });

  it("corrects a category that was chosen wrongly", async () => {
    await importRows([HALL, LIBRARY, PARK], { category: "tourism" });
    expect((await spots()).map(({ category }) => category)).toEqual(["tourism", "tourism", "tourism"]);
  });

  it("keeps the texts of a column that it lacks", async () => {
    await importRows([HALL, LIBRARY, `${PARK}桜の名所,Park`]);
    await importRows([HALL, LIBRARY, PARK], { header: "ID,名称,緯度,経度" });
    expect(await spotNamed("公園")).toMatchObject({ description: "桜の名所", nameEn: "Park" });
  });

  it("keeps the photo and texts that an editor added", async () => {
    const added = { photoUrl: "/images/park.jpg", nameEn: "Harbour Park", description: "夕日がきれいです" };
    await edit("公園", added);
    await importRows([HALL, LIBRARY, "3,港公園,33.03,130.43,都市公園,Minato Koen"]);
    expect(await spotNamed("港公園")).toMatchObject(added);
  });

  it("keeps an editor's correction of a position that the list still has wrong", async () => {
    await edit("公園", { lat: 33.04 });
    await importRows([HALL, LIBRARY, `${PARK}桜の名所`]);
    expect(await spotNamed("公園")).toMatchObject({ lat: 33.04, description: "桜の名所" });
  });

  it("does not bring back a spot that an editor withdrew", async () => {
    await edit("公園", {}, "withdrawn");
    await importRows([HALL, LIBRARY, `${PARK}桜の名所`]);
    expect(await spotNamed("公園")).toMatchObject({ status: "withdrawn", description: "桜の名所" });
  });

  it("changes nothing when its last step fails", async () => {
    const before = await spots();
    await sql`alter table audit_log add constraint fails check (false) not valid`.execute(backend.database);
    onTestFinished(() => sql`alter table audit_log drop constraint fails`.execute(backend.database));

    await expect(importRows([HALL, `${LIBRARY}改装中`, "4,駅,33.04,130.44,"])).rejects.toThrow("fails");
    expect(await spots()).toEqual(before);
  });
});
