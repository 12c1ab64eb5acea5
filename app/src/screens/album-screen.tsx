import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AlbumProgress } from "@/components/album/album-progress";
import { LockedTile, NextTile, UnlockedTile } from "@/components/album/album-tiles";
import { UnlockCelebration } from "@/components/album/unlock-celebration";
import { ListScreen, Screen } from "@/components/layout/screen";
import { StatusPanel } from "@/components/status/status-panel";
import { GUTTER } from "@/constants/layout";
import { useAlbum } from "@/hooks/album/use-album";
import { useLargeText } from "@/hooks/display/use-large-text";
import { useRefresh } from "@/hooks/session/use-sync";

export function AlbumScreen() {
  const { t } = useTranslation();
  const album = useAlbum();
  const refresh = useRefresh();
  const columns = useLargeText() ? 1 : 2;

  if (!album?.size) {
    return (
      <Screen title={t("album.title")} refresh={refresh}>
        {album && <StatusPanel icon="image-multiple" title={t("album.empty")} message={t("album.emptyHint")} />}
      </Screen>
    );
  }

  const { unlocked, locked, totalSteps } = album;
  const tiles = [
    ...unlocked.map((photo) => <UnlockedTile key={photo.milestone.id} photo={photo} />),
    ...locked.slice(0, 1).map((next) => <NextTile key={next.id} milestone={next} totalSteps={totalSteps} />),
    ...locked.slice(1).map((later) => <LockedTile key={later.id} milestone={later} />),
  ];
  const rows = Array.from({ length: Math.ceil(tiles.length / columns) }, (_, row) =>
    Array.from({ length: columns }, (_, column) => tiles[row * columns + column]),
  );

  return (
    <ListScreen
      title={t("album.title")}
      refresh={refresh}
      list={{
        data: rows,
        renderItem: ({ item: row }) => (
          <View style={styles.row}>
            {row.map((tile, column) => (
              <View key={column} style={styles.cell}>
                {tile}
              </View>
            ))}
          </View>
        ),
      }}
    >
      <AlbumProgress album={album} />
      <UnlockCelebration />
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: GUTTER, marginBottom: GUTTER },
  cell: { flex: 1 },
});
