import { beforeEach, expect, it } from "vitest";
import { setUpBackend } from "../../test/backend.ts";
import { addContent } from "../../test/content.ts";
import { auditLines, signedInEditor } from "../../test/editors.ts";
import { addEntrant, JUST_CLOSED } from "../../test/entries.ts";
import { refusalOf } from "../../test/replies.ts";

const backend = setUpBackend();
let editor;
let entrants;

beforeEach(async () => {
  editor = await signedInEditor(backend);
  await addContent(backend, "campaigns", JUST_CLOSED);
  entrants = await Promise.all(Array.from({ length: 5 }, () => addEntrant(backend)));
});

const draw = (winnerCount = 2, reserveCount = 1) => editor.post("/campaigns/c1/draw", { winnerCount, reserveCount });
const result = async () => (await editor.get("/campaigns/c1/draw")).json();
const outcomes = async () => (await result()).places.rows.map(({ outcome }) => outcome);
const drawnIds = async () => new Set((await result()).places.rows.map(({ entry }) => entry.id));
const idsOf = (entries) => new Set(entries.map(({ id }) => id));

it("draws the winners, and then the reserves", async () => {
  await draw(2, 2);

  expect(await outcomes()).toEqual(["winner", "winner", "reserve", "reserve"]);
});

it("records who drew, when, and from how many", async () => {
  backend.clock.set("2027-03-10T13:00");

  await draw();

  expect(await result()).toMatchObject({
    drawnBy: "山田 花子",
    drawnAt: "2027-03-10T04:00:00.000Z",
    candidateCount: 5,
  });
});

it("lets everybody win when there are more prizes than entries", async () => {
  await draw(20, 10);

  expect(await result()).toMatchObject({ winnerCount: 20, currentWinners: 5, currentReserves: 0 });
});

it("is held once when several editors press at the same moment", async () => {
  const replies = await Promise.all([draw(), draw(), draw(), draw()]);

  expect(replies.map(({ statusCode }) => statusCode).toSorted()).toEqual([204, 409, 409, 409]);
  expect(await auditLines(backend)).toEqual([
    { editorName: "山田 花子", action: "winners_drawn", subject: "春のスタンプラリー" },
  ]);
});

it("keeps its result when it is asked for again", async () => {
  await draw();
  const first = await result();

  expect(refusalOf(await draw(4, 0))).toBe("409 already_drawn");
  expect(await result()).toEqual(first);
});

it("succeeds while entrants are deleting their data", async () => {
  const deletions = entrants.slice(1).map(({ phone }) => phone.delete(`/device/${phone.deviceId}`));

  await Promise.all([draw(5, 0), ...deletions]);

  expect(await result()).toMatchObject({ currentWinners: 1 });
});

it("never draws an excluded walker", async () => {
  await editor.post(`/walkers/${entrants[0].phone.walkerId}/exclude`);

  await draw(5, 0);

  expect(await drawnIds()).toEqual(idsOf(entrants.slice(1)));
});

it("never draws an entry that was set aside", async () => {
  await editor.put(`/campaigns/c1/entries/${entrants[0].id}`, { isSetAside: true });

  await draw(5, 0);

  expect(await drawnIds()).toEqual(idsOf(entrants.slice(1)));
});

it("draws a walker who has opted out of the ranking", async () => {
  await entrants[0].phone.put("/device", { nickname: "さんぽ", rankingOptOut: true, language: "ja" });

  await draw(5, 0);

  expect(await drawnIds()).toEqual(idsOf(entrants));
});

it("never draws another campaign's entry", async () => {
  await addEntrant(backend, {}, "c2");

  await draw(6, 0);

  expect(await drawnIds()).toEqual(idsOf(entrants));
});

it("can be held for a campaign that has been withdrawn", async () => {
  await addContent(backend, "campaigns", JUST_CLOSED, "withdrawn");

  expect((await draw()).statusCode).toBe(204);
});

it.each([
  ["on the last day of entry", "2027-03-03", "409 entry_still_open"],
  ["on the day that the details are erased", "2026-12-10", "409 details_erased"],
])("is refused %s", async (_, endsAt, refusal) => {
  await addContent(backend, "campaigns", { startsAt: "2026-12-01", endsAt });

  expect(refusalOf(await draw())).toBe(refusal);
});

it("is refused when no entry can win", async () => {
  await backend.database.deleteFrom("entries").execute();

  expect(refusalOf(await draw())).toBe("409 no_candidates");
});

it.each([0, -1, 1.5, 10_001])("refuses %s winners", async (winnerCount) => {
  expect(refusalOf(await draw(winnerCount))).toBe("400 invalid_request");
});
