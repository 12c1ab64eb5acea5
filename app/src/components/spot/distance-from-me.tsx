import { haversineM, type LatLng } from "@machiayumi/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { Button } from "@/components/form/button";
import { Row } from "@/components/layout/row";
import { usePermission } from "@/hooks/phone/use-permission";
import { useLocationPrecision } from "@/hooks/phone/use-position";
import { distanceText } from "@/utils/format";

export function DistanceFromMe({ me, to }: { me: LatLng | null; to: LatLng }) {
  const { t } = useTranslation();
  const { state, request } = usePermission("location");
  const isOff = useLocationPrecision() === "off" || state === "denied";

  if (state === "undetermined") {
    return (
      <Button
        kind="plain"
        icon="crosshairs-gps"
        label={t("spots.showDistance")}
        onPress={() => void request()}
        style={styles.ask}
      />
    );
  }
  if (!me) {
    return (
      <Text variant="caption" color="quiet">
        {t(isOff ? "spots.needsLocation" : "spots.findingPosition")}
      </Text>
    );
  }
  return (
    <Row gap={2} style={styles.distance}>
      <Icon name="walk" size={22} />
      <Text variant="strong">{t("spots.distanceFromMe", { distance: distanceText(haversineM(me, to)) })}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({ ask: { flexShrink: 1, paddingHorizontal: 0 }, distance: { flexShrink: 1 } });
