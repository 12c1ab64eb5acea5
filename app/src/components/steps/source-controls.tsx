import type { StepSource } from "@machiayumi/contract";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Divider } from "react-native-paper";
import { ConfirmDialog } from "@/components/dialog/confirm-dialog";
import { Text } from "@/components/display/text";
import { ToggleRow } from "@/components/form/toggle-row";
import { ListRow } from "@/components/layout/list-row";
import { useHealthName } from "@/hooks/display/use-health-name";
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

interface Props {
  source: StepSource | null;
  unproven: boolean;
  motionGranted: boolean;
  recorderOn: boolean | null;
}

/** The ways to turn each step source on. One that is known to work needs no row. */
export function SourceControls({ source, unproven, motionGranted, recorderOn }: Props) {
  const { t } = useTranslation();
  const health = useHealthName();
  const connectHealth = useConnectHealth();
  const allowMotion = useAllowMotion();
  const switchRecorder = useSwitchRecorder();

  return (
    <>
      {(source !== "health" || unproven) && (
        <>
          <Divider />
          <ListRow
            icon="heart-pulse"
            label={t("steps.source.connectHealth", { health })}
            hint={t("steps.source.connectHealthHint")}
            onPress={connectHealth.mutate}
          />
        </>
      )}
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
          <ToggleRow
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
