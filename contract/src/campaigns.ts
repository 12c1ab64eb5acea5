import { z } from "zod";
import { contentIdSchema } from "./content.ts";
import { latitudeSchema, longitudeSchema } from "./geo.ts";

export const campaignProgressSchema = z.object({
  campaignId: contentIdSchema,
  checkins: z.array(z.object({ spotId: contentIdSchema, at: z.iso.datetime() })),
  entered: z.boolean(),
  receipt: z.string().optional(),
});
export type CampaignProgress = z.infer<typeof campaignProgressSchema>;

export const checkinRequestSchema = z.object({
  spotId: contentIdSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  accuracyM: z.number().nonnegative(),
});
export type CheckinRequest = z.infer<typeof checkinRequestSchema>;

export const entryRequestSchema = z.object({ fields: z.record(z.string(), z.string()), consent: z.literal(true) });
export type EntryRequest = z.infer<typeof entryRequestSchema>;
