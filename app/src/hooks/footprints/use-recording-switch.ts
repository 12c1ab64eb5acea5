import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { toastAtom } from "@/atoms/toast";
import { startRecording, stopRecording } from "@/domain/footprints/recording";
import { useLanguage } from "@/hooks/display/use-language";
import { usePromptingAction } from "@/hooks/phone/use-permission";
import { useAction } from "@/hooks/session/use-action";
import { useStoredValue } from "@/hooks/session/use-stored";
import { batteryWarningSeen } from "@/storage/walks";
import { distanceText } from "@/utils/format";

export const useBatteryWarningSeen = () => useStoredValue(batteryWarningSeen);

/** Its result is what stood in the way, if anything did. */
export function useStartRecording() {
  const language = useLanguage();
  return usePromptingAction(async (session) => {
    await batteryWarningSeen.set(session.db, true);
    return startRecording(session, language);
  });
}

export function useStopRecording() {
  const { t } = useTranslation();
  const showToast = useSetAtom(toastAtom);
  return useAction(async (session) => {
    const walk = await stopRecording(session);
    showToast(walk ? t("footprints.saved", { distance: distanceText(walk.distanceM) }) : t("footprints.nothingSaved"));
  });
}
