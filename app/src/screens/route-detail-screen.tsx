import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/form/button";
import { Screen } from "@/components/layout/screen";
import { RouteSummary } from "@/components/route/route-summary";
import { Banner } from "@/components/status/banner";
import { StatusPanel } from "@/components/status/status-panel";
import type { ScreenProps } from "@/constants/routes";
import { useContentItem } from "@/hooks/content/use-content";

export function RouteDetailScreen({ route: { params } }: ScreenProps<"RouteDetail">) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { routeId } = params;
  const route = useContentItem("routes", routeId);
  const showOnMap = () => navigation.navigate("Tabs", { screen: "Map", params: { routeId } }, { pop: true });

  return (
    <Screen
      title={t("map.routes.detailTitle")}
      footer={route && <Button icon="map" label={t("spots.showOnMap")} onPress={showOnMap} />}
    >
      {route && <RouteSummary route={route} />}
      {route && <Banner tone="caution" message={t("common.stopToLook")} />}
      {route === null && (
        <StatusPanel icon="sign-direction" title={t("map.routes.goneTitle")} message={t("map.routes.goneMessage")} />
      )}
    </Screen>
  );
}
