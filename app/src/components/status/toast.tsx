import { useAtom } from "jotai";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { toastAtom } from "@/atoms/toast";
import { Text } from "@/components/display/text";
import { IconButton } from "@/components/form/icon-button";
import { Row } from "@/components/layout/row";
import { GUTTER, PANEL_INSET, RADIUS } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/display/use-announcement";
import { useColors } from "@/hooks/display/use-colors";

const SHOWN_MS = 7000;
const ABOVE_BOTTOM_BARS = 88;

/** Floats above the keyboard, the tab bar and a screen's main button. */
export function Toast() {
  const { t } = useTranslation();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const [message, setMessage] = useAtom(toastAtom);
  useAnnouncement(message);

  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(() => setMessage(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [message, setMessage]);

  if (!message) return null;
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.layer]}>
      <Row style={[styles.toast, { marginBottom: ABOVE_BOTTOM_BARS + bottom, backgroundColor: colors.text }]}>
        <Text role="alert" color="panel" style={styles.message}>
          {message}
        </Text>
        <IconButton icon="close" label={t("common.close")} color="panel" onPress={() => setMessage(null)} />
      </Row>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: "flex-end", pointerEvents: "box-none" },
  toast: { marginHorizontal: GUTTER, paddingLeft: PANEL_INSET, borderRadius: RADIUS },
  message: { flex: 1, paddingVertical: GUTTER },
});
