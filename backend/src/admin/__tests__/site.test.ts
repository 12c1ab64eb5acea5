import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { beforeEach, expect, it } from "vitest";
import { buildHttpStack } from "../../server.ts";
import { setUpBackend } from "../../test/backend.ts";
import { siteRoutes } from "../site.ts";

const backend = setUpBackend();
let folder;
let server;

beforeEach(async () => {
  folder = await fs.mkdtemp(path.join(os.tmpdir(), "back-office-"));
  await fs.mkdir(path.join(folder, "assets"));
  await fs.writeFile(path.join(folder, "index.html"), "<p>office</p>");
  await fs.writeFile(path.join(folder, "assets/map-abc.pmtiles"), Buffer.alloc(100_000));
  server = await buildHttpStack(backend);
  await server.register(siteRoutes, { folder });
  return () => Promise.all([server.close(), fs.rm(folder, { recursive: true, force: true })]);
});

it.each(["/admin/", "/admin/spots/s1/edit"])("serves the page at %s", async (url) => {
  expect((await server.inject(url)).body).toBe("<p>office</p>");
});

it("leads from /admin to /admin/", async () => {
  expect((await server.inject("/admin")).headers.location).toBe("/admin/");
});

it("lets the page run only its own scripts, and no site frame it", async () => {
  const policy = (await backend.server.inject("/admin/")).headers["content-security-policy"];
  expect(policy.split(";")).toEqual(expect.arrayContaining(["script-src 'self'", "frame-ancestors 'none'"]));
});

it("has browsers ask for the page again after a release", async () => {
  expect((await server.inject("/admin/")).headers["cache-control"]).toContain("max-age=0");
});

it("serves the part of the map that is asked for, uncompressed", async () => {
  const headers = { range: "bytes=0-49999", "accept-encoding": "gzip" };
  const reply = await server.inject({ url: "/admin/assets/map-abc.pmtiles", headers });
  expect([reply.statusCode, reply.rawPayload.length]).toEqual([206, 50_000]);
});

it.each(["/admin/api/nothing", "/admin/assets/gone.js"])("answers %s with 404, not with the page", async (url) => {
  expect((await server.inject(url)).statusCode).toBe(404);
});

it("says how to build the back office when it has not been built", async () => {
  await fs.rm(folder, { recursive: true });
  expect((await server.inject("/admin/")).json().detail).toContain("npm run build");
});
