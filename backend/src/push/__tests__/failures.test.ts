import { HOUR_MS, MINUTE_MS } from "@machiayumi/contract";
import { expect, it } from "vitest";
import { takeDeliveries } from "../deliveries.ts";
import { setUpPushing } from "./pushing.ts";

const { backend, gateway, received, sentTokens, addPhone, publish, queue, sendAllDue } = setUpPushing();
const isPushedTo = async (phone) => (await phone.get("/device")).json().serverPushes;

async function sendAfter(ms) {
  backend.clock.advance(ms);
  await sendAllDue();
}

it.each([
  ["ios", "Unregistered"],
  ["ios", "BadDeviceToken"],
  ["android", "Requested entity was not found."],
  ["android", "NotRegistered"],
  ["android", "The registration token is not a valid FCM registration token"],
])("drops only the %s token that fails with %s", async (platform, error) => {
  const [dead, alive] = [await addPhone({ platform }), await addPhone({ platform })];
  gateway().errors.set(dead.token, error);
  await publish();

  await sendAllDue();

  expect([await isPushedTo(dead), await isPushedTo(alive)]).toEqual([false, true]);
});

it("also recognises a dead token that the gateway reports in full", async () => {
  const phone = await addPhone();
  gateway().hidesTokens = false;
  gateway().errors.set(phone.token, "Unregistered");
  await publish();

  await sendAllDue();

  expect(await isPushedTo(phone)).toBe(false);
});

it("sends again only to the token that failed for a passing reason", async () => {
  const unlucky = await addPhone();
  await addPhone();
  gateway().errors.set(unlucky.token, "ServiceUnavailable");
  await publish();
  await sendAllDue();

  await sendAfter(MINUTE_MS);

  expect(received[1].tokens).toEqual([unlucky.token]);
});

it.each([
  ["an error", 503, ""],
  ["a web page", 200, "<html></html>"],
  ["the platform switched off", 200, { counts: 0, logs: [] }],
  ["a failure of the whole call", 200, { counts: 1, logs: [{ type: "failed-push", token: "", error: "fcm" }] }],
])("tries again after the gateway answers with %s", async (_what, status, body) => {
  const { token } = await addPhone();
  gateway().outage = { status, body };
  await publish();
  await sendAllDue();

  gateway().outage = undefined;
  await sendAfter(MINUTE_MS);

  expect(sentTokens()).toEqual([token]);
});

it("waits twice as long after each failure", async () => {
  gateway().errors.set((await addPhone()).token, "ServiceUnavailable");
  await publish();
  await sendAllDue();

  const attemptsByMinute = [];
  for (let minute = 1; minute <= 7; minute++) {
    await sendAfter(MINUTE_MS);
    attemptsByMinute.push(received.length);
  }

  expect(attemptsByMinute).toEqual([2, 2, 3, 3, 3, 3, 4]);
});

it("gives up after ten attempts", async () => {
  gateway().errors.set((await addPhone()).token, "ServiceUnavailable");
  await publish();

  for (let round = 0; round < 12; round++) await sendAfter(10 * HOUR_MS);

  expect(received).toHaveLength(10);
});

it("sends the batch of a process that was killed", async () => {
  const { token } = await addPhone();
  const { id } = await publish();
  await queue();
  await takeDeliveries(backend.database, id, 500, backend.clock.now());

  await sendAfter(MINUTE_MS);

  expect(sentTokens()).toEqual([token]);
});

it("logs why pushes failed, and not their tokens", async () => {
  const { token } = await addPhone();
  gateway().errors.set(token, "MissingTopic");
  await publish();

  await sendAllDue();

  expect(backend.logLines.join()).toContain("MissingTopic");
  expect(backend.logLines.join()).not.toContain(token.slice(10, -10));
});
