import { textIn } from "@machiayumi/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { PhotoCaption } from "@/components/album/photo-caption";
import { PhotoViewer } from "@/components/album/photo-viewer";
import { IconButton } from "@/components/form/icon-button";
import { NightScreen } from "@/components/layout/night-screen";
import { TitleBar } from "@/components/layout/title-bar";
import type { ScreenProps } from "@/constants/routes";
import { useUnlockedPhotos } from "@/hooks/album/use-album";
import { useLanguage } from "@/hooks/display/use-language";

export function AlbumPhotoScreen({ route }: ScreenProps<"AlbumPhoto">) {
  const { t } = useTranslation();
  const language = useLanguage();
  const photos = useUnlockedPhotos() ?? [];
  const [shownId, setShownId] = useState(route.params.milestoneId);
  const index = photos.findIndex(({ milestone }) => milestone.id === shownId);
  const photo = photos[index];
  if (!photo) return <NightScreen />;

  const turnBy = (step: number) => {
    const id = photos[index + step]?.milestone.id;
    return { color: "onHero", disabled: !id, onPress: () => setShownId(id ?? shownId) } as const;
  };
  return (
    <NightScreen>
      <TitleBar title={`${index + 1} / ${photos.length}`} color="onHero">
        <IconButton icon="chevron-left" label={t("album.previous")} {...turnBy(-1)} />
        <IconButton icon="chevron-right" label={t("album.next")} {...turnBy(1)} />
      </TitleBar>
      <PhotoViewer key={shownId} path={photo.milestone.imageUrl} label={textIn(language, photo.milestone, "title")} />
      <PhotoCaption photo={photo} />
    </NightScreen>
  );
}
