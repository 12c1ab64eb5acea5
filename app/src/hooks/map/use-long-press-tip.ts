import { useAction } from "@/hooks/session/use-action";
import { useStoredValue } from "@/hooks/session/use-stored";
import { storedValue } from "@/storage/stored-values";
import { useCustomSpots } from "./use-places";

const tipDismissed = storedValue("longPressTipDismissed", false);

/** The tip is due until the walker closes it or has a spot of their own. */
export function useLongPressTip() {
  const isDismissed = useStoredValue(tipDismissed);
  const customSpots = useCustomSpots();
  const { mutate } = useAction(({ db }) => tipDismissed.set(db, true));
  return { isDue: isDismissed === false && customSpots?.length === 0, dismiss: () => mutate() };
}
