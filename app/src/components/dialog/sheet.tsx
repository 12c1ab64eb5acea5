import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { SlideInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Text } from "@/components/display/text";
import { FormScroll } from "@/components/form/form-scroll";
import { IconButton } from "@/components/form/icon-button";
import { Row } from "@/components/layout/row";
import { GUTTER, PANEL_INSET, RADIUS } from "@/constants/layout";
import { useColors } from "@/hooks/display/use-colors";
import { Overlay } from "./overlay";

interface Props {
  title: string;
  seeThrough?: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function Sheet({ title, seeThrough, onClose, children }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay onClose={onClose} seeThrough={seeThrough} style={[styles.bottom, { paddingTop: top + 2 * GUTTER }]}>
      <Animated.View
        role="dialog"
        aria-label={title}
        entering={SlideInDown.duration(220)}
        style={[styles.sheet, seeThrough && styles.low, { backgroundColor: colors.panel, borderColor: colors.line }]}
      >
        <Row style={styles.head}>
          <Text role="heading" variant="title" style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label={t("common.close")} onPress={onClose} />
        </Row>
        <FormScroll
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.body, { paddingBottom: PANEL_INSET + bottom }]}
        >
          {children}
        </FormScroll>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  bottom: { justifyContent: "flex-end" },
  sheet: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
    boxShadow: "0 -2px 10px rgba(0, 0, 0, 0.35)",
  },
  low: { maxHeight: "73%" },
  head: { paddingLeft: PANEL_INSET, paddingRight: 4, paddingVertical: 6 },
  title: { flex: 1 },
  body: { paddingHorizontal: PANEL_INSET, gap: GUTTER },
});
