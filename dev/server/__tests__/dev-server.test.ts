import { randomUUID } from "node:crypto";
import { DAY_MS } from "@machiayumi/contract";
import { beforeAll, beforeEach, describe, expect, it } from "vitest";
import { createThrowAwayDatabase } from "../databases.ts";
import { buildDevServer } from "../dev-server.ts";

const origin = "http://localhost:8081";
let database, server, parts;

beforeAll(async () => {
  database = await createThrowAwayDatabase();
  return database.drop;
});

beforeEach(async () => {
  ({ server, parts } = await buildDevServer(database.url));
  return () => server.close();
});

it("moves the server's clock", async () => {
  const tomorrow = Date.now() + DAY_MS;

  await server.inject({ method: "PUT", url: "/dev/clock", body: { offsetMs: DAY_MS } });

  expect(parts.clock.now()).toBeGreaterThanOrEqual(tomorrow);
});

it("lets the preview's origin send a bearer with a DELETE", async () => {
  const reply = await server.inject({
    method: "OPTIONS",
    url: "/device/1",
    headers: { origin, "access-control-request-method": "DELETE", "access-control-request-headers": "authorization" },
  });

  expect(reply.headers).toMatchObject({
    "access-control-allow-methods": expect.stringContaining("DELETE"),
    "access-control-allow-headers": "authorization",
  });
});

it.each(["/content", "/images/missing.jpg"])("lets the preview read the refusal of %s", async (url) => {
  const reply = await server.inject({ url, headers: { origin } });

  expect(reply.headers["access-control-allow-origin"]).toBe("*");
});

describe("another device on the network", () => {
  const remoteAddress = "192.0.2.7";

  it("can make a walker's calls", async () => {
    const headers = { authorization: `Bearer ${randomUUID()}` };

    expect((await server.inject({ url: "/content", headers, remoteAddress })).statusCode).toBe(200);
  });

  it.each([
    ["POST", "/admin/api/session"],
    ["POST", "/dev/notices"],
    ["PUT", "/dev/clock"],
  ])("cannot %s %s", async (method, url) => {
    expect((await server.inject({ method, url, remoteAddress })).statusCode).toBe(404);
  });
});
