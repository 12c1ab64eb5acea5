import { useTranslation } from "react-i18next";
import { PanelSlice } from "@/components/layout/panel-slice";
import { ListScreen, Screen } from "@/components/layout/screen";
import { MissingList } from "@/components/notices/missing-notices";
import { NoticeRow } from "@/components/notices/notice-row";
import { UnreadSummary } from "@/components/notices/unread-summary";
import { StatusPanel } from "@/components/status/status-panel";
import { useHasContent } from "@/hooks/content/use-content";
import { useNotices } from "@/hooks/notices/use-notices";
import { useRefresh } from "@/hooks/session/use-sync";

export function NoticesScreen() {
  const { t } = useTranslation();
  const notices = useNotices();
  const hasContent = useHasContent();
  const refresh = useRefresh();
  if (!notices) return <Screen title={t("notices.title")} />;

  return (
    <ListScreen
      title={t("notices.title")}
      refresh={refresh}
      list={{
        data: notices,
        renderItem: ({ item, index }) => (
          <PanelSlice index={index} count={notices.length}>
            <NoticeRow notice={item} />
          </PanelSlice>
        ),
      }}
    >
      {!hasContent && <MissingList />}
      {hasContent && notices.length === 0 && (
        <StatusPanel icon="email-outline" title={t("notices.empty.title")} message={t("notices.empty.message")} />
      )}
      {notices.length > 0 && <UnreadSummary notices={notices} />}
    </ListScreen>
  );
}
