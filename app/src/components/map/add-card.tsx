import type { LatLng } from "@machiayumi/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/display/text";
import { Button } from "@/components/form/button";
import { useAnnouncement } from "@/hooks/display/use-announcement";
import { useFindMe } from "@/hooks/map/use-find-me";
import { MapCard } from "./map-card";
import { PositionDialog } from "./position-dialog";

/** The way to add a spot without a long press, and with "here", without touching the map at all. */
export function AddCard({ onPlace, onClose }: { onPlace: (place: LatLng) => void; onClose: () => void }) {
  const { t } = useTranslation();
  const { find, isFinding, obstacle, dismissObstacle } = useFindMe(onPlace);
  useAnnouncement(t("map.add.prompt"));
  return (
    <MapCard
      onClose={onClose}
      actions={
        <Button kind="secondary" icon="crosshairs-gps" label={t("map.add.here")} busy={isFinding} onPress={find} />
      }
    >
      <View accessible style={styles.texts}>
        <Text variant="strong">{t("map.add.prompt")}</Text>
        <Text variant="caption" color="quiet">
          {t("map.add.shortcut")}
        </Text>
      </View>
      {obstacle && <PositionDialog obstacle={obstacle} onClose={dismissObstacle} />}
    </MapCard>
  );
}

const styles = StyleSheet.create({ texts: { paddingVertical: 10, gap: 2 } });
