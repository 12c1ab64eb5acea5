import { DAY_MS, HOUR_MS, MINUTE_MS } from "@machiayumi/contract";
import { readRecentDays } from "@/domain/steps/read-steps";
import { waitingDays } from "@/domain/steps/upload-steps";
import { findDay } from "@/storage/daily-steps";
import { refusal } from "@/test/fake-server/transport";
import { createTestPhone, onboard, letWorkFinish, TODAY } from "@/test/test-phone";
import { BAD_ANSWERS } from "@/test/troubles";
import { keepSynced } from "../schedule";
import { syncEverything, syncWalker } from "../sync";

async function install(options) {
  const phone = createTestPhone(options);
  const session = await onboard(phone);
  const onServer = () => phone.server.walkers.get(session.deviceId);
  return { phone, session, onServer };
}

describe("the upload queue", () => {
  test("sends all 21 days after three weeks with the app closed", async () => {
    const { phone, session, onServer } = await install();
    await syncWalker(session);
    for (let day = 0; day < 21; day++) phone.walk(5000, DAY_MS);

    await syncWalker(session);

    expect(Object.values(onServer().days)).toEqual(Array(21).fill(5000));
  });

  test("sends today before a backlog, which the rate limit may cut short", async () => {
    const { phone, session } = await install({ now: "2027-03-08T09:00" });
    for (const steps of [5000, 6000]) phone.walk(steps, DAY_MS);
    phone.walk(10);

    await syncWalker(session);

    expect(phone.server.requests.find(({ line }) => line.startsWith("PUT /steps")).id).toBe(TODAY);
  });

  test("lets the other days past one that is refused", async () => {
    const { phone, session, onServer } = await install({ now: "2027-03-08T09:00" });
    for (const steps of [5000, 100_001, 7000]) phone.walk(steps, DAY_MS);

    await syncWalker(session);

    expect(onServer().days).toEqual({ "2027-03-08": 5000, "2027-03-10": 7000 });
    expect(await waitingDays(phone.db, TODAY)).toMatchObject([{ date: "2027-03-09" }]);
  });

  test("keeps a day that grew during its own upload", async () => {
    const { phone, session } = await install();
    phone.walk(1000);
    phone.server.interfere(async ({ line }, answer) => {
      if (line.startsWith("PUT /steps")) phone.walk(50);
      await readRecentDays(session);
      return answer();
    });

    await syncWalker(session);

    expect(await waitingDays(phone.db, TODAY)).toMatchObject([{ steps: 1050 }]);
  });

  test("does not send an unchanged day again", async () => {
    const { phone, session } = await install();
    phone.walk(1000);
    await syncWalker(session);
    await syncWalker(session);
    expect(phone.server.requests.map(({ line }) => line)).toEqual(["PUT /device", `PUT /steps/${TODAY}`]);
  });

  test("names the city's date, which on a February morning is still January in UTC", async () => {
    const { phone, session } = await install({ now: "2027-02-01T08:30", language: "ja" });
    phone.walk(10);
    await syncWalker(session);
    expect(phone.server.requests.at(-1).line).toBe("PUT /steps/2027-02-01");
  });

  test("takes over a larger count that the server already holds", async () => {
    const { phone, session } = await install();
    phone.server.enrol(session.deviceId, { days: { [TODAY]: 8000 } });
    phone.walk(3000);
    await syncWalker(session);
    expect(await findDay(phone.db, TODAY)).toMatchObject({ steps: 8000 });
  });

  test.each(BAD_ANSWERS)("keeps a day after %s", async (_name, trouble) => {
    const { phone, session } = await install();
    await syncWalker(session);
    phone.walk(1000);
    phone.server.interfere(trouble);

    expect(await syncEverything(session)).toBe(false);
    expect(await waitingDays(phone.db, TODAY)).toMatchObject([{ steps: 1000 }]);
  });
});

describe("the schedule", () => {
  async function startSchedule(prepare = () => undefined) {
    const installed = await install();
    prepare(installed.phone);
    const stop = keepSynced(installed.session);
    await letWorkFinish();
    installed.phone.walk(700);
    return { ...installed, stop };
  }

  test("uploads every hour", async () => {
    const { phone, onServer } = await startSchedule();
    phone.clock.advance(HOUR_MS);
    await letWorkFinish();
    expect(onServer().days).toEqual({ [TODAY]: 700 });
  });

  test("uploads when the connection returns", async () => {
    const { phone, onServer } = await startSchedule((phone) => phone.online.set(false));
    phone.online.set(true);
    await letWorkFinish();
    expect(onServer().days).toEqual({ [TODAY]: 700 });
  });

  test("tries again a minute after a failure", async () => {
    const { phone, onServer } = await startSchedule((phone) => phone.server.interfere(() => refusal("unavailable")));
    phone.server.interfere(null);
    phone.clock.advance(MINUTE_MS);
    await letWorkFinish();
    expect(onServer().days).toEqual({ [TODAY]: 700 });
  });

  test("sends nothing once stopped", async () => {
    const { phone, onServer, stop } = await startSchedule();
    stop();
    phone.clock.advance(HOUR_MS);
    await letWorkFinish();
    expect(onServer().days).toEqual({});
  });
});
