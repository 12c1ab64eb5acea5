import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Figure } from "@/components/display/figure";
import { Icon } from "@/components/display/icon";
import { IconDisc } from "@/components/display/icon-disc";
import { Ornament } from "@/components/display/ornament";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { PANEL_INSET } from "@/constants/layout";
import { compassPoint, type ArPlace } from "@/domain/ar/gate";
import { useColors } from "@/hooks/display/use-colors";
import { distanceParts, distanceText } from "@/utils/format";

const DIAL_SIZE = 76;

/** North is at the top, as on the map. A needle that followed the phone would invite walking while looking at it. */
function Dial({ bearingDeg }: { bearingDeg: number }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.dial, { backgroundColor: colors.primaryTint }]}>
      <Text variant="label" color="primary" allowFontScaling={false} style={styles.north}>
        {t("ar.northMark")}
      </Text>
      <View style={{ transform: [{ rotate: `${Math.round(bearingDeg)}deg` }] }}>
        <Icon name="navigation" size={36} color="primary" />
      </View>
    </View>
  );
}

function Distance({ distanceM, bearingDeg }: { distanceM: number; bearingDeg: number }) {
  const { t } = useTranslation();
  return (
    <Row style={styles.distance}>
      <Figure variant="figureLarge" unitColor="text" {...distanceParts(distanceM)} />
      <Text variant="strong">{t(`ar.points.${compassPoint(bearingDeg)}`)}</Text>
    </Row>
  );
}

/** How far and which way the spot is, and what that means for starting. */
export function WayToSpot({ place: { asset, gate, way } }: { place: ArPlace }) {
  const { t } = useTranslation();
  const hasArrived = gate === "open";
  const wayLeft = hasArrived ? null : way;
  return (
    <Row accessible gap={PANEL_INSET}>
      <Ornament>
        {hasArrived && <IconDisc name="map-marker-check" size={DIAL_SIZE} color="success" ground="successTint" />}
        {wayLeft && <Dial bearingDeg={wayLeft.bearingDeg} />}
        {!way && <IconDisc name="crosshairs-gps" size={DIAL_SIZE} />}
      </Ornament>
      <View style={styles.texts}>
        {hasArrived && (
          <Text variant="title" color="success">
            {t("ar.arrived")}
          </Text>
        )}
        {wayLeft && <Distance {...wayLeft} />}
        <Text color="quiet">{t(`ar.gate.${gate}`, { radius: distanceText(asset.triggerRadiusM) })}</Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  dial: {
    width: DIAL_SIZE,
    height: DIAL_SIZE,
    borderRadius: DIAL_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
  },
  north: { position: "absolute", top: 3, fontSize: 12, lineHeight: 16 },
  distance: { alignItems: "baseline", flexWrap: "wrap" },
  texts: { flex: 1 },
});
