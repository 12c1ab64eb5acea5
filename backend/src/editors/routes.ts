import { newEditorSchema, passwordResetSchema } from "@machiayumi/contract/admin/editors";
import { z } from "zod";
import { adminProblem } from "../http/problem.ts";
import type { Routes } from "../parts.ts";
import { addEditor, listEditors, removeEditor, setPassword } from "./accounts.ts";

const params = z.object({ id: z.uuid().toLowerCase() });

export const editorRoutes: Routes = async (server, { database, clock }) => {
  server.get("/editors", () => listEditors(database));

  server.post("/editors", { schema: { body: newEditorSchema } }, async ({ editor, body }, reply) => {
    const added = await addEditor(database, { editor, now: clock.now() }, body);
    return reply.status(201).send(added);
  });

  server.put("/editors/:id/password", { schema: { params, body: passwordResetSchema } }, async (request, reply) => {
    const { editor, params, body } = request;
    if (params.id === editor.id) {
      throw adminProblem("own_password", "Changing your own password needs the current one.");
    }
    await setPassword(database, { editor, now: clock.now() }, params.id, body.password);
    return reply.status(204).send();
  });

  server.delete("/editors/:id", { schema: { params } }, async ({ editor, params }, reply) => {
    await removeEditor(database, { editor, now: clock.now() }, params.id);
    return reply.status(204).send();
  });
};
