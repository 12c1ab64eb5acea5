import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import picture from "@/assets/brand/footprints.webp";
import { IconLine } from "@/components/display/icon-line";
import { Illustration } from "@/components/display/illustration";
import { Text } from "@/components/display/text";
import { Panel } from "@/components/layout/panel";

/** What the tab shows before the first walk. */
export function Invitation() {
  const { t } = useTranslation();
  return (
    <Panel cover={<Illustration source={picture} style={styles.cover} />}>
      <Text role="heading" variant="title">
        {t("footprints.invitation.title")}
      </Text>
      <IconLine icon="toggle-switch-outline">{t("footprints.invitation.start")}</IconLine>
      <IconLine icon="map-marker-path">{t("footprints.invitation.result")}</IconLine>
      <IconLine icon="shield-check-outline">{t("footprints.invitation.private")}</IconLine>
    </Panel>
  );
}

const styles = StyleSheet.create({ cover: { aspectRatio: 16 / 9 } });
