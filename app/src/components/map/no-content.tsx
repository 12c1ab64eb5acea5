import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { StatusPanel } from "@/components/status/status-panel";
import { useHasContent } from "@/hooks/content/use-content";
import { useRefresh } from "@/hooks/session/use-sync";

/** An empty list of the city's content. Until that has arrived once, it says so in place of the given texts. */
export function NoContent(empty: ComponentProps<typeof StatusPanel>) {
  const { t } = useTranslation();
  const { refreshing, onRefresh } = useRefresh();
  if (useHasContent()) return <StatusPanel {...empty} />;
  return (
    <StatusPanel
      icon="cloud-off-outline"
      title={t("map.notFetched.title")}
      message={t("map.notFetched.note")}
      action={{ label: t("common.retry"), kind: "secondary", busy: refreshing, onPress: onRefresh }}
    />
  );
}
