import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { Platform } from "react-native";
import { captureRef, releaseCapture } from "react-native-view-shot";
import type { Composer, TemporaryFile } from ".";
import type { Still } from "../camera";

const JPEG_QUALITY = 0.95;

function cacheFile(uri: string): TemporaryFile {
  return {
    uri,
    remove() {
      const file = new File(uri);
      if (file.exists) file.delete();
    },
  };
}

/** Android stands a still upright by gravity, although the screen stays in portrait. This turn undoes that. */
function turnBackDeg({ width, height }: Still, rollDeg: number): number {
  if (Platform.OS !== "android") return 0;
  if (width > height) return rollDeg > 0 ? -90 : 90;
  return Math.abs(rollDeg) > 135 ? 180 : 0;
}

async function turnedCopy(uri: string, degrees: number): Promise<TemporaryFile> {
  const context = ImageManipulator.manipulate(uri).rotate(degrees);
  const image = await context.renderAsync().finally(() => context.release());
  const copy = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => image.release());
  return cacheFile(copy.uri);
}

/** Gives the picture turned clockwise, in place of `file`. */
async function turned(file: TemporaryFile, degrees: number): Promise<TemporaryFile> {
  return degrees === 0 ? file : turnedCopy(file.uri, degrees).finally(file.remove);
}

export const phoneComposer: Composer = {
  alignWithScreen: (still, rollDeg) => turned(cacheFile(still.uri), turnBackDeg(still, rollDeg)),
  async capture(view, rollDeg) {
    const captured = await captureRef(view, { format: "jpg", quality: JPEG_QUALITY });
    // iOS gives a bare path, and wants the same back to release it.
    const uri = captured.startsWith("file://") ? captured : `file://${captured}`;
    return turned({ uri, remove: () => releaseCapture(captured) }, 90 * Math.round(rollDeg / 90));
  },
};
