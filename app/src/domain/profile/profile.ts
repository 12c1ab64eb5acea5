import { HOUR_MS, type ProfileUpload } from "@machiayumi/contract";
import { putProfile } from "@/api/device";
import type { Session } from "@/domain/session/session";
import { readWalker, updateWalker, type Walker } from "@/storage/walker";

export function currentProfile({ profile, pending }: Walker): ProfileUpload {
  return { ...profile, ...pending };
}

/** Takes effect on the phone at once, and waits there until the next sync. */
export function changeProfile({ db }: Session, change: Partial<ProfileUpload>): Promise<void> {
  return db.transaction((sql) => updateWalker(sql, ({ pending }) => ({ pending: { ...pending, ...change } })));
}

export function finishOnboarding({ db }: Session): Promise<void> {
  return db.transaction((sql) => updateWalker(sql, () => ({ onboarded: true })));
}

// An unchanged profile still goes hourly: the reply is how the phone learns that staff have reset its nickname.
function isDue({ pending, profileSentAt }: Walker, now: number): boolean {
  return Object.keys(pending).length > 0 || profileSentAt === null || Math.abs(now - profileSentAt) >= HOUR_MS;
}

export async function sendProfile({ db, api, clock }: Session): Promise<void> {
  const sent = await readWalker(db);
  const sentAt = clock.now();
  if (!isDue(sent, sentAt)) return;

  const { serverPushes, ...saved } = await putProfile(api, currentProfile(sent));
  await db.transaction((sql) =>
    updateWalker(sql, ({ pending }) => {
      const changedMeanwhile = JSON.stringify(pending) !== JSON.stringify(sent.pending);
      return {
        profile: { ...currentProfile(sent), ...saved },
        pending: changedMeanwhile ? pending : {},
        profileSentAt: sentAt,
        serverPushes,
      };
    }),
  );
}
