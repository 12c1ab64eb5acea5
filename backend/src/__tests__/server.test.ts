import { describe, expect, it } from "vitest";
import { setUpBackend } from "../test/backend.ts";
import { newPhone } from "../test/walkers.ts";

const backend = setUpBackend();
const openApi = async () => (await backend.server.inject("/openapi.json")).json();

it.each(["/healthz", "/readyz"])("answers %s without a bearer", async (url) => {
  expect((await backend.server.inject(url)).json()).toEqual({ status: "ok" });
});

it("keeps a walker's replies out of every HTTP cache", async () => {
  expect((await newPhone(backend).get("/ranking?period=day")).headers["cache-control"]).toBe("no-store");
});

it("tells a browser never to guess a reply's type", async () => {
  expect((await backend.server.inject("/nowhere")).headers["x-content-type-options"]).toBe("nosniff");
});

describe("/openapi.json", () => {
  it.each([
    ["get", "/content"],
    ["put", "/steps/{date}"],
    ["get", "/ranking"],
    ["put", "/device"],
    ["get", "/device"],
    ["delete", "/device/{id}"],
    ["get", "/images/{name}"],
  ])("describes %s %s and its refusals", async (method, path) => {
    expect((await openApi()).paths[path][method].responses.default.content).toHaveProperty([
      "application/problem+json",
    ]);
  });

  it("leaves out the back office", async () => {
    expect(Object.keys((await openApi()).paths).filter((path) => path.startsWith("/admin"))).toEqual([]);
  });
});
