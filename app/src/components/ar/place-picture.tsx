import { View, type StyleProp, type ViewStyle } from "react-native";
import { Picture } from "@/components/display/picture";
import type { ArPlace } from "@/domain/ar/gate";
import { useColors } from "@/hooks/display/use-colors";
import { Artwork } from "./artwork";

/** The spot's photo, or its artwork when it has none. */
export function PlacePicture({ place: { spot, asset }, style }: { place: ArPlace; style: StyleProp<ViewStyle> }) {
  const colors = useColors();
  if (spot.photoUrl) return <Picture path={spot.photoUrl} style={style} />;
  return (
    <View style={[{ backgroundColor: colors.primaryTint }, style]}>
      <Artwork asset={asset} />
    </View>
  );
}
