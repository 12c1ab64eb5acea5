import { officeBrowser } from "../../test/editors.ts";
import { addEditor } from "../accounts.ts";

export const HANAKO = { name: "山田 花子", email: "hanako@example.jp", password: "harbour-lights-1908" };

export function addHanako({ database, clock }) {
  return addEditor(database, { editor: null, now: clock.now() }, HANAKO);
}

export function trySignIn(backend, changes = {}, headers = {}) {
  return officeBrowser(backend).post("/session", { ...HANAKO, ...changes }, headers);
}

/** The browser that has kept the reply's cookie. */
export function browserAfter(backend, reply) {
  return officeBrowser(backend, reply.cookies[0].value);
}

export async function isSignedIn(browser) {
  return (await browser.get("/session")).statusCode === 200;
}
