import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/form/button";

/** `onLeave` closes the sheet that holds the button. */
export function ShowOnMapButton({ spotId, onLeave }: { spotId: string; onLeave?: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function showOnMap() {
    onLeave?.();
    navigation.navigate("Tabs", { screen: "Map", params: { spotId } }, { pop: true });
  }

  return <Button kind="secondary" icon="map-marker" label={t("spots.showOnMap")} onPress={showOnMap} />;
}
