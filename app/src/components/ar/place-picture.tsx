import { type StyleProp, type ViewStyle } from "react-native";
import { Picture } from "@/components/display/picture";
import type { ArPlace } from "@/domain/ar/gate";

/** The spot's photo, or its artwork when it has none. */
export function PlacePicture({ place: { spot, asset }, style }: { place: ArPlace; style: StyleProp<ViewStyle> }) {
  return (
    <Picture path={spot.photoUrl ?? asset.imageUrl} contentFit={spot.photoUrl ? "cover" : "contain"} style={style} />
  );
}
