import type { RouteLine } from "@machiayumi/contract/admin/imports";
import { Marker } from "@vis.gl/react-maplibre";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { CityMap } from "@/components/map/city-map";
import { MapLine } from "@/components/map/map-line";
import { cn } from "@/lib/cn";
import { placesOf } from "@/lib/polyline";

interface Props {
  lines: RouteLine[];
  chosen: number[];
  /** Left out when there is nothing to choose. */
  onPick?: (number: number) => void;
}

function LineNumber({ line: { polyline }, number, isChosen }: { line: RouteLine; number: number; isChosen: boolean }) {
  const middle = polyline[Math.floor(polyline.length / 2)];

  if (!middle) return null;
  return (
    <Marker latitude={middle[0]} longitude={middle[1]}>
      <span
        className={cn(
          "block min-w-7 rounded-full border-2 border-panel px-1 text-center font-figure text-sm/6 font-bold text-panel",
          isChosen ? "bg-primary" : "bg-quiet",
        )}
      >
        {number}
      </span>
    </Marker>
  );
}

/** Chosen lines are drawn again on top, since a file's lines often run along the same street. */
export function LinesMap({ lines, chosen, onPick }: Props) {
  const { t } = useTranslation();
  const points = useMemo(() => lines.flatMap(({ polyline }) => placesOf(polyline)), [lines]);
  const layers = lines.map((line, index) => ({
    id: `line-${index}`,
    line,
    number: index + 1,
    isChosen: chosen.includes(index + 1),
  }));

  return (
    <CityMap
      label={t("imports.route.lines.map")}
      frame={points}
      className="border border-sunken"
      interactiveLayerIds={layers.map(({ id }) => id)}
      onClick={({ features }) => {
        const clicked = layers.find(({ id }) => id === features?.[0]?.layer.id);
        if (clicked) onPick?.(clicked.number);
      }}
    >
      {layers.map(({ id, line }) => (
        <MapLine key={id} id={id} polyline={line.polyline} muted />
      ))}
      {layers.map(
        ({ id, line, isChosen }) => isChosen && <MapLine key={id} id={`chosen-${id}`} polyline={line.polyline} />,
      )}
      {onPick && layers.map(({ id, ...layer }) => <LineNumber key={id} {...layer} />)}
    </CityMap>
  );
}
