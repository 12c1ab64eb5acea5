import { city, type ContentItems, type ContentKind } from "@machiayumi/contract";
import sharp from "sharp";
import { saveContent } from "../content/store.ts";
import type { ContentStatus } from "../content/tables.ts";
import { saveImage } from "../images/store.ts";
import type { TestBackend } from "./backend.ts";

const imageUrl = "/images/example.jpg";

const EXAMPLES: ContentItems = {
  spots: {
    id: "s1",
    name: "市役所",
    category: "facility",
    ...city.centre,
    description: "",
    updatedAt: "2027-03-01T00:00:00.000Z",
  },
  routes: {
    id: "r1",
    name: "港の散歩道",
    description: "",
    polyline: [
      [33.02, 130.43],
      [33.029, 130.43],
    ],
    lengthM: 1001,
    estMinutes: 15,
  },
  arAssets: { id: "a1", spotId: "s1", imageUrl, heightM: 2, infoText: "", triggerRadiusM: 30 },
  milestones: { id: "m1", thresholdSteps: 10_000, imageUrl, title: "灯台", caption: "" },
  notices: { id: "n1", title: "お知らせ", body: "", publishedAt: "2027-03-01T00:00:00.000Z" },
  campaigns: {
    id: "c1",
    title: "春のスタンプラリー",
    description: "",
    prize: "",
    startsAt: "2027-03-01",
    endsAt: "2027-03-31",
    requiredCheckins: [],
    entryFormFields: [],
  },
};

/** A valid item, with only the fields that a test cares about changed. */
export function exampleItem<Kind extends ContentKind>(
  kind: Kind,
  fields: Partial<ContentItems[Kind]> = {},
): ContentItems[Kind] {
  return { ...EXAMPLES[kind], ...fields };
}

/** Stores an example item, replacing any with the same id. */
export async function addContent<Kind extends ContentKind>(
  { database, clock }: TestBackend,
  kind: Kind,
  fields: Partial<ContentItems[Kind]> = {},
  status: ContentStatus = "published",
): Promise<ContentItems[Kind]> {
  const stored = await saveContent(database, kind, { item: exampleItem(kind, fields), status }, clock.now());
  return stored.item;
}

/** A one-colour picture, ready for `.png()` or `.jpeg()`. */
export function plainPicture(width = 40, height = 30, background = "#23406E") {
  return sharp({ create: { width, height, channels: 3, background } });
}

/** Stores a small picture, and returns its path. */
export async function addImage({ database, clock }: TestBackend): Promise<string> {
  const { path } = await saveImage(database, await plainPicture().png().toBuffer(), clock.now());
  return path;
}
