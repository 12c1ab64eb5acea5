import { recurringJob } from "../jobs/job.ts";
import { forgetDeletedWalkers } from "./enrolment.ts";

export const sweepDeletedWalkers = recurringJob("sweep-deleted-walkers", "0 * * * *", ({ database, clock }) =>
  forgetDeletedWalkers(database, clock.now()),
);
