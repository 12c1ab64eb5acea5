import { SPOT_CATEGORIES, startOfCityDay, type Spot, type SpotCategory } from "@machiayumi/contract";
import { point, positionOf } from "./map/geometry/points.ts";
import type { SampleTown } from "./sample-town.ts";
import { AR_SPOTS } from "./spots/ar.ts";
import { FACILITIES } from "./spots/facilities.ts";
import { HERITAGE_SITES } from "./spots/heritage.ts";
import { MILEAGE_SHOPS } from "./spots/mileage-shops.ts";
import type { PlannedSpot } from "./spots/planned-spot.ts";
import { SIGHTS } from "./spots/tourism.ts";

export const PLANNED_SPOTS: Record<SpotCategory, PlannedSpot[]> = {
  facility: FACILITIES,
  tourism: SIGHTS,
  heritage: HERITAGE_SITES,
  mileageShop: MILEAGE_SHOPS,
  arSpot: AR_SPOTS,
};

export function sampleSpots(town: SampleTown): Spot[] {
  const updatedAt = new Date(startOfCityDay(town.today)).toISOString();
  return SPOT_CATEGORIES.flatMap((category) =>
    PLANNED_SPOTS[category].map(({ picture, at, building, ...texts }) => ({
      ...texts,
      ...positionOf(point(at)),
      category,
      photoUrl: town.picture(picture),
      updatedAt,
    })),
  );
}
