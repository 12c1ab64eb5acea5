import { announcementOf, cityDateOf, textIn } from "@machiayumi/contract";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/display/icon";
import { IconDisc } from "@/components/display/icon-disc";
import { Ornament } from "@/components/display/ornament";
import { Text } from "@/components/display/text";
import { Touchable, type TouchableProps } from "@/components/form/touchable";
import { Row } from "@/components/layout/row";
import { GUTTER, PANEL_INSET } from "@/constants/layout";
import type { ListedNotice } from "@/domain/notices/reading";
import { useColors } from "@/hooks/display/use-colors";
import { useDateFormats, useLanguage } from "@/hooks/display/use-language";

export const publishedOn = (notice: ListedNotice) => cityDateOf(Date.parse(notice.publishedAt));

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

/** Opens a notice, and tells a screen reader its title, its date and whether it has been read. */
export function NoticeLink({ notice, ...touchable }: TouchableProps & { notice: ListedNotice }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = textIn(useLanguage(), notice, "title");
  const date = useDateFormats().fullDay(publishedOn(notice));
  const spoken = notice.read ? [title, date] : [t("notices.unread"), title, date];
  return (
    <Touchable
      aria-label={spoken.join(", ")}
      onPress={() => navigation.navigate("NoticeDetail", { noticeId: notice.id })}
      {...touchable}
    />
  );
}

export function NoticeRow({ notice }: { notice: ListedNotice }) {
  const { t } = useTranslation();
  const { title, excerpt } = announcementOf(notice, useLanguage());
  const date = useDateFormats().fullDay(publishedOn(notice));

  return (
    <NoticeLink notice={notice} style={styles.row}>
      <Ornament>
        <Envelope read={notice.read} />
      </Ornament>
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
        {excerpt !== "" && (
          <Text variant="caption" color="quiet" numberOfLines={2}>
            {excerpt}
          </Text>
        )}
      </View>
    </NoticeLink>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: GUTTER, paddingVertical: PANEL_INSET },
  texts: { flex: 1, gap: 3 },
  dateLine: { flex: 1 },
  dot: { position: "absolute", top: -2, right: -2, width: 16, height: 16, borderRadius: 8, borderWidth: 2 },
});
