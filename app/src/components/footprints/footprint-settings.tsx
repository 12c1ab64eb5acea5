import { useTranslation } from "react-i18next";
import { Panel } from "@/components/layout/panel";
import { AccessBanner } from "./access-notes";
import { RecordingSwitch } from "./recording-switch";

export function FootprintSettings() {
  const { t } = useTranslation();
  return (
    <Panel title={t("common.tabs.Footprints")}>
      <RecordingSwitch />
      <AccessBanner />
    </Panel>
  );
}
