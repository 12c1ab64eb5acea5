import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/form/button";
import type { ArPlace } from "@/domain/ar/gate";
import { useArAccess } from "@/hooks/ar/use-ar-access";

/** The gate is judged here and nowhere after, so a wandering fix cannot close the camera. */
export function StartButton({ place: { spot, asset, gate, way }, onLeave }: { place: ArPlace; onLeave?: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isComplete } = useArAccess();

  function start() {
    onLeave?.();
    navigation.navigate("ArView", { spot, asset, bearingDeg: asset.bearingDeg ?? way?.bearingDeg ?? 0 });
  }

  return <Button icon="camera" label={t("ar.start")} disabled={!isComplete || gate !== "open"} onPress={start} />;
}
