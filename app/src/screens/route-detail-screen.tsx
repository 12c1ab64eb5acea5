import type { Route, Spot } from "@machiayumi/contract";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/display/text";
import { Button } from "@/components/form/button";
import { PanelSlice } from "@/components/layout/panel-slice";
import { ListScreen, Screen } from "@/components/layout/screen";
import { RouteSummary } from "@/components/route/route-summary";
import { PlaceRow } from "@/components/spot/place-row";
import { SpotSheet } from "@/components/spot/spot-sheet";
import { Banner } from "@/components/status/banner";
import { StatusPanel } from "@/components/status/status-panel";
import type { ScreenProps } from "@/constants/routes";
import { useContentItem } from "@/hooks/content/use-content";
import { useSpotsAlong } from "@/hooks/map/use-places";

function PublishedRoute({ route }: { route: Route }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const spots = useSpotsAlong(route);
  const [open, setOpen] = useState<Spot>();
  const showOnMap = () => navigation.navigate("Tabs", { screen: "Map", params: { routeId: route.id } }, { pop: true });

  return (
    <ListScreen
      title={t("map.routes.detailTitle")}
      footer={<Button icon="map" label={t("spots.showOnMap")} onPress={showOnMap} />}
      list={{
        data: spots,
        renderItem: ({ item, index }) => (
          <PanelSlice index={index} count={spots.length}>
            <PlaceRow place={item} onPress={() => setOpen(item)} />
          </PanelSlice>
        ),
      }}
    >
      <RouteSummary route={route} />
      <Banner tone="caution" message={t("common.stopToLook")} />
      {spots.length > 0 && (
        <Text role="heading" variant="strong">
          {t("map.routes.spots")}
        </Text>
      )}
      {open && <SpotSheet spot={open} onClose={() => setOpen(undefined)} />}
    </ListScreen>
  );
}

export function RouteDetailScreen({ route: { params } }: ScreenProps<"RouteDetail">) {
  const { t } = useTranslation();
  const route = useContentItem("routes", params.routeId);
  if (route) return <PublishedRoute route={route} />;
  return (
    <Screen title={t("map.routes.detailTitle")}>
      {route === null && (
        <StatusPanel icon="sign-direction" title={t("map.routes.goneTitle")} message={t("map.routes.goneMessage")} />
      )}
    </Screen>
  );
}
