import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { describe, expect, it, onTestFinished } from "vitest";
import { selectContent } from "../../content/queries.ts";
import { setUpBackend } from "../../test/backend.ts";
import { geoJsonOf, northward, workbookFile } from "./files.ts";

const backend = setUpBackend();
const LIST = "名称,緯度,経度\n公園,33.025,130.435\n駅,0,0";
const TWO_LINES = geoJsonOf(northward(33, 33.009), northward(33.02, 33.038));

/** Runs a command as npm does, from a folder that holds `contents` as a file named "upload". */
function run(command, contents, options) {
  const folder = mkdtempSync(path.join(tmpdir(), "machiayumi-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(path.join(folder, "upload"), contents);
  const script = path.join(import.meta.dirname, `../../commands/${command}.ts`);
  const env = { DATABASE_URL: backend.settings.databaseUrl, INIT_CWD: folder };
  return spawnSync(process.execPath, [script, ...options.split(" ")], { env, encoding: "utf8" });
}

const published = (kind) => selectContent(backend.database, kind).where("status", "=", "published").execute();
const refusedWith = (text) => ({ status: 1, stderr: expect.stringContaining(text) });

describe("import:spots", () => {
  it("publishes a file from the caller's folder, and says what came in and what did not", async () => {
    const { stdout } = run("import-spots", LIST, "upload --category tourism");
    expect(stdout).toContain('Skipped row 3 (駅): Its position is "0, 0".');
    expect(stdout).toContain("1 new, 0 updated, 0 unchanged");
    expect(await published("spots")).toMatchObject([{ item: { name: "公園", category: "tourism" } }]);
  });

  it("saves nothing in a preview", async () => {
    expect(run("import-spots", LIST, "upload --category tourism --preview").status).toBe(0);
    expect(await published("spots")).toEqual([]);
  });

  it("takes columns by their numbers", async () => {
    run("import-spots", "愛称,緯度,経度\nたこ公園,33.025,130.435", "upload --category tourism --column name=1");
    expect(await published("spots")).toMatchObject([{ item: { name: "たこ公園" } }]);
  });

  it("asks which sheet when several hold spots", async () => {
    const rows = LIST.split("\n").map((line) => line.split(","));
    const { bytes } = await workbookFile({ 北部: rows, 南部: rows });
    expect(run("import-spots", bytes, "upload --category tourism")).toMatchObject(refusedWith('"北部", "南部"'));
  });

  it.each([
    ["upload", "--category is missing"],
    ["missing.csv --category tourism", "there is no such file"],
  ])('fails plainly on "%s"', (options, message) => {
    expect(run("import-spots", LIST, options)).toMatchObject(refusedWith(message));
  });
});

describe("import:route", () => {
  it("lists a file's lines when none is chosen", () => {
    expect(run("import-route", TWO_LINES, "upload")).toMatchObject(refusedWith("2. (no name): 2002 m, 2 points"));
  });

  it("publishes the chosen line", async () => {
    run("import-route", TWO_LINES, "upload --line 2 --name 山手");
    expect(await published("routes")).toMatchObject([{ item: { name: "山手", lengthM: 2002, estMinutes: 30 } }]);
  });

  it("fails plainly rather than join lines that lie apart", () => {
    expect(run("import-route", TWO_LINES, "upload --line 1,2")).toMatchObject(refusedWith("Line 2 does not meet"));
  });
});
