import { DAY_MS } from "@machiayumi/contract";
import { syncContent } from "@/domain/content/sync-content";
import { changeProfile } from "@/domain/profile/profile";
import { sendProfile } from "@/domain/profile/send-profile";
import { deleteWalker } from "@/domain/session/delete-walker";
import { findIdentity } from "@/domain/session/identity";
import { openSession } from "@/domain/session/open-session";
import { listContent } from "@/storage/content";
import { aNotice } from "@/test/examples";
import { createTestPhone, onboard } from "@/test/test-phone";
import { BAD_ANSWERS, onlyFor } from "@/test/troubles";
import { UnreachableError } from "@/utils/errors";
import { checkForNotices } from "../check-for-notices";

/** The app has synced and been left, and then the city has published a notice. */
async function phoneInPocket({ push, hasGateway = false } = {}) {
  const phone = createTestPhone();
  phone.server.hasPushGateway.set(hasGateway);
  const session = await onboard(phone);
  await changeProfile(session, { push });
  await sendProfile(session);
  await syncContent(session);
  phone.foreground.set(false);
  phone.server.publish("notices", aNotice());
  return { phone, session };
}

async function announcedBy(phone) {
  await phone.push.dismissAll();
  await checkForNotices(phone);
  return phone.push.shown.get().map(({ title }) => title);
}

describe("announces", () => {
  test("each new notice in the walker's language, oldest first", async () => {
    const { phone } = await phoneInPocket();
    phone.server.publish("notices", aNotice({ id: "n2", titleEn: "Benches", publishedAt: "2027-03-08T00:00:00.000Z" }));

    expect(await announcedBy(phone)).toEqual(["Benches", "Walking day"]);
  });

  test.each(BAD_ANSWERS)("at the next check a notice whose first one met %s half-way", async (_name, badAnswer) => {
    const { phone } = await phoneInPocket();
    phone.server.interfere(onlyFor("GET /device", badAnswer));
    await expect(checkForNotices(phone)).rejects.toThrow(UnreachableError);
    phone.server.interfere(null);

    expect(await announcedBy(phone)).toEqual(["Walking day"]);
  });

  test("at the next check a notice that could not be shown", async () => {
    const { phone } = await phoneInPocket();
    jest.spyOn(phone.push, "show").mockRejectedValueOnce(new Error("Busy"));
    await expect(checkForNotices(phone)).rejects.toThrow("Busy");

    expect(await announcedBy(phone)).toEqual(["Walking day"]);
  });

  test("again for itself once the city has dropped this phone's token", async () => {
    const { phone, session } = await phoneInPocket({ push: { token: "t1", platform: "ios" }, hasGateway: true });
    phone.server.enrol(session.deviceId, { push: null });

    expect(await announcedBy(phone)).toEqual(["Walking day"]);
  });
});

describe("does not announce", () => {
  test("an edit", async () => {
    const { phone } = await phoneInPocket();
    await checkForNotices(phone);
    phone.server.publish("notices", aNotice({ titleEn: "Corrected" }));

    expect(await announcedBy(phone)).toEqual([]);
  });

  test("a republished notice", async () => {
    const { phone } = await phoneInPocket();
    await checkForNotices(phone);
    phone.server.withdraw("notices", "n1");
    await checkForNotices(phone);
    phone.server.publish("notices", aNotice());

    expect(await announcedBy(phone)).toEqual([]);
  });

  test("the backlog of a first sync", async () => {
    const phone = createTestPhone();
    phone.server.publish("notices", aNotice());
    await onboard(phone);
    phone.foreground.set(false);

    expect(await announcedBy(phone)).toEqual([]);
  });

  test("a notice that arrived while the app was open", async () => {
    const { phone, session } = await phoneInPocket();
    phone.foreground.set(true);
    await syncContent(session);
    phone.foreground.set(false);

    expect(await announcedBy(phone)).toEqual([]);
  });

  test("a notice that is more than a week old", async () => {
    const { phone } = await phoneInPocket();
    phone.clock.advance(7 * DAY_MS);

    expect(await announcedBy(phone)).toEqual([]);
  });

  test("what the city pushes, even through a gateway set up since the app was last open", async () => {
    const { phone } = await phoneInPocket({ push: { token: "t1", platform: "ios" } });
    phone.server.hasPushGateway.set(true);

    expect(await announcedBy(phone)).toEqual([]);
  });
});

describe("calls nobody", () => {
  async function callsBy(phone) {
    phone.foreground.set(false);
    phone.server.requests.length = 0;
    await checkForNotices(phone);
    return phone.server.requests;
  }

  test("and creates no id, on a phone that has none", async () => {
    const phone = createTestPhone();
    phone.permissions.notifications.set("granted");

    expect(await callsBy(phone)).toEqual([]);
    expect(await findIdentity(phone.secureStore)).toBeNull();
  });

  test("before onboarding is finished", async () => {
    const phone = createTestPhone();
    phone.permissions.notifications.set("granted");
    await openSession(phone);

    expect(await callsBy(phone)).toEqual([]);
  });

  test("for a walker who has deleted their data", async () => {
    const { phone, session } = await phoneInPocket();
    await deleteWalker(session);

    expect(await callsBy(phone)).toEqual([]);
  });

  test("while notifications are refused", async () => {
    const { phone } = await phoneInPocket();
    phone.permissions.notifications.set("denied");

    expect(await callsBy(phone)).toEqual([]);
  });
});

test("a check stores nothing once the app has been opened during it", async () => {
  const { phone } = await phoneInPocket();
  phone.server.interfere((_request, answer) => {
    phone.foreground.set(true);
    return answer();
  });

  await expect(checkForNotices(phone)).rejects.toThrow(UnreachableError);

  expect(await listContent(phone.db, "notices")).toEqual([]);
});
