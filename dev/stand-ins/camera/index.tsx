import { useImperativeHandle, useRef, type RefObject } from "react";
import type { ViewInstance } from "react-native";
import { captureRef } from "react-native-view-shot";
import type { Camera, CameraViewProps } from "@/services/camera";
import type { Composer, TemporaryFile } from "@/services/composer";
import { phone } from "../phone";
import { Street } from "./street";

// A browser has no files, so each picture is a data address, with nothing to remove.
const draw = (view: RefObject<ViewInstance | null>) =>
  captureRef(view, { format: "jpg", quality: 0.95, result: "data-uri" });
const inMemory = (uri: string): TemporaryFile => ({ uri, remove: () => undefined });

/** The fake camera, which reads the codes that the controls show it, with a street to look at. */
function StreetCameraView({ ref, ...props }: CameraViewProps) {
  const street = useRef<ViewInstance>(null);
  useImperativeHandle(ref, () => ({
    async takeStill() {
      const uri = await draw(street);
      const { width = 0, height = 0 } = street.current?.getBoundingClientRect() ?? {};
      return { uri, width, height };
    },
  }));
  return (
    <>
      <phone.camera.View {...props} />
      <Street ref={street} />
    </>
  );
}

export const streetCamera: Camera = { View: StreetCameraView };

export const previewComposer: Composer = {
  alignWithScreen: async ({ uri }) => inMemory(uri),
  capture: async (view) => inMemory(await draw(view)),
};
