import { isInCity } from "@machiayumi/contract/map/bounds";
import { requestLocation, type LocationObstacle } from "@/domain/position/obstacle";
import { waitForFix } from "@/domain/position/wait-for-fix";
import type { Services } from "@/services";
import type { Fix } from "@/services/location";

export type PositionObstacle = LocationObstacle | "noFix" | "outside";

/** Where on the city's map the walker is, or why that cannot be told. Asks for location if need be. */
export async function findMe(services: Services): Promise<Fix | PositionObstacle> {
  const obstacle = await requestLocation(services);
  if (obstacle) return obstacle;

  const fix = await waitForFix(services);
  if (!fix) return "noFix";
  return isInCity(fix) ? fix : "outside";
}
