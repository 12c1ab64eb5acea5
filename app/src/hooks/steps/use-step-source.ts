import { readRecentDays } from "@/domain/steps/read-steps";
import { recorderAllowed } from "@/domain/steps/recorder";
import { sourceInUse } from "@/domain/steps/sources";
import { usePermission } from "@/hooks/phone/use-permission";
import { useAction } from "@/hooks/session/use-action";
import { useSession } from "@/hooks/session/use-session";
import { useStored, useStoredValue } from "@/hooks/session/use-stored";
import { latestSource } from "@/storage/daily-steps";

export function useStepSource() {
  const { motion } = useSession();
  const healthState = usePermission("health").state;
  const motionState = usePermission("motion").state;
  const recorderOn = useStoredValue(recorderAllowed);
  const latest = useStored("daily_steps", ["source"], latestSource);
  if (!healthState || !motionState || recorderOn === undefined || latest === undefined) return undefined;

  const motionGranted = motionState === "granted";
  const source = sourceInUse(latest, { health: healthState === "granted", motion: motionGranted && recorderOn });
  return {
    source,
    /** Health is all there is and it has given nothing yet, which on iOS may be a hidden refusal. */
    unproven: source === "health" && latest !== "health",
    motionGranted,
    /** Null on a phone that needs no recorder. */
    recorderOn: motion.recorder ? recorderOn : null,
  };
}

/** Resolves to false when the system shows no prompt any more, so the walker has to go to the health settings. */
export function useConnectHealth() {
  const { state, request } = usePermission("health");
  return useAction(async (session) => {
    const newlyGranted = state !== "granted" && (await request()) === "granted";
    await readRecentDays(session);
    return newlyGranted;
  });
}

export function useOpenHealthSettings() {
  return useAction(({ health }) => health.openSettings());
}

export function useAllowMotion() {
  const { requestOrOpenSettings } = usePermission("motion");
  return useAction(async (session) => {
    await requestOrOpenSettings();
    await readRecentDays(session);
  });
}

export function useSwitchRecorder() {
  return useAction(async (session, on: boolean) => {
    await recorderAllowed.set(session.db, on);
    await readRecentDays(session);
  });
}
