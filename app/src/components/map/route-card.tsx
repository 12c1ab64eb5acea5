import type { Route } from "@machiayumi/contract";
import { RouteLink } from "@/components/route/route-link";
import { MapCard } from "./map-card";

export function RouteCard({ route, onClose }: { route: Route; onClose: () => void }) {
  return (
    <MapCard onClose={onClose}>
      <RouteLink route={route} />
    </MapCard>
  );
}
