import { useEffect, useState } from "react";
import { Pressable, StyleSheet, Text, useWindowDimensions, View } from "react-native";
import { App } from "@/app";
import { useSignal } from "@/hooks/phone/use-signal";
import { services } from "../stand-ins/services";
import { startTime } from "../stand-ins/time";
import { appIsRunning } from "./app-switch";
import { ControlPanel } from "./control-panel";
import { Action, Note, Section } from "./kit";
import { NotificationBanners } from "./notification-banners";
import { PhoneFrame } from "./phone-frame";
import { SystemScreens } from "./system-screens";

const WIDE_WINDOW = 800;

startTime();

function ControlDrawer() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <View style={[StyleSheet.absoluteFill, styles.drawer, !open && styles.closed]}>
        <View style={styles.wayBack}>
          <Action label="Back to the app" active onPress={() => setOpen(false)} />
        </View>
        <ControlPanel />
      </View>
      <Pressable
        role="button"
        aria-label="Preview controls"
        aria-expanded={open}
        hitSlop={12}
        onPress={() => setOpen(!open)}
        style={styles.handle}
      >
        <Text style={styles.grip}>Controls</Text>
      </Pressable>
    </>
  );
}

export function Preview() {
  const isWide = useWindowDimensions().width >= WIDE_WINDOW;
  const isRunning = useSignal(appIsRunning);
  const [databaseOpens, setDatabaseOpens] = useState(true);
  useEffect(() => {
    services.db.read("SELECT 1").catch((error: unknown) => {
      console.warn(error);
      setDatabaseOpens(false);
    });
  }, []);

  if (!databaseOpens) {
    return (
      <Section title="The preview's database did not open">
        <Note>It works in one tab at a time. Close the other tab, then reload this one.</Note>
      </Section>
    );
  }
  return (
    <View style={styles.desk}>
      <PhoneFrame framed={isWide}>
        {isRunning && <App services={services} />}
        <SystemScreens />
        <NotificationBanners />
      </PhoneFrame>
      {isWide ? (
        <View style={styles.side}>
          <ControlPanel />
        </View>
      ) : (
        <ControlDrawer />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, flexDirection: "row", justifyContent: "center", backgroundColor: "#262B35" },
  side: { flexShrink: 1, width: 640, marginLeft: 16 },
  wayBack: { alignItems: "flex-start", paddingTop: 48, paddingHorizontal: 12 },
  drawer: { backgroundColor: "#262B35" },
  closed: { display: "none" },
  handle: {
    position: "absolute",
    right: 0,
    top: "38%",
    width: 14,
    height: 64,
    alignItems: "center",
    justifyContent: "center",
    borderTopLeftRadius: 6,
    borderBottomLeftRadius: 6,
    backgroundColor: "#4D5566",
  },
  grip: { width: 64, color: "#FFFFFF", fontSize: 10, textAlign: "center", transform: [{ rotate: "-90deg" }] },
});
