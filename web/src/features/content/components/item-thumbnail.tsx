import { city, type ContentKind } from "@machiayumi/contract";
import { imageOf } from "@machiayumi/contract/admin/content";
import { Thumbnail } from "@/components/thumbnail";
import { KIND_ICONS } from "@/config/icons";
import type { Polyline } from "@/lib/polyline";
import type { Item } from "../utils/form-values";
import { CategoryPin } from "./category-pin";

// Away from the equator, a degree of longitude is shorter than one of latitude.
const LONGITUDE_SCALE = Math.cos((city.centre.lat * Math.PI) / 180);

export function ItemThumbnail({ kind, item }: { kind: ContentKind; item: Item }) {
  return (
    <Thumbnail image={imageOf(item)}>
      <Emblem kind={kind} item={item} />
    </Thumbnail>
  );
}

function Emblem({ kind, item }: { kind: ContentKind; item: Item }) {
  if ("category" in item) return <CategoryPin category={item.category} />;
  if ("polyline" in item) return <RouteOutline polyline={item.polyline} />;
  const Icon = KIND_ICONS[kind];
  return <Icon />;
}

function RouteOutline({ polyline }: { polyline: Polyline }) {
  const west = Math.min(...polyline.map(([, lng]) => lng));
  const north = Math.max(...polyline.map(([lat]) => lat));
  const points = polyline.map(([lat, lng]) => ({ x: (lng - west) * LONGITUDE_SCALE * 1e5, y: (north - lat) * 1e5 }));
  const width = Math.max(1, ...points.map(({ x }) => x));
  const height = Math.max(1, ...points.map(({ y }) => y));

  return (
    <svg aria-hidden viewBox={`0 0 ${width} ${height}`} className="h-9 w-13 overflow-visible">
      <polyline
        points={points.map(({ x, y }) => `${x},${y}`).join(" ")}
        className="fill-none stroke-current stroke-2"
        strokeLinejoin="round"
        strokeLinecap="round"
        vectorEffect="non-scaling-stroke"
      />
    </svg>
  );
}
