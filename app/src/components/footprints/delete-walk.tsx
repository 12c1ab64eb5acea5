import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { DeletePanel } from "@/components/dialog/delete-panel";
import { Text } from "@/components/display/text";
import { useDeleteWalk } from "@/hooks/footprints/use-walks";

export function DeleteWalk({ walkId }: { walkId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPending, mutate } = useDeleteWalk();
  const deleteAndLeave = () => mutate(walkId, { onSuccess: () => navigation.goBack() });
  return (
    <DeletePanel
      label={t("footprints.deletion.action")}
      question={t("footprints.deletion.title")}
      confirm={{ label: t("footprints.deletion.confirm"), busy: isPending, onPress: deleteAndLeave }}
    >
      <Text>{t("footprints.deletion.message")}</Text>
    </DeletePanel>
  );
}
