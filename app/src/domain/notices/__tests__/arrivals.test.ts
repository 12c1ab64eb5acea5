import { announcementOf } from "@machiayumi/contract";
import { syncContent } from "@/domain/content/sync-content";
import { listReadIds } from "@/storage/notice-marks";
import { aNotice } from "@/test/examples";
import { createTestPhone, onboard } from "@/test/test-phone";
import { readNotices } from "../reading";

const lastMonth = aNotice({ id: "old", publishedAt: "2027-02-10T00:00:00.000Z" });

async function syncedWith(...notices) {
  const phone = createTestPhone();
  phone.server.publish("notices", ...notices);
  const session = await onboard(phone);
  await syncContent(session);
  return { phone, session };
}

test("a new walker starts with only the last week's notices unread", async () => {
  const { phone } = await syncedWith(lastMonth, aNotice({ id: "yesterday" }));

  expect(await listReadIds(phone.db)).toEqual(["old"]);
});

test("a notice that came out during a long absence is unread", async () => {
  const { phone, session } = await syncedWith();
  phone.server.publish("notices", lastMonth);

  await syncContent(session);

  expect(await listReadIds(phone.db)).toEqual([]);
});

test("a read mark survives an edit and a download of all content", async () => {
  const { phone, session } = await syncedWith(aNotice());
  await readNotices(session, ["n1"]);
  phone.server.publish("notices", aNotice({ title: "訂正" }));

  await syncContent({ ...session, system: { ...session.system, appVersion: "2.0.0" } });

  expect(await listReadIds(phone.db)).toEqual(["n1"]);
});

test("reading a notice takes its notification away", async () => {
  const { phone, session } = await syncedWith(aNotice());
  phone.push.deliver(announcementOf(aNotice(), "en"));

  await readNotices(session, ["n1"]);

  expect(phone.push.shown.get()).toEqual([]);
});
