import type { LatLng } from "@machiayumi/contract";
import { findMe } from "@/domain/map/find-me";
import { usePermission } from "@/hooks/phone/use-permission";
import { useAction } from "@/hooks/session/use-action";

/** Asks for location if need be, and reports the walker's position once. */
export function useFindMe(onFound?: (position: LatLng) => void) {
  const { request } = usePermission("location");
  const { mutate, isPending, data, reset } = useAction(async (session) => {
    await request();
    return findMe(session);
  });

  function find() {
    mutate(undefined, {
      onSuccess: (outcome) => {
        if (typeof outcome !== "string") onFound?.(outcome);
      },
    });
  }

  return { find, isFinding: isPending, obstacle: typeof data === "string" ? data : null, dismissObstacle: reset };
}
