import type { ProfileUpload } from "@machiayumi/contract";
import type { Session } from "@/domain/session/session";
import { updateWalker, type Walker } from "@/storage/walker";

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
