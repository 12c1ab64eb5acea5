import { readLocationObstacle, type LocationObstacle } from "@/domain/position/obstacle";
import type { Services } from "@/services";

/** Why nothing can be recorded. */
export type Obstacle = LocationObstacle;

/** What the phone's location settings let footprints do. */
type Access = "always" | "whileOpen" | Obstacle;

export function isObstacle(access: Access): access is Obstacle {
  return access !== "always" && access !== "whileOpen";
}

export async function readAccess(services: Services): Promise<Access> {
  const obstacle = await readLocationObstacle(services);
  if (obstacle) return obstacle;
  return (await services.permissions.backgroundLocation.check()) === "granted" ? "always" : "whileOpen";
}

export async function requestAccess(services: Services): Promise<Access> {
  const { location, backgroundLocation } = services.permissions;
  await location.request();
  const access = await readAccess(services);
  // Android asks by opening its settings, so a walker who has said no is not sent there before every walk.
  if (access !== "whileOpen" || (await backgroundLocation.check()) === "denied") return access;
  await backgroundLocation.request();
  return readAccess(services);
}
