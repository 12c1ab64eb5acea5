import { useTranslation } from "react-i18next";
import { StatusPanel } from "@/components/status/status-panel";
import { useRefresh } from "@/hooks/session/use-sync";

export function NotFetchedPanel() {
  const { t } = useTranslation();
  const { refreshing, onRefresh } = useRefresh();
  return (
    <StatusPanel
      icon="cloud-off-outline"
      title={t("map.notFetched.title")}
      message={t("map.notFetched.note")}
      action={{ label: t("common.retry"), kind: "secondary", busy: refreshing, onPress: onRefresh }}
    />
  );
}
