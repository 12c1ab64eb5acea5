import type { MapRef } from "@vis.gl/react-maplibre";
import { ChevronLeft, ChevronRight, Crosshair, Plus, Trash2 } from "lucide-react";
import type { RefObject } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/button";
import type { RouteDrawing } from "../../hooks/use-route-drawing";

/** Steps through a route's points and changes the selected one, with no need for a mouse. */
export function PointTools({ mapRef, drawing }: { mapRef: RefObject<MapRef | null>; drawing: RouteDrawing }) {
  const { t } = useTranslation();
  const { polyline, selected } = drawing;

  function step(by: number) {
    const index = (selected + by + polyline.length) % polyline.length;
    const point = polyline[index];
    drawing.select(index);
    if (point) mapRef.current?.panTo({ lat: point[0], lng: point[1] });
  }

  function moveToCentre() {
    if (mapRef.current) drawing.move(selected, mapRef.current.getCenter());
  }

  return (
    <div className="flex flex-wrap items-center justify-around rounded-lg bg-ground max-sm:grow">
      <IconButton icon={ChevronLeft} label={t("content.route.previousPoint")} onClick={() => step(-1)} />
      <span
        role="status"
        className="text-center text-sm font-bold max-sm:order-first max-sm:basis-full max-sm:pt-2 sm:px-1"
      >
        {t("content.route.point", { number: selected + 1, total: polyline.length })}
      </span>
      <IconButton icon={ChevronRight} label={t("content.route.nextPoint")} onClick={() => step(1)} />
      <IconButton
        icon={Plus}
        label={t("content.route.splitAfter")}
        disabled={selected === polyline.length - 1}
        onClick={() => drawing.splitAfter(selected)}
      />
      <IconButton icon={Crosshair} label={t("content.route.moveToCentre")} onClick={moveToCentre} />
      <IconButton
        variant="quietDanger"
        icon={Trash2}
        label={t("content.route.removePoint")}
        onClick={() => drawing.remove(selected)}
      />
    </div>
  );
}
