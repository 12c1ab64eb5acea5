import { beforeEach, expect, it } from "vitest";
import { setUpBackend } from "../../test/backend.ts";
import { signedInEditor } from "../../test/editors.ts";
import { recordAudit } from "../record.ts";

const backend = setUpBackend();
let reader;
let taro;

beforeEach(async () => {
  reader = await signedInEditor(backend);
  taro = await signedInEditor(backend, { name: "佐藤 太郎" });
  const now = backend.clock.now();
  await recordAudit(backend.database, { editor: null, now }, { action: "spots_imported", subject: "ＡＥＤ一覧.csv" });
  await recordAudit(backend.database, { editor: taro, now }, { action: "content_published", subject: "灯台" });
});

async function subjects(query = {}) {
  return (await reader.get(`/audit?${new URLSearchParams(query)}`)).json().rows.map(({ subject }) => subject);
}

it("lists the newest line first", async () => {
  expect(await subjects()).toEqual(["灯台", "ＡＥＤ一覧.csv"]);
});

it("filters by action", async () => {
  expect(await subjects({ action: "content_published" })).toEqual(["灯台"]);
});

it("finds a subject whatever its width and case", async () => {
  expect(await subjects({ search: "aed一覧" })).toEqual(["ＡＥＤ一覧.csv"]);
});

it("still finds the lines of an editor who has been removed", async () => {
  await reader.delete(`/editors/${taro.id}`);
  expect(await subjects({ search: "佐藤" })).toContain("灯台");
});
