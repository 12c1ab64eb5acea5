import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/layout/list-row";
import { Panel } from "@/components/layout/panel";
import { useHealthName } from "@/hooks/display/use-health-name";
import { useDateFormats } from "@/hooks/display/use-language";
import { useStepSource } from "@/hooks/steps/use-step-source";
import { useUploadStatus } from "@/hooks/steps/use-upload-status";
import { SourceControls } from "./source-controls";

export function StepSettings() {
  const { t } = useTranslation();
  const health = useHealthName();
  const dates = useDateFormats();
  const status = useStepSource();
  const uploads = useUploadStatus();
  if (!status || !uploads) return null;

  const { lastUploadAt, waitingCount } = uploads;
  const source = status.source === "health" ? health : t(`steps.source.${status.source ?? "none"}`);
  return (
    <Panel title={t("steps.source.heading")}>
      <ListRow icon="shoe-print" label={t("steps.source.label")} value={source} />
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
      <SourceControls {...status} />
    </Panel>
  );
}
