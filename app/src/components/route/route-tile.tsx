import type { Route } from "@machiayumi/contract";
import { StyleSheet } from "react-native";
import { Ornament } from "@/components/display/ornament";
import { Picture } from "@/components/display/picture";
import { Row } from "@/components/layout/row";
import { PathDrawing } from "@/components/map/path-drawing";
import { GUTTER, RADIUS } from "@/constants/layout";
import { pathOf } from "@/domain/map/places";
import { useColors } from "@/hooks/display/use-colors";
import { useSpotsAlong } from "@/hooks/map/use-places";
import { RouteFacts, RouteLink } from "./route-link";

const MOST_PHOTOS = 3;

/** A route in the list, under photos of the first spots on it. */
export function RouteTile({ route }: { route: Route }) {
  const colors = useColors();
  const photos = useSpotsAlong(route).flatMap(({ id, photoUrl }) => (photoUrl ? { id, photoUrl } : []));
  return (
    <RouteLink route={route} style={[styles.tile, { backgroundColor: colors.panel }]}>
      <Row gap={2}>
        {photos.slice(0, MOST_PHOTOS).map(({ id, photoUrl }) => (
          <Picture key={id} path={photoUrl} style={styles.photo} />
        ))}
      </Row>
      <Row gap={GUTTER} style={styles.body}>
        <Ornament>
          <PathDrawing size="row" stretches={[pathOf(route)]} />
        </Ornament>
        <RouteFacts route={route} />
      </Row>
    </RouteLink>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS, overflow: "hidden", marginBottom: GUTTER },
  photo: { flex: 1, height: 112 },
  body: { padding: GUTTER },
});
