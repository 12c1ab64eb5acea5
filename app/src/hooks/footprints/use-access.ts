import { useTranslation } from "react-i18next";
import { isObstacle, readAccess } from "@/domain/footprints/access";
import { usePhoneState } from "@/hooks/phone/use-phone-state";
import { useSession } from "@/hooks/session/use-session";

export function useAccess() {
  const session = useSession();
  return usePhoneState("footprintAccess", () => readAccess(session));
}

/** How a walk that is switched on is doing, for the live panel and the strip. */
export function useRecordingStatus() {
  const { t } = useTranslation();
  const access = useAccess();
  return access && isObstacle(access)
    ? ({ isPaused: true, icon: "pause-circle", label: t("footprints.live.paused") } as const)
    : ({ isPaused: false, icon: "record-circle", label: t("footprints.live.recording") } as const);
}
