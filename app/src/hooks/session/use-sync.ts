import { useEffect } from "react";
import { followSteps } from "@/domain/steps/live-steps";
import { withDeadline } from "@/domain/sync/deadline";
import { keepSynced } from "@/domain/sync/schedule";
import { syncEverything } from "@/domain/sync/sync";
import { usePermission } from "@/hooks/phone/use-permission";
import { useSignal } from "@/hooks/phone/use-signal";
import { useWalker } from "@/hooks/profile/use-profile";
import { UnreachableError } from "@/utils/errors";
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
export function useRefresh() {
  const { isPending, mutate } = useAction(async (session) => {
    const allGotThrough = await withDeadline(session.clock, syncEverything(session));
    if (!allGotThrough) throw new UnreachableError();
  });
  return { refreshing: isPending, onRefresh: () => mutate() };
}
