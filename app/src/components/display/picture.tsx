import { SECOND_MS } from "@machiayumi/contract";
import { Image, type ImageProps } from "expo-image";
import { useEffect, useState } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { usePictureUri } from "@/hooks/content/use-content";
import { useColors } from "@/hooks/display/use-colors";
import { useSession } from "@/hooks/session/use-session";
import { Icon } from "./icon";

const RETRY_AFTER_MS = 30 * SECOND_MS;

/** A failure is forgotten when the connection changes, and otherwise after a while. */
function useLoadFailure(uri: string) {
  const { clock, online } = useSession();
  const [failedUri, setFailedUri] = useState<string>();

  useEffect(() => {
    if (!failedUri) return;
    const forget = () => setFailedUri(undefined);
    const stops = [online.subscribe(forget), clock.after(RETRY_AFTER_MS, forget)];
    return () => stops.forEach((stop) => stop());
  }, [failedUri, clock, online]);

  return { hasFailed: failedUri === uri, onError: () => setFailedUri(uri) };
}

interface Props extends Pick<ImageProps, "blurRadius" | "contentFit"> {
  /** As the content gives it, such as a spot's `photoUrl`. */
  path: string;
  label?: string;
  style: StyleProp<ViewStyle>;
}

/** One of the city's pictures, by default cropped to fill its box. Without `label`, a screen reader passes over it. */
export function Picture({ path, style, label = "", ...image }: Props) {
  const colors = useColors();
  const uri = usePictureUri(path);
  const { hasFailed, onError } = useLoadFailure(uri);

  return (
    <View style={[styles.box, { backgroundColor: colors.primaryTint }, style]}>
      {hasFailed ? (
        <Icon name="image-filter-hdr" size={36} color="heroBar" />
      ) : (
        <Image
          source={{ uri }}
          accessibilityLabel={label}
          accessible={label !== ""}
          recyclingKey={uri}
          cachePolicy="memory-disk"
          style={StyleSheet.absoluteFill}
          onError={onError}
          {...image}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ box: { overflow: "hidden", alignItems: "center", justifyContent: "center" } });
