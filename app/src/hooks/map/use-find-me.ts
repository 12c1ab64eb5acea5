import type { LatLng } from "@machiayumi/contract";
import { findMe } from "@/domain/map/find-me";
import { usePromptingAction } from "@/hooks/phone/use-permission";

/** Asks for location if need be, and reports the walker's position once. */
export function useFindMe(onFound?: (position: LatLng) => void) {
  const { mutate, isPending, data, reset } = usePromptingAction(findMe);

  function find() {
    mutate(undefined, {
      onSuccess: (outcome) => {
        if (typeof outcome !== "string") onFound?.(outcome);
      },
    });
  }

  return { find, isFinding: isPending, obstacle: typeof data === "string" ? data : null, dismissObstacle: reset };
}
