import { expect, it, onTestFinished, vi } from "vitest";
import { setUpBackend } from "../../test/backend.ts";
import { recurringJob } from "../job.ts";
import { startJobs } from "../start-jobs.ts";

const backend = setUpBackend();

it("logs a recurring job's failure and tries it again", async () => {
  const run = vi.fn().mockRejectedValueOnce(new Error("out of order"));
  const comeDue = (boss) => boss.send("tidy-up");

  onTestFinished(await startJobs(backend, backend.server.log, [recurringJob("tidy-up", "0 0 1 1 *", run), comeDue]));

  await vi.waitUntil(() => run.mock.calls.length === 2, 30_000);
  expect(backend.logLines.join()).toContain("out of order");
});
