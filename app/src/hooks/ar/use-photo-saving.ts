import { useState, type RefObject } from "react";
import type { ViewInstance } from "react-native";
import { useSession } from "@/hooks/session/use-session";
import { logFailure } from "@/utils/errors";
import { useTemporaryFile } from "./use-temporary-file";

export type SavingStatus = "saving" | "saved" | "failed";

/** Makes one photo of the drawn `layers` and adds it to the gallery. A retry starts from the step that failed. */
export function usePhotoSaving(layers: RefObject<ViewInstance | null>, rollDeg: number) {
  const { composer, gallery, haptics } = useSession();
  const [photo, holdPhoto] = useTemporaryFile();
  const [status, setStatus] = useState<SavingStatus>("saving");
  const [drawing, setDrawing] = useState(0);

  function fail(error: unknown) {
    logFailure(error);
    haptics.warning();
    setStatus("failed");
  }

  async function addToGallery(uri: string) {
    await gallery.add(uri);
    setStatus("saved");
  }

  async function composeAndAdd() {
    const composite = await composer.capture(layers, rollDeg);
    holdPhoto(composite);
    await addToGallery(composite.uri);
  }

  function retry() {
    setStatus("saving");
    if (photo) addToGallery(photo.uri).catch(fail);
    else setDrawing(drawing + 1);
  }

  return {
    status,
    /** Null until the layers have been made into one picture. */
    photo,
    /** The layers' key, which changes when they must be drawn afresh. */
    drawing,
    save: () => void composeAndAdd().catch(fail),
    fail,
    retry,
  };
}
