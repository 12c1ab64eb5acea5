import type { ArAsset } from "@machiayumi/contract";
import { usePreventRemove } from "@react-navigation/native";
import { Image } from "expo-image";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View, type ViewInstance } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ConfirmDialog } from "@/components/dialog/confirm-dialog";
import { Text } from "@/components/display/text";
import { TitleBar } from "@/components/layout/title-bar";
import { GUTTER } from "@/constants/layout";
import type { Shot } from "@/domain/ar/take-shot";
import { usePhotoSaving } from "@/hooks/ar/use-photo-saving";
import { useColors } from "@/hooks/display/use-colors";
import { PhotoLayers } from "./photo-layers";
import { SavingOutcome } from "./saving-outcome";

/** Saves the shot as a photo and shows it. Every way back leads to the camera, and asks first if it is unsaved. */
export function PhotoPreview({ shot, asset, onClose }: { shot: Shot; asset: ArAsset; onClose: () => void }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const layers = useRef<ViewInstance>(null);
  const { status, photo, drawing, save, fail, retry } = usePhotoSaving(layers, shot.rollDeg);
  const [wantsToClose, setWantsToClose] = useState(false);
  usePreventRemove(true, () => (status === "saved" ? onClose() : setWantsToClose(true)));

  return (
    <>
      {!photo && <PhotoLayers key={drawing} ref={layers} shot={shot} asset={asset} onDrawn={save} onError={fail} />}
      <View style={{ backgroundColor: colors.scrim }}>
        <TitleBar title={t("ar.photo.title")} color="onHero" />
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.body, { paddingBottom: GUTTER + bottom }]}
      >
        {photo && (
          <Image
            source={{ uri: photo.uri }}
            accessibilityLabel={t("ar.photo.alt")}
            accessible
            contentFit="contain"
            cachePolicy="none"
            style={styles.photo}
          />
        )}
        <SavingOutcome status={status} onRetry={retry} onDone={onClose} />
      </ScrollView>
      {wantsToClose && status !== "saved" && (
        <ConfirmDialog
          title={t("ar.photo.discard.title")}
          confirm={{ label: t("ar.photo.discard.confirm"), kind: "danger", onPress: onClose }}
          onCancel={() => setWantsToClose(false)}
        >
          <Text>{t("ar.photo.discard.message")}</Text>
        </ConfirmDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, justifyContent: "flex-end", gap: GUTTER, paddingHorizontal: GUTTER },
  photo: { flexGrow: 1, minHeight: 200 },
});
