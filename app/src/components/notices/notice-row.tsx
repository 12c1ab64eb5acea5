import { announcementOf, cityDateOf } from "@machiayumi/contract";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/display/icon";
import { IconDisc } from "@/components/display/icon-disc";
import { Text } from "@/components/display/text";
import { Touchable } from "@/components/form/touchable";
import { Row } from "@/components/layout/row";
import { GUTTER, PANEL_INSET } from "@/constants/layout";
import type { ListedNotice } from "@/domain/notices/reading";
import { useColors } from "@/hooks/display/use-colors";
import { useDateFormats, useLanguage } from "@/hooks/display/use-language";

function Envelope({ read }: { read: boolean }) {
  const colors = useColors();
  if (read) return <IconDisc name="email-open-outline" color="quiet" ground="sunken" />;
  return (
    <View>
      <IconDisc name="email" />
      <View style={[styles.dot, { backgroundColor: colors.accent, borderColor: colors.panel }]} />
    </View>
  );
}

interface Props {
  notice: ListedNotice;
  /** The date and title alone, for a panel that holds one notice. */
  brief?: boolean;
}

export function NoticeRow({ notice, brief = false }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { noticeId, title, excerpt } = announcementOf(notice, useLanguage());
  const date = useDateFormats().fullDay(cityDateOf(Date.parse(notice.publishedAt)));
  const spoken = notice.read ? [title, date] : [t("notices.unread"), title, date];

  return (
    <Touchable
      aria-label={spoken.join(", ")}
      onPress={() => navigation.navigate("NoticeDetail", { noticeId })}
      style={[styles.row, !brief && styles.inList]}
    >
      <Envelope read={notice.read} />
      <View style={styles.texts}>
        <Row>
          <Row spread style={styles.dateLine}>
            <Text variant="caption" color="quiet">
              {date}
            </Text>
            {!notice.read && (
              <Text variant="label" color="accent">
                {t("notices.unread")}
              </Text>
            )}
          </Row>
          <Icon name="chevron-right" size={20} color="quiet" />
        </Row>
        <Text variant={notice.read ? "body" : "strong"} numberOfLines={3}>
          {title}
        </Text>
        {!brief && excerpt !== "" && (
          <Text variant="caption" color="quiet" numberOfLines={2}>
            {excerpt}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: GUTTER },
  inList: { paddingVertical: PANEL_INSET },
  texts: { flex: 1, gap: 3 },
  dateLine: { flex: 1 },
  dot: { position: "absolute", top: -2, right: -2, width: 16, height: 16, borderRadius: 8, borderWidth: 2 },
});
