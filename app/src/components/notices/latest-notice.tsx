import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/form/button";
import { Panel } from "@/components/layout/panel";
import { PANEL_INSET, TOUCH_TARGET } from "@/constants/layout";
import { useNotices } from "@/hooks/notices/use-notices";
import { NoticeRow } from "./notice-row";

export function LatestNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const latest = useNotices()?.[0];
  if (!latest) return null;

  const openList = () => navigation.navigate("Notices");
  return (
    <Panel
      title={t("notices.title")}
      aside={<Button kind="plain" label={t("notices.seeAll")} onPress={openList} style={styles.inCorner} />}
    >
      <NoticeRow notice={latest} brief />
    </Panel>
  );
}

const styles = StyleSheet.create({
  // The button reaches into the panel's padding, so that it does not push the title down.
  inCorner: { minHeight: TOUCH_TARGET, marginVertical: -10, marginRight: -PANEL_INSET },
});
