import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { IconButton } from "@/components/form/icon-button";
import { Row } from "@/components/layout/row";
import { GUTTER } from "@/constants/layout";
import { useFloatingStyle } from "@/hooks/map/use-floating-style";

interface Props {
  onClose: () => void;
  /** Below the rest, at the card's full width. */
  actions?: ReactNode;
  children: ReactNode;
}

/** A card at the foot of the map. Unlike a sheet, it leaves the map in use. */
export function MapCard({ onClose, actions, children }: Props) {
  const { t } = useTranslation();
  return (
    <View style={[useFloatingStyle(), styles.card]}>
      <ScrollView alwaysBounceVertical={false}>
        <Row gap={0} style={styles.head}>
          <View style={styles.content}>{children}</View>
          <IconButton icon="close" label={t("common.close")} onPress={onClose} />
        </Row>
        {actions ? <View style={styles.actions}>{actions}</View> : null}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { maxHeight: "54%", marginHorizontal: GUTTER, marginTop: 8 },
  head: { paddingLeft: GUTTER },
  content: { flex: 1 },
  actions: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
});
