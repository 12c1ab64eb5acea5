import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Figure } from "@/components/display/figure";
import { Labelled } from "@/components/display/labelled";
import { Text } from "@/components/display/text";
import { Panel } from "@/components/layout/panel";
import { Row } from "@/components/layout/row";
import { PathMap } from "@/components/map/path-map";
import { Banner } from "@/components/status/banner";
import { kmPerHour, minutesOf } from "@/domain/footprints/walk-figures";
import { useWalkTimes } from "@/hooks/footprints/use-walk-texts";
import { useStretches } from "@/hooks/footprints/use-walks";
import type { Walk } from "@/storage/walks";
import { distanceParts } from "@/utils/format";

export function WalkSummary({ walk }: { walk: Walk }) {
  const { t } = useTranslation();
  const stretches = useStretches(walk.id, "finished");
  const { day, span } = useWalkTimes(walk);
  const map = stretches ? (
    <PathMap stretches={stretches} label={t("footprints.detail.map")} style={styles.map} />
  ) : (
    <View style={styles.map} />
  );

  return (
    <>
      <Panel cover={map} title={day} aside={<Text color="quiet">{span}</Text>}>
        <Row spread gap={16} style={styles.figures}>
          <Labelled label={t("footprints.distance")}>
            <Figure {...distanceParts(walk.distanceM)} variant="figureLarge" color="primary" />
          </Labelled>
          <Labelled label={t("footprints.duration")}>
            <Figure value={String(minutesOf(walk))} unit={t("footprints.units.minute")} variant="figureLarge" />
          </Labelled>
          <Labelled label={t("footprints.detail.speed")}>
            <Figure value={kmPerHour(walk).toFixed(1)} unit="km/h" variant="figureLarge" />
          </Labelled>
        </Row>
      </Panel>
      {walk.reachedLimit && <Banner tone="info" icon="timer-outline" message={t("footprints.detail.reachedLimit")} />}
      {stretches && stretches.length > 1 && <Banner tone="info" message={t("footprints.detail.gaps")} />}
    </>
  );
}

const styles = StyleSheet.create({ map: { aspectRatio: 1 }, figures: { rowGap: 8 } });
