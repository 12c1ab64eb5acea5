import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { Touchable } from "@/components/form/touchable";
import type { IconName } from "@/constants/icons";
import { RADIUS } from "@/constants/layout";
import { useAlbum } from "@/hooks/album/use-album";
import { useColors } from "@/hooks/display/use-colors";
import { useTodaysRank } from "@/hooks/ranking/use-ranking";

interface ShortcutProps {
  icon: IconName;
  label: string;
  detail: string;
  screen: "Album" | "Ranking" | "StepHistory";
}

function Shortcut({ icon, label, detail, screen }: ShortcutProps) {
  const colors = useColors();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      aria-label={`${label}, ${detail}`}
      onPress={() => navigation.navigate(screen)}
      style={[styles.shortcut, { flexBasis: 90 * fontScale, backgroundColor: colors.panel }]}
    >
      <Icon name={icon} size={30} color="primary" />
      <Text variant="strong" centered style={styles.label}>
        {label}
      </Text>
      <Text variant="caption" color="quiet" centered>
        {detail}
      </Text>
    </Touchable>
  );
}

export function Shortcuts({ averageSteps }: { averageSteps: number }) {
  const { t } = useTranslation();
  const album = useAlbum();
  const rank = useTodaysRank();
  return (
    <View style={styles.row}>
      <Shortcut
        icon="image-multiple"
        label={t("album.title")}
        detail={`${album?.unlocked.length ?? 0} / ${album?.size ?? 0}`}
        screen="Album"
      />
      <Shortcut
        icon="podium"
        label={t("ranking.title")}
        detail={rank ? t("ranking.todayPlace", { rank }) : t("ranking.see")}
        screen="Ranking"
      />
      <Shortcut
        icon="chart-bar"
        label={t("steps.history.title")}
        detail={t("steps.history.averageShort", { steps: averageSteps })}
        screen="StepHistory"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  shortcut: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "space-between",
    gap: 2,
    paddingVertical: 12,
    paddingHorizontal: 2,
    borderRadius: RADIUS,
  },
  label: { letterSpacing: -0.7 },
});
