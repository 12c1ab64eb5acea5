import { useTranslation } from "react-i18next";
import { ShowOnMapButton } from "@/components/spot/show-on-map-button";
import { Banner } from "@/components/status/banner";
import { NoContent } from "@/components/status/no-content";
import type { ArPlace } from "@/domain/ar/gate";
import type { ArAccess } from "@/hooks/ar/use-ar-access";
import { AccessRequest } from "./access-notes";
import { IntroCard } from "./intro-card";
import { NearestCard } from "./nearest-card";
import { PlaceList } from "./place-list";
import { StartButton } from "./start-button";
import { WayToSpot } from "./way-to-spot";

/** The way into AR at the nearest spot, and the list of the rest. */
export function PlaceFinder({ places, access }: { places: ArPlace[]; access: ArAccess }) {
  const { t } = useTranslation();
  const [first, ...others] = places;
  if (!first) return <NoContent icon="camera-outline" title={t("ar.none.title")} message={t("ar.none.message")} />;

  const nextStep = access.unasked.length > 0 ? <AccessRequest {...access} /> : <StartButton place={first} />;
  return (
    <>
      {first.way ? (
        <NearestCard place={first}>
          {nextStep}
          {first.gate !== "open" && <ShowOnMapButton spotId={first.spot.id} />}
        </NearestCard>
      ) : (
        <IntroCard places={places}>
          {access.isComplete && <WayToSpot place={first} />}
          {nextStep}
        </IntroCard>
      )}
      <Banner tone="caution" message={t("common.stopToLook")} />
      <PlaceList title={t(first.way ? "ar.others" : "ar.all")} places={first.way ? others : places} />
    </>
  );
}
