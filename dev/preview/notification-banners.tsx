import type { Announcement } from "@machiayumi/contract";
import { Image, Pressable, StyleSheet, Text, View } from "react-native";
import logo from "@/assets/brand/logo.png";
import { useSignal } from "@/hooks/phone/use-signal";
import { phone } from "../stand-ins/phone";
import { appIsRunning } from "./app-switch";

const MOST_SHOWN = 3;

function Banner({ noticeId, title, excerpt }: Announcement) {
  function open() {
    phone.push.tap(noticeId);
    appIsRunning.set(true);
  }
  return (
    <View style={styles.banner}>
      <Pressable role="button" aria-label={`Notification: ${title}`} onPress={open} style={styles.content}>
        <Image source={logo} style={styles.logo} />
        <View style={styles.texts}>
          <Text numberOfLines={2} style={[styles.text, styles.title]}>
            {title}
          </Text>
          <Text numberOfLines={2} style={styles.text}>
            {excerpt}
          </Text>
        </View>
      </Pressable>
      <Pressable
        role="button"
        aria-label="Swipe away"
        onPress={() => void phone.push.dismiss(noticeId)}
        style={styles.swipe}
      >
        <Text style={styles.text}>✕</Text>
      </Pressable>
    </View>
  );
}

/** The phone's notifications, newest on top. A tap also launches the app when it is closed. */
export function NotificationBanners() {
  const latest = useSignal(phone.push.shown).slice(-MOST_SHOWN).reverse();
  return (
    <View style={styles.list}>
      {latest.map((announcement) => (
        <Banner key={announcement.noticeId} {...announcement} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { position: "absolute", top: 8, left: 8, right: 8, gap: 6 },
  banner: {
    flexDirection: "row",
    borderRadius: 16,
    backgroundColor: "#363C49",
    boxShadow: "0 6px 18px rgba(0, 0, 0, 0.4)",
  },
  content: { flex: 1, flexDirection: "row", alignItems: "center", gap: 10, paddingVertical: 12, paddingLeft: 12 },
  logo: { width: 38, height: 38 },
  texts: { flex: 1, gap: 2 },
  text: { color: "#FFFFFF", fontSize: 14, lineHeight: 19 },
  title: { fontWeight: "700" },
  swipe: { width: 44, alignItems: "center", justifyContent: "center" },
});
