import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ToggleRow } from "@/components/form/toggle-row";
import { useBatteryWarningSeen, useStartRecording, useStopRecording } from "@/hooks/footprints/use-recording-switch";
import { useRecording } from "@/hooks/footprints/use-walks";
import { ObstacleDialog } from "./access-notes";
import { BatteryWarning } from "./battery-warning";

export function RecordingSwitch() {
  const { t } = useTranslation();
  const recording = useRecording();
  const wasWarned = useBatteryWarningSeen();
  const start = useStartRecording();
  const stop = useStopRecording();
  const [warning, setWarning] = useState(false);
  const isOn = Boolean(recording) || start.isPending;

  function change(turnOn: boolean) {
    if (start.isPending || stop.isPending) return;
    if (!turnOn) stop.mutate();
    else if (wasWarned) start.mutate();
    else setWarning(true);
  }

  function acceptWarning() {
    setWarning(false);
    start.mutate();
  }

  return (
    <>
      <ToggleRow
        icon="shoe-print"
        label={t("footprints.toggle")}
        hint={t(isOn ? "footprints.hint.on" : "footprints.hint.off")}
        value={isOn}
        onChange={change}
      />
      {warning && <BatteryWarning onAccept={acceptWarning} onCancel={() => setWarning(false)} />}
      {start.data && <ObstacleDialog obstacle={start.data} onClose={start.reset} />}
    </>
  );
}
