import { readdir } from "node:fs/promises";
import path from "node:path";
import { saveManyContent } from "@machiayumi/backend/content/store";
import type { Database } from "@machiayumi/backend/database/database";
import { saveImage } from "@machiayumi/backend/images/store";
import { cityDateOf, CONTENT_KINDS, type ContentItems, type ContentKind } from "@machiayumi/contract";
import sharp from "sharp";
import { sampleArAssets } from "../../sample-town/ar-assets.ts";
import { sampleCampaigns } from "../../sample-town/campaigns.ts";
import { sampleMilestones } from "../../sample-town/milestones.ts";
import { sampleNotices } from "../../sample-town/notices.ts";
import { sampleRoutes } from "../../sample-town/routes.ts";
import type { SampleTown } from "../../sample-town/sample-town.ts";
import { sampleSpots } from "../../sample-town/spots.ts";

const PICTURE_FOLDER = path.join(import.meta.dirname, "../../sample-town/pictures");

const SAMPLES: Record<ContentKind, (town: SampleTown) => ContentItems[ContentKind][]> = {
  spots: sampleSpots,
  routes: sampleRoutes,
  arAssets: sampleArAssets,
  milestones: sampleMilestones,
  notices: sampleNotices,
  campaigns: sampleCampaigns,
};

async function storePictures(database: Database, now: number): Promise<SampleTown["picture"]> {
  const files = (await readdir(PICTURE_FOLDER)).filter((file) => file.endsWith(".svg"));
  const paths = new Map<string, string>();
  await Promise.all(
    files.map(async (file) => {
      const drawing = sharp(path.join(PICTURE_FOLDER, file)).png({ compressionLevel: 0 });
      // Only what floats over the camera's view is transparent.
      const upload = await (file.startsWith("ar-") ? drawing : drawing.removeAlpha()).toBuffer();
      paths.set(file, (await saveImage(database, upload, now)).path);
    }),
  );

  return (name) => {
    const stored = paths.get(`${name}.svg`);
    if (!stored) throw new Error(`The sample town has no picture named ${name}.`);
    return stored;
  };
}

/** Publishes the sample content with its dates moved up to today. What was changed in the back office stays. */
export async function seedContent(database: Database, now: number): Promise<void> {
  const town = { today: cityDateOf(now), picture: await storePictures(database, now) };
  for (const kind of CONTENT_KINDS) {
    const edits = await database.selectFrom("auditLog").select("itemId").where("kind", "=", kind).execute();
    const writes = SAMPLES[kind](town)
      .filter(({ id }) => !edits.some(({ itemId }) => itemId === id))
      .map((item) => ({ item, status: "published" as const }));
    await saveManyContent(database, kind, writes, now);
  }
}
