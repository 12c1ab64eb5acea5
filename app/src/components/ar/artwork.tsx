import type { ArAsset } from "@machiayumi/contract";
import { Image, type ImageProps } from "expo-image";
import { StyleSheet } from "react-native";
import { artworkSide, type Frame, type Placement } from "@/domain/ar/placement";
import { usePictureUri } from "@/hooks/content/use-content";

/** The artwork's box, in the middle of the frame. The live view and the photo share it, so that they match. */
export function boxStyle(frame: Frame) {
  const side = artworkSide(frame);
  const corner = { left: (frame.width - side) / 2, top: (frame.height - side) / 2 };
  return { position: "absolute", width: side, height: side, ...corner } as const;
}

export function placementStyle({ x, y, turnDeg }: Placement) {
  "worklet";
  return { transform: [{ translateX: x }, { translateY: y }, { rotate: `${turnDeg.toFixed(2)}deg` }] };
}

/** The whole of the transparent picture, fitted into its parent. */
export function Artwork({ asset, ...events }: { asset: ArAsset } & Pick<ImageProps, "onDisplay" | "onError">) {
  const uri = usePictureUri(asset.imageUrl);
  return (
    <Image
      testID="artwork"
      source={{ uri }}
      accessibilityLabel=""
      accessible={false}
      contentFit="contain"
      cachePolicy="memory-disk"
      style={StyleSheet.absoluteFill}
      {...events}
    />
  );
}
