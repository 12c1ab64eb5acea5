import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { Touchable } from "@/components/form/touchable";
import { Row } from "@/components/layout/row";
import { GUTTER } from "@/constants/layout";
import { useColors } from "@/hooks/display/use-colors";

interface Props {
  canShoot: boolean;
  isShooting: boolean;
  onShutter: () => void;
  onInfo: () => void;
  /** Above the buttons. */
  children: ReactNode;
}

export function ShutterBar({ canShoot, isShooting, onShutter, onInfo, children }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { backgroundColor: colors.scrim, paddingBottom: GUTTER + bottom }]}>
      {children}
      <Row>
        <View style={styles.side} />
        <Touchable
          aria-label={t("ar.view.shutter")}
          aria-busy={isShooting}
          disabled={!canShoot || isShooting}
          onPress={() => onShutter()}
          style={[styles.ring, { borderColor: colors.onHero }, !canShoot && styles.unready]}
        >
          <View style={[styles.release, { backgroundColor: colors.onHero }]}>
            {isShooting ? (
              <ActivityIndicator aria-hidden color={colors.hero} />
            ) : (
              <Icon name="camera" size={30} color="hero" />
            )}
          </View>
        </Touchable>
        <Touchable aria-label={t("ar.view.info")} onPress={() => onInfo()} style={styles.side}>
          <Icon name="book-open-variant" size={28} color="onHero" />
          <Text variant="label" color="onHero">
            {t("ar.view.info")}
          </Text>
        </Touchable>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: "auto", padding: GUTTER, gap: 10 },
  side: { flex: 1, alignItems: "center" },
  ring: { width: 76, height: 76, padding: 4, borderRadius: 38, borderWidth: 3 },
  release: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: 31 },
  unready: { opacity: 0.4 },
});
