import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconLine } from "@/components/display/icon-line";
import type { IconName } from "@/constants/icons";
import { useHasContent } from "@/hooks/content/use-content";
import { useLongPressTip } from "@/hooks/map/use-long-press-tip";
import { MapCard } from "./map-card";

function Note({ icon, text, onClose }: { icon: IconName; text: string; onClose: () => void }) {
  return (
    <MapCard onClose={onClose}>
      <View style={styles.note}>
        <IconLine icon={icon}>{text}</IconLine>
      </View>
    </MapCard>
  );
}

/** Says why the map is bare before the city's spots have arrived. After that, it teaches the long press. */
export function MapNote() {
  const { t } = useTranslation();
  const hasContent = useHasContent();
  const [isAcknowledged, setAcknowledged] = useState(false);
  const tip = useLongPressTip();

  if (!hasContent && !isAcknowledged) {
    return <Note icon="cloud-off-outline" text={t("map.notFetched")} onClose={() => setAcknowledged(true)} />;
  }
  return tip.isDue && <Note icon="gesture-tap-hold" text={t("map.add.tip")} onClose={tip.dismiss} />;
}

const styles = StyleSheet.create({ note: { paddingVertical: 8 } });
