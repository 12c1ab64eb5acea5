import { textIn } from "@machiayumi/contract";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Text } from "@/components/display/text";
import { useDateFormats, useLanguage } from "@/hooks/display/use-language";
import type { UnlockedPhoto } from "@/storage/unlocked-photos";

export function PhotoCaption({ photo: { milestone, reachedOn } }: { photo: UnlockedPhoto }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const dates = useDateFormats();
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView style={styles.caption} contentContainerStyle={[styles.texts, { paddingBottom: 24 + bottom }]}>
      <Text role="heading" variant="title" color="onHero">
        {textIn(language, milestone, "title")}
      </Text>
      <Text color="onHeroQuiet">{textIn(language, milestone, "caption")}</Text>
      <Text variant="label" color="heroAccent">
        {`${t("steps.count", { count: milestone.thresholdSteps })} · ${t("album.reachedOn", { date: dates.fullDay(reachedOn) })}`}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ caption: { flexGrow: 0, maxHeight: "42%" }, texts: { padding: 16, gap: 8 } });
