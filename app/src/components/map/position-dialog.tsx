import { useTranslation } from "react-i18next";
import { Dialog } from "@/components/dialog/dialog";
import { Text } from "@/components/display/text";
import type { ButtonProps } from "@/components/form/button";
import type { PositionObstacle } from "@/domain/map/find-me";
import { useOpenPhoneSettings } from "@/hooks/phone/use-permission";

export function PositionDialog({ obstacle, onClose }: { obstacle: PositionObstacle; onClose: () => void }) {
  const { t } = useTranslation();
  const openPhoneSettings = useOpenPhoneSettings();

  function openSettings() {
    openPhoneSettings();
    onClose();
  }

  const close: ButtonProps = { label: t("common.close"), onPress: onClose };
  const settings: ButtonProps = { label: t("common.openSettings"), onPress: openSettings };
  const isAppSetting = obstacle === "denied" || obstacle === "approximate";
  return (
    <Dialog
      title={t("map.position.title")}
      actions={isAppSetting ? [settings, { ...close, kind: "plain" }] : [close]}
      onClose={onClose}
    >
      <Text>{t(`map.position.${obstacle}`)}</Text>
    </Dialog>
  );
}
