import { MINUTE_MS, SECOND_MS } from "@machiayumi/contract";
import { totalSteps } from "@/storage/daily-steps";
import { createTestPhone, onboard, letWorkFinish } from "@/test/test-phone";
import { followSteps } from "../live-steps";

async function follow() {
  const phone = createTestPhone();
  const stop = followSteps(await onboard(phone), { sensorAllowed: true });
  const reads = jest.spyOn(phone.health, "stepsBetween");
  async function pass(durationMs, { stepsPerSecond }) {
    for (let passed = 0; passed < durationMs; passed += SECOND_MS) {
      await letWorkFinish();
      if (stepsPerSecond > 0) phone.walk(stepsPerSecond, SECOND_MS);
      else phone.clock.advance(SECOND_MS);
    }
    await letWorkFinish();
  }
  return { phone, stop, reads, pass };
}

test("the source is read every two seconds while walking", async () => {
  const { reads, pass } = await follow();
  await pass(10 * SECOND_MS, { stepsPerSecond: 2 });
  expect(reads).toHaveBeenCalledTimes(5);
});

test("the source is read once a minute at rest", async () => {
  const { reads, pass } = await follow();
  await pass(MINUTE_MS, { stepsPerSecond: 0 });
  expect(reads).toHaveBeenCalledTimes(1);
});

test("a source that has failed is left alone for a minute", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const { phone, reads, pass } = await follow();
  phone.health.failing.set(true);
  await pass(MINUTE_MS, { stepsPerSecond: 2 });
  expect(reads).toHaveBeenCalledTimes(1);
});

test("nothing is counted once it is stopped", async () => {
  const { phone, stop, pass } = await follow();
  stop();
  await pass(10 * SECOND_MS, { stepsPerSecond: 2 });
  expect(await totalSteps(phone.db)).toBe(0);
});
