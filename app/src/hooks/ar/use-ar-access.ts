import { usePermission } from "@/hooks/phone/use-permission";
import { useLocationPrecision } from "@/hooks/phone/use-position";
import { useAction } from "@/hooks/session/use-action";
import type { PermissionState } from "@/services/permissions";

const NEEDED = ["location", "camera", "photos"] as const;

/** Something that only the phone's settings can put right: a refused permission, or location that is off or rough. */
export type Obstacle = (typeof NEEDED)[number] | "off" | "approximate";

export function useArAccess() {
  const permissions = {
    location: usePermission("location"),
    camera: usePermission("camera"),
    photos: usePermission("photos"),
  };
  const precision = useLocationPrecision();
  const inState = (state: PermissionState | undefined) => NEEDED.filter((name) => permissions[name].state === state);

  const unasked = inState("undetermined");
  const asking = useAction(async () => {
    for (const name of unasked) await permissions[name].request();
  });

  const locationAllowed = permissions.location.state === "granted";
  const poorLocation = locationAllowed && precision && precision !== "precise" ? [precision] : [];
  const obstacles: Obstacle[] = [...poorLocation, ...inState("denied")];

  return {
    isChecked: inState(undefined).length === 0,
    isComplete: inState("granted").length === NEEDED.length && obstacles.length === 0,
    canLocate: locationAllowed && precision !== "off",
    obstacles,
    unasked,
    ask: () => asking.mutate(),
    isAsking: asking.isPending,
  };
}

export type ArAccess = ReturnType<typeof useArAccess>;
