import { textIn, type Milestone } from "@machiayumi/contract";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { StepFigure } from "@/components/display/figure";
import { Icon } from "@/components/display/icon";
import { Picture } from "@/components/display/picture";
import { Text } from "@/components/display/text";
import { Touchable } from "@/components/form/touchable";
import { Panel } from "@/components/layout/panel";
import { ProgressBar } from "@/components/status/progress-bar";
import { useDateFormats, useLanguage } from "@/hooks/display/use-language";
import type { UnlockedPhoto } from "@/storage/unlocked-photos";
import { LockedPicture } from "./locked-picture";

export function UnlockedTile({ photo: { milestone, reachedOn } }: { photo: UnlockedPhoto }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const dates = useDateFormats();
  const navigation = useNavigation();
  return (
    <Touchable style={styles.tile} onPress={() => navigation.navigate("AlbumPhoto", { milestoneId: milestone.id })}>
      <Panel style={styles.tile} cover={<Picture path={milestone.imageUrl} style={styles.picture} />}>
        <View style={styles.texts}>
          <Text variant="strong">{textIn(language, milestone, "title")}</Text>
          <Text variant="caption" color="quiet" numberOfLines={2}>
            {textIn(language, milestone, "caption")}
          </Text>
          <Text variant="label" color="accent">
            {t("album.reachedOn", { date: dates.monthDay(reachedOn) })}
          </Text>
        </View>
      </Panel>
    </Touchable>
  );
}

export function NextTile({ milestone, totalSteps }: { milestone: Milestone; totalSteps: number }) {
  const { t } = useTranslation();
  const { thresholdSteps } = milestone;
  const locked = t("album.locked", { steps: t("steps.count", { count: thresholdSteps }) });
  const remaining = t("album.remaining", {
    steps: t("steps.count", { count: Math.max(0, thresholdSteps - totalSteps) }),
  });
  return (
    <View accessible aria-label={`${locked}, ${remaining}`} style={styles.tile}>
      <Panel style={styles.tile} cover={<LockedPicture path={milestone.imageUrl} style={styles.picture} />}>
        <StepFigure steps={thresholdSteps} />
        <ProgressBar fraction={totalSteps / thresholdSteps} />
        <Text variant="caption" color="quiet">
          {remaining}
        </Text>
      </Panel>
    </View>
  );
}

export function LockedTile({ milestone: { thresholdSteps } }: { milestone: Milestone }) {
  const { t } = useTranslation();
  return (
    <Panel ground="sunken" style={[styles.tile, styles.middle]}>
      <View
        accessible
        aria-label={t("album.locked", { steps: t("steps.count", { count: thresholdSteps }) })}
        style={styles.locked}
      >
        <Icon name="lock-outline" size={32} color="quiet" />
        <StepFigure steps={thresholdSteps} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  middle: { justifyContent: "center" },
  picture: { aspectRatio: 4 / 3 },
  texts: { gap: 4 },
  locked: { alignItems: "center", gap: 8, paddingVertical: 20 },
});
