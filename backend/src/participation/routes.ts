import { cityDateOf } from "@machiayumi/contract";
import { pageQuerySchema } from "@machiayumi/contract/admin/paging";
import { type CampaignPosters, entryQuerySchema } from "@machiayumi/contract/admin/participation";
import { z } from "zod";
import { exportSchema, sendCsv } from "../admin/csv.ts";
import type { Routes } from "../parts.ts";
import {
  auditCampaign,
  campaignParams as params,
  getCampaign,
  getSummary,
  listStampSpots,
  listSummaries,
} from "./campaigns.ts";
import { listAllEntries, listEntries, setEntryAside } from "./entries.ts";
import { entryRows } from "./entry-csv.ts";
import { getParticipation, getStepParticipation } from "./figures.ts";

const entryChange = { params: params.extend({ entryId: z.guid() }), body: z.object({ isSetAside: z.boolean() }) };

export const participationRoutes: Routes = async (server, { database, clock }) => {
  const today = () => cityDateOf(clock.now());

  server.get("/campaigns", { schema: { querystring: pageQuerySchema } }, ({ query }) =>
    listSummaries(database, query.page, today()),
  );

  server.get("/campaigns/:id", { schema: { params } }, ({ params }) => getParticipation(database, params.id, today()));

  // Apart from the other figures, which need not wait while every walker's steps are added up.
  server.get("/campaigns/:id/steps", { schema: { params } }, async ({ params }) =>
    getStepParticipation(database, await getCampaign(database, params.id)),
  );

  server.get("/campaigns/:id/posters", { schema: { params } }, async ({ params }): Promise<CampaignPosters> => {
    const { campaign, isPublished } = await getSummary(database, params.id, today());
    return { campaign, isPublished, spots: await listStampSpots(database, campaign) };
  });

  server.get("/campaigns/:id/entries", { schema: { params, querystring: entryQuerySchema } }, ({ params, query }) =>
    listEntries(database, params.id, query),
  );

  server.put("/campaigns/:id/entries/:entryId", { schema: entryChange }, async ({ editor, params, body }, reply) => {
    const campaign = await getCampaign(database, params.id);
    await setEntryAside(database, { editor, now: clock.now() }, campaign, params.entryId, body.isSetAside);
    return reply.status(204).send();
  });

  server.post("/campaigns/:id/entries.csv", { schema: { params, body: exportSchema } }, async (request, reply) => {
    const { editor, params, body } = request;
    const campaign = await getCampaign(database, params.id);
    const entries = await listAllEntries(database, campaign.id);
    await auditCampaign(database, { editor, now: clock.now() }, "entries_exported", campaign);
    return sendCsv(reply, entryRows(campaign, entries, body.language));
  });
};
