import type { Period } from "@machiayumi/contract";
import { getRanking } from "@/api/ranking";
import type { Session } from "@/domain/session/session";
import { saveRanking } from "@/storage/rankings";
import { createLock } from "@/utils/one-at-a-time";

// Home and the Ranking screen both fetch, and a slow, older list must not replace a newer one.
const inTurn = createLock<Session>();

/** Replaces the period's cached list. Resolves to the time of the list. */
export function fetchRanking(session: Session, period: Period): Promise<number> {
  return inTurn(session, async () => {
    const ranking = await getRanking(session.api, period);
    const fetchedAt = session.clock.now();
    await saveRanking(session.db, ranking, fetchedAt);
    return fetchedAt;
  });
}
