import { recurringJob } from "../jobs/job.ts";
import { deleteExpiredSessions } from "./sessions.ts";
import { deleteExpiredAttempts } from "./throttle.ts";

export const sweepSignIns = recurringJob("sweep-sign-ins", "20 * * * *", async ({ database, clock }) => {
  await deleteExpiredSessions(database, clock.now());
  await deleteExpiredAttempts(database, clock.now());
});
