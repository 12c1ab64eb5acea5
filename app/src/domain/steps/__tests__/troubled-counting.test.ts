import { DAY_MS, HOUR_MS } from "@machiayumi/contract";
import { syncWalker } from "@/domain/sync/sync";
import { totalSteps } from "@/storage/daily-steps";
import { at, createTestPhone, onboard, TODAY } from "@/test/test-phone";
import { readRecentDays } from "../read-steps";

async function install(options) {
  const phone = createTestPhone(options);
  const session = await onboard(phone);
  async function readTotal() {
    phone.clock.advance(1);
    await readRecentDays(session);
    return totalSteps(phone.db);
  }
  await readTotal();
  return { phone, session, readTotal };
}

test("no steps are lost when health fails between its two reads of one day", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const { phone, readTotal } = await install();
  phone.health.add(5000);
  await readTotal();
  phone.permissions.health.set("denied");
  await readTotal();
  phone.motion.sense(1000);
  await readTotal();
  phone.motion.sense(700);

  phone.permissions.health.set("granted");
  jest.spyOn(phone.health, "stepsBetween").mockResolvedValueOnce(5000).mockRejectedValue(new Error("locked"));
  await readTotal();

  expect(await readTotal()).toBe(6700);
});

test("steps that reach the health store after the sensor counted them are not doubled", async () => {
  const { phone, readTotal } = await install();
  const walkedAt = phone.clock.now();
  phone.motion.sense(500);
  await readTotal();

  phone.health.add(500, walkedAt);

  expect(await readTotal()).toBe(500);
});

describe("a clock that was wrong and has been put right", () => {
  test("does not put off counting until the date that it showed at install", async () => {
    const { phone, readTotal } = await install({ now: "2027-04-10T09:00" });
    phone.clock.set(at(`${TODAY}T09:00`));
    await readTotal();

    phone.walk(2000);

    expect(await readTotal()).toBe(2000);
  });

  test("does not bring in steps from before the install", async () => {
    const { phone, session, readTotal } = await install();
    phone.health.add(9000, phone.clock.now() - DAY_MS);
    phone.walk(2000);
    await syncWalker(session);
    phone.clock.advance(-30 * DAY_MS);
    await readTotal();

    phone.clock.advance(30 * DAY_MS);

    expect(await readTotal()).toBe(2000);
  });

  test("does not hide the weeks that it had skipped", async () => {
    const { phone, readTotal } = await install();
    phone.clock.advance(365 * DAY_MS);
    await readTotal();
    phone.clock.advance(-365 * DAY_MS);

    for (let day = 0; day < 21; day++) phone.walk(1000, DAY_MS);

    expect(await readTotal()).toBe(21_000);
  });

  test("does not double the hours that it had gone back", async () => {
    const { phone, readTotal } = await install();
    phone.permissions.health.set("denied");
    phone.walk(3000, 2 * HOUR_MS);
    phone.walk(2000);
    await readTotal();
    phone.clock.advance(-HOUR_MS);
    phone.permissions.health.set("granted");
    await readTotal();

    phone.clock.advance(HOUR_MS);
    phone.permissions.health.set("denied");

    expect(await readTotal()).toBe(5000);
  });
});
