import { cityDateOf, DAY_MS, startOfCityDay, type CityDate } from "@machiayumi/contract";
import { useCallback, useSyncExternalStore } from "react";
import { repeat } from "@/domain/sync/repeat";
import { useSession } from "@/hooks/session/use-session";
import type { Services } from "@/services";
import type { Unsubscribe } from "@/utils/signal";

function onEachNewDay({ clock, foreground }: Services, listener: () => void): Unsubscribe {
  const checks = repeat(clock, () => {
    listener();
    return startOfCityDay(cityDateOf(clock.now())) + DAY_MS - clock.now();
  });
  // The timer stands still while the app is suspended.
  const stopListening = foreground.subscribe(checks.runNow);
  return () => {
    stopListening();
    checks.stop();
  };
}

/** The city's date. It changes at the city's midnight, also with the app open. */
export function useToday(): CityDate {
  const session = useSession();
  const subscribe = useCallback((listener: () => void) => onEachNewDay(session, listener), [session]);
  return useSyncExternalStore(subscribe, () => cityDateOf(session.clock.now()));
}
