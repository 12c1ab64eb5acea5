import { stampOf, type LatLng, type Spot } from "@machiayumi/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Tally } from "@/components/campaigns/tally";
import { Text } from "@/components/display/text";
import { Button } from "@/components/form/button";
import { Panel } from "@/components/layout/panel";
import { ShowOnMapButton } from "@/components/spot/show-on-map-button";
import { SpotSheet } from "@/components/spot/spot-sheet";
import { GUTTER, RADIUS } from "@/constants/layout";
import type { Standing } from "@/domain/campaigns/standing";
import { useColors } from "@/hooks/display/use-colors";
import { usePermission } from "@/hooks/phone/use-permission";
import { usePosition } from "@/hooks/phone/use-position";
import { StampSlot } from "./stamp-slot";

interface PaperProps {
  standing: Standing;
  onPress: (spot: Spot) => void;
}

function Paper({ standing: { campaign, checkins }, me = null, onPress }: PaperProps & { me?: LatLng | null }) {
  const colors = useColors();
  return (
    <View style={[styles.paper, { backgroundColor: colors.ground }]}>
      {campaign.requiredCheckins.map((spotId, place) => (
        <StampSlot
          key={spotId}
          spotId={spotId}
          place={place}
          stamp={stampOf(campaign, checkins, spotId)}
          me={me}
          onPress={onPress}
        />
      ))}
    </View>
  );
}

/** The phone's position is followed only while there is a stamp left to go for. */
function PaperWithDistances(props: PaperProps) {
  const { t } = useTranslation();
  const { state, request } = usePermission("location");
  return (
    <>
      <Paper {...props} me={usePosition()} />
      <Text variant="caption" color="quiet">
        {t("campaigns.card.hint")}
      </Text>
      {state === "undetermined" && (
        <Button kind="secondary" icon="crosshairs-gps" label={t("spots.showDistance")} onPress={() => void request()} />
      )}
    </>
  );
}

export function StampCard({ standing }: { standing: Standing }) {
  const { t } = useTranslation();
  const [openSpot, setOpenSpot] = useState<Spot | null>(null);
  const close = () => setOpenSpot(null);
  const { campaign, phase, stamps, stampsLeft } = standing;
  const isCollecting = stampsLeft > 0 && (phase === "upcoming" || phase === "running");

  return (
    <Panel title={t("campaigns.card.title")} aside={<Tally done={stamps} goal={campaign.requiredCheckins.length} />}>
      {isCollecting ? (
        <PaperWithDistances standing={standing} onPress={setOpenSpot} />
      ) : (
        <Paper standing={standing} onPress={setOpenSpot} />
      )}
      {openSpot && (
        <SpotSheet spot={openSpot} onClose={close}>
          <ShowOnMapButton spotId={openSpot.id} onLeave={close} />
        </SpotSheet>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  paper: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-evenly",
    rowGap: GUTTER,
    paddingVertical: GUTTER + 2,
    borderRadius: RADIUS,
  },
});
