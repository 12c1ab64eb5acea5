import { expect, it, onTestFinished } from "vitest";
import { startJobs } from "../../jobs/start-jobs.ts";
import { pushNotices } from "../job.ts";
import { setUpPushing } from "./pushing.ts";

const { backend, received, sentTokens, addTokens, publish, queue, sendOneBatch } = setUpPushing();
const PATIENCE = { timeout: 20_000 };

async function startProcess(settings = backend.settings) {
  const stop = await startJobs({ ...backend, settings }, backend.server.log, [pushNotices]);
  onTestFinished(stop);
  return stop;
}

async function untilNothingWaits() {
  await expect.poll(() => backend.database.selectFrom("pushDeliveries").selectAll().execute(), PATIENCE).toEqual([]);
}

it("pushes a notice that is published while the server runs", async () => {
  const tokens = await addTokens(1);
  await startProcess();

  await publish();

  await expect.poll(sentTokens, PATIENCE).toEqual(tokens);
});

it("reaches each walker once when two server processes start together", async () => {
  const tokens = await addTokens(1100);
  await publish();

  await Promise.all([startProcess(), startProcess()]);
  await untilNothingWaits();

  expect(sentTokens()).toEqual(tokens);
});

it("carries on after a restart where it left off", async () => {
  const tokens = await addTokens(501);
  await publish();
  await queue();
  await sendOneBatch();

  await startProcess();
  await untilNothingWaits();

  expect(sentTokens()).toEqual(tokens);
});

it("pushes no backlog when the server is restarted with a gateway", async () => {
  await addTokens(1);
  await publish();
  const stop = await startProcess({ ...backend.settings, pushGatewayUrl: undefined });
  await stop();

  await startProcess();
  await untilNothingWaits();

  expect(received).toEqual([]);
});
