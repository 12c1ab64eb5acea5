import { keepPictures } from "@/domain/content/keep-pictures";
import { syncContent } from "@/domain/content/sync-content";
import { sendProfile } from "@/domain/profile/profile";
import { sendDeletions } from "@/domain/session/delete-walker";
import type { Session } from "@/domain/session/session";
import { readRecentDays } from "@/domain/steps/read-steps";
import { uploadWaitingDays } from "@/domain/steps/upload-steps";
import { readWalker } from "@/storage/walker";
import { logFailure } from "@/utils/errors";
import { oneAtATime } from "@/utils/one-at-a-time";
import { restoreWalker } from "./restore";

const sendWalker = oneAtATime(async (session: Session) => {
  const { restored } = await readWalker(session.db);
  if (!restored) {
    await restoreWalker(session);
    await readRecentDays(session);
  }
  // Nothing leaves before the walker has had the choice to opt out, and the profile goes before any steps.
  if (!(await readWalker(session.db)).onboarded) return;
  await sendProfile(session);
  await uploadWaitingDays(session);
});

/** Reads the latest steps and sends the city all that is waiting. */
export async function syncWalker(session: Session): Promise<void> {
  await readRecentDays(session);
  await sendWalker(session);
}

/** Runs every sync, none waiting for another. Resolves to whether all of them got through. */
export async function syncEverything(session: Session): Promise<boolean> {
  const content = syncContent(session);
  content.then(() => keepPictures(session)).catch(logFailure);

  const outcomes = await Promise.allSettled([syncWalker(session), content, sendDeletions(session)]);
  const failures = outcomes.filter((outcome) => outcome.status === "rejected");
  failures.forEach(({ reason }) => logFailure(reason));
  return failures.length === 0;
}
