import type { ArAsset } from "@machiayumi/contract";
import { Image } from "expo-image";
import { useRef, type Ref } from "react";
import { StyleSheet, View, type ViewInstance } from "react-native";
import type { Shot } from "@/domain/ar/take-shot";
import { Artwork, boxStyle, placementStyle } from "./artwork";

interface Props {
  ref: Ref<ViewInstance>;
  shot: Shot;
  asset: ArAsset;
  /** Called once, when every layer is on screen. */
  onDrawn: () => void;
  onError: (error: unknown) => void;
}

/** The screen as it was at the shutter, without its controls. A live camera view cannot be captured reliably. */
export function PhotoLayers({ ref, shot: { uri, frame, placement }, asset, onDrawn, onError }: Props) {
  const awaited = useRef(new Set(placement.isShown ? ["still", "artwork"] : ["still"]));

  function markDrawn(layer: string) {
    if (awaited.current.delete(layer) && awaited.current.size === 0) onDrawn();
  }

  return (
    <View ref={ref} collapsable={false} style={[styles.layers, frame]}>
      <Image
        testID="still"
        source={{ uri }}
        accessibilityLabel=""
        contentFit="cover"
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
        onDisplay={() => markDrawn("still")}
        onError={onError}
      />
      {placement.isShown && (
        <View style={[boxStyle(frame), placementStyle(placement)]}>
          <Artwork asset={asset} onDisplay={() => markDrawn("artwork")} onError={onError} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ layers: { position: "absolute", overflow: "hidden" } });
