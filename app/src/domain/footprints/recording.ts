import type { Language } from "@machiayumi/contract";
import { TRANSLATORS } from "@/i18n";
import type { Services } from "@/services";
import type { Fix } from "@/services/location";
import { addRecording, type Walk } from "@/storage/walks";
import { logFailure } from "@/utils/errors";
import { perOwner } from "@/utils/one-at-a-time";
import { createEmitter } from "@/utils/signal";
import { isObstacle, readAccess, requestAccess, type Obstacle } from "./access";
import { finishWalk, storeFixes } from "./store-walk";

/** Stores fixes, and lets the tracker rest once no walk needs it. Resolves to whether the recording goes on. */
export async function recordFixes(services: Services, fixes: readonly Fix[]): Promise<boolean> {
  const goesOn = await storeFixes(services, fixes);
  if (!goesOn) await services.tracker.stop();
  return goesOn;
}

export const checkTimeLimit = (services: Services) => recordFixes(services, []);

/** Announces each batch from a tracker that could not be stored, so that an open app can tell the walker. */
export const lostBatchesOf = perOwner(() => createEmitter());

/** An entry point calls this as it loads, because the phone may start the app for a fix alone, with no screen. */
export function recordInBackground(services: Services): void {
  services.tracker.deliverTo((fixes) =>
    recordFixes(services, fixes).catch((error: unknown) => {
      logFailure(error);
      lostBatchesOf(services.tracker).emit();
    }),
  );
}

/** Starts or stops the tracker to match the stored walk, the time and the phone's settings. */
export async function alignTracker(services: Services, language: Language): Promise<void> {
  const { tracker, foreground } = services;
  if (!(await checkTimeLimit(services))) return;
  if ((await readAccess(services)) !== "always") return tracker.stop();
  // Only an app on screen may start it. The next return comes here again.
  if (!foreground.get()) return;
  const { t } = TRANSLATORS[language];
  await tracker.start({ title: t("footprints.notification.title"), body: t("footprints.notification.body") });
}

/** Asks for what is needed and begins a walk. Resolves to what stood in the way, if anything did. */
export async function startRecording(services: Services, language: Language): Promise<Obstacle | null> {
  const access = await requestAccess(services);
  if (isObstacle(access)) return access;
  await addRecording(services.db, { id: services.system.randomUuid(), startedAt: services.clock.now() });
  try {
    await alignTracker(services, language);
  } catch (error) {
    // Otherwise the switch would be on with nothing recording.
    await finishWalk(services);
    throw error;
  }
  return null;
}

/** The walk is saved first. Should the app die before the tracker has stopped, the next fix stops it. */
export async function stopRecording(services: Services): Promise<Walk | null> {
  const walk = await finishWalk(services);
  await services.tracker.stop();
  return walk;
}
