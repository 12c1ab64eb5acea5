import { randomUUID } from "node:crypto";
import type { CityDate, ProfileUpload } from "@machiayumi/contract";
import type { InjectOptions } from "fastify";
import { raiseDay } from "../steps/queries.ts";
import { walkerIdOf } from "../walkers/walker-id.ts";
import type { TestBackend } from "./backend.ts";

/** A phone that the server has not heard from. Its calls carry its bearer. */
export function newPhone({ server }: Pick<TestBackend, "server">, deviceId: string = randomUUID()) {
  const headers = { authorization: `Bearer ${deviceId}` };
  const call = (method: InjectOptions["method"]) => (url: string, body?: object) =>
    server.inject({ method, url, body, headers });
  return {
    deviceId,
    walkerId: walkerIdOf(deviceId),
    headers,
    get: call("GET"),
    put: call("PUT"),
    post: call("POST"),
    delete: call("DELETE"),
    upload: (date: CityDate, steps: number) => call("PUT")(`/steps/${date}`, { deviceId, steps, source: "health" }),
  };
}

interface WalkerFacts extends Partial<ProfileUpload> {
  days?: Record<CityDate, number>;
}

/** Stores a walker, and returns their phone. */
export async function addWalker(backend: TestBackend, { days = {}, push, ...profile }: WalkerFacts = {}) {
  const { database, clock } = backend;
  const phone = newPhone(backend);
  const { walkerId } = phone;
  await database
    .insertInto("walkers")
    .values({ id: walkerId, nickname: "さんぽ", createdAt: new Date(clock.now()), ...profile })
    .execute();
  if (push) {
    await database
      .insertInto("pushAddresses")
      .values({ ...push, walkerId })
      .execute();
  }
  for (const [date, steps] of Object.entries(days)) {
    await raiseDay(database, { walkerId, date, steps, source: "health" });
  }
  return phone;
}
