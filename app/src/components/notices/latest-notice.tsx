import { textIn } from "@machiayumi/contract";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { Button } from "@/components/form/button";
import { Panel } from "@/components/layout/panel";
import { TOUCH_TARGET } from "@/constants/layout";
import { useDateFormats, useLanguage } from "@/hooks/display/use-language";
import { useLatestNotice } from "@/hooks/notices/use-notices";
import { NoticeLink, publishedOn } from "./notice-row";

export function LatestNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const dates = useDateFormats();
  const latest = useLatestNotice();
  if (!latest) return null;

  const openList = () => navigation.navigate("Notices");
  return (
    <Panel
      title={t("notices.title")}
      aside={<Button kind="plain" label={t("notices.seeAll")} onPress={openList} style={styles.inCorner} />}
    >
      <NoticeLink notice={latest} style={styles.line}>
        {!latest.read && <Icon name="circle" size={12} color="accent" />}
        <Text numberOfLines={2} style={styles.title}>
          {textIn(language, latest, "title")}
        </Text>
        <Text variant="caption" color="quiet">
          {dates.monthDay(publishedOn(latest))}
        </Text>
      </NoticeLink>
    </Panel>
  );
}

const styles = StyleSheet.create({
  // The button reaches into the panel's padding, so that it does not push the title down.
  inCorner: { minHeight: TOUCH_TARGET, marginVertical: -10, paddingHorizontal: 0 },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: 8,
    marginVertical: -8,
  },
  title: { flexGrow: 1, flexBasis: "65%" },
});
