import { isInCity } from "@machiayumi/contract/map/bounds";
import { waitForFix } from "@/domain/campaigns/wait-for-fix";
import type { Services } from "@/services";
import type { Fix } from "@/services/location";

export type PositionObstacle = "denied" | "off" | "approximate" | "noFix" | "outside";

/** Where on the city's map the walker is, or why that cannot be told. */
export async function findMe(services: Services): Promise<Fix | PositionObstacle> {
  const precision = await services.location.precision();
  if (precision === "off") return "off";
  if ((await services.permissions.location.check()) !== "granted") return "denied";
  if (precision === "approximate") return "approximate";

  const fix = await waitForFix(services);
  if (!fix) return "noFix";
  return isInCity(fix) ? fix : "outside";
}
