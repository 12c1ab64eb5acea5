import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useSession } from "@/hooks/session/use-session";
import type { Fix } from "@/services/location";
import { usePermission } from "./use-permission";
import { usePhoneState } from "./use-phone-state";
import { useSignal } from "./use-signal";

/** The latest fix while this screen is in view and location is allowed, otherwise null. It never prompts. */
export function usePosition(): Fix | null {
  const { location, foreground } = useSession();
  const allowed = usePermission("location").state === "granted";
  const isFocused = useIsFocused();
  const isForeground = useSignal(foreground);
  const [fix, setFix] = useState<Fix | null>(null);

  useEffect(() => {
    if (!allowed || !isFocused || !isForeground) return;
    const stopWatching = location.watch(setFix);
    return () => {
      stopWatching();
      setFix(null);
    };
  }, [location, allowed, isFocused, isForeground]);

  return fix;
}

export function useLocationPrecision() {
  return usePhoneState("locationPrecision", useSession().location.precision);
}
