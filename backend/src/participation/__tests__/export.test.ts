import * as fc from "fast-check";
import { beforeEach, expect, it } from "vitest";
import { setUpBackend } from "../../test/backend.ts";
import { addContent } from "../../test/content.ts";
import { auditLines, signedInEditor } from "../../test/editors.ts";
import { addEntrant, csvRecords } from "../../test/entries.ts";
import { answerCell } from "../entry-csv.ts";

const HANAKO = { name: "髙﨑 花子", postalCode: "001-0012", address: '港町1-2, "A"棟', phone: "09000001234" };

const backend = setUpBackend();
let editor;

beforeEach(async () => {
  editor = await signedInEditor(backend);
  await addContent(backend, "campaigns", { entryFormFields: Object.keys(HANAKO) });
});

const download = (language = "ja") => editor.post("/campaigns/c1/entries.csv", { language });

it("has a row for each entry, in city time", async () => {
  const { receipt } = await addEntrant(backend, HANAKO);

  expect(csvRecords(await download())).toEqual([
    {
      受付番号: `No.${receipt}`,
      応募日時: "2027-03-10 12:00",
      氏名: "髙﨑 花子",
      郵便番号: "001-0012",
      住所: '港町1-2, "A"棟',
      電話番号: "090-0000-1234",
      状態: "抽選対象",
      ほかの応募と一致する項目: "",
    },
  ]);
});

it("is UTF-8 with a byte order mark and Windows line ends", async () => {
  expect((await download("en")).rawPayload.toString()).toMatch(/^\uFEFF"Receipt",.*\r\n$/);
});

it.each(["=1+1", "+81", "-2+3", "@SUM(A1)", "＝1+1"])("keeps %s from running as a formula", async (name) => {
  await addEntrant(backend, { name });

  expect(csvRecords(await download())).toMatchObject([{ 氏名: `'${name}` }]);
});

it("keeps a question's label from running as a formula", async () => {
  await addContent(backend, "campaigns", { entryFormFields: ["=A1"] });

  expect((await download()).body).toContain(`"'=A1"`);
});

it.each(["007", "1-2-3", "01-02-2003", "3/4", "1e5", "(12)", "1234567890123456"])(
  "keeps %s from becoming a number or a date",
  (answer) => {
    expect(answerCell("会員番号", answer)).toBe(`'${answer}`);
  },
);

it.each(["03-1234-5678", "045-123-4567", "0944-41-2222", "050-1234-5678"])(
  "writes the phone number %s with its hyphens",
  (phone) => {
    expect(answerCell("phone", phone.replaceAll("-", ""))).toBe(phone);
  },
);

it("writes any phone number as text, with all its digits", async () => {
  await fc.assert(
    fc.property(fc.stringMatching(/^0(?:[1-9]0\d{8}|[1-9]{2}\d{7})$/), (phone) => {
      const cell = answerCell("phone", phone);

      expect(cell).toMatch(/^'|-/);
      expect(cell.replace(/\D/g, "")).toBe(phone);
    }),
  );
});

it("keeps the answers to a question that has since been replaced", async () => {
  await addEntrant(backend, { 好きな道: "海沿い" });
  await addContent(backend, "campaigns", { entryFormFields: ["constructor"] });

  expect(csvRecords(await download())).toMatchObject([{ constructor: "", 好きな道: "海沿い" }]);
});

it("is recorded with who made it", async () => {
  await download();

  expect(await auditLines(backend)).toEqual([
    { editorName: "山田 花子", action: "entries_exported", subject: "春のスタンプラリー" },
  ]);
});

it("leaves no contact detail in the audit log or the server's log", async () => {
  const { id } = await addEntrant(backend, HANAKO);

  await editor.get("/campaigns/c1/entries");
  await editor.put(`/campaigns/c1/entries/${id}`, { isSetAside: true });
  await download();

  expect(JSON.stringify([await auditLines(backend), backend.logLines])).not.toMatch(/髙﨑|港町|09000001234/);
});
