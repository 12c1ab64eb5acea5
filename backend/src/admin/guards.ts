import { type Editor, OFFICE_HEADER } from "@machiayumi/contract/admin/editors";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { resumeSession } from "../editors/sessions.ts";
import { adminProblem, problem } from "../http/problem.ts";
import type { ServerParts } from "../parts.ts";
import { sessionTokenOf } from "./session-cookie.ts";

declare module "fastify" {
  interface FastifyRequest {
    /** Set under /admin/api only. */
    editor: Editor;
  }
}

/** Another site can make a browser send a request, but can neither add our header nor hide where it came from. */
export async function refuseCrossSite({ method, headers }: FastifyRequest): Promise<void> {
  const fromElsewhere = headers["sec-fetch-site"] === "cross-site" || headers["sec-fetch-site"] === "same-site";
  const onlyReads = method === "GET" || method === "HEAD";
  if (fromElsewhere || !(onlyReads || headers[OFFICE_HEADER])) {
    throw adminProblem("cross_site_request", "Only the back office may make this call.");
  }
}

/** Refuses before a body is read. */
export function requireEditor(server: FastifyInstance, { database, clock }: ServerParts): void {
  server.decorateRequest("editor");
  server.addHook("onRequest", async (request) => {
    const token = sessionTokenOf(request);
    const editor = token && (await resumeSession(database, token, clock.now()));
    if (!editor) throw problem("unauthorized", "Sign in to the back office first.");
    request.editor = editor;
  });
  server.addHook("onRequest", refuseCrossSite);
}
