import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { useHasContent } from "@/hooks/content/use-content";
import { useRefresh } from "@/hooks/session/use-sync";
import { OfflinePanel } from "./offline-panel";
import { StatusPanel } from "./status-panel";

/** An empty list of the city's content. Until that has arrived once, it says so in place of the given texts. */
export function NoContent(empty: ComponentProps<typeof StatusPanel>) {
  const { t } = useTranslation();
  const { refreshing, onRefresh } = useRefresh();
  if (useHasContent()) return <StatusPanel {...empty} />;
  return (
    <OfflinePanel
      title={t("common.notFetched.title")}
      message={t("common.notFetched.message")}
      busy={refreshing}
      onRetry={onRefresh}
    />
  );
}
