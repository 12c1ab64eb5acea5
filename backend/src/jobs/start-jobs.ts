import type { FastifyBaseLogger } from "fastify";
import { PgBoss } from "pg-boss";
import { sweepSignIns } from "../editors/jobs.ts";
import { sweepImages } from "../images/jobs.ts";
import { recountOpenDays, recountRecentDays } from "../overview/jobs.ts";
import { eraseEntryDetails } from "../participation/erasure.ts";
import type { ServerParts } from "../parts.ts";
import { pushNotices } from "../push/job.ts";
import { sweepDeletedWalkers } from "../walkers/jobs.ts";
import type { Job } from "./job.ts";

const STOP_TIMEOUT_MS = 10_000;
const POOL_SIZE = 3;

const JOBS: Job[] = [
  sweepDeletedWalkers,
  sweepImages,
  sweepSignIns,
  pushNotices,
  eraseEntryDetails,
  recountRecentDays,
  recountOpenDays,
];

/** Starts the background work, and returns the function that stops it. */
export async function startJobs(parts: ServerParts, log: FastifyBaseLogger, jobs = JOBS) {
  const boss = new PgBoss({ connectionString: parts.settings.databaseUrl, max: POOL_SIZE });
  boss.on("error", (error) => log.error({ err: error }, "The job queue failed"));
  await boss.start();
  for (const job of jobs) await job(boss, parts, log);
  return () => boss.stop({ timeout: STOP_TIMEOUT_MS });
}
