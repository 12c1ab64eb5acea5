import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/layout/screen";
import { MissingNotice } from "@/components/notices/missing-notices";
import { NoticeArticle } from "@/components/notices/notice-article";
import type { ScreenProps } from "@/constants/routes";
import { useContentItem } from "@/hooks/content/use-content";
import { useReadNotices } from "@/hooks/notices/use-notices";

export function NoticeDetailScreen({ route }: ScreenProps<"NoticeDetail">) {
  const { noticeId } = route.params;
  const { t } = useTranslation();
  const notice = useContentItem("notices", noticeId);
  const readNotices = useReadNotices();

  const shownId = notice?.id;
  useEffect(() => {
    if (shownId) readNotices([shownId]);
  }, [shownId, readNotices]);

  // A tapped notification can swap the notice while the screen is open. The key starts the new one from its top.
  return (
    <Screen key={noticeId} title={t("notices.title")}>
      {notice && <NoticeArticle notice={notice} />}
      {notice === null && <MissingNotice noticeId={noticeId} />}
    </Screen>
  );
}
