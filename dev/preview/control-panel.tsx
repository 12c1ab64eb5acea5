import { ScrollView, StyleSheet } from "react-native";
import { ArControls } from "./controls/ar-controls";
import { FootprintsControls } from "./controls/footprints-controls";
import { MapControls } from "./controls/map-controls";
import { NetworkControls } from "./controls/network-controls";
import { NoticeControls } from "./controls/notice-controls";
import { PermissionControls } from "./controls/permission-controls";
import { PositionControls } from "./controls/position-controls";
import { QrControls } from "./controls/qr-controls";
import { StepControls } from "./controls/step-controls";
import { TimeControls } from "./controls/time-controls";
import { WalkerControls } from "./controls/walker-controls";
import { Note } from "./kit";

export function ControlPanel() {
  return (
    <ScrollView testID="controls" contentContainerStyle={styles.sections}>
      <Note>These stand in for the phone's sensors and settings. The server and databases are real.</Note>
      <WalkerControls />
      <StepControls />
      <QrControls />
      <FootprintsControls />
      <ArControls />
      <NoticeControls />
      <PositionControls />
      <MapControls />
      <TimeControls />
      <NetworkControls />
      <PermissionControls />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ sections: { gap: 6, padding: 12 } });
