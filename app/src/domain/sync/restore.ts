import { getDeviceRecord } from "@/api/device";
import type { Session } from "@/domain/session/session";
import { adoptServerCount } from "@/domain/steps/adopt-server-count";
import { lastFullRead, withDaysLocked } from "@/domain/steps/read-steps";
import { replaceAllProgress } from "@/storage/campaigns";
import { confirmDay } from "@/storage/daily-steps";
import { readWalker, updateWalker } from "@/storage/walker";

/** Fetches what the server holds for an id that outlived a reinstall. */
export async function restoreWalker(session: Session): Promise<void> {
  const { createdAt } = await readWalker(session.db);
  const record = await getDeviceRecord(session.api);

  await withDaysLocked(session, () =>
    session.db.transaction(async (sql) => {
      await updateWalker(sql, () => ({ restored: true }));
      if (!record) return;
      const { days, campaigns, serverPushes, ...profile } = record;
      await updateWalker(sql, () => ({ profile, serverPushes }));
      await replaceAllProgress(sql, campaigns);
      for (const day of days) {
        await adoptServerCount(sql, day, createdAt);
        await confirmDay(sql, day, null);
      }
      await lastFullRead.set(sql, null);
    }),
  );
}
