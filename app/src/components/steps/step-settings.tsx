import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";
import { ListRow } from "@/components/layout/list-row";
import { Panel } from "@/components/layout/panel";
import { useDateFormats } from "@/hooks/display/use-language";
import { useStepSource } from "@/hooks/steps/use-step-source";
import { useUploadStatus } from "@/hooks/steps/use-upload-status";
import { SourceControls } from "./source-controls";

export function StepSettings() {
  const { t } = useTranslation();
  const dates = useDateFormats();
  const status = useStepSource();
  const uploads = useUploadStatus();
  if (!status || !uploads) return null;

  const { lastUploadAt, waitingCount } = uploads;
  return (
    <Panel title={t("steps.source.heading")}>
      <ListRow icon="shoe-print" label={t("steps.source.label")} value={t(`steps.source.${status.source ?? "none"}`)} />
      <ListRow
        icon="cloud-check-outline"
        label={t("steps.source.lastUpload")}
        value={lastUploadAt === null ? t("steps.source.never") : dates.dayTime(lastUploadAt)}
      />
      <ListRow
        icon="tray-arrow-up"
        label={t("steps.source.waiting")}
        value={
          waitingCount === 0 ? t("steps.source.noneWaiting") : t("steps.source.waitingDays", { count: waitingCount })
        }
      />
      <Divider />
      <SourceControls {...status} />
    </Panel>
  );
}
