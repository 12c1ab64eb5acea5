import type { Services } from "@/services";
import { logFailure } from "@/utils/errors";

/**
 * Stops all background work, then clears every record and file. Only the records can hold up the app: background work
 * that could not be stopped finds no walk and no onboarded walker, and so stores nothing.
 */
export async function erasePhone(services: Services): Promise<void> {
  await services.motion.recorder?.erase().catch(logFailure);
  await services.tracker.stop().catch(logFailure);
  await services.backgroundCheck.stop().catch(logFailure);
  await services.push.dismissAll().catch(logFailure);
  // The files go first, because a full phone needs the room to erase the records.
  await services.pictures.clear().catch(logFailure);
  await services.db.erase();
}
