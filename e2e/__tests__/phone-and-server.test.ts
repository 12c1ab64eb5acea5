import { setUpBackend } from "@machiayumi/backend/test/backend";
import { addDays, cityDateOf, DAY_MS, HOUR_MS, MAX_DAILY_STEPS } from "@machiayumi/contract";
import axios from "axios";
import * as fc from "fast-check";
import { expect, test } from "vitest";
import { getDeviceRecord } from "../../app/src/api/device.ts";
import { getRanking } from "../../app/src/api/ranking.ts";
import { deleteWalker } from "../../app/src/domain/session/delete-walker.ts";
import { openSession } from "../../app/src/domain/session/open-session.ts";
import { readRecentDays } from "../../app/src/domain/steps/read-steps.ts";
import { syncEverything, syncWalker } from "../../app/src/domain/sync/sync.ts";
import { listDays } from "../../app/src/storage/daily-steps.ts";
import { createTestPhone, emptyDatabase, onboard, TODAY } from "../../app/src/test/test-phone.ts";

const backend = setUpBackend({ rateLimitPerMinute: 1_000_000 });

/** The app's own code on a fake phone, talking to the real server, whose clock follows the phone's. */
async function install(options) {
  const link = { fault: "none" };
  const phone = createTestPhone(options);
  phone.http = axios.create({
    async adapter(config) {
      if (link.fault === "request lost") throw new Error(link.fault);
      backend.clock.advance(phone.clock.now() - backend.clock.now());
      const { method, headers, data } = config;
      const reply = await backend.server.inject({
        method,
        url: axios.getUri(config),
        headers: headers.toJSON(),
        body: data,
      });
      if (link.fault === "reply lost") throw new Error(link.fault);
      return { status: reply.statusCode, data: reply.body, headers: {}, config };
    },
  });
  return { phone, link, session: await onboard(phone) };
}

const event = fc.oneof(
  { weight: 4, arbitrary: fc.record({ walk: fc.integer({ min: 1, max: MAX_DAILY_STEPS / 25 }) }) },
  { weight: 3, arbitrary: fc.record({ sync: fc.constantFrom("none", "request lost", "reply lost") }) },
  fc.record({ waitHours: fc.integer({ min: 1, max: 5 }) }),
  fc.record({ health: fc.constantFrom("granted", "denied") }),
  fc.record({ app: fc.constantFrom("read", "restart", "reinstall") }),
);

test("any order of readings, restarts, source changes and failed uploads ends with the true count on both sides", async () => {
  const property = fc.asyncProperty(fc.array(event, { minLength: 8, maxLength: 25 }), async (events) => {
    const { phone, link, session: first } = await install({ now: `${TODAY}T21:00` });
    let session = first;
    const walked = new Map();

    for (const { walk, sync, waitHours, health, app } of events) {
      const date = cityDateOf(phone.clock.now());
      link.fault = sync ?? "none";
      if (walk) walked.set(date, (walked.get(date) ?? 0) + walk);
      if (walk) phone.walk(walk);
      if (sync) await syncEverything(session);
      if (waitHours) phone.clock.advance(waitHours * HOUR_MS);
      if (health) phone.permissions.health.set(health);
      if (app === "read") await readRecentDays(session);
      if (app === "restart") session = await openSession(phone);
      if (app === "reinstall") session = await onboard(Object.assign(phone, { db: emptyDatabase() }));
    }
    link.fault = "none";
    await syncWalker(session);

    const truth = [...walked].map(([date, steps]) => ({ date, steps }));
    expect(await listDays(phone.db, { from: TODAY, to: addDays(TODAY, 9) })).toEqual(truth);
    expect((await getDeviceRecord(session.api)).days).toEqual(truth);
  });
  await fc.assert(property, { numRuns: 60 });
});

async function myRankedSteps(session, period) {
  await syncWalker(session);
  return (await getRanking(session.api, period)).entries.find(({ isMe }) => isMe).steps;
}

test("the ranking adds up the same rounded days that History shows", async () => {
  const { phone, session } = await install({ now: "2027-03-08T09:00" });
  for (let day = 0; day < 3; day++) phone.walk(1000.6, DAY_MS);
  expect(await myRankedSteps(session, "week")).toBe(3003);
});

test("one impossible day does not freeze the week's total", async () => {
  const { phone, session } = await install({ now: "2027-03-08T09:00" });
  for (const steps of [5000, 100_001, 7000]) phone.walk(steps, DAY_MS);
  expect(await myRankedSteps(session, "week")).toBe(12_000);
});

test("Sunday the 31st, sent on Monday the 1st, counts in neither the new week nor the new month", async () => {
  const { phone, session } = await install({ now: "2027-01-31T20:00" });
  phone.walk(4000, 12 * HOUR_MS);
  phone.walk(1000);
  expect([await myRankedSteps(session, "week"), await myRankedSteps(session, "month")]).toEqual([1000, 1000]);
});

test("a deletion whose reply was lost is settled by the next sync", async () => {
  const { phone, link, session } = await install();
  phone.walk(4000);
  await syncWalker(session);
  await deleteWalker(session);
  link.fault = "reply lost";
  await syncEverything(await openSession(phone));

  link.fault = "none";

  expect(await syncEverything(await openSession(phone))).toBe(true);
  expect(await backend.database.selectFrom("dailySteps").selectAll().execute()).toEqual([]);
});
