import { z } from "zod";
import { cityDateSchema } from "./calendar.ts";
import { latitudeSchema, longitudeSchema } from "./geo.ts";
import { CONTENT_BODY_MAX_LENGTH, CONTENT_TITLE_MAX_LENGTH, DEFAULT_AR_RADIUS_M, ROUTE_MAX_POINTS } from "./limits.ts";
import { isPlainText } from "./text.ts";

export const SPOT_CATEGORIES = ["facility", "tourism", "heritage", "mileageShop", "arSpot"] as const;
export type SpotCategory = (typeof SPOT_CATEGORIES)[number];

/** Safe as it stands in a path and in a QR code. */
export const contentIdSchema = z.string().regex(/^[\w-]{1,64}$/);

const text = z.string().trim().refine(isPlainText, "bad_character");
const title = text.min(1).max(CONTENT_TITLE_MAX_LENGTH);
const titleEn = text.max(CONTENT_TITLE_MAX_LENGTH).optional();
const body = text.max(CONTENT_BODY_MAX_LENGTH);
const bodyEn = body.optional();
const instant = z.iso.datetime();
const stepTarget = z.int().positive().max(1_000_000_000);
/** A path on the content server. The picture at a path never changes. */
const imagePath = z.string().regex(/^\/images\/[\w-]+\.\w+$/);

export const spotSchema = z.object({
  id: contentIdSchema,
  name: title,
  nameEn: titleEn,
  category: z.enum(SPOT_CATEGORIES),
  lat: latitudeSchema,
  lng: longitudeSchema,
  description: body,
  descriptionEn: bodyEn,
  photoUrl: imagePath.optional(),
  updatedAt: instant,
});
export type Spot = z.infer<typeof spotSchema>;

export const routeSchema = z.object({
  id: contentIdSchema,
  name: title,
  nameEn: titleEn,
  description: body,
  descriptionEn: bodyEn,
  polyline: z
    .array(z.tuple([latitudeSchema, longitudeSchema]))
    .min(2)
    .max(ROUTE_MAX_POINTS),
  lengthM: z.int().nonnegative(),
  estMinutes: z.int().positive(),
});
export type Route = z.infer<typeof routeSchema>;

const arAssetSchema = z.object({
  id: contentIdSchema,
  spotId: contentIdSchema,
  imageUrl: imagePath,
  bearingDeg: z.number().min(0).max(360).optional(),
  heightM: z.number().min(0).max(100),
  infoText: body,
  infoTextEn: bodyEn,
  triggerRadiusM: z.int().positive().max(1000).default(DEFAULT_AR_RADIUS_M),
});
export type ArAsset = z.infer<typeof arAssetSchema>;

const milestoneSchema = z.object({
  id: contentIdSchema,
  thresholdSteps: stepTarget,
  imageUrl: imagePath,
  title,
  titleEn,
  caption: body,
  captionEn: bodyEn,
});
export type Milestone = z.infer<typeof milestoneSchema>;

export const noticeSchema = z.object({ id: contentIdSchema, title, titleEn, body, bodyEn, publishedAt: instant });
export type Notice = z.infer<typeof noticeSchema>;

const hasNoRepeats = (values: string[]) => new Set(values).size === values.length;

const campaignSchema = z
  .object({
    id: contentIdSchema,
    title,
    titleEn,
    description: body,
    descriptionEn: bodyEn,
    prize: body,
    prizeEn: bodyEn,
    imageUrl: imagePath.optional(),
    startsAt: cityDateSchema,
    endsAt: cityDateSchema,
    requiredSteps: stepTarget.optional(),
    requiredCheckins: z.array(contentIdSchema).max(100).refine(hasNoRepeats, "repeated"),
    entryFormFields: z.array(title).max(20).refine(hasNoRepeats, "repeated"),
  })
  .refine(({ startsAt, endsAt }) => startsAt <= endsAt, { path: ["endsAt"], error: "ends_before_start" });
export type Campaign = z.infer<typeof campaignSchema>;

export const CONTENT_KINDS = ["spots", "routes", "arAssets", "milestones", "notices", "campaigns"] as const;
export type ContentKind = (typeof CONTENT_KINDS)[number];

export interface ContentItems {
  spots: Spot;
  routes: Route;
  arAssets: ArAsset;
  milestones: Milestone;
  notices: Notice;
  campaigns: Campaign;
}

export const contentSchemas: { [Kind in ContentKind]: z.ZodType<ContentItems[Kind]> } = {
  spots: spotSchema,
  routes: routeSchema,
  arAssets: arAssetSchema,
  milestones: milestoneSchema,
  notices: noticeSchema,
  campaigns: campaignSchema,
};

export const contentReplySchema = z.object({
  spots: z.array(spotSchema),
  routes: z.array(routeSchema),
  arAssets: z.array(arAssetSchema),
  milestones: z.array(milestoneSchema),
  notices: z.array(noticeSchema),
  campaigns: z.array(campaignSchema),
  removed: z.array(z.object({ kind: z.enum(CONTENT_KINDS), id: contentIdSchema })),
  /** What the next call sends as `since`. */
  cursor: z.string(),
  /** True when the reply holds all published content, so whatever else a phone has cached is gone. */
  full: z.boolean(),
});
export type ContentReply = z.infer<typeof contentReplySchema>;
