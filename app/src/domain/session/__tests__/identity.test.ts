import { changeProfile } from "@/domain/profile/profile";
import { syncEverything, syncWalker } from "@/domain/sync/sync";
import { totalSteps } from "@/storage/daily-steps";
import { aMilestone } from "@/test/examples";
import { ok } from "@/test/fake-server/transport";
import { createTestPhone, onboard, TODAY } from "@/test/test-phone";
import { deleteWalker } from "../delete-walker";
import { findIdentity } from "../identity";
import { openSession } from "../open-session";

async function walkerWith8000Steps() {
  const phone = createTestPhone();
  phone.server.publish("milestones", aMilestone({ thresholdSteps: 100 }));
  const session = await onboard(phone);
  await changeProfile(session, { nickname: "Toshi", rankingOptOut: true });
  phone.walk(8000);
  await syncEverything(session);
  return { phone, session, onServer: () => phone.server.walkers.get(session.deviceId) };
}

test("a failed read of the id never creates a new one", async () => {
  const { phone, session } = await walkerWith8000Steps();
  jest.spyOn(phone.secureStore, "get").mockRejectedValueOnce(new Error("locked"));

  await expect(openSession(phone)).rejects.toThrow("locked");

  expect((await openSession(phone)).deviceId).toBe(session.deviceId);
});

test("two launches at once agree on one id", async () => {
  const phone = createTestPhone();
  const [first, second] = await Promise.all([openSession(phone), openSession(phone)]);
  expect(second.deviceId).toBe(first.deviceId);
});

test("records that come from a backup without their id are sent again under the new one", async () => {
  const { phone } = await walkerWith8000Steps();
  const session = await openSession({ ...phone, secureStore: createTestPhone().secureStore });
  await syncWalker(session);
  expect(phone.server.walkers.get(session.deviceId)).toMatchObject({ rankingOptOut: true, days: { [TODAY]: 8000 } });
});

describe("deleting my data", () => {
  async function deleteAndReopen(phone, session) {
    await deleteWalker(session);
    return openSession(phone);
  }

  test("leaves no row on the phone but the new walker's", async () => {
    const { phone, session } = await walkerWith8000Steps();
    await deleteAndReopen(phone, session);

    const filled = [];
    for (const { name } of await phone.db.read("SELECT name FROM sqlite_schema WHERE type = 'table'")) {
      if ((await phone.db.read(`SELECT 1 FROM ${name}`)).length > 0) filled.push(name);
    }
    expect(filled).toEqual(["walker"]);
  });

  test("removes the kept pictures", async () => {
    const { phone, session } = await walkerWith8000Steps();
    await phone.pictures.keep("https://city.test/images/a.webp");
    await deleteAndReopen(phone, session);
    expect(phone.pictures.kept.size).toBe(0);
  });

  test("stops Android's recorder", async () => {
    const phone = createTestPhone({ os: "android" });
    const session = await onboard(phone);
    await syncWalker(session);

    await syncEverything(await deleteAndReopen(phone, session));

    expect(phone.motion.recording.get()).toBe(false);
  });

  test("does not read the earlier steps back from the health store", async () => {
    const { phone, session } = await walkerWith8000Steps();
    await deleteWalker(session);
    await syncWalker(await onboard(phone));
    expect(await totalSteps(phone.db)).toBe(0);
  });

  test("offline, reaches the server once the connection returns", async () => {
    const { phone, session, onServer } = await walkerWith8000Steps();
    phone.online.set(false);
    await syncEverything(await deleteAndReopen(phone, session));

    phone.online.set(true);
    await syncEverything(await openSession(phone));

    expect(onServer()).toBeUndefined();
    expect(JSON.stringify(await findIdentity(phone.secureStore))).not.toContain(session.deviceId);
  });

  test("does not take a Wi-Fi sign-in page for the server's confirmation", async () => {
    const { phone, session } = await walkerWith8000Steps();
    phone.server.interfere(() => ok(""));
    await syncEverything(await deleteAndReopen(phone, session));
    expect((await findIdentity(phone.secureStore)).deletedIds).toEqual([session.deviceId]);
  });

  test("lets no queued upload bring the walker back", async () => {
    const { phone, session, onServer } = await walkerWith8000Steps();
    phone.walk(500);
    await syncEverything(await deleteAndReopen(phone, session));

    await syncEverything(session);

    expect(onServer()).toBeUndefined();
  });

  test.each([
    ["tracker", "stop"],
    ["backgroundCheck", "stop"],
    ["push", "dismissAll"],
    ["pictures", "clear"],
  ])("clears the records and opens the app though %s.%s keeps failing", async (service, method) => {
    jest.spyOn(console, "warn").mockImplementation();
    const { phone, session } = await walkerWith8000Steps();
    jest.spyOn(phone[service], method).mockRejectedValue(new Error("unavailable"));

    const reopened = await deleteAndReopen(phone, session);

    expect(await totalSteps(reopened.db)).toBe(0);
  });

  test("is finished by the next launch when the app is killed half-way", async () => {
    const { phone, session } = await walkerWith8000Steps();
    jest.spyOn(phone.db, "erase").mockRejectedValueOnce(new Error("killed"));
    await expect(deleteAndReopen(phone, session)).rejects.toThrow("killed");

    await openSession(phone);

    expect(await totalSteps(phone.db)).toBe(0);
  });
});
