import { SECOND_MS } from "@machiayumi/contract";
import { openSession } from "@/domain/session/open-session";
import { listContent } from "@/storage/content";
import { aNotice, aSpot } from "@/test/examples";
import { ok } from "@/test/fake-server/transport";
import { createTestPhone, onboard } from "@/test/test-phone";
import { BAD_ANSWERS } from "@/test/troubles";
import { UnreachableError } from "@/utils/errors";
import { syncContent } from "../sync-content";

async function phoneWithSpot() {
  const phone = createTestPhone();
  phone.server.publish("spots", aSpot({ id: "s1" }));
  const session = await onboard(phone);
  await syncContent(session);
  const spotIds = async () => (await listContent(phone.db, "spots")).map(({ id }) => id);
  return { phone, server: phone.server, session, spotIds };
}

test("a second sync asks only for what has changed", async () => {
  const { server, session } = await phoneWithSpot();
  await syncContent(session);
  expect(server.requests.map(({ params }) => params.since)).toEqual([undefined, "1"]);
});

test("a withdrawn item disappears", async () => {
  const { server, session, spotIds } = await phoneWithSpot();
  server.withdraw("spots", "s1");
  await syncContent(session);
  expect(await spotIds()).toEqual([]);
});

test("a full reply replaces the whole cache", async () => {
  const { server, session, spotIds } = await phoneWithSpot();
  server.publish("spots", aSpot({ id: "s2" }));
  server.interfere((_request, answer) => ok({ ...answer().data, full: true }));
  await syncContent(session);
  expect(await spotIds()).toEqual(["s2"]);
});

test("an item that this version cannot read does not spoil the rest", async () => {
  const { server, session, spotIds } = await phoneWithSpot();
  server.publish("spots", aSpot({ id: "s2", category: "fromTheFuture" }), aSpot({ id: "s3" }));
  await syncContent(session);
  expect(await spotIds()).toEqual(["s1", "s3"]);
});

test("a new version of the app fetches everything again", async () => {
  const { phone, server } = await phoneWithSpot();
  await syncContent(await openSession({ ...phone, system: { ...phone.system, appVersion: "2.0.0" } }));
  expect(server.requests.at(-1).params.since).toBeUndefined();
});

test("a reply that cannot be stored whole changes nothing, and comes again", async () => {
  const { phone, server, session, spotIds } = await phoneWithSpot();
  server.publish("spots", aSpot({ id: "s2" }));
  server.publish("notices", aNotice());
  const failOnNotices = "WHEN new.kind = 'notices' BEGIN SELECT raise(ABORT, 'disk is full'); END";
  await phone.db.write("content", `CREATE TRIGGER full_disk BEFORE INSERT ON content ${failOnNotices}`);

  await expect(syncContent(session)).rejects.toMatchObject({ message: "disk is full" });
  expect(await spotIds()).toEqual(["s1"]);

  await phone.db.write("content", "DROP TRIGGER full_disk");
  await syncContent(session);
  expect(await spotIds()).toEqual(["s1", "s2"]);
});

test.each(BAD_ANSWERS)("no change is missed after %s", async (_name, badAnswer) => {
  const { server, session, spotIds } = await phoneWithSpot();
  server.publish("spots", aSpot({ id: "s2" }));
  server.interfere(badAnswer);
  await expect(syncContent(session)).rejects.toThrow(UnreachableError);

  server.interfere(null);
  await syncContent(session);

  expect(await spotIds()).toEqual(["s1", "s2"]);
});

test("nobody waits more than ten seconds for a slow server", async () => {
  const { phone, server, session } = await phoneWithSpot();
  server.interfere(() => new Promise(() => undefined));
  const sync = syncContent(session);
  phone.clock.advance(10 * SECOND_MS);
  await expect(sync).rejects.toThrow(UnreachableError);
});
