import { useState } from "react";
import { useTranslation } from "react-i18next";
import { NightScreen } from "@/components/layout/night-screen";
import { Screen } from "@/components/layout/screen";
import { CameraRequest } from "@/components/scan/camera-request";
import { Scanner } from "@/components/scan/scanner";
import { StatusPanel } from "@/components/status/status-panel";
import { usePermission } from "@/hooks/phone/use-permission";

export function QrScanScreen() {
  const { t } = useTranslation();
  const { state } = usePermission("camera");
  const [cameraFailed, setCameraFailed] = useState(false);

  if (state === undefined) return <NightScreen />;
  if (state === "granted" && !cameraFailed) return <Scanner onCameraError={() => setCameraFailed(true)} />;
  return (
    <Screen title={t("scan.title")}>
      {state === "granted" ? (
        <StatusPanel
          icon="camera-off-outline"
          title={t("scan.camera.failedTitle")}
          message={t("scan.camera.failed")}
          action={{ label: t("common.retry"), onPress: () => setCameraFailed(false) }}
        />
      ) : (
        <CameraRequest />
      )}
    </Screen>
  );
}
