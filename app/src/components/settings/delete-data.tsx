import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/dialog/confirm-dialog";
import { IconLine } from "@/components/display/icon-line";
import { Text } from "@/components/display/text";
import { ListRow } from "@/components/layout/list-row";
import { Panel } from "@/components/layout/panel";
import { Banner } from "@/components/status/banner";
import { useDeleteWalker } from "@/hooks/session/use-delete-walker";

export function DeleteData() {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const deletion = useDeleteWalker();
  return (
    <Panel>
      <ListRow
        icon="trash-can-outline"
        color="accent"
        label={t("settings.deletion.action")}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          title={t("settings.deletion.title")}
          confirm={{
            label: t("settings.deletion.confirm"),
            kind: "danger",
            busy: deletion.isPending,
            onPress: deletion.mutate,
          }}
          onCancel={() => setAsking(false)}
        >
          <IconLine icon="cellphone">{t("settings.deletion.phone")}</IconLine>
          <IconLine icon="cloud-outline">{t("settings.deletion.server")}</IconLine>
          <Banner tone="caution" message={t("settings.deletion.entries")} />
          <Text color="quiet">{t("settings.deletion.final")}</Text>
        </ConfirmDialog>
      )}
    </Panel>
  );
}
