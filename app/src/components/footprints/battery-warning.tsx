import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/dialog/confirm-dialog";
import { IconLine } from "@/components/display/icon-line";
import { Text } from "@/components/display/text";

/** It comes before the system's prompts, so it is also the disclosure that Google Play wants for background location. */
export function BatteryWarning({ onAccept, onCancel }: { onAccept: () => void; onCancel: () => void }) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t("footprints.battery.title")}
      confirm={{ label: t("footprints.battery.confirm"), onPress: onAccept }}
      onCancel={onCancel}
    >
      <IconLine icon="map-marker-radius-outline">{t("footprints.battery.background")}</IconLine>
      <IconLine icon="battery-alert-variant-outline" iconColor="accent">
        {t("footprints.battery.turnOff")}
      </IconLine>
      <IconLine icon="timer-outline">{t("footprints.battery.limit")}</IconLine>
      <Text color="quiet">{t("footprints.battery.always")}</Text>
    </ConfirmDialog>
  );
}
