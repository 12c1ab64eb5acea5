import { HOUR_MS, randomNickname, type SavedProfile } from "@machiayumi/contract";
import type { Api } from "@/api/client";
import { putProfile } from "@/api/device";
import type { Session } from "@/domain/session/session";
import { readWalker, updateWalker, type Walker } from "@/storage/walker";
import { isRefusal } from "@/utils/errors";
import { currentProfile } from "./profile";

/** A newer server may refuse a token or a nickname. Those are given up, so that the opt-out and the steps still go. */
async function putAcceptableProfile(api: Api, walker: Walker): Promise<SavedProfile> {
  const wanted = currentProfile(walker);
  const withoutToken = { ...wanted, push: undefined };
  for (const profile of [wanted, withoutToken, { ...withoutToken, nickname: walker.profile.nickname }]) {
    try {
      return await putProfile(api, profile);
    } catch (error) {
      if (!isRefusal(error, "invalid_request")) throw error;
    }
  }
  return putProfile(api, { ...withoutToken, nickname: randomNickname() });
}

async function send({ db, api, clock }: Session, sent: Walker): Promise<void> {
  const sentAt = clock.now();
  const { serverPushes, ...saved } = await putAcceptableProfile(api, sent);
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

/** Resolves once no change is waiting, one made meanwhile included. */
export async function sendProfileChanges(session: Session): Promise<void> {
  const walker = await readWalker(session.db);
  if (Object.keys(walker.pending).length === 0) return;
  await send(session, walker);
  await sendProfileChanges(session);
}

/**
 * An unchanged profile still goes hourly, since the reply is how the phone learns that staff have reset its nickname.
 * An opt-out goes every time, since a server that was restored from a backup may have lost it.
 */
export async function sendProfile(session: Session): Promise<void> {
  const walker = await readWalker(session.db);
  const isStale = walker.profileSentAt === null || Math.abs(session.clock.now() - walker.profileSentAt) >= HOUR_MS;
  if (isStale || walker.profile.rankingOptOut) await send(session, walker);
  await sendProfileChanges(session);
}
