import { currentProfile } from "@/domain/profile/profile";
import type { Session } from "@/domain/session/session";
import { TRANSLATORS } from "@/i18n";
import { storedValue } from "@/storage/stored-values";
import { readWalker } from "@/storage/walker";

export const recorderAllowed = storedValue("recorderAllowed", true);

/** Android's recorder shows a permanent notification, so it runs only while its steps are needed. */
export async function switchRecorder(session: Session, { motionIsSource }: { motionIsSource: boolean }): Promise<void> {
  const { db, motion, permissions } = session;
  if (!motion.recorder) return;

  const walker = await readWalker(db);
  const allowed =
    walker.onboarded && (await recorderAllowed.get(db)) && (await permissions.motion.check()) === "granted";
  if (!motionIsSource || !allowed) return motion.recorder.stop();

  const { t } = TRANSLATORS[currentProfile(walker).language];
  await motion.recorder.start({ title: t("steps.recorder.noticeTitle"), text: t("steps.recorder.noticeText") });
}
