import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";
import { Button } from "@/components/form/button";
import { ListRow } from "@/components/layout/list-row";
import { Panel } from "@/components/layout/panel";
import { useOpenPhoneSettings, usePermission } from "@/hooks/phone/use-permission";
import { useWalker } from "@/hooks/profile/use-profile";
import { useAction } from "@/hooks/session/use-action";

export function NotificationSettings() {
  const { t } = useTranslation();
  const { serverPushes } = useWalker();
  const { state, requestOrOpenSettings } = usePermission("notifications");
  const turnOn = useAction(requestOrOpenSettings);
  const openSettings = useOpenPhoneSettings();
  if (!state) return null;

  const isOn = state === "granted";
  const delivery = serverPushes ? "pushed" : "checked";
  return (
    <Panel title={t("notices.status.heading")}>
      <ListRow
        icon={isOn ? "bell-ring-outline" : "bell-off-outline"}
        label={t("notices.fromCity")}
        value={t(isOn ? "notices.status.on" : "notices.status.off")}
        hint={t(`notices.status.${isOn ? delivery : "silent"}`)}
      />
      {isOn ? (
        <>
          <Divider />
          <ListRow icon="cellphone-cog" label={t("notices.status.change")} onPress={openSettings} />
        </>
      ) : (
        <Button kind="secondary" label={t("notices.status.turnOn")} onPress={turnOn.mutate} />
      )}
    </Panel>
  );
}
