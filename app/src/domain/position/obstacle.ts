import type { Services } from "@/services";

/** Why the phone's settings give no usable position. An approximate one is kilometres out. */
export type LocationObstacle = "denied" | "off" | "approximate";

export async function readLocationObstacle({ location, permissions }: Services): Promise<LocationObstacle | null> {
  const precision = await location.precision();
  // With the phone's switch off, iOS reports the permission as denied too.
  if (precision === "off") return "off";
  if ((await permissions.location.check()) !== "granted") return "denied";
  return precision === "approximate" ? "approximate" : null;
}

/** Prompts if the system still will. Resolves to what stands in the way after that. */
export async function requestLocation(services: Services): Promise<LocationObstacle | null> {
  await services.permissions.location.request();
  return readLocationObstacle(services);
}
