import { useTranslation } from "react-i18next";
import { DeletePanel } from "@/components/dialog/delete-panel";
import { IconLine } from "@/components/display/icon-line";
import { Text } from "@/components/display/text";
import { Banner } from "@/components/status/banner";
import { useDeleteWalker } from "@/hooks/session/use-delete-walker";

export function DeleteData() {
  const { t } = useTranslation();
  const deletion = useDeleteWalker();
  return (
    <DeletePanel
      label={t("settings.deletion.action")}
      question={t("settings.deletion.title")}
      confirm={{ label: t("settings.deletion.confirm"), busy: deletion.isPending, onPress: deletion.mutate }}
    >
      <IconLine icon="cellphone">{t("settings.deletion.phone")}</IconLine>
      <IconLine icon="cloud-outline">{t("settings.deletion.server")}</IconLine>
      <Banner tone="caution" message={t("settings.deletion.entries")} />
      <Text color="quiet">{t("settings.deletion.final")}</Text>
    </DeletePanel>
  );
}
