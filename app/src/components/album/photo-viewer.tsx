import { Zoomable, ZOOM_TYPE, type ZoomableRef } from "@likashefqet/react-native-image-zoom";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Picture } from "@/components/display/picture";
import { IconButton } from "@/components/form/icon-button";
import { GUTTER, TOUCH_TARGET } from "@/constants/layout";
import { useColors } from "@/hooks/display/use-colors";

const ZOOMED_SCALE = 2.5;

/** Zooms by pinch, by double tap and, for those who find both hard, by a button. */
export function PhotoViewer({ path, label }: { path: string; label: string }) {
  const { t } = useTranslation();
  const colors = useColors();
  const zoomable = useRef<ZoomableRef>(null);
  const [middle, setMiddle] = useState({ x: 0, y: 0 });
  const [zoomed, setZoomed] = useState(false);
  const noteZoom = (type: ZOOM_TYPE) => setZoomed(type === ZOOM_TYPE.ZOOM_IN);

  return (
    <View
      style={styles.stage}
      onLayout={({ nativeEvent: { layout } }) => setMiddle({ x: layout.width / 2, y: layout.height / 2 })}
    >
      <Zoomable
        ref={zoomable}
        isDoubleTapEnabled
        doubleTapScale={ZOOMED_SCALE}
        onDoubleTap={noteZoom}
        onProgrammaticZoom={noteZoom}
        onPinchEnd={() => setZoomed(true)}
        onResetAnimationEnd={() => setZoomed(false)}
      >
        <Picture
          path={path}
          label={label}
          contentFit="contain"
          style={[styles.stage, { backgroundColor: colors.night }]}
        />
      </Zoomable>
      <IconButton
        icon={zoomed ? "magnify-minus-outline" : "magnify-plus-outline"}
        label={t(zoomed ? "album.zoomOut" : "album.zoomIn")}
        color="onHero"
        onPress={() => zoomable.current?.zoom({ ...middle, scale: zoomed ? 1 : ZOOMED_SCALE })}
        style={[styles.zoomButton, { backgroundColor: colors.scrim }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: "hidden" },
  zoomButton: { position: "absolute", right: GUTTER, bottom: GUTTER, borderRadius: TOUCH_TARGET / 2 },
});
