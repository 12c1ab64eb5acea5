import { city, nearestFirst } from "@machiayumi/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { PanelSlice } from "@/components/layout/panel-slice";
import { ListScreen } from "@/components/layout/screen";
import { CategoryChips } from "@/components/map/category-chips";
import { ListOrder } from "@/components/map/list-order";
import { PlaceRow } from "@/components/spot/place-row";
import { PlaceSheet } from "@/components/spot/place-sheet";
import { ShowOnMapButton } from "@/components/spot/show-on-map-button";
import { NoContent } from "@/components/status/no-content";
import { GUTTER } from "@/constants/layout";
import { usePlaces } from "@/hooks/map/use-places";
import { useSettledPosition } from "@/hooks/map/use-settled-position";

/** What the map shows, as a list that a screen reader can follow. */
export function SpotListScreen() {
  const { t } = useTranslation();
  const { shown, isRead } = usePlaces();
  const me = useSettledPosition();
  const [openId, setOpenId] = useState<string>();
  const rows = nearestFirst(shown, me ?? city.centre);
  const open = shown.find(({ id }) => id === openId);
  const close = () => setOpenId(undefined);

  return (
    <ListScreen
      title={t("map.list.title")}
      list={{
        data: rows,
        keyExtractor: ({ place }) => place.id,
        renderItem: ({ item: { place, distanceM }, index }) => (
          <PanelSlice index={index} count={rows.length}>
            <PlaceRow place={place} distanceM={me ? distanceM : undefined} onPress={() => setOpenId(place.id)} />
          </PanelSlice>
        ),
      }}
    >
      <View style={styles.chips}>
        <CategoryChips />
      </View>
      {rows.length > 0 && <ListOrder isFromMe={me !== null} count={rows.length} />}
      {rows.length === 0 && isRead && (
        <NoContent icon="map-marker-outline" title={t("map.list.emptyTitle")} message={t("map.list.emptyMessage")} />
      )}
      {open && (
        <PlaceSheet place={open} onClose={close}>
          <ShowOnMapButton spotId={open.id} onLeave={close} />
        </PlaceSheet>
      )}
    </ListScreen>
  );
}

const styles = StyleSheet.create({ chips: { marginHorizontal: -GUTTER, marginVertical: -6 } });
