import type { Services } from "@/services";

/** Stops all background work, then clears every record and file. */
export async function erasePhone(services: Services): Promise<void> {
  await services.motion.recorder?.erase();
  await services.tracker.stop();
  await services.backgroundCheck.stop();
  await services.push.dismissAll();
  await services.db.erase();
  await services.pictures.clear();
}
