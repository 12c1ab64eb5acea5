import { z } from "zod";
import { addDays, type CityDate } from "../calendar.ts";
import type { CampaignPhase } from "../campaigns.ts";
import type { Campaign, Spot } from "../content.ts";
import { ENTRY_RETENTION_DAYS } from "../limits.ts";
import { searchQuerySchema } from "./paging.ts";

/** The day on which a campaign's entries lose their details. */
export function erasureDate({ endsAt }: Pick<Campaign, "endsAt">): CityDate {
  return addDays(endsAt, ENTRY_RETENTION_DAYS);
}

/** "closed" is left for a campaign that is over with no draw to hold. */
export type CampaignStage = CampaignPhase | "awaitingDraw" | "drawn";

export interface CampaignSummary {
  campaign: Campaign;
  isPublished: boolean;
  stage: CampaignStage;
  entryCount: number;
}

export interface Participation extends CampaignSummary {
  /** The entries that a draw would choose from. */
  candidateCount: number;
  /** The entries that share a contact detail with another. */
  matchingCount: number;
  walkersWithStamps: number;
  walkersWithAllStamps: number;
  stampsBySpot: { spot: Spot; stamps: number }[];
}

export interface StepParticipation {
  walkersWithSteps: number;
  walkersAtTarget: number;
}

export interface CampaignPosters {
  campaign: Campaign;
  isPublished: boolean;
  spots: Spot[];
}

/** Staff set an entry aside, and exclude a walker. Either keeps the entry from winning. */
export type EntryStanding = "eligible" | "setAside" | "excluded";

export interface Entry {
  id: string;
  receipt: string;
  enteredAt: string;
  /** Null once erased. */
  fields: Record<string, string> | null;
  standing: EntryStanding;
}

export interface ContactMatch {
  field: "phone" | "email" | "address";
  /** How many entries have this detail, the entry itself included. */
  entryCount: number;
  /** The receipt of one of the others. */
  receipt: string;
}

export interface ReviewedEntry extends Entry {
  matches: ContactMatch[];
}

/** `search` is part of a receipt. Names are not searched, which keeps them out of addresses and proxies' logs. */
export const entryQuerySchema = searchQuerySchema.extend({ show: z.enum(["all", "matching"]).default("all") });
export type EntryQuery = z.infer<typeof entryQuerySchema>;

/** The form's fields in order, then any that it had when somebody entered and has since lost. */
export function answeredFields(campaign: Campaign, entries: Pick<Entry, "fields">[]): string[] {
  return [...new Set([...campaign.entryFormFields, ...entries.flatMap(({ fields }) => Object.keys(fields ?? {}))])];
}

export function answerOf({ fields }: Pick<Entry, "fields">, field: string): string | undefined {
  return fields && Object.hasOwn(fields, field) ? fields[field] : undefined;
}
