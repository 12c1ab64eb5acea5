import { unlockReachedPhotos } from "@/domain/album/unlock";
import { refreshProgress } from "@/domain/campaigns/progress";
import type { Session } from "@/domain/session/session";
import { lastFullRead, withDaysLocked } from "@/domain/steps/read-steps";
import { addRestoredDays } from "@/storage/daily-steps";
import { readWalker, updateWalker } from "@/storage/walker";

/** Fetches what the server holds for an id that outlived a reinstall. */
export async function restoreWalker(session: Session): Promise<void> {
  const { createdAt: reinstalledAt } = await readWalker(session.db);
  const record = await refreshProgress(session);

  await withDaysLocked(session, () =>
    session.db.transaction(async (sql) => {
      await updateWalker(sql, () => ({ restored: true }));
      // The sources may hold days from before the reinstall that were never sent.
      await lastFullRead.set(sql, null);
      if (!record) return;

      const { nickname, rankingOptOut, language, serverPushes } = record;
      await updateWalker(sql, () => ({ profile: { nickname, rankingOptOut, language }, serverPushes }));
      await addRestoredDays(sql, record.days, reinstalledAt);
      await unlockReachedPhotos(sql, session.clock.now());
    }),
  );
}
