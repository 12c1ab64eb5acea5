import type { FastifyBaseLogger } from "fastify";
import type { PgBoss } from "pg-boss";
import type { ServerParts } from "../parts.ts";

/** Creates a job's queues and starts its workers. Every server process runs this once, at start. */
export type Job = (boss: PgBoss, parts: ServerParts, log: FastifyBaseLogger) => Promise<void>;

/** A job that one of the server processes runs at each time in `cron`, which is read in UTC. */
export function recurringJob(name: string, cron: string, run: (parts: ServerParts) => Promise<void>): Job {
  return async (boss, parts, log) => {
    await boss.createQueue(name, { policy: "stately" });
    await boss.schedule(name, cron, null, { missed: "once" });
    await boss.work(name, async () => {
      try {
        await run(parts);
      } catch (error) {
        log.error({ err: error, job: name }, "A job failed");
        throw error;
      }
    });
  };
}
