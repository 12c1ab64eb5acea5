import { useIsFocused } from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import { Activity, useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Modal, Portal } from "react-native-paper";
import { openOverlayCountAtom } from "@/atoms/overlays";

const SEE_THROUGH = { colors: { backdrop: "rgba(11, 14, 20, 0.12)" } };

/** Where overlays are drawn. While one is open, a screen reader cannot stray into the screens beneath. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const covered = useAtomValue(openOverlayCountAtom) > 0;
  return (
    <Portal.Host>
      <View aria-hidden={covered} collapsable={false} style={styles.fill}>
        {children}
      </View>
    </Portal.Host>
  );
}

interface Props {
  /** Called on a tap outside and on Android's back button. */
  onClose: () => void;
  /** Barely dims the screen beneath, for an overlay that refers to something on it. */
  seeThrough?: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of Dialog and Sheet. It is open for as long as it is mounted. */
export function Overlay({ onClose, seeThrough, style, children }: Props) {
  const { t } = useTranslation();
  const setOpenCount = useSetAtom(openOverlayCountAtom);
  // A notification or a link can open another screen. The overlay then waits for its own, and keeps what was typed.
  const isShown = useIsFocused();
  useEffect(() => {
    if (!isShown) return;
    setOpenCount((count) => count + 1);
    return () => setOpenCount((count) => count - 1);
  }, [isShown, setOpenCount]);

  return (
    <Portal>
      <Activity mode={isShown ? "visible" : "hidden"}>
        <Modal
          visible
          theme={seeThrough ? SEE_THROUGH : undefined}
          onDismiss={onClose}
          overlayAccessibilityLabel={t("common.dismiss")}
          style={styles.edgeToEdge}
          contentContainerStyle={styles.content}
        >
          <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            {/* The content fills the screen, so Paper's own backdrop is out of a finger's reach. */}
            <Pressable accessible={false} aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
            <View style={[styles.fill, styles.passThrough, style]}>{children}</View>
          </KeyboardAvoidingView>
        </Modal>
      </Activity>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // On iOS, Paper stretches a modal's inner layer for a height and not for a flex.
  content: { height: "100%" },
  edgeToEdge: { marginTop: 0, marginBottom: 0 },
  passThrough: { pointerEvents: "box-none" },
});
