import { drawRequestSchema } from "@machiayumi/contract/admin/draws";
import { pageQuerySchema } from "@machiayumi/contract/admin/paging";
import { exportSchema, sendCsv } from "../admin/csv.ts";
import { auditCampaign, campaignParams as params, getCampaign } from "../participation/campaigns.ts";
import type { Routes } from "../parts.ts";
import { holdDraw } from "./hold-draw.ts";
import { getDraw, getDrawResult, winnerRows } from "./results.ts";

export const drawRoutes: Routes = async (server, { database, clock }) => {
  server.get("/campaigns/:id/draw", { schema: { params, querystring: pageQuerySchema } }, ({ params, query }) =>
    getDrawResult(database, params.id, query.page),
  );

  server.post("/campaigns/:id/draw", { schema: { params, body: drawRequestSchema } }, async (request, reply) => {
    await holdDraw(database, request.editor, request.params.id, request.body, clock.now());
    return reply.status(204).send();
  });

  server.post("/campaigns/:id/winners.csv", { schema: { params, body: exportSchema } }, async (request, reply) => {
    const { editor, params, body } = request;
    const campaign = await getCampaign(database, params.id);
    const { places } = await getDraw(database, campaign.id);
    await auditCampaign(database, { editor, now: clock.now() }, "winners_exported", campaign);
    return sendCsv(reply, winnerRows(campaign, places, body.language));
  });
};
