import { useIsFocused } from "@react-navigation/native";
import { AccessBanner } from "@/components/footprints/access-notes";
import { Invitation } from "@/components/footprints/invitation";
import { LivePanel } from "@/components/footprints/live-panel";
import { RecordingSwitch } from "@/components/footprints/recording-switch";
import { WalkRow } from "@/components/footprints/walk-row";
import { WalkTotals } from "@/components/footprints/walk-totals";
import { Panel } from "@/components/layout/panel";
import { PanelSlice } from "@/components/layout/panel-slice";
import { ListScreen, Screen } from "@/components/layout/screen";
import { useRecording, useWalks } from "@/hooks/footprints/use-walks";
import { useSignal } from "@/hooks/phone/use-signal";
import { useSession } from "@/hooks/session/use-session";

export function FootprintsScreen() {
  const recording = useRecording();
  const walks = useWalks();
  const isFocused = useIsFocused();
  const isForeground = useSignal(useSession().foreground);
  if (!walks || recording === undefined) return <Screen />;

  return (
    <ListScreen
      list={{
        data: walks,
        renderItem: ({ item, index }) => (
          <PanelSlice index={index} count={walks.length}>
            <WalkRow walk={item} />
          </PanelSlice>
        ),
      }}
    >
      <Panel>
        <RecordingSwitch />
      </Panel>
      <AccessBanner />
      {/* It redraws the whole path at every point, which would waste the battery of a phone in a pocket. */}
      {recording && isFocused && isForeground && <LivePanel recording={recording} />}
      {!recording && (walks.length > 0 ? <WalkTotals walks={walks} /> : <Invitation />)}
    </ListScreen>
  );
}
