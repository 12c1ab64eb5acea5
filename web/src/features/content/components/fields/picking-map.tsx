import type { LatLng } from "@machiayumi/contract";
import type { MapRef } from "@vis.gl/react-maplibre";
import { Crosshair } from "lucide-react";
import type { ComponentProps, KeyboardEvent, RefObject } from "react";
import { useTranslation } from "react-i18next";
import { CityMap } from "@/components/map/city-map";

interface Props extends ComponentProps<typeof CityMap> {
  ref: RefObject<MapRef | null>;
  onPick: (place: LatLng) => void;
}

/** A map on which a click, or Enter under the crosshair, picks a place. */
export function PickingMap({ ref, onPick, ...map }: Props) {
  const { t } = useTranslation();

  function pickCentre({ key, target }: KeyboardEvent) {
    if (key === "Enter" && target === ref.current?.getCanvas()) onPick(ref.current.getCenter());
  }

  return (
    <div
      className="group relative rounded-lg outline-offset-2 outline-primary has-[canvas:focus-visible]:outline-2"
      onKeyDown={pickCentre}
    >
      <CityMap ref={ref} cursor="crosshair" doubleClickZoom={false} onClick={({ lngLat }) => onPick(lngLat)} {...map} />
      <div className="pointer-events-none absolute inset-0 hidden group-has-[canvas:focus-visible]:block">
        <p className="m-2 mr-14 w-fit rounded bg-panel px-2 py-1 text-sm">{t("content.position.keyboard")}</p>
        <Crosshair className="absolute inset-0 m-auto size-10 text-accent" />
      </div>
    </div>
  );
}
