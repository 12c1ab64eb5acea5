import { city } from "@machiayumi/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useTheme } from "react-native-paper";
import { Text } from "@/components/display/text";
import { Banner } from "@/components/status/banner";
import { GUTTER } from "@/constants/layout";
import { useColors } from "@/hooks/display/use-colors";
import { useLanguage } from "@/hooks/display/use-language";
import { useSession } from "@/hooks/session/use-session";
import type { MapViewProps } from "@/services/map";

export interface CityMapProps extends Omit<MapViewProps, "scheme" | "language" | "onError"> {
  /** What a screen reader says in place of the map. */
  label: string;
  style: StyleProp<ViewStyle>;
}

/** The map in the walker's theme and language, with the credit that its data requires. */
export function CityMap({ label, style, ...view }: CityMapProps) {
  const { t } = useTranslation();
  const { map } = useSession();
  const colors = useColors();
  const language = useLanguage();
  const scheme = useTheme().dark ? "dark" : "light";
  const [hasFailed, setFailed] = useState(false);

  if (hasFailed) {
    return (
      <ScrollView style={style} contentContainerStyle={styles.failure}>
        <Banner
          tone="error"
          message={t("spots.mapFailed")}
          action={{ label: t("common.retry"), onPress: () => setFailed(false) }}
        />
      </ScrollView>
    );
  }
  return (
    <View style={[styles.frame, { backgroundColor: colors.sunken }, style]}>
      <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
        <map.View
          key={scheme + language}
          {...view}
          scheme={scheme}
          language={language}
          onError={() => setFailed(true)}
        />
      </View>
      <Text variant="caption" maxFontSizeMultiplier={1.2} style={[styles.credit, { backgroundColor: colors.ground }]}>
        {city.mapAttribution}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
  // The right edge is left to the buttons that may float there.
  failure: { flexGrow: 1, justifyContent: "center", padding: GUTTER, paddingRight: 88 },
  credit: { position: "absolute", left: 0, bottom: 0, paddingHorizontal: 6, fontSize: 11, lineHeight: 18 },
});
