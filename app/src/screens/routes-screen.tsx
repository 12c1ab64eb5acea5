import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ListScreen } from "@/components/layout/screen";
import { NotFetchedPanel } from "@/components/map/not-fetched-panel";
import { PathDrawing } from "@/components/map/path-drawing";
import { RouteLink } from "@/components/route/route-link";
import { StatusPanel } from "@/components/status/status-panel";
import { GUTTER, PANEL_INSET, RADIUS } from "@/constants/layout";
import { pathOf } from "@/domain/map/places";
import { useContent, useHasContent } from "@/hooks/content/use-content";
import { useColors } from "@/hooks/display/use-colors";

export function RoutesScreen() {
  const { t } = useTranslation();
  const colors = useColors();
  const routes = useContent("routes");
  const hasContent = useHasContent();
  const shortestFirst = [...(routes ?? [])].sort((a, b) => a.lengthM - b.lengthM);

  return (
    <ListScreen
      title={t("map.routes.title")}
      list={{
        data: shortestFirst,
        renderItem: ({ item }) => (
          <View style={[styles.card, { backgroundColor: colors.panel }]}>
            <RouteLink
              route={item}
              cover={<PathDrawing size="panel" stretches={[pathOf(item)]} />}
              rowStyle={styles.row}
            />
          </View>
        ),
        ListEmptyComponent: hasContent ? (
          routes && (
            <StatusPanel
              icon="sign-direction"
              title={t("map.routes.emptyTitle")}
              message={t("map.routes.emptyMessage")}
            />
          )
        ) : (
          <NotFetchedPanel />
        ),
      }}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS, overflow: "hidden", marginBottom: GUTTER },
  row: { paddingHorizontal: PANEL_INSET },
});
