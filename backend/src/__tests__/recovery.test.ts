import { addDays, cityDateOf } from "@machiayumi/contract";
import { sql } from "kysely";
import { expect, it, onTestFinished, vi } from "vitest";
import { setUpBackend } from "../test/backend.ts";
import { createDatabaseCable } from "../test/database-cable.ts";
import { startServerProcess } from "../test/server-process.ts";
import { newPhone } from "../test/walkers.ts";

// These tests run the production entry point, which keeps the real time.
const backend = setUpBackend();
const startServer = (databaseUrl = backend.settings.databaseUrl) => startServerProcess(databaseUrl);
const NO_REPLY = 0;

function upload(url, { deviceId, headers }, { date, steps }) {
  return fetch(`${url}/steps/${date}`, {
    method: "PUT",
    headers: { ...headers, "content-type": "application/json" },
    body: JSON.stringify({ deviceId, steps, source: "health" }),
  })
    .then((reply) => reply.text().then(() => reply.status))
    .catch(() => NO_REPLY);
}

/** Eight phones send ever larger counts for their last three days, to every server at once, until stopped. */
function startUploads(...servers) {
  const statuses = [];
  const acknowledged = [];
  let isRunning = true;

  async function keepUploading(url, phone) {
    for (let steps = 1; isRunning; steps++) {
      const day = { date: addDays(cityDateOf(Date.now()), -(steps % 3)), steps };
      const status = await upload(url, phone, day);
      statuses.push(status);
      if (status === 200) acknowledged.push({ ...day, walker_id: phone.walkerId });
    }
  }

  const phones = Array.from({ length: 8 }, () => newPhone(backend));
  const loops = servers.flatMap(({ url }) => phones.map((phone) => keepUploading(url, phone)));
  async function stop() {
    isRunning = false;
    await Promise.all(loops);
    return { acknowledged, statuses: new Set(statuses) };
  }
  onTestFinished(stop);

  function untilMore(status) {
    const start = statuses.length;
    return vi.waitUntil(() => statuses.slice(start).filter((seen) => seen === status).length >= 100, 30_000);
  }
  return { untilMore, stop };
}

/** Acknowledged uploads that are not stored, and totals that are not the sum of their days. */
async function damageAfter({ acknowledged }) {
  const { rows } = await sql`
    select 'lost' as fault, sent.steps
    from json_populate_recordset(null::daily_steps, ${JSON.stringify(acknowledged)}) as sent
    left join daily_steps as stored using (walker_id, date)
    where coalesce(stored.steps, 0) < sent.steps
    union all
    select 'wrong total', steps from period_totals as total
    where steps <> (
      select sum(steps) from daily_steps where walker_id = total.walker_id and date_trunc(period, date) = starts_on
    )
  `.execute(backend.database);
  return rows;
}

it("loses nothing that it acknowledged when it is killed during uploads", async () => {
  const server = await startServer();
  const uploads = startUploads(server);
  await uploads.untilMore(200);

  await server.stop("SIGKILL");

  expect(await damageAfter(await uploads.stop())).toEqual([]);
});

it("finishes the uploads in hand when it is asked to stop", async () => {
  const server = await startServer();
  const uploads = startUploads(server);
  await uploads.untilMore(200);

  expect(await server.stop("SIGTERM")).toEqual({ code: 0, stderr: "" });
  expect((await uploads.stop()).statuses).toEqual(new Set([200, NO_REPLY]));
});

it("keeps totals exact when two processes take the same walkers' uploads", async () => {
  const uploads = startUploads(...(await Promise.all([startServer(), startServer()])));
  await uploads.untilMore(200);

  const result = await uploads.stop();

  expect(result.statuses).toEqual(new Set([200]));
  expect(await damageAfter(result)).toEqual([]);
});

it("answers 503 while the database is cut off under load, and recovers unaided", async () => {
  const cable = await createDatabaseCable(backend.settings.databaseUrl);
  const uploads = startUploads(await startServer(cable.url));
  await uploads.untilMore(200);

  cable.unplug();
  await uploads.untilMore(503);
  cable.plugIn();
  await uploads.untilMore(200);

  const result = await uploads.stop();
  expect(result.statuses).toEqual(new Set([200, 503]));
  expect(await damageAfter(result)).toEqual([]);
});

it("carries on when PostgreSQL ends its sessions under load, as it does on a restart", async () => {
  const url = new URL(backend.settings.databaseUrl);
  url.searchParams.set("application_name", "restarted");
  const uploads = startUploads(await startServer(url.href));
  await uploads.untilMore(200);

  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'restarted'
  `.execute(backend.database);
  await uploads.untilMore(200);

  const result = await uploads.stop();
  expect(result.statuses.difference(new Set([200, 503]))).toEqual(new Set());
  expect(await damageAfter(result)).toEqual([]);
});

it("stays alive but not ready without its database", async () => {
  const cable = await createDatabaseCable(backend.settings.databaseUrl);
  const { url } = await startServer(cable.url);

  cable.unplug();

  expect((await fetch(`${url}/readyz`)).status).toBe(503);
  expect((await fetch(`${url}/healthz`)).status).toBe(200);
});
