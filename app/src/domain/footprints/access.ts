import type { Services } from "@/services";

/** Why nothing can be recorded. An approximate position is kilometres out, so every fix would be dropped. */
export type Obstacle = "denied" | "off" | "approximate";

/** What the phone's location settings let footprints do. */
export type Access = "always" | "whileOpen" | Obstacle;

export function isObstacle(access: Access): access is Obstacle {
  return access !== "always" && access !== "whileOpen";
}

export async function readAccess({ permissions, location }: Services): Promise<Access> {
  const precision = await location.precision();
  // With the phone's switch off, iOS reports the permission as denied too.
  if (precision === "off") return "off";
  if ((await permissions.location.check()) !== "granted") return "denied";
  if (precision === "approximate") return "approximate";
  return (await permissions.backgroundLocation.check()) === "granted" ? "always" : "whileOpen";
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
