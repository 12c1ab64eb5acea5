import { textIn } from "@machiayumi/contract";
import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Dialog } from "@/components/dialog/dialog";
import { Confetti } from "@/components/display/confetti";
import { Picture } from "@/components/display/picture";
import { Text } from "@/components/display/text";
import { useMarkCelebrated, useUnlockedPhotos } from "@/hooks/album/use-album";
import { useLanguage } from "@/hooks/display/use-language";
import { useSession } from "@/hooks/session/use-session";

/** Waits until the screen that holds it is in view, so that it never interrupts a scan, a form or the camera. */
export function UnlockCelebration() {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { haptics } = useSession();
  const markCelebrated = useMarkCelebrated();
  const fresh = useUnlockedPhotos()?.filter(({ celebrated }) => !celebrated) ?? [];
  // If the mark cannot be saved, the dialog still has to close.
  const latest = isFocused && !markCelebrated.isError ? fresh.at(-1)?.milestone : undefined;
  const isShown = latest !== undefined;

  useEffect(() => {
    if (isShown) haptics.success();
  }, [haptics, isShown]);

  if (!latest) return null;

  const close = () => markCelebrated.mutate(fresh.map(({ milestone }) => milestone.id));
  const openAlbum = () => {
    close();
    navigation.navigate("Album");
  };
  return (
    <Dialog
      title={t("album.celebration", { count: fresh.length })}
      cover={
        <View>
          <Picture path={latest.imageUrl} style={styles.picture} />
          <Confetti />
        </View>
      }
      actions={[
        { label: t("album.view"), icon: "image-multiple", onPress: openAlbum },
        { label: t("common.close"), kind: "plain", onPress: close },
      ]}
      onClose={close}
    >
      <View>
        <Text variant="strong" color="accent">
          {t("album.achieved", { steps: t("steps.count", { count: latest.thresholdSteps }) })}
        </Text>
        <Text>{textIn(language, latest, "title")}</Text>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ picture: { aspectRatio: 4 / 3 } });
