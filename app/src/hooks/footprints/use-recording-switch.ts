import { useQueryClient } from "@tanstack/react-query";
import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { toastAtom } from "@/atoms/toast";
import { QUERY_KEYS } from "@/constants/query-keys";
import { startRecording, stopRecording } from "@/domain/footprints/recording";
import { useLanguage } from "@/hooks/display/use-language";
import { useAction } from "@/hooks/session/use-action";
import { useStoredValue } from "@/hooks/session/use-stored";
import { batteryWarningSeen } from "@/storage/walks";
import { distanceText } from "@/utils/format";

export const useBatteryWarningSeen = () => useStoredValue(batteryWarningSeen);

/** Its result is what stood in the way, if anything did. */
export function useStartRecording() {
  const language = useLanguage();
  const queries = useQueryClient();
  return useAction(async (session) => {
    await batteryWarningSeen.set(session.db, true);
    // The prompts may have changed permissions that other screens show.
    return startRecording(session, language).finally(
      () => void queries.invalidateQueries({ queryKey: QUERY_KEYS.phone() }),
    );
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
