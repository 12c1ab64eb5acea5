import { beforeEach, expect, it } from "vitest";
import { setUpBackend } from "../../test/backend.ts";
import { TODAY } from "../../test/clock.ts";
import { auditLines, signedInEditor } from "../../test/editors.ts";
import { csvRecords } from "../../test/entries.ts";
import { refusalOf } from "../../test/replies.ts";
import { addWalker } from "../../test/walkers.ts";
import { recountDaysBefore } from "../day-totals.ts";

const YESTERDAY = "2027-03-09";

const backend = setUpBackend();
let editor;

beforeEach(async () => {
  editor = await signedInEditor(backend);
});

const getDays = (from = YESTERDAY, to = YESTERDAY) => editor.get(`/overview/days?from=${from}&to=${to}`);
const days = async (from, to) => (await getDays(from, to)).json();
const download = () => editor.post(`/overview/days.csv?from=2027-03-08&to=${YESTERDAY}`, { language: "ja" });
const walkedYesterday = (steps, profile) => addWalker(backend, { ...profile, days: { [YESTERDAY]: steps } });

it("gives today's total, and the numbers of walkers and of flagged walkers", async () => {
  await addWalker(backend, { days: { [TODAY]: 3000 } });
  await (await addWalker(backend)).upload(TODAY, 150_000);

  expect((await editor.get("/overview")).json()).toEqual({
    today: { date: TODAY, walkers: 1, steps: 3000 },
    walkerCount: 2,
    flaggedCount: 1,
  });
});

it("gives a total for each finished day of the range, and nothing about anybody", async () => {
  await walkedYesterday(4000);
  await walkedYesterday(9000);

  expect(await days("2027-03-08", "2027-03-12")).toEqual([
    { date: "2027-03-08", walkers: 0, steps: 0 },
    { date: YESTERDAY, walkers: 2, steps: 13_000 },
  ]);
});

it.each([
  ["counts a walker who has opted out of the ranking", 4000, { rankingOptOut: true }, 1],
  ["does not count an excluded walker", 4000, { excludedAt: new Date() }, 0],
  ["does not count a day of no steps", 0, {}, 0],
])("%s", async (_, steps, profile, walkers) => {
  await walkedYesterday(steps, profile);

  expect(await days()).toMatchObject([{ walkers }]);
});

it("takes in a late upload at the next recount", async () => {
  const phone = await walkedYesterday(4000);
  await days();
  await phone.upload(YESTERDAY, 6000);

  await recountDaysBefore(backend.database, TODAY, 1);

  expect(await days()).toMatchObject([{ walkers: 1, steps: 6000 }]);
});

it("answers two editors who open it for the first time together", async () => {
  await walkedYesterday(4000);

  expect((await Promise.all([days(), days()])).flat()).toMatchObject([{ steps: 4000 }, { steps: 4000 }]);
});

it("exports the days with their means, blank where nobody walked", async () => {
  await walkedYesterday(4000);
  await walkedYesterday(9001);

  expect(csvRecords(await download())).toEqual([
    { 日付: "2027-03-08", 歩いた人数: "0", 平均歩数: "", 合計歩数: "0" },
    { 日付: YESTERDAY, 歩いた人数: "2", 平均歩数: "6501", 合計歩数: "13001" },
  ]);
});

it("records an export", async () => {
  await download();

  expect(await auditLines(backend)).toMatchObject([{ action: "totals_exported", subject: "2027-03-08 – 2027-03-09" }]);
});

it.each([
  ["that ends before it starts", YESTERDAY, "2027-03-08"],
  ["of more than two years", "2025-03-08", YESTERDAY],
  ["in the year 0", "0000-01-01", "0000-01-02"],
  ["with a day that does not exist", "2027-02-30", YESTERDAY],
  ["that is no date", "soon", YESTERDAY],
])("refuses a range %s", async (_, from, to) => {
  expect(refusalOf(await getDays(from, to))).toBe("400 invalid_request");
});
