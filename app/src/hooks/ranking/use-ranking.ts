import type { Period } from "@machiayumi/contract";
import { useMutation, useQuery } from "@tanstack/react-query";
import { QUERY_KEYS } from "@/constants/query-keys";
import { fetchRanking } from "@/domain/ranking/fetch-ranking";
import { isCurrent } from "@/domain/ranking/standings";
import { withDeadline } from "@/domain/sync/deadline";
import { syncWalker } from "@/domain/sync/sync";
import { useSignal } from "@/hooks/phone/use-signal";
import { useToday } from "@/hooks/phone/use-today";
import { useProfile } from "@/hooks/profile/use-profile";
import { useSession } from "@/hooks/session/use-session";
import { useStored } from "@/hooks/session/use-stored";
import { useUploadStatus } from "@/hooks/steps/use-upload-status";
import { findRanking } from "@/storage/rankings";
import { UnreachableError } from "@/utils/errors";

function useCachedRanking(period: Period) {
  return useStored("rankings", [period], (sql) => findRanking(sql, period));
}

/** Gives the cached list at once, and fetches a new one behind it. */
export function useRanking(period: Period) {
  const session = useSession();
  const isOnline = useSignal(session.online);
  const today = useToday();
  const { rankingOptOut } = useProfile();

  const latest = useQuery({
    queryKey: QUERY_KEYS.rankingFetch({ period, today, rankingOptOut }),
    // Waiting steps go first, so that the walker's own row agrees with Home.
    queryFn: () =>
      withDeadline(
        session.clock,
        syncWalker(session).then(() => fetchRanking(session, period)),
      ),
    enabled: useSignal(session.foreground) && isOnline,
  });

  const pull = useMutation({ mutationFn: () => latest.refetch() });
  const error = latest.isFetching ? null : latest.error;
  const isOffline = !isOnline || error instanceof UnreachableError;

  return {
    ranking: useCachedRanking(period),
    isOffline,
    /** For a reason other than the connection, such as full storage. */
    hasFailed: error !== null && !isOffline,
    refresh: { refreshing: pull.isPending, onRefresh: () => pull.mutate() },
  };
}

/** The walker's rank today, if known. It is fetched again each time their steps reach the city. */
export function useTodaysRank(): number | undefined {
  const session = useSession();
  const today = useToday();
  const { rankingOptOut } = useProfile();
  const lastUploadAt = useUploadStatus()?.lastUploadAt;
  const ranking = useCachedRanking("day");

  useQuery({
    queryKey: QUERY_KEYS.rankingFetch({ period: "day", today, lastUploadAt }),
    queryFn: () => fetchRanking(session, "day"),
    enabled: Boolean(lastUploadAt) && !rankingOptOut,
  });

  if (!ranking || !isCurrent(ranking, today) || rankingOptOut) return undefined;
  return ranking.entries.find(({ isMe }) => isMe)?.rank;
}
