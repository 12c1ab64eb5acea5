import { useTranslation } from "react-i18next";
import { Banner } from "@/components/status/banner";
import type { SavingStatus } from "@/hooks/ar/use-photo-saving";
import { useAnnouncement } from "@/hooks/display/use-announcement";

interface Props {
  status: SavingStatus;
  onRetry: () => void;
  onDone: () => void;
}

export function SavingOutcome({ status, onRetry, onDone }: Props) {
  const { t } = useTranslation();
  const outcome = t(`ar.photo.${status}`);
  useAnnouncement(outcome);

  if (status === "failed") {
    const retry = { label: t("common.retry"), onPress: onRetry };
    return <Banner tone="error" title={outcome} message={t("ar.photo.failedHint")} action={retry} />;
  }
  return (
    <Banner
      tone={status === "saved" ? "success" : "info"}
      message={outcome}
      action={{ label: t("ar.photo.backToCamera"), icon: "camera", busy: status === "saving", onPress: onDone }}
    />
  );
}
