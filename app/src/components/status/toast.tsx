import { useAtom } from "jotai";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { toastAtom } from "@/atoms/toast";
import { Text } from "@/components/display/text";
import { IconButton } from "@/components/form/icon-button";
import { Row } from "@/components/layout/row";
import { GUTTER, PANEL_INSET, RADIUS } from "@/constants/layout";
import { useColors } from "@/hooks/display/use-colors";

const SHOWN_MS = 7000;

/** At the top, where neither the keyboard nor a sheet covers it. */
export function Toast() {
  const { t } = useTranslation();
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const [message, setMessage] = useAtom(toastAtom);

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => setMessage(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [message, setMessage]);

  if (!message) return null;
  return (
    <Row style={[styles.toast, { top: top + 60, backgroundColor: colors.text }]}>
      <Text role="alert" color="panel" style={styles.message}>
        {message}
      </Text>
      <IconButton icon="close" label={t("common.close")} color="panel" onPress={() => setMessage(null)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: { position: "absolute", left: GUTTER, right: GUTTER, paddingLeft: PANEL_INSET, borderRadius: RADIUS },
  message: { flex: 1, paddingVertical: GUTTER },
});
