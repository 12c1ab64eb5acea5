import type { Milestone } from "@machiayumi/contract";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconDisc } from "@/components/display/icon-disc";
import { Ornament } from "@/components/display/ornament";
import { Text } from "@/components/display/text";
import { Touchable } from "@/components/form/touchable";
import { Panel } from "@/components/layout/panel";
import { Row } from "@/components/layout/row";
import { ProgressBar } from "@/components/status/progress-bar";
import { GUTTER, RADIUS } from "@/constants/layout";
import { useAlbum } from "@/hooks/album/use-album";
import { formatCount } from "@/utils/format";
import { LockedPicture } from "./locked-picture";

function TowardsNext({ next, total }: { next: Milestone; total: number }) {
  const { t } = useTranslation();
  const remaining = Math.max(0, next.thresholdSteps - total);
  return (
    <Row gap={GUTTER}>
      <Ornament>
        <LockedPicture path={next.imageUrl} style={styles.thumbnail} />
      </Ornament>
      <View style={styles.texts}>
        <Text variant="strong">
          {`${t("album.toNext")} `}
          <Text variant="figure" color="accent">
            {formatCount(remaining)}
          </Text>
          {`\u00A0${t("steps.unit", { count: remaining })}`}
        </Text>
        <ProgressBar fraction={total / next.thresholdSteps} />
        <Text variant="caption" color="quiet">
          {t("album.cumulativeOf", { total, threshold: next.thresholdSteps })}
        </Text>
      </View>
    </Row>
  );
}

function AllCollected({ total }: { total: number }) {
  const { t } = useTranslation();
  return (
    <Row gap={GUTTER}>
      <Ornament>
        <IconDisc name="trophy" size={60} color="onMedal" ground="gold" />
      </Ornament>
      <View style={styles.texts}>
        <Text variant="strong">{t("album.complete")}</Text>
        <Text variant="caption" color="quiet">
          {t("album.cumulative", { total })}
        </Text>
      </View>
    </Row>
  );
}

export function NextPhotoCard() {
  const navigation = useNavigation();
  const album = useAlbum();
  if (!album?.size) return null;

  const [next] = album.locked;
  return (
    <Touchable onPress={() => navigation.navigate("Album")}>
      <Panel>
        {next ? <TowardsNext next={next} total={album.totalSteps} /> : <AllCollected total={album.totalSteps} />}
      </Panel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 60, height: 60, borderRadius: RADIUS },
  texts: { flex: 1, gap: 6 },
});
