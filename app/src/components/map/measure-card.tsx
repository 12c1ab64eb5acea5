import { pathLengthM, type LatLng } from "@machiayumi/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Figure } from "@/components/display/figure";
import { Text } from "@/components/display/text";
import { ButtonPair } from "@/components/form/button-pair";
import { useAnnouncement } from "@/hooks/display/use-announcement";
import { distanceParts, distanceText } from "@/utils/format";
import { MapCard } from "./map-card";

interface Props {
  points: LatLng[];
  onChange: (points: LatLng[]) => void;
  onClose: () => void;
}

export function MeasureCard({ points, onChange, onClose }: Props) {
  const { t } = useTranslation();
  const lengthM = pathLengthM(points);
  useAnnouncement(points.length > 1 ? distanceText(lengthM) : null);
  const disabled = points.length === 0;
  const buttons = (
    <ButtonPair
      first={{ label: t("map.measure.undo"), icon: "undo", disabled, onPress: () => onChange(points.slice(0, -1)) }}
      second={{ label: t("map.measure.clear"), icon: "eraser", disabled, onPress: () => onChange([]) }}
    />
  );
  return (
    <MapCard onClose={onClose} actions={buttons}>
      <View accessible style={styles.reading}>
        <Figure variant="figureLarge" color="accent" {...distanceParts(lengthM)} />
        <Text>{t(points.length === 0 ? "map.measure.firstPoint" : "map.measure.nextPoint")}</Text>
      </View>
    </MapCard>
  );
}

const styles = StyleSheet.create({ reading: { paddingVertical: 8 } });
