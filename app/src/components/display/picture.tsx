import { Image, type ImageProps } from "expo-image";
import { useState } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { usePictureUri } from "@/hooks/content/use-content";
import { useColors } from "@/hooks/display/use-colors";
import { Icon } from "./icon";

interface Props extends Pick<ImageProps, "alt" | "blurRadius"> {
  /** As the content gives it, such as a spot's `photoUrl`. */
  path: string;
  style: StyleProp<ViewStyle>;
}

/** One of the city's pictures, cropped to fill its box. Without `alt`, a screen reader passes over it. */
export function Picture({ path, style, alt = "", blurRadius }: Props) {
  const colors = useColors();
  const uri = usePictureUri(path);
  const [failedUri, setFailedUri] = useState<string>();

  return (
    <View style={[styles.box, { backgroundColor: colors.primaryTint }, style]}>
      {failedUri === uri && <Icon name="image-filter-hdr" size={36} color="primary" />}
      <Image
        source={{ uri }}
        alt={alt}
        accessible={alt !== ""}
        blurRadius={blurRadius}
        recyclingKey={uri}
        cachePolicy="memory-disk"
        style={StyleSheet.absoluteFill}
        onError={() => setFailedUri(uri)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ box: { overflow: "hidden", alignItems: "center", justifyContent: "center" } });
