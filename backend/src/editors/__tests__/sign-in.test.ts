import { beforeEach, describe, expect, it, onTestFinished } from "vitest";
import { buildServer } from "../../server.ts";
import { setUpBackend } from "../../test/backend.ts";
import { auditLines } from "../../test/editors.ts";
import { addHanako, browserAfter, HANAKO, isSignedIn, trySignIn } from "./signing-in.ts";

const backend = setUpBackend({ trustedProxies: ["loopback"] });

beforeEach(async () => {
  await addHanako(backend);
});

async function secondServer() {
  const server = await buildServer(backend);
  onTestFinished(() => server.close());
  return { server };
}

it("starts a session that every server knows", async () => {
  const browser = browserAfter(await secondServer(), await trySignIn(backend));
  expect((await browser.get("/session")).json()).toEqual({
    id: expect.any(String),
    name: HANAKO.name,
    email: HANAKO.email,
  });
});

it("records the sign-in", async () => {
  await trySignIn(backend);
  expect((await auditLines(backend)).at(-1)).toMatchObject({ editorName: HANAKO.name, action: "signed_in" });
});

it("accepts what a keyboard in full-width mode types", async () => {
  const reply = await trySignIn(backend, { email: " Ｈａｎａｋｏ＠example.jp", password: "harbour-lights-１９０８" });
  expect(reply.statusCode).toBe(200);
});

it("refuses a wrong password", async () => {
  const reply = await trySignIn(backend, { password: "wrong" });
  expect([reply.json().code, reply.cookies]).toEqual(["wrong_credentials", []]);
});

it("answers an unknown address exactly as a wrong password", async () => {
  const unknown = await trySignIn(backend, { email: "nobody@example.jp" });
  expect(unknown.body).toBe((await trySignIn(backend, { password: "wrong" })).body);
});

it("checks five of ten wrong passwords that are sent at once to two servers", async () => {
  const servers = [backend, await secondServer()];
  const attempts = Array.from({ length: 10 }, (_, index) => trySignIn(servers[index % 2], { password: "wrong" }));
  const codes = (await Promise.all(attempts)).map((reply) => reply.json().code);
  expect(codes.toSorted()).toEqual([...Array(5).fill("too_many_attempts"), ...Array(5).fill("wrong_credentials")]);
});

it("stores the password as an argon2id hash", async () => {
  const { passwordHash } = await backend.database.selectFrom("editors").selectAll().executeTakeFirstOrThrow();
  expect(passwordHash).toMatch(/^\$argon2id\$/);
});

describe("the cookie", () => {
  it("is kept from scripts, from other sites and from the walkers' calls", async () => {
    const [cookie] = (await trySignIn(backend)).cookies;
    expect(cookie).toMatchObject({ httpOnly: true, sameSite: "Strict", path: "/admin" });
  });

  it("works on plain http://localhost", async () => {
    const [cookie] = (await trySignIn(backend, {}, { origin: "http://localhost:4000" })).cookies;
    expect(cookie.secure).toBeUndefined();
  });

  it.each([{ "x-forwarded-proto": "https" }, { origin: "https://walk.example.jp" }])(
    "is Secure given %o",
    async (headers) => {
      const [cookie] = (await trySignIn(backend, {}, headers)).cookies;
      expect(cookie.secure).toBe(true);
    },
  );
});

describe("changing one's own password", () => {
  const change = { currentPassword: HANAKO.password, password: "a brand new password" };
  let browser;

  beforeEach(async () => {
    browser = browserAfter(backend, await trySignIn(backend));
  });

  it("replaces the old one", async () => {
    await browser.put("/password", change);
    expect((await trySignIn(backend)).statusCode).toBe(403);
    expect((await trySignIn(backend, { password: change.password })).statusCode).toBe(200);
  });

  it("ends every session, and gives this browser a new one", async () => {
    const reply = await browser.put("/password", change);
    expect(await isSignedIn(browser)).toBe(false);
    expect(await isSignedIn(browserAfter(backend, reply))).toBe(true);
  });

  it("needs the current password", async () => {
    const reply = await browser.put("/password", { ...change, currentPassword: "wrong" });
    expect(reply.json().code).toBe("wrong_password");
  });

  it("refuses one of eleven characters", async () => {
    const reply = await browser.put("/password", { ...change, password: "12345678901" });
    expect(reply.json().errors).toMatchObject([{ path: "password" }]);
  });
});
