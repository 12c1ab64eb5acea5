import { addDays, DAY_MS, HOUR_MS } from "@machiayumi/contract";
import { openSession } from "@/domain/session/open-session";
import { findDay, listDays, totalSteps } from "@/storage/daily-steps";
import { at, createTestPhone, onboard, TODAY } from "@/test/test-phone";
import { readRecentDays } from "../read-steps";
import { recorderAllowed } from "../recorder";

async function install({ health = "granted", ...options } = {}) {
  const phone = createTestPhone(options);
  phone.permissions.health.set(health);
  const session = await onboard(phone);
  await readRecentDays(session);

  async function readDay(date = TODAY) {
    phone.clock.advance(1);
    await readRecentDays(session);
    return findDay(phone.db, date);
  }
  return { phone, session, readDay };
}

describe("choosing the source", () => {
  test("health is used when it has steps for the day", async () => {
    const { phone, readDay } = await install();
    phone.health.add(5000);
    phone.motion.sense(4800);
    expect(await readDay()).toMatchObject({ steps: 5000, source: "health" });
  });

  test("a refusal that looks like an empty health store falls back to motion", async () => {
    const { phone, readDay } = await install();
    phone.motion.sense(100);
    expect(await readDay()).toMatchObject({ steps: 100, source: "motion" });
  });

  test("a health store that stopped filling yesterday gives way to motion today", async () => {
    const { phone, readDay } = await install({ now: "2027-03-09T09:00" });
    phone.health.add(7000);
    phone.clock.advance(DAY_MS);
    await readDay();
    phone.motion.sense(2000);
    expect(await readDay()).toMatchObject({ steps: 2000, source: "motion" });
  });

  test("when health access is withdrawn, motion carries on from the health count", async () => {
    const { phone, readDay } = await install();
    phone.health.add(5000);
    await readDay();
    phone.permissions.health.set("denied");
    await readDay();
    phone.motion.sense(3000);
    expect(await readDay()).toMatchObject({ steps: 8000, source: "motion" });
  });

  test("steps that both sources saw are not doubled by a change of source", async () => {
    const { phone, readDay } = await install();
    phone.walk(5000);
    await readDay();
    phone.permissions.health.set("denied");
    await readDay();
    phone.walk(3000);
    expect(await readDay()).toMatchObject({ steps: 8000 });
  });

  test("a health store connected at noon adds to the morning's motion steps", async () => {
    const { phone, readDay } = await install({ health: "denied" });
    phone.motion.sense(3000);
    await readDay();
    phone.permissions.health.set("granted");
    phone.walk(2000);
    expect(await readDay()).toMatchObject({ steps: 5000, source: "health" });
  });
});

describe("a day's count", () => {
  test("starts at the moment of install", async () => {
    const { phone, readDay } = await install();
    phone.health.add(4000, phone.clock.now() - HOUR_MS);
    phone.health.add(150);
    expect(await readDay()).toMatchObject({ steps: 150 });
  });

  test("does not fall when the source later shows less", async () => {
    const { phone, readDay } = await install();
    phone.health.add(8000);
    await readDay();
    phone.health.clear();
    phone.health.add(3000);
    expect(await readDay()).toMatchObject({ steps: 8000 });
  });

  test("goes on from the stored count when the sensor has lost its history", async () => {
    const { phone, readDay } = await install({ health: "denied" });
    phone.walk(1200);
    await readDay();
    phone.motion.clear();
    phone.walk(100);
    expect(await readDay()).toMatchObject({ steps: 1300 });
  });

  test("is not changed by reading it again or restarting the app", async () => {
    const { phone, readDay } = await install({ health: "denied" });
    for (const steps of [2000, 40, 0, 50]) {
      phone.walk(steps);
      await readRecentDays(await openSession(phone));
    }
    expect(await readDay()).toMatchObject({ steps: 2090 });
  });

  test("above 100,000 is replaced by a sound reading", async () => {
    const { phone, readDay } = await install();
    phone.health.add(250_000);
    await readDay();
    phone.health.clear();
    phone.health.add(6000);
    await readDay();
    expect(await totalSteps(phone.db)).toBe(6000);
  });

  test("is rounded by itself, so that totals are sums of what is shown", async () => {
    const { phone, readDay } = await install();
    for (let day = 0; day < 3; day++) {
      phone.health.add(1000.6);
      phone.clock.advance(DAY_MS);
    }
    await readDay();
    expect(await totalSteps(phone.db)).toBe(3003);
  });

  test("follows the city's midnight while it is still the day before in Honolulu", async () => {
    const { phone, readDay } = await install();
    phone.walk(4000);
    phone.clock.set(Date.parse("2027-03-10T07:00:00-10:00"));
    phone.walk(1000);
    expect([await readDay("2027-03-10"), await readDay("2027-03-11")]).toMatchObject([
      { steps: 4000 },
      { steps: 1000 },
    ]);
  });

  test("takes in steps that a watch delivers days late", async () => {
    const { phone, readDay } = await install();
    phone.clock.advance(5 * DAY_MS);
    await readDay();
    phone.health.add(900, at(`${TODAY}T12:00`));
    expect(await readDay()).toMatchObject({ steps: 900 });
  });
});

test("days that a failing health store hid are read once it answers again", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const { phone, readDay } = await install();
  phone.health.add(6000);
  phone.clock.advance(20 * DAY_MS);
  phone.health.failing.set(true);
  await readDay();

  phone.health.failing.set(false);
  await readDay();

  expect(await listDays(phone.db, { from: TODAY, to: addDays(TODAY, 20) })).toEqual([{ date: TODAY, steps: 6000 }]);
});

describe("Android's recorder", () => {
  test("runs while motion is the source", async () => {
    const { phone } = await install({ os: "android", health: "denied" });
    expect(phone.motion.recording.get()).toBe(true);
  });

  test("stops once health has steps for the day", async () => {
    const { phone, readDay } = await install({ os: "android" });
    phone.walk(10);
    await readDay();
    expect(phone.motion.recording.get()).toBe(false);
  });

  test("stops when the walker switches it off", async () => {
    const { phone, readDay } = await install({ os: "android", health: "denied" });
    await recorderAllowed.set(phone.db, false);
    await readDay();
    expect(phone.motion.recording.get()).toBe(false);
  });
});
