import type { Spot } from "@machiayumi/contract";

export interface PlannedSpot extends Pick<Spot, "id" | "name" | "nameEn" | "description" | "descriptionEn"> {
  picture: string;
  /** A point of the town plan in ../map/plan/. */
  at: string;
  /** The map draws a building of this size under the spot. */
  building?: [widthM: number, depthM: number];
}
