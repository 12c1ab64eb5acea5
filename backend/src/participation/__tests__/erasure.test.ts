import { beforeEach, expect, it } from "vitest";
import { setUpBackend } from "../../test/backend.ts";
import { addContent } from "../../test/content.ts";
import { auditLines } from "../../test/editors.ts";
import { addEntrant } from "../../test/entries.ts";
import { eraseDueEntries } from "../erasure.ts";

const DETAILS = { name: "潮見 花子", address: "港町1-2-3", phone: "09000001234", email: "hanako@example.jp" };
const ENDS_AT = "2027-03-31";
const NINETIETH_DAY = "2027-06-29T00:00";

const backend = setUpBackend();
const storedEntries = () => backend.database.selectFrom("entries").selectAll().orderBy("campaignId").execute();

beforeEach(async () => {
  await addContent(backend, "campaigns", { endsAt: ENDS_AT });
  await addEntrant(backend, DETAILS);
});

function eraseAt(cityDateTime) {
  backend.clock.set(cityDateTime);
  return eraseDueEntries(backend.database, backend.clock.now());
}

it("keeps the details until the 90th day after the end", async () => {
  await eraseAt("2027-06-28T23:59");

  expect(await storedEntries()).toMatchObject([{ fields: DETAILS }]);
});

it("then erases them, with the keys that they were compared by", async () => {
  await eraseAt(NINETIETH_DAY);

  expect(await storedEntries()).toMatchObject([{ fields: null, phoneKey: null, emailKey: null, addressKey: null }]);
});

it("erases those of a withdrawn campaign", async () => {
  await addContent(backend, "campaigns", { endsAt: ENDS_AT }, "withdrawn");

  await eraseAt(NINETIETH_DAY);

  expect(await storedEntries()).toMatchObject([{ fields: null }]);
});

it("leaves a later campaign's alone", async () => {
  await addContent(backend, "campaigns", { id: "c2", endsAt: "2027-04-01" });
  await addEntrant(backend, DETAILS, "c2");

  await eraseAt(NINETIETH_DAY);

  expect(await storedEntries()).toMatchObject([{ fields: null }, { fields: DETAILS }]);
});

it("erases on time an entry from the last minute before the deadline", async () => {
  backend.clock.set("2027-04-07T23:59");
  await addEntrant(backend, DETAILS);

  await eraseAt(NINETIETH_DAY);

  expect(await storedEntries()).toMatchObject([{ fields: null }, { fields: null }]);
});

it("keeps every entry of a long campaign whose dates are mistyped into last year", async () => {
  backend.clock.set("2027-09-01T12:00");
  await addEntrant(backend, DETAILS);
  await addContent(backend, "campaigns", { startsAt: "2026-03-01", endsAt: "2026-03-31" });

  await eraseAt("2027-09-02T00:00");

  expect(await storedEntries()).toMatchObject([{ fields: DETAILS }, { fields: DETAILS }]);
});

it("is recorded once, however often the job runs", async () => {
  await eraseAt(NINETIETH_DAY);
  await eraseAt("2027-06-29T01:00");

  expect(await auditLines(backend)).toEqual([
    { editorName: null, action: "entries_erased", subject: "春のスタンプラリー" },
  ]);
});
