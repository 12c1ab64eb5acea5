import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/dialog/confirm-dialog";
import { Text } from "@/components/display/text";
import { ListRow } from "@/components/layout/list-row";
import { Panel } from "@/components/layout/panel";
import { useDeleteWalk } from "@/hooks/footprints/use-walks";

export function DeleteWalk({ walkId }: { walkId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [asking, setAsking] = useState(false);
  const { isPending, mutate } = useDeleteWalk();
  const deleteAndLeave = () => mutate(walkId, { onSuccess: () => navigation.goBack() });
  return (
    <Panel>
      <ListRow
        icon="trash-can-outline"
        color="accent"
        label={t("footprints.deletion.action")}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          title={t("footprints.deletion.title")}
          confirm={{
            label: t("footprints.deletion.confirm"),
            kind: "danger",
            busy: isPending,
            onPress: deleteAndLeave,
          }}
          onCancel={() => setAsking(false)}
        >
          <Text>{t("footprints.deletion.message")}</Text>
        </ConfirmDialog>
      )}
    </Panel>
  );
}
