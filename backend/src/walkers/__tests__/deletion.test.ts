import { addDays, DAY_MS, HOUR_MS } from "@machiayumi/contract";
import { sql } from "kysely";
import { describe, expect, it } from "vitest";
import { setUpBackend } from "../../test/backend.ts";
import { TODAY } from "../../test/clock.ts";
import { refusalOf } from "../../test/replies.ts";
import { addWalker, newPhone } from "../../test/walkers.ts";
import { forgetDeletedWalkers } from "../enrolment.ts";

const backend = setUpBackend();
const profile = { nickname: "みなと", rankingOptOut: false, language: "ja" };
const deleteData = (phone) => phone.delete(`/device/${phone.deviceId}`);

async function tablesHolding(text) {
  const { rows } = await sql`
    select tablename from pg_tables
    where schemaname = 'public'
      and strpos(query_to_xml(format('table %I.%I', schemaname, tablename), false, false, '')::text, ${text}) > 0
  `.execute(backend.database);
  return rows.map(({ tablename }) => tablename);
}

async function addBusyWalker() {
  const phone = await addWalker(backend, { days: { [TODAY]: 900 }, push: { token: "token-1", platform: "ios" } });
  await phone.upload(TODAY, 100_001);
  return phone;
}

describe("DELETE /device/{id}", () => {
  it("leaves only the mark that turns late uploads away", async () => {
    const phone = await addBusyWalker();

    await deleteData(phone);

    expect(await tablesHolding(phone.walkerId)).toEqual(["deleted_walkers"]);
  });

  it("leaves nothing a day later", async () => {
    const phone = await addBusyWalker();
    await deleteData(phone);

    await forgetDeletedWalkers(backend.database, backend.clock.now() + DAY_MS + 1);

    expect(await tablesHolding(phone.walkerId)).toEqual([]);
  });

  it("succeeds again when the phone repeats it", async () => {
    const phone = await addWalker(backend);
    await deleteData(phone);

    expect((await deleteData(phone)).statusCode).toBe(204);
  });

  it("needs no body, even when the client names a Content-Type", async () => {
    const phone = await addWalker(backend);
    const headers = { ...phone.headers, "content-type": "application/json" };

    const reply = await backend.server.inject({ method: "DELETE", url: `/device/${phone.deviceId}`, headers });

    expect(reply.statusCode).toBe(204);
  });

  it("refuses to delete another walker", async () => {
    const other = await addWalker(backend);

    expect(refusalOf(await newPhone(backend).delete(`/device/${other.deviceId}`))).toBe("403 wrong_device");
    expect((await other.get("/device")).statusCode).toBe(200);
  });

  it("is never held up by a table that refers to the walker", async () => {
    const { rows } = await sql`
      select conname from pg_constraint where confrelid = 'walkers'::regclass and confdeltype not in ('c', 'n')
    `.execute(backend.database);

    expect(rows).toEqual([]);
  });
});

describe("a deleted walker", () => {
  it.each([
    ["upload", (phone) => phone.upload(TODAY, 100)],
    ["refused upload", (phone) => phone.upload(TODAY, 100_001)],
    ["profile", (phone) => phone.put("/device", profile)],
  ])("is not brought back by a late %s", async (_, write) => {
    const phone = await addWalker(backend);
    await deleteData(phone);
    await forgetDeletedWalkers(backend.database, backend.clock.now() + HOUR_MS);

    expect(refusalOf(await write(phone))).toBe("404 unknown_walker");
    expect(await tablesHolding(phone.walkerId)).toEqual(["deleted_walkers"]);
  });

  it.each([
    ["known", addWalker],
    ["unknown", newPhone],
  ])("who was %s is not brought back by writes that race with the deletion", async (_, makePhone) => {
    for (let round = 0; round < 15; round++) {
      const phone = await makePhone(backend);
      const upload = (daysAgo) => phone.upload(addDays(TODAY, -daysAgo), 60_000);

      const replies = await Promise.all([
        upload(0),
        upload(1),
        deleteData(phone),
        upload(2),
        phone.put("/device", profile),
      ]);

      expect(replies.filter(({ statusCode }) => statusCode >= 500)).toEqual([]);
    }
    expect(await backend.database.selectFrom("walkers").select("id").execute()).toEqual([]);
  });
});

describe("a device id", () => {
  it("is stored nowhere", async () => {
    const phone = newPhone(backend);
    await phone.put("/device", profile);
    await phone.upload(TODAY, 100);

    expect(await tablesHolding(phone.deviceId)).toEqual([]);
  });

  it("is in no log line, whatever call it came in", async () => {
    const phone = newPhone(backend);

    await phone.upload(TODAY, -1);
    await phone.get(`/device/${phone.deviceId}`);
    await phone.delete(`/device/${phone.deviceId}%`);
    await deleteData(phone);

    expect(backend.logLines.join()).toContain("/device/:id");
    expect(backend.logLines.join()).not.toContain(phone.deviceId);
  });
});
