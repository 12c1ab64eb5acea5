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

// What can happen to a phone. Each takes the value that fast-check chose for it.
const HAPPENINGS = {
  walk({ phone, walked }, steps) {
    const date = cityDateOf(phone.clock.now());
    walked.set(date, (walked.get(date) ?? 0) + steps);
    phone.walk(steps);
  },
  async sync({ link, session }, fault) {
    link.fault = fault;
    await syncEverything(session);
    link.fault = "none";
  },
  waitHours: ({ phone }, hours) => phone.clock.advance(hours * HOUR_MS),
  read: ({ session }) => readRecentDays(session),
  restart: async (world) => (world.session = await openSession(world.phone)),
  reinstall: async (world) => (world.session = await onboard(Object.assign(world.phone, { db: emptyDatabase() }))),
  health: ({ phone }, state) => phone.permissions.health.set(state),
  // Android's recorder can start only with the app open, so the walker goes to the settings from there and returns.
  async healthFromApp({ phone, session }, state) {
    await readRecentDays(session);
    phone.permissions.health.set(state);
    await readRecentDays(session);
  },
};

const event = (name, value = fc.constant(null)) => fc.tuple(fc.constant(name), value);
const permission = fc.constantFrom("granted", "denied");
const ON_ANY_PHONE = [
  { weight: 4, arbitrary: event("walk", fc.integer({ min: 1, max: MAX_DAILY_STEPS / 25 })) },
  { weight: 3, arbitrary: event("sync", fc.constantFrom("none", "request lost", "reply lost")) },
  event("waitHours", fc.integer({ min: 1, max: 5 })),
  event("read"),
  event("restart"),
];

test.each([
  ["ios", [event("health", permission), event("reinstall")]],
  ["android", [event("healthFromApp", permission)]],
])(
  "on %s, any order of readings, restarts, source changes and failed uploads ends with the true count on both sides",
  async (os, ownEvents) => {
    const anyEvents = fc.array(fc.oneof(...ON_ANY_PHONE, ...ownEvents), { minLength: 8, maxLength: 25 });
    const property = fc.asyncProperty(anyEvents, async (events) => {
      const world = { ...(await install({ os, now: `${TODAY}T21:00` })), walked: new Map() };
      await readRecentDays(world.session);
      for (const [name, value] of events) await HAPPENINGS[name](world, value);

      await syncWalker(world.session);

      const truth = [...world.walked].map(([date, steps]) => ({ date, steps }));
      expect(await listDays(world.phone.db, { from: TODAY, to: addDays(TODAY, 9) })).toEqual(truth);
      expect((await getDeviceRecord(world.session.api)).days).toEqual(truth);
    });
    await fc.assert(property, { numRuns: 40 });
  },
);

test("a walker whom the server has lost is back, with their days, after the next day's sync", async () => {
  const { phone, session } = await install();
  phone.walk(4000);
  await syncWalker(session);
  await backend.database.deleteFrom("walkers").execute();
  phone.clock.advance(DAY_MS);

  await syncWalker(session);

  expect((await getDeviceRecord(session.api)).days).toEqual([{ date: TODAY, steps: 4000 }]);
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
