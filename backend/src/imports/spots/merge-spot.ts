import type { LatLng, Spot } from "@machiayumi/contract";
import type { ImportedRow } from "@machiayumi/contract/admin/imports";
import type { ListEntry } from "./list-store.ts";

type Facts = ListEntry["listing"];

const WRITTEN_FIELDS = ["description", "nameEn", "descriptionEn"] as const;

export function newSpot(id: string, { rowId, ...facts }: Facts, updatedAt: string): Spot {
  const { description = "", nameEn, descriptionEn } = facts;
  return {
    ...facts,
    id,
    description,
    nameEn: nameEn || undefined,
    descriptionEn: descriptionEn || undefined,
    updatedAt,
  };
}

function positionText({ lat, lng }: LatLng): string {
  return `${lat}, ${lng}`;
}

/**
 * Applies to a spot only what its list has changed since the last import, so editors' corrections stay.
 * A text that an editor has written stays even then.
 */
export function mergeSpot(spot: Spot, earlier: Facts, later: Facts): Spot {
  const merged = { ...spot };
  if (later.name !== earlier.name) merged.name = later.name;
  if (later.category !== earlier.category) merged.category = later.category;
  if (later.lat !== earlier.lat || later.lng !== earlier.lng) {
    merged.lat = later.lat;
    merged.lng = later.lng;
  }
  for (const field of WRITTEN_FIELDS) {
    const text = later[field] ?? "";
    const listed = earlier[field] ?? "";
    const isEditors = (spot[field] ?? "") !== listed;
    if (text !== listed && !isEditors) merged[field] = text;
  }
  return merged;
}

export function changesBetween(before: Spot, after: Spot): ImportedRow["changes"] {
  const texts = (["name", "category", ...WRITTEN_FIELDS] as const).map((field) => ({
    field,
    from: before[field] ?? "",
    to: after[field] ?? "",
  }));
  const position = { field: "position", from: positionText(before), to: positionText(after) } as const;
  return [...texts, position].filter(({ from, to }) => from !== to);
}
