import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { NightScreen } from "@/components/layout/night-screen";
import { ShowOnMapButton } from "@/components/spot/show-on-map-button";
import { SpotSheet } from "@/components/spot/spot-sheet";
import { useSignal } from "@/hooks/phone/use-signal";
import { useScanner } from "@/hooks/scan/use-scanner";
import { useSession } from "@/hooks/session/use-session";
import { RefusalDialog } from "./refusal-dialog";
import { ScanStatus } from "./scan-status";
import { StampDialog } from "./stamp-dialog";
import { TorchSwitch } from "./torch-switch";
import { Viewfinder } from "./viewfinder";

function Outcome({ outcome, retry, dismiss }: ReturnType<typeof useScanner>) {
  if (!outcome) return null;
  switch (outcome.kind) {
    case "not_app_code":
      return null;
    case "spot":
      return (
        <SpotSheet spot={outcome.spot} onClose={dismiss}>
          <ShowOnMapButton spotId={outcome.spot.id} onLeave={dismiss} />
        </SpotSheet>
      );
    case "stamp":
      return <StampDialog outcome={outcome} onClose={dismiss} />;
    default:
      return <RefusalDialog refusal={outcome} onRetry={retry} onClose={dismiss} />;
  }
}

export function Scanner({ onCameraError }: { onCameraError: () => void }) {
  const { camera, foreground } = useSession();
  const isFocused = useIsFocused();
  const isForeground = useSignal(foreground);
  const [torch, setTorch] = useState(false);
  const scanner = useScanner();

  return (
    <NightScreen>
      {isFocused && isForeground && <camera.View torch={torch} onCode={scanner.onCode} onError={onCameraError} />}
      <Viewfinder>
        <ScanStatus isBusy={scanner.isBusy} sawOtherCode={scanner.outcome?.kind === "not_app_code"} />
        <TorchSwitch isOn={torch} onChange={setTorch} />
      </Viewfinder>
      <Outcome {...scanner} />
    </NightScreen>
  );
}
