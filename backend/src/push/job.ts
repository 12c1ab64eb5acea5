import { SECOND_MS } from "@machiayumi/contract";
import type { Job } from "../jobs/job.ts";
import { findDueNoticeId, queueNewNotices } from "./deliveries.ts";
import { sendBatch } from "./send-batch.ts";

const QUEUE = "push-notices";
// pg-boss's own schedules run once a minute at most.
const WATCH_INTERVAL_MS = 5 * SECOND_MS;

/** Each job sends one batch and queues the next, so a process that is stopping never waits for more than one. */
export const pushNotices: Job = async (boss, parts, log) => {
  const { database, clock, settings } = parts;
  const logFailure = (error: unknown) => log.error({ err: error, job: QUEUE }, "A job failed");

  // Deliveries carry their own retries, and the watch restarts a chain that broke.
  await boss.createQueue(QUEUE, { policy: "short", retryLimit: 0 });
  const workerId = await boss.work(QUEUE, () => sendAndCarryOn().catch(logFailure));

  async function queueBatch() {
    await boss.send(QUEUE);
    boss.notifyWorker(workerId);
  }

  async function sendAndCarryOn() {
    if (await sendBatch(parts, log)) await queueBatch();
  }

  async function watch() {
    await queueNewNotices(database, clock.now(), { hasGateway: settings.pushGatewayUrl !== undefined });
    if (await findDueNoticeId(database, clock.now())) await queueBatch();
  }

  await watch();
  const timer = setInterval(() => void watch().catch(logFailure), WATCH_INTERVAL_MS);
  boss.once("stopped", () => clearInterval(timer));
};
