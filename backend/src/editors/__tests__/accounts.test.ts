import { beforeEach, describe, expect, it } from "vitest";
import { setUpBackend } from "../../test/backend.ts";
import { auditLines, signedInEditor } from "../../test/editors.ts";
import { listEditors } from "../accounts.ts";
import { addHanako, HANAKO, isSignedIn, trySignIn } from "./signing-in.ts";

const backend = setUpBackend();
const reset = { password: "a brand new password" };
let taro;

beforeEach(async () => {
  taro = await signedInEditor(backend, { name: "佐藤 太郎", email: "taro@example.jp" });
});

it("lists editors without their password hashes", async () => {
  expect((await taro.get("/editors")).json()).toEqual([
    { id: taro.id, name: taro.name, email: taro.email, lastSignInAt: null },
  ]);
});

it("lets an added colleague sign in", async () => {
  await taro.post("/editors", HANAKO);
  expect((await trySignIn(backend)).statusCode).toBe(200);
});

it("refuses an address that an editor has, in any case", async () => {
  const reply = await taro.post("/editors", { ...HANAKO, email: "Taro@Example.jp" });
  expect(reply.json().code).toBe("email_taken");
});

it("records who added, reset and removed a colleague", async () => {
  const { id } = (await taro.post("/editors", HANAKO)).json();
  await taro.put(`/editors/${id}/password`, reset);
  await taro.delete(`/editors/${id}`);
  const line = (action) => ({ editorName: taro.name, action, subject: "山田 花子 (hanako@example.jp)" });
  expect(await auditLines(backend)).toEqual(["editor_added", "password_reset", "editor_removed"].map(line));
});

describe("resetting a password", () => {
  it("lets in a colleague who was locked out", async () => {
    const { id } = await addHanako(backend);
    await Promise.all(Array.from({ length: 6 }, () => trySignIn(backend, { password: "forgotten" })));
    await taro.put(`/editors/${id}/password`, reset);
    expect((await trySignIn(backend, reset)).statusCode).toBe(200);
  });

  it("signs the colleague out", async () => {
    const colleague = await signedInEditor(backend);
    await taro.put(`/editors/${colleague.id}/password`, reset);
    expect(await isSignedIn(colleague)).toBe(false);
  });

  it("is no way round giving one's own current password", async () => {
    const reply = await taro.put(`/editors/${taro.id.toUpperCase()}/password`, reset);
    expect(reply.json().code).toBe("own_password");
  });
});

describe("removing an editor", () => {
  it("signs them out", async () => {
    const colleague = await signedInEditor(backend);
    await taro.delete(`/editors/${colleague.id}`);
    expect(await isSignedIn(colleague)).toBe(false);
  });

  it("is refused for the last one", async () => {
    expect((await taro.delete(`/editors/${taro.id}`)).json().code).toBe("last_editor");
    expect(await isSignedIn(taro)).toBe(true);
  });

  it("leaves one of two who remove each other at once", async () => {
    const colleague = await signedInEditor(backend);
    await Promise.all([taro.delete(`/editors/${colleague.id}`), colleague.delete(`/editors/${taro.id}`)]);
    expect(await listEditors(backend.database)).toHaveLength(1);
  });
});
