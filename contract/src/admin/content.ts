import { z } from "zod";
import { SPOT_CATEGORIES, type ContentItems, type ContentKind, type Route } from "../content.ts";
import { pathLengthM, walkingMinutes } from "../geo.ts";
import { searchQuerySchema } from "./paging.ts";

export const IMAGE_MAX_BYTES = 20 * 1024 * 1024;

/** Stands for a time that the server sets from its own clock, such as that of a notice which is not scheduled. */
export const AT_ONCE = new Date(0).toISOString();

/** "scheduled" is a published notice whose time has not come. */
export const SHOWN_STATUSES = ["published", "scheduled", "draft", "withdrawn"] as const;
export type ShownStatus = (typeof SHOWN_STATUSES)[number];

export const contentQuerySchema = searchQuerySchema.extend({
  status: z.enum(SHOWN_STATUSES).optional(),
  category: z.enum(SPOT_CATEGORIES).optional(),
  /** The imported list that a spot came from. */
  list: z.coerce.number().int().positive().optional(),
});
export type ContentQuery = z.infer<typeof contentQuerySchema>;

export const contentFiltersSchema = contentQuerySchema.omit({ page: true });
export type ContentFilters = z.infer<typeof contentFiltersSchema>;

/** Enough of an item to name it and link to it. */
export interface ItemName {
  kind: ContentKind;
  id: string;
  title: string;
}

/** An item as editors see it. In a list, a route's line is thinned to an outline. */
export interface ContentRecord<Kind extends ContentKind = ContentKind> {
  item: ContentItems[Kind];
  /** An AR asset goes by its spot's name. */
  title: string;
  titleEn?: string;
  status: ShownStatus;
  version: number;
  updatedAt: string;
}

export interface ContentChange<Kind extends ContentKind = ContentKind> {
  item: ContentItems[Kind];
  /** False keeps a draft a draft, and withdraws anything else. */
  published: boolean;
  /** The version that the editor started from, or 0 for a new item. */
  version: number;
}

/** Short enough to keep its QR code coarse, and so easy to scan. */
export function newContentId(): string {
  return Array.from(crypto.getRandomValues(new Uint8Array(8)), (byte) => byte.toString(16).padStart(2, "0")).join("");
}

export function spotIdsOf(item: ContentItems[ContentKind]): string[] {
  if ("spotId" in item) return [item.spotId];
  return "requiredCheckins" in item ? item.requiredCheckins : [];
}

export function imageOf(item: ContentItems[ContentKind]): string | undefined {
  if ("photoUrl" in item) return item.photoUrl;
  return "imageUrl" in item ? item.imageUrl : undefined;
}

export function measureRoute(polyline: Route["polyline"]): Pick<Route, "lengthM" | "estMinutes"> {
  const lengthM = Math.round(pathLengthM(polyline.map(([lat, lng]) => ({ lat, lng }))));
  return { lengthM, estMinutes: walkingMinutes(lengthM) };
}
