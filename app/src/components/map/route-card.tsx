import type { Route } from "@machiayumi/contract";
import { StyleSheet } from "react-native";
import { RouteFacts, RouteLink } from "@/components/route/route-link";
import { MapCard } from "./map-card";

export function RouteCard({ route, onClose }: { route: Route; onClose: () => void }) {
  return (
    <MapCard onClose={onClose}>
      <RouteLink route={route} style={styles.link}>
        <RouteFacts route={route} />
      </RouteLink>
    </MapCard>
  );
}

const styles = StyleSheet.create({ link: { flexDirection: "row", paddingVertical: 12 } });
