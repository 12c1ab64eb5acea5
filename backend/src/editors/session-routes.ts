import { credentialsSchema, passwordChangeSchema } from "@machiayumi/contract/admin/editors";
import { refuseCrossSite } from "../admin/guards.ts";
import { SESSION_COOKIE, sessionCookieOptions, sessionTokenOf } from "../admin/session-cookie.ts";
import type { Routes } from "../parts.ts";
import { endSession } from "./sessions.ts";
import { changeOwnPassword, signIn } from "./sign-in.ts";

/** The one call of the back office that needs no session. */
export const signInRoute: Routes = async (server, { database, clock }) => {
  server.post(
    "/session",
    { onRequest: refuseCrossSite, schema: { body: credentialsSchema } },
    async (request, reply) => {
      const { editor, token } = await signIn(database, request.body, { address: request.ip, now: clock.now() });
      return reply.setCookie(SESSION_COOKIE, token, sessionCookieOptions(request)).send(editor);
    },
  );
};

export const sessionRoutes: Routes = async (server, { database, clock }) => {
  server.get("/session", (request) => request.editor);

  server.delete("/session", async (request, reply) => {
    await endSession(database, sessionTokenOf(request));
    return reply.clearCookie(SESSION_COOKIE, sessionCookieOptions(request)).status(204).send();
  });

  server.put("/password", { schema: { body: passwordChangeSchema } }, async (request, reply) => {
    const attempt = { address: request.ip, now: clock.now() };
    const token = await changeOwnPassword(database, request.editor, request.body, attempt);
    return reply.setCookie(SESSION_COOKIE, token, sessionCookieOptions(request)).status(204).send();
  });
};
