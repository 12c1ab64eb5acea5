import { useTranslation } from "react-i18next";
import { ListScreen } from "@/components/layout/screen";
import { RouteTile } from "@/components/route/route-tile";
import { NoContent } from "@/components/status/no-content";
import { useContent } from "@/hooks/content/use-content";

export function RoutesScreen() {
  const { t } = useTranslation();
  const routes = useContent("routes");
  const shortestFirst = [...(routes ?? [])].sort((a, b) => a.lengthM - b.lengthM);

  return (
    <ListScreen
      title={t("map.routes.title")}
      list={{ data: shortestFirst, initialNumToRender: 5, renderItem: ({ item }) => <RouteTile route={item} /> }}
    >
      {routes?.length === 0 && (
        <NoContent icon="sign-direction" title={t("map.routes.emptyTitle")} message={t("map.routes.emptyMessage")} />
      )}
    </ListScreen>
  );
}
