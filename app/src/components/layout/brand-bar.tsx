import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import logo from "@/assets/brand/logo.png";
import { Illustration } from "@/components/display/illustration";
import { Text } from "@/components/display/text";
import { IconButton } from "@/components/form/icon-button";
import { NoticeBell } from "@/components/notices/notice-bell";
import { GUTTER } from "@/constants/layout";
import { Row } from "./row";

/** The top of every tab. */
export function BrandBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <Row gap={0} style={[styles.bar, { marginTop: top }]}>
      <Illustration source={logo} style={styles.logo} />
      <Text role="heading" variant="title" allowFontScaling={false} numberOfLines={1} style={styles.name}>
        {t("common.appName")}
      </Text>
      <IconButton icon="qrcode-scan" label={t("scan.title")} onPress={() => navigation.navigate("QrScan")} />
      <NoticeBell />
      <IconButton icon="cog-outline" label={t("settings.title")} onPress={() => navigation.navigate("Settings")} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: GUTTER, paddingRight: 2, paddingVertical: 4 },
  logo: { width: 32, height: 32, marginRight: 8 },
  name: { flex: 1, fontSize: 18 },
});
