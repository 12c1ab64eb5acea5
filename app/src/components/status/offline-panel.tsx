import { useTranslation } from "react-i18next";
import { StatusPanel } from "./status-panel";

interface Props {
  title?: string;
  message: string;
  busy?: boolean;
  onRetry: () => void;
}

export function OfflinePanel({ title, message, busy, onRetry }: Props) {
  const { t } = useTranslation();
  return (
    <StatusPanel
      icon="cloud-off-outline"
      title={title ?? t("common.offline")}
      message={message}
      action={{ label: t("common.retry"), kind: "secondary", busy, onPress: onRetry }}
    />
  );
}
