import type { LatLng } from "@machiayumi/contract";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GUTTER } from "@/constants/layout";
import { useFindMe } from "@/hooks/map/use-find-me";
import type { MapMode } from "@/hooks/map/use-map-mode";
import { PositionDialog } from "./position-dialog";
import { ToolGroup } from "./tool-group";

interface Props {
  /** While a card is open, only the buttons that move the map are left. */
  hasCard: boolean;
  onMode: (mode: MapMode) => void;
  onZoom: (levels: number) => void;
  onFoundMe: (position: LatLng) => void;
}

export function MapTools({ hasCard, onMode, onZoom, onFoundMe }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { find, isFinding, obstacle, dismissObstacle } = useFindMe(onFoundMe);

  return (
    <View style={styles.side}>
      {!hasCard && (
        <ToolGroup
          tools={[
            {
              icon: "format-list-bulleted",
              label: t("map.tools.list"),
              onPress: () => navigation.navigate("SpotList"),
            },
            { icon: "sign-direction", label: t("map.tools.routes"), onPress: () => navigation.navigate("Routes") },
            { icon: "ruler", label: t("map.tools.measure"), onPress: () => onMode({ name: "measuring", points: [] }) },
            { icon: "map-marker-plus", label: t("map.tools.add"), onPress: () => onMode({ name: "adding" }) },
          ]}
        />
      )}
      <ToolGroup
        iconsOnly
        tools={[
          { icon: "plus", label: t("map.tools.zoomIn"), onPress: () => onZoom(1) },
          { icon: "minus", label: t("map.tools.zoomOut"), onPress: () => onZoom(-1) },
          { icon: "crosshairs-gps", label: t("map.tools.findMe"), busy: isFinding, onPress: find },
        ]}
      />
      {obstacle && <PositionDialog obstacle={obstacle} onClose={dismissObstacle} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // On a screen too short for one column, the groups stand side by side.
  side: {
    flex: 1,
    flexWrap: "wrap",
    justifyContent: "flex-end",
    alignContent: "flex-end",
    gap: 8,
    paddingHorizontal: GUTTER,
    pointerEvents: "box-none",
  },
});
