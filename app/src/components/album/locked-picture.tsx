import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { IconDisc } from "@/components/display/icon-disc";
import { Picture } from "@/components/display/picture";

/** A hint of the next photo: its colours, and nothing more. */
export function LockedPicture({ path, style }: { path: string; style: StyleProp<ViewStyle> }) {
  return (
    <View style={[styles.box, style]}>
      <Picture path={path} blurRadius={14} style={styles.picture} />
      <IconDisc name="lock" size={36} color="onHero" ground="scrim" />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  // Larger than its box, because a blur fades out at the edges.
  picture: { position: "absolute", top: -24, right: -24, bottom: -24, left: -24 },
});
