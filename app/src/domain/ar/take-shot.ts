import type { Services } from "@/services";
import type { CameraHandle } from "@/services/camera";
import type { TemporaryFile } from "@/services/composer";
import { placeArtwork, type Frame, type Placement } from "./placement";
import { rollOf, type Pose } from "./pose";

/** The camera's still, and where the artwork stood over it when the shutter was pressed. */
export interface Shot extends TemporaryFile {
  frame: Frame;
  placement: Placement;
}

export async function takeShot(
  { haptics, composer }: Services,
  camera: CameraHandle,
  { pose, anchor, frame }: { pose: Pose; anchor: Pose; frame: Frame },
): Promise<Shot> {
  haptics.knock();
  const still = await composer.alignWithScreen(await camera.takeStill(), rollOf(pose));
  return { ...still, frame, placement: placeArtwork(pose, anchor, frame) };
}
