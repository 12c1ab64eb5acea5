import type { Services } from "@/services";
import type { CameraHandle } from "@/services/camera";
import type { TemporaryFile } from "@/services/composer";
import { placeArtwork, type Frame, type Placement } from "./placement";
import { rollOf, type Pose } from "./pose";

/** The camera's still, and where the artwork stood over it when the shutter was pressed. */
export interface Shot extends TemporaryFile {
  frame: Frame;
  placement: Placement;
  rollDeg: number;
}

export async function takeShot(
  { haptics, composer }: Services,
  camera: CameraHandle,
  { pose, anchor, frame }: { pose: Pose; anchor: Pose; frame: Frame },
): Promise<Shot> {
  haptics.knock();
  const rollDeg = rollOf(pose);
  const still = await composer.alignWithScreen(await camera.takeStill(), rollDeg);
  return { ...still, frame, rollDeg, placement: placeArtwork(pose, anchor, frame) };
}
