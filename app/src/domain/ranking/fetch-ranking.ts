import type { Period } from "@machiayumi/contract";
import { getRanking } from "@/api/ranking";
import type { Session } from "@/domain/session/session";
import { saveRanking } from "@/storage/rankings";

/** Replaces the period's cached list. Resolves to the time of the list. */
export async function fetchRanking(session: Session, period: Period): Promise<number> {
  const ranking = await getRanking(session.api, period);
  const fetchedAt = session.clock.now();
  await saveRanking(session.db, ranking, fetchedAt);
  return fetchedAt;
}
