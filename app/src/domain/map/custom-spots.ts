import { characterCount, isPlainText, tidyLine, type LatLng } from "@machiayumi/contract";
import { z } from "zod";
import { CUSTOM_SPOT_ICON_NAMES } from "@/constants/pins";
import type { Services } from "@/services";
import { putCustomSpot, type CustomSpot } from "@/storage/custom-spots";

export const MAX_CUSTOM_SPOTS = 200;
export const MAX_LENGTHS = { name: 30, note: 500 };

const textOfAtMost = (length: number) =>
  z
    .string()
    .refine(isPlainText, "bad_character")
    .refine((text) => characterCount(text) <= length, "too_long");

export const fieldErrorSchema = z.enum(["empty", "too_long", "bad_character"]);

export const customSpotFieldsSchema = z.object({
  icon: z.enum(CUSTOM_SPOT_ICON_NAMES),
  name: z.string().overwrite(tidyLine).min(1, "empty").pipe(textOfAtMost(MAX_LENGTHS.name)),
  note: z.string().trim().pipe(textOfAtMost(MAX_LENGTHS.note)),
});

/** It has its id from the start, so pressing Save twice stores one spot. */
export function blankCustomSpot({ system }: Services, { lat, lng }: LatLng): CustomSpot {
  return { id: system.randomUuid(), category: "mySpot", name: "", icon: "star", note: "", lat, lng };
}

/** False when the spot is new and there is no room for it. */
export function saveCustomSpot({ db, clock }: Services, spot: CustomSpot): Promise<boolean> {
  return putCustomSpot(db, spot, { now: clock.now(), limit: MAX_CUSTOM_SPOTS });
}
