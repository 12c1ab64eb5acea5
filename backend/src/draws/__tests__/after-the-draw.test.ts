import { beforeEach, expect, it } from "vitest";
import { setUpBackend } from "../../test/backend.ts";
import { addContent } from "../../test/content.ts";
import { auditLines, signedInEditor } from "../../test/editors.ts";
import { addEntrant, csvRecords, JUST_CLOSED } from "../../test/entries.ts";
import { refusalOf } from "../../test/replies.ts";

const backend = setUpBackend();
let editor;
let campaign;
let winner;

const places = async () => (await editor.get("/campaigns/c1/draw")).json().places.rows;
const outcomes = async () => (await places()).map(({ outcome }) => outcome);
const exportWinners = () => editor.post("/campaigns/c1/winners.csv", { language: "en" });
const edit = (changes) =>
  editor.post("/content/campaigns", { item: { ...campaign, ...changes }, published: true, version: 1 });

beforeEach(async () => {
  editor = await signedInEditor(backend);
  campaign = await addContent(backend, "campaigns", { ...JUST_CLOSED, entryFormFields: ["name"] });
  const entrants = await Promise.all(["潮見", "凪野", "入江"].map((name) => addEntrant(backend, { name })));
  await editor.post("/campaigns/c1/draw", { winnerCount: 1, reserveCount: 2 });
  const [first] = await places();
  winner = entrants.find(({ id }) => id === first.entry.id);
});

it("keeps an anonymous place for a winner who deletes their data, and moves a reserve up", async () => {
  await winner.phone.delete(`/device/${winner.phone.deviceId}`);

  expect(await places()).toMatchObject([
    { position: 1, outcome: "withdrawn", entry: null },
    { position: 2, outcome: "movedUp" },
    { position: 3, outcome: "reserve" },
  ]);
});

it("moves a reserve up when a winner is excluded", async () => {
  await editor.post(`/walkers/${winner.phone.walkerId}/exclude`);

  expect(await outcomes()).toEqual(["excluded", "movedUp", "reserve"]);
});

it("gives a readmitted winner their place back", async () => {
  await editor.post(`/walkers/${winner.phone.walkerId}/exclude`);
  await editor.post(`/walkers/${winner.phone.walkerId}/readmit`);

  expect(await outcomes()).toEqual(["winner", "reserve", "reserve"]);
});

it("moves a reserve up when a winner's entry is set aside", async () => {
  await editor.put(`/campaigns/c1/entries/${winner.id}`, { isSetAside: true });

  expect(await outcomes()).toEqual(["setAside", "movedUp", "reserve"]);
});

it("exports only those who now get a prize", async () => {
  await editor.post(`/walkers/${winner.phone.walkerId}/exclude`);
  const [, movedUp] = await places();

  expect(csvRecords(await exportWinners())).toMatchObject([
    { "Order drawn": "2", Result: "Winner, moved up", Name: movedUp.entry.fields.name },
  ]);
});

it("records an export of the winners", async () => {
  await exportWinners();

  expect((await auditLines(backend)).at(-1)).toMatchObject({ action: "winners_exported", subject: campaign.title });
});

it("refuses dates that would open entry again", async () => {
  expect(refusalOf(await edit({ endsAt: "2027-03-31" }))).toBe("409 campaign_drawn");
});

it("lets the campaign's texts be corrected", async () => {
  expect((await edit({ title: "冬のスタンプラリー" })).statusCode).toBe(200);
});
