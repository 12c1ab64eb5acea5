import { addDays, cityDateOf, DAY_MS, startOfCityDay } from "@machiayumi/contract";
import { changeProfile, finishOnboarding } from "@/domain/profile/profile";
import { deleteWalker } from "@/domain/session/delete-walker";
import { openSession } from "@/domain/session/open-session";
import { syncEverything } from "@/domain/sync/sync";
import { PERMISSION_NAMES } from "@/services/permissions";
import { listUnlockedPhotos, markCelebrated } from "@/storage/unlocked-photos";
import { phone, resetMemory } from "../stand-ins/phone";
import { services } from "../stand-ins/services";
import { returnToRealTime } from "../stand-ins/time";
import { collectSeasonedStamps } from "./seasoned/campaigns";
import { recordPastWalks } from "./seasoned/footprints";
import { addSeasonedSpots } from "./seasoned/map";

// Today first.
const SEASONED_STEPS = [
  6842, 7260, 11020, 9640, 4380, 8120, 5210, 9904, 6118, 7733, 12486, 3052, 8367, 7015, 10240, 5589, 6471, 9126, 13850,
  2914, 7408, 8655, 6032, 11377, 4796, 7941, 8210, 5364, 9783, 6650, 7127, 8492,
];

/** Replaces the walker with one who installed the app at `installedAt`, on a phone that has never been asked a thing. */
async function installAfresh(installedAt: number): Promise<void> {
  await returnToRealTime();
  resetMemory({ except: ["secureStore", "frameWidth"] });
  const backThen = { ...services, clock: { ...services.clock, now: () => installedAt } };
  await deleteWalker(await openSession(backThen));
  await openSession(backThen);
}

export const loadNewWalker = () => installAfresh(Date.now());

export async function loadSeasonedWalker(): Promise<void> {
  const today = cityDateOf(Date.now());
  await installAfresh(startOfCityDay(addDays(today, 1 - SEASONED_STEPS.length)));
  PERMISSION_NAMES.forEach((name) => phone.permissions[name].set("granted"));
  SEASONED_STEPS.forEach((steps, daysAgo) => phone.health.add(steps, startOfCityDay(today) - daysAgo * DAY_MS));

  const session = await openSession(services);
  await changeProfile(session, { nickname: "うみかぜ" });
  await finishOnboarding(session);
  if (!(await syncEverything(session))) throw new Error("The sync failed. Check that the server is running.");
  await collectSeasonedStamps(session);
  await addSeasonedSpots(session);
  await recordPastWalks(session);
  const photos = await listUnlockedPhotos(session.db);
  await markCelebrated(
    session.db,
    photos.map(({ milestone }) => milestone.id),
  );
}
