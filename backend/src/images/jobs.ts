import { recurringJob } from "../jobs/job.ts";
import { deleteUnusedImages } from "./usage.ts";

export const sweepImages = recurringJob("sweep-images", "40 * * * *", ({ database, clock }) =>
  deleteUnusedImages(database, clock.now()),
);
