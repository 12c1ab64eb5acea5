import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import stopToLook from "@/assets/brand/stop-to-look.webp";
import { Dialog } from "@/components/dialog/dialog";
import { IconLine } from "@/components/display/icon-line";
import { Illustration } from "@/components/display/illustration";

/** Only its own button leads on to the camera. Any other way of closing it leaves the AR view. */
export function SafetyDialog({ onAccept }: { onAccept: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const leave = () => navigation.goBack();
  return (
    <Dialog
      title={t("ar.safety.title")}
      cover={<Illustration source={stopToLook} style={styles.cover} />}
      actions={[
        { label: t("ar.safety.accept"), onPress: onAccept },
        { label: t("common.back"), kind: "plain", onPress: leave },
      ]}
      onClose={leave}
    >
      <IconLine icon="alert-outline">{t("ar.safety.place")}</IconLine>
      <IconLine icon="account-group-outline">{t("ar.safety.people")}</IconLine>
    </Dialog>
  );
}

const styles = StyleSheet.create({ cover: { aspectRatio: 16 / 9 } });
