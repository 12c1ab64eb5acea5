import { useTranslation } from "react-i18next";
import { StatusPanel } from "@/components/status/status-panel";
import { useHasContent } from "@/hooks/content/use-content";
import { useRefresh } from "@/hooks/session/use-sync";

export function NoPlaces() {
  const { t } = useTranslation();
  const { refreshing, onRefresh } = useRefresh();
  if (useHasContent()) {
    return <StatusPanel icon="camera-outline" title={t("ar.none.title")} message={t("ar.none.message")} />;
  }
  return (
    <StatusPanel
      icon="cloud-off-outline"
      title={t("ar.notFetched.title")}
      message={t("ar.notFetched.message")}
      action={{ label: t("common.retry"), busy: refreshing, onPress: onRefresh }}
    />
  );
}
