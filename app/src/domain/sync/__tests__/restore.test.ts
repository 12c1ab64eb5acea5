import { DAY_MS } from "@machiayumi/contract";
import { syncContent } from "@/domain/content/sync-content";
import { changeProfile } from "@/domain/profile/profile";
import { totalSteps } from "@/storage/daily-steps";
import { listUnlockedPhotos } from "@/storage/unlocked-photos";
import { aMilestone } from "@/test/examples";
import { createTestPhone, emptyDatabase, onboard, TODAY } from "@/test/test-phone";
import { BAD_ANSWERS } from "@/test/troubles";
import { syncEverything, syncWalker } from "../sync";

/** The id has outlived a reinstall, and the server has 8,000 steps for today and an opt-out. */
async function reinstall() {
  const phone = createTestPhone();
  const before = await onboard(phone);
  await changeProfile(before, { nickname: "Toshi", rankingOptOut: true });
  phone.walk(8000);
  await syncWalker(before);
  const session = await onboard({ ...phone, db: emptyDatabase() });
  return { phone, session, onServer: () => phone.server.walkers.get(session.deviceId) };
}

const emptyTheSources = (phone) => [phone.health, phone.motion].forEach((source) => source.clear());

test.each([
  ["still has the morning", () => undefined],
  ["has lost the morning", emptyTheSources],
])("the day goes on from the server's count when the source %s", async (_name, prepare) => {
  const { phone, session, onServer } = await reinstall();
  prepare(phone);
  phone.walk(3000);

  await syncWalker(session);

  expect(await totalSteps(session.db)).toBe(11_000);
  expect(onServer().days).toEqual({ [TODAY]: 11_000 });
});

test("steps counted with no connection are added, though the source has forgotten them since", async () => {
  const { phone, session, onServer } = await reinstall();
  emptyTheSources(phone);
  phone.online.set(false);
  phone.walk(3000);
  await syncEverything(session);
  phone.clock.advance(10 * DAY_MS);
  emptyTheSources(phone);

  phone.online.set(true);
  await syncWalker(session);

  expect(onServer().days).toEqual({ [TODAY]: 11_000 });
});

test("the photos come back with the days", async () => {
  const { phone, session } = await reinstall();
  emptyTheSources(phone);
  phone.server.publish("milestones", aMilestone({ thresholdSteps: 8000 }));
  await syncContent(session);

  await syncWalker(session);

  expect(await listUnlockedPhotos(session.db)).toHaveLength(1);
});

test.each(BAD_ANSWERS)("the nickname and the opt-out come back after %s", async (_name, badAnswer) => {
  const { phone, session, onServer } = await reinstall();
  phone.server.interfere(badAnswer);
  await syncEverything(session);

  phone.server.interfere(null);
  await syncWalker(session);

  expect(onServer()).toMatchObject({ nickname: "Toshi", rankingOptOut: true });
});

test("a nickname typed before the records arrive is kept", async () => {
  const { session, onServer } = await reinstall();
  await changeProfile(session, { nickname: "Hana" });
  await syncWalker(session);
  expect(onServer()).toMatchObject({ nickname: "Hana", rankingOptOut: true });
});
