import { useEffect } from "react";
import { followSteps } from "@/domain/steps/live-steps";
import { withDeadline } from "@/domain/sync/deadline";
import { keepSynced } from "@/domain/sync/schedule";
import { refreshEverything } from "@/domain/sync/sync";
import { usePermission } from "@/hooks/phone/use-permission";
import { useSignal } from "@/hooks/phone/use-signal";
import { useWalker } from "@/hooks/profile/use-profile";
import { useAction } from "./use-action";
import { useSession } from "./use-session";

/** Counts and syncs for as long as the app is on screen. Mounted once. */
export function useForegroundSync(): void {
  const session = useSession();
  const isForeground = useSignal(session.foreground);
  const { onboarded } = useWalker();
  const sensorAllowed = usePermission("motion").state === "granted";

  // Finishing onboarding starts it over, because only then may anything be sent.
  useEffect(() => (isForeground ? keepSynced(session) : undefined), [session, isForeground, onboarded]);

  useEffect(
    () => (isForeground ? followSteps(session, { sensorAllowed }) : undefined),
    [session, isForeground, sensorAllowed],
  );
}

/** Pull to refresh, for `<Screen refresh>`. */
export function useRefresh(refresh = refreshEverything) {
  const { isPending, mutate } = useAction((session) => withDeadline(session.clock, refresh(session)));
  return { refreshing: isPending, onRefresh: () => mutate() };
}
