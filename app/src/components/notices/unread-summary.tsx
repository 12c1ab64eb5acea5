import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { Button } from "@/components/form/button";
import { Panel } from "@/components/layout/panel";
import { Row } from "@/components/layout/row";
import type { ListedNotice } from "@/domain/notices/reading";
import { useAnnouncement } from "@/hooks/display/use-announcement";
import { useReadNotices } from "@/hooks/notices/use-notices";

export function UnreadSummary({ notices }: { notices: ListedNotice[] }) {
  const { t } = useTranslation();
  const readNotices = useReadNotices();
  const unreadIds = notices.filter(({ read }) => !read).map(({ id }) => id);
  useAnnouncement(unreadIds.length === 0 ? t("notices.allRead") : null);

  return (
    <Panel>
      {unreadIds.length === 0 ? (
        <Row>
          <Icon name="check-circle" color="success" />
          <Text>{t("notices.allRead")}</Text>
        </Row>
      ) : (
        <Row spread style={styles.unread}>
          <Text variant="title">{t("notices.unreadCount", { unread: unreadIds.length })}</Text>
          <Button kind="secondary" label={t("notices.markAllRead")} onPress={() => readNotices(unreadIds)} />
        </Row>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ unread: { rowGap: 8 } });
