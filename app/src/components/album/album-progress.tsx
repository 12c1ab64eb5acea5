import { city, textIn } from "@machiayumi/contract";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Figure } from "@/components/display/figure";
import { Text } from "@/components/display/text";
import { Panel } from "@/components/layout/panel";
import { ProgressBar } from "@/components/status/progress-bar";
import type { Album } from "@/hooks/album/use-album";
import { useLanguage } from "@/hooks/display/use-language";

export function AlbumProgress({ album: { unlocked, size, totalSteps } }: { album: Album }) {
  const { t } = useTranslation();
  const cityName = textIn(useLanguage(), city, "name");
  const count = (
    <View accessible aria-label={t("album.collected", { unlocked: unlocked.length, total: size })}>
      <Figure value={String(unlocked.length)} unit={`/ ${size} ${t("album.unit")}`} />
    </View>
  );
  return (
    <Panel title={t("album.heading", { city: cityName })} aside={count}>
      <ProgressBar fraction={unlocked.length / size} color="primary" />
      <Text variant="caption" color="quiet">
        {t("album.cumulative", { total: totalSteps })}
      </Text>
    </Panel>
  );
}
