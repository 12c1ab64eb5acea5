import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/dialog/confirm-dialog";
import { Text } from "@/components/display/text";
import { Banner } from "@/components/status/banner";
import { isObstacle, type Obstacle } from "@/domain/footprints/access";
import { useAccess } from "@/hooks/footprints/use-access";
import { useRecording } from "@/hooks/footprints/use-walks";
import { useOpenPhoneSettings } from "@/hooks/phone/use-permission";

/** Says how the phone's settings hold back the walk being recorded, if they do. */
export function AccessBanner() {
  const { t } = useTranslation();
  const recording = useRecording();
  const access = useAccess();
  const openSettings = useOpenPhoneSettings();
  if (!recording || !access || access === "always") return null;

  return (
    <Banner
      tone={isObstacle(access) ? "error" : "caution"}
      title={t(`footprints.access.${access}.title`)}
      message={t(`footprints.access.${access}.message`)}
      action={{ label: t("common.openSettings"), onPress: openSettings }}
    />
  );
}

/** Says why a walk could not begin. */
export function ObstacleDialog({ obstacle, onClose }: { obstacle: Obstacle; onClose: () => void }) {
  const { t } = useTranslation();
  const openSettings = useOpenPhoneSettings();

  function leaveForSettings() {
    openSettings();
    onClose();
  }

  return (
    <ConfirmDialog
      title={t(`footprints.access.${obstacle}.title`)}
      confirm={{ label: t("common.openSettings"), onPress: leaveForSettings }}
      onCancel={onClose}
    >
      <Text>{t(`footprints.access.${obstacle}.message`)}</Text>
    </ConfirmDialog>
  );
}
