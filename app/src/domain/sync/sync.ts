import { keepPictures } from "@/domain/content/keep-pictures";
import { syncContent } from "@/domain/content/sync-content";
import { sendProfile } from "@/domain/profile/send-profile";
import { sendDeletions } from "@/domain/session/delete-walker";
import type { Session } from "@/domain/session/session";
import { readRecentDays } from "@/domain/steps/read-steps";
import { uploadWaitingDays } from "@/domain/steps/upload-steps";
import { readWalker } from "@/storage/walker";
import { logFailure, UnreachableError } from "@/utils/errors";
import { oneAtATime } from "@/utils/one-at-a-time";
import { restoreWalker } from "./restore";
import { checkServerRecord, isRecordCheckDue } from "./server-record";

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

  if (await isRecordCheckDue(session)) {
    await checkServerRecord(session);
    await uploadWaitingDays(session);
  }
});

/** Reads the latest steps and sends the city all that is waiting. */
export async function syncWalker(session: Session): Promise<void> {
  await readRecentDays(session);
  await sendWalker(session);
}

async function syncContentAndPictures(session: Session): Promise<void> {
  await syncContent(session);
  keepPictures(session).catch(logFailure);
}

/** Runs every sync, none waiting for another. A failure of the phone's own is reported ahead of being offline. */
export async function refreshEverything(session: Session): Promise<void> {
  const outcomes = await Promise.allSettled([
    syncWalker(session),
    syncContentAndPictures(session),
    sendDeletions(session),
  ]);
  const failures = outcomes.filter((outcome) => outcome.status === "rejected");
  const failure = failures.find(({ reason }) => !(reason instanceof UnreachableError)) ?? failures[0];
  if (failure) throw failure.reason;
}

/** The same with nobody waiting. Resolves to whether everything got through. */
export async function syncEverything(session: Session): Promise<boolean> {
  try {
    await refreshEverything(session);
    return true;
  } catch (error) {
    logFailure(error);
    return false;
  }
}
