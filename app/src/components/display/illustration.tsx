import { Image, type ImageProps } from "expo-image";

/** One of the app's own pictures. Decoration only: a screen reader passes over it. */
export function Illustration({ source, style }: Pick<ImageProps, "source" | "style">) {
  return <Image source={source} accessibilityLabel="" accessible={false} style={style} />;
}
