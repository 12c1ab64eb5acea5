import { DAY_MS } from "@machiayumi/contract";
import * as fc from "fast-check";
import { changeProfile } from "@/domain/profile/profile";
import { openSession } from "@/domain/session/open-session";
import { totalSteps } from "@/storage/daily-steps";
import { listUnlockedPhotos } from "@/storage/unlocked-photos";
import { aMilestone } from "@/test/examples";
import { createTestPhone, onboard, TODAY } from "@/test/test-phone";
import { databaseOnSmallDisk } from "@/test/troubles";
import { syncEverything, syncWalker } from "../sync";

async function walkerWith8000Steps() {
  const phone = createTestPhone();
  const session = await onboard(phone);
  phone.walk(8000);
  await syncWalker(session);
  return { phone, session, onServer: () => phone.server.walkers.get(session.deviceId) };
}

describe("after the server is restored from a backup", () => {
  test.each([
    ["a day", (walkers, deviceId) => (walkers.get(deviceId).days = {})],
    ["a day's last steps", (walkers, deviceId) => (walkers.get(deviceId).days[TODAY] = 3000)],
    ["the walker", (walkers) => walkers.clear()],
  ])("that lacks %s, the next day's first sync mends it", async (_name, lose) => {
    const { phone, session, onServer } = await walkerWith8000Steps();
    lose(phone.server.walkers, session.deviceId);
    phone.clock.advance(DAY_MS);

    await syncWalker(session);

    expect(onServer().days).toEqual({ [TODAY]: 8000 });
  });

  test("new steps do not put a walker who has opted out into the ranking", async () => {
    const { phone, session, onServer } = await walkerWith8000Steps();
    await changeProfile(session, { rankingOptOut: true });
    await syncWalker(session);
    phone.server.walkers.clear();
    phone.walk(10);

    await syncWalker(session);

    expect(onServer().rankingOptOut).toBe(true);
  });
});

test("the server's record is checked only once a day", async () => {
  const { phone, session } = await walkerWith8000Steps();
  phone.clock.advance(DAY_MS);

  await syncWalker(session);
  await syncWalker(session);

  expect(phone.server.requests.filter(({ line }) => line === "GET /device")).toHaveLength(1);
});

test("a sync that is cut off at any write is finished by the next launch", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const property = fc.asyncProperty(fc.nat(35), async (writesBeforeTheEnd) => {
    const { phone, onServer } = await walkerWith8000Steps();
    phone.server.publish("milestones", aMilestone({ thresholdSteps: 12_000 }));
    const { db, room } = databaseOnSmallDisk();
    const reinstalled = await onboard({ ...phone, db });
    phone.walk(3000, DAY_MS);
    phone.walk(2000);
    room.writes = writesBeforeTheEnd;
    await syncEverything(reinstalled);

    room.writes = Infinity;
    await syncEverything(await openSession({ ...phone, db }));

    expect(Object.values(onServer().days)).toEqual([11_000, 2000]);
    expect(await totalSteps(db)).toBe(13_000);
    expect(await listUnlockedPhotos(db)).toHaveLength(1);
  });
  await fc.assert(property, { numRuns: 40 });
});
