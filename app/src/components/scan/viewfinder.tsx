import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Path } from "react-native-svg";
import { TitleBar } from "@/components/layout/title-bar";
import { GUTTER } from "@/constants/layout";
import { useColors } from "@/hooks/display/use-colors";

const WINDOW_SIZE = 248;
const CORNERS = "M1 16V1H16M84 1H99V16M99 84V99H84M16 99H1V84";

/** Shades the camera's picture, except for a square to aim with. `children` go under the square. */
export function Viewfinder({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const shade = { backgroundColor: colors.scrim };
  return (
    <>
      <View style={[styles.above, shade]}>
        <TitleBar title={t("scan.title")} color="onHero" />
      </View>
      <View aria-hidden style={styles.middle}>
        <View style={[styles.side, shade]} />
        <Svg viewBox="0 0 100 100" width={WINDOW_SIZE} height={WINDOW_SIZE}>
          <Path d={CORNERS} fill="none" stroke={colors.onHero} strokeWidth={2} strokeLinecap="round" />
        </Svg>
        <View style={[styles.side, shade]} />
      </View>
      <View style={[styles.below, shade]}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.controls, { paddingBottom: 2 * GUTTER + bottom }]}
        >
          {children}
        </ScrollView>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  above: { flexGrow: 1 },
  middle: { flexDirection: "row" },
  side: { flex: 1 },
  below: { flex: 3 },
  controls: { flexGrow: 1, justifyContent: "space-between", gap: GUTTER, padding: 2 * GUTTER },
});
