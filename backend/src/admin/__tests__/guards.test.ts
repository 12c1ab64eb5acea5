import { OFFICE_HEADER } from "@machiayumi/contract/admin/editors";
import { beforeEach, describe, expect, it } from "vitest";
import { buildHttpStack } from "../../server.ts";
import { setUpBackend } from "../../test/backend.ts";
import { officeBrowser, signedInEditor } from "../../test/editors.ts";
import { addWalker } from "../../test/walkers.ts";
import { adminRoutes } from "../routes.ts";

const backend = setUpBackend();

describe("every route under /admin/api but the sign-in", () => {
  let routes;

  beforeEach(async () => {
    const registered = [];
    const server = await buildHttpStack(backend);
    server.addHook("onRoute", ({ method, url }) => {
      registered.push(...[method].flat().map((each) => `${each} ${url}`));
    });
    await server.register(adminRoutes, backend);
    await server.close();
    routes = registered.filter((route) => route.includes(" /admin/api/") && route !== "POST /admin/api/session");
  });

  async function routesNotAnswering(status, headers, among = routes) {
    const others = [];
    for (const route of among) {
      const [method, pattern] = route.split(" ");
      const reply = await backend.server.inject({ method, url: pattern.replace(/:\w+/g, "x"), headers });
      if (reply.statusCode !== status) others.push(route);
    }
    return others;
  }

  it("is found by these tests", () => {
    expect(routes).toEqual(expect.arrayContaining(["GET /admin/api/audit", "DELETE /admin/api/content/spots/:id"]));
  });

  it("refuses a call with no session", async () => {
    expect(await routesNotAnswering(401, { [OFFICE_HEADER]: "1" })).toEqual([]);
  });

  it("refuses a walker's bearer", async () => {
    const { headers } = await addWalker(backend);
    expect(await routesNotAnswering(401, { ...headers, [OFFICE_HEADER]: "1" })).toEqual([]);
  });

  it("refuses a walker's id as the session", async () => {
    const { deviceId } = await addWalker(backend);
    expect(await routesNotAnswering(401, officeBrowser(backend, deviceId).headers)).toEqual([]);
  });

  it.each(["cross-site", "same-site"])("refuses an editor's browser when the call is %s", async (site) => {
    const { headers } = await signedInEditor(backend);
    expect(await routesNotAnswering(403, { ...headers, "sec-fetch-site": site })).toEqual([]);
  });

  it("refuses a change that has the cookie but not the back office's header", async () => {
    const { headers } = await signedInEditor(backend);
    const changes = routes.filter((route) => !/^(GET|HEAD)/.test(route));
    expect(await routesNotAnswering(403, { cookie: headers.cookie }, changes)).toEqual([]);
  });
});

it("refuses a sign-in from another site's form", async () => {
  const body = { email: "hanako@example.jp", password: "a long enough password" };
  const reply = await backend.server.inject({ method: "POST", url: "/admin/api/session", body });
  expect(reply.json().code).toBe("cross_site_request");
});

it("lets no cache keep an editor's replies", async () => {
  const editor = await signedInEditor(backend);
  expect((await editor.get("/editors")).headers["cache-control"]).toBe("no-store");
});
