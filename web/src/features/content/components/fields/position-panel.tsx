import { spotSchema, type LatLng, type Spot } from "@machiayumi/contract";
import { isInCity } from "@machiayumi/contract/map/bounds";
import { Marker, type MapRef } from "@vis.gl/react-maplibre";
import { useRef, type ClipboardEvent } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Callout } from "@/components/callout";
import { NumberField } from "@/components/form/fields";
import { Panel } from "@/components/panel";
import { rounded } from "@/lib/polyline";
import { copiedPosition } from "@/lib/typed-number";
import { CategoryPin } from "../category-pin";
import { PickingMap } from "./picking-map";

const placeSchema = spotSchema.pick({ lat: true, lng: true });

export function PositionPanel() {
  const { t } = useTranslation();
  const { setValue, control } = useFormContext<Spot>();
  const [lat, lng, category] = useWatch({ control, name: ["lat", "lng", "category"] });
  const place = placeSchema.safeParse({ lat, lng }).data;
  const map = useRef<MapRef>(null);

  function moveTo(target: LatLng) {
    for (const axis of ["lat", "lng"] as const) {
      setValue(axis, rounded(target)[axis], { shouldDirty: true, shouldValidate: true });
    }
  }

  function pasteBoth(event: ClipboardEvent) {
    const copied = copiedPosition(event.clipboardData.getData("text"));
    if (!copied) return;
    event.preventDefault();
    moveTo(copied);
  }

  function showPin() {
    if (place && isInCity(place) && !map.current?.getBounds().contains(place)) map.current?.panTo(place);
  }

  return (
    <Panel title={t("content.position.title")} description={t("content.position.hint")}>
      <PickingMap ref={map} label={t("content.position.title")} frame={place && [place]} onPick={moveTo}>
        {place && (
          <Marker draggable latitude={place.lat} longitude={place.lng} onDrag={({ lngLat }) => moveTo(lngLat)}>
            <CategoryPin category={category} />
          </Marker>
        )}
      </PickingMap>
      <div className="grid gap-4 sm:grid-cols-2" onPaste={pasteBoth} onKeyUp={showPin} onBlur={showPin}>
        <NumberField name="lat" label={t("content.fields.lat")} />
        <NumberField name="lng" label={t("content.fields.lng")} />
      </div>
      {place && !isInCity(place) && <Callout tone="caution">{t("content.position.outside")}</Callout>}
    </Panel>
  );
}
