import { randomUUID } from "node:crypto";
import { beforeEach, expect, it } from "vitest";
import { setUpBackend } from "../../test/backend.ts";
import { TODAY } from "../../test/clock.ts";
import { auditLines, signedInEditor } from "../../test/editors.ts";
import { refusalOf } from "../../test/replies.ts";
import { addWalker } from "../../test/walkers.ts";

const backend = setUpBackend();
let editor;
let suspect;

beforeEach(async () => {
  editor = await signedInEditor(backend);
  suspect = await addWalker(backend, { nickname: "いだてん", days: { "2027-03-09": 8000 } });
  await suspect.upload(TODAY, 150_000);
});

const list = async (query = {}) => (await editor.get(`/walkers?${new URLSearchParams(query)}`)).json().rows;
const decide = (decision) => editor.post(`/walkers/${suspect.walkerId}/${decision}`);

it("lists only the flagged walkers, with their days", async () => {
  await addWalker(backend);

  expect(await list()).toMatchObject([
    {
      nickname: "いだてん",
      flags: [{ reason: "over_daily_limit", date: TODAY, steps: 150_000 }],
      days: [{ date: "2027-03-09", steps: 8000 }],
    },
  ]);
});

it("searches every walker's nickname, whatever the width of the letters", async () => {
  await addWalker(backend, { nickname: "Ken54" });

  expect(await list({ search: "ｋｅｎ" })).toMatchObject([{ nickname: "Ken54" }]);
});

it("takes a dismissed walker off the list", async () => {
  await decide("dismiss");

  expect(await list()).toEqual([]);
});

it("lists an excluded walker as excluded", async () => {
  await decide("exclude");

  expect(await list({ show: "excluded" })).toMatchObject([{ nickname: "いだてん", isExcluded: true }]);
});

it("answers a reset with the new nickname", async () => {
  expect((await decide("rename")).json()).toEqual({ nickname: expect.stringMatching(/^Walker\d{4}$/) });
});

it.each([
  ["dismiss", "flags_dismissed"],
  ["exclude", "walker_excluded"],
  ["readmit", "walker_readmitted"],
  ["rename", "nickname_reset"],
])("records %s under the walker's tag, without their nickname", async (decision, action) => {
  await decide(decision);

  expect(await auditLines(backend)).toEqual([
    { editorName: "山田 花子", action, subject: `#${suspect.walkerId.slice(0, 8)}` },
  ]);
});

it("refuses a decision on a walker who has gone", async () => {
  expect(refusalOf(await editor.post(`/walkers/${randomUUID()}/exclude`))).toBe("404 unknown_walker");
});
