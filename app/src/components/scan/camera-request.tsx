import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { StatusPanel } from "@/components/status/status-panel";
import { useOpenPhoneSettings, usePermission } from "@/hooks/phone/use-permission";

/** Asks for the camera straight away, since the walker has just chosen to scan. After a refusal, it says what to do. */
export function CameraRequest() {
  const { t } = useTranslation();
  const { state, request } = usePermission("camera");
  const openSettings = useOpenPhoneSettings();
  const askOnce = useEffectEvent(() => void request());
  useEffect(() => askOnce(), []);

  return state === "denied" ? (
    <StatusPanel
      icon="camera-off-outline"
      title={t("scan.camera.deniedTitle")}
      message={t("scan.camera.denied")}
      action={{ label: t("common.openSettings"), onPress: openSettings }}
    />
  ) : (
    <StatusPanel
      icon="qrcode-scan"
      title={t("scan.camera.title")}
      message={t("scan.camera.ask")}
      action={{ label: t("scan.camera.allow"), onPress: () => void request() }}
    />
  );
}
