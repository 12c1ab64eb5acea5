import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Divider } from "react-native-paper";
import { ConfirmDialog } from "@/components/dialog/confirm-dialog";
import { Text } from "@/components/display/text";
import { SwitchRow } from "@/components/form/switch-row";
import { ListRow } from "@/components/layout/list-row";
import {
  useAllowMotion,
  useConnectHealth,
  useOpenHealthSettings,
  useSwitchRecorder,
} from "@/hooks/steps/use-step-source";

function HealthDirections({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const openSettings = useOpenHealthSettings();
  return (
    <ConfirmDialog
      title={t("steps.source.healthHelpTitle")}
      confirm={{
        label: t("common.openSettings"),
        onPress: () => openSettings.mutate(undefined, { onSuccess: onClose }),
      }}
      onCancel={onClose}
    >
      <Text>{t(Platform.OS === "android" ? "steps.source.healthHelpAndroid" : "steps.source.healthHelpIos")}</Text>
    </ConfirmDialog>
  );
}

/** The ways to turn each step source on. */
export function SourceControls({ motionGranted, recorderOn }: { motionGranted: boolean; recorderOn: boolean | null }) {
  const { t } = useTranslation();
  const connectHealth = useConnectHealth();
  const allowMotion = useAllowMotion();
  const switchRecorder = useSwitchRecorder();

  return (
    <>
      <ListRow
        icon="heart-pulse"
        label={t("steps.source.connectHealth")}
        hint={t("steps.source.connectHealthHint")}
        onPress={connectHealth.mutate}
      />
      {connectHealth.data === false && <HealthDirections onClose={connectHealth.reset} />}
      {!motionGranted && (
        <>
          <Divider />
          <ListRow icon="walk" label={t("steps.source.allowMotion")} onPress={allowMotion.mutate} />
        </>
      )}
      {motionGranted && recorderOn !== null && (
        <>
          <Divider />
          <SwitchRow
            icon="walk"
            label={t("steps.recorder.label")}
            hint={t("steps.recorder.hint")}
            value={recorderOn}
            onChange={switchRecorder.mutate}
          />
        </>
      )}
    </>
  );
}
