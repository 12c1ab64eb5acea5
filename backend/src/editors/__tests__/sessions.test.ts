import { HOUR_MS } from "@machiayumi/contract";
import { expect, it } from "vitest";
import { setUpBackend } from "../../test/backend.ts";
import { signedInEditor } from "../../test/editors.ts";
import { deleteExpiredSessions } from "../sessions.ts";
import { isSignedIn } from "./signing-in.ts";

const backend = setUpBackend();
const storedSessions = () => backend.database.selectFrom("editorSessions").selectAll().execute();

it("ends a session after two idle hours", async () => {
  const editor = await signedInEditor(backend);
  backend.clock.advance(2 * HOUR_MS);
  expect(await isSignedIn(editor)).toBe(false);
});

it("ends a busy session after twelve hours", async () => {
  const editor = await signedInEditor(backend);
  const hourly = [];
  for (let hour = 1; hour <= 12; hour++) {
    backend.clock.advance(HOUR_MS);
    hourly.push(await isSignedIn(editor));
  }
  expect(hourly).toEqual([...Array(11).fill(true), false]);
});

it("ends the session on the server when its editor signs out", async () => {
  const editor = await signedInEditor(backend);
  await editor.delete("/session");
  expect(await isSignedIn(editor)).toBe(false);
});

it("keeps a session's token out of the database and the log", async () => {
  const editor = await signedInEditor(backend);
  await editor.get("/session");
  expect(JSON.stringify([await storedSessions(), backend.logLines])).not.toContain(editor.token);
});

it("sweeps away only the sessions that have ended", async () => {
  await signedInEditor(backend);
  backend.clock.advance(12 * HOUR_MS);
  const current = await signedInEditor(backend);
  await deleteExpiredSessions(backend.database, backend.clock.now());
  expect(await storedSessions()).toMatchObject([{ editorId: current.id }]);
});
