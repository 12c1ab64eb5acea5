import { type Ranking, RANKING_LIST_LENGTH, type RankingEntry } from "@machiayumi/contract";

export interface Contender {
  walkerId: string;
  nickname: string;
  steps: number;
}

/** A period's ranked walkers at one moment. Each list starts with the highest total. */
export interface Board {
  scores: Int32Array;
  leaders: Contender[];
  leaderIds: Set<string>;
  /** The list as it looks to all who are not on it, who are nearly all the callers. */
  commonList: RankingEntry[];
}

/** A binary search. */
function countAbove(scores: Int32Array, steps: number): number {
  let low = 0;
  let high = scores.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((scores[middle] ?? 0) > steps) low = middle + 1;
    else high = middle;
  }
  return low;
}

function toList(sorted: Contender[], callerId?: string): RankingEntry[] {
  let rank = 0;
  return sorted.slice(0, RANKING_LIST_LENGTH).map(({ walkerId, nickname, steps }, index) => {
    if (steps !== sorted[index - 1]?.steps) rank = index + 1;
    return { rank, nickname, steps, isMe: walkerId === callerId };
  });
}

export function createBoard(scores: Int32Array, leaders: Contender[]): Board {
  return { scores, leaders, leaderIds: new Set(leaders.map(({ walkerId }) => walkerId)), commonList: toList(leaders) };
}

/**
 * Places the caller's live total on a board that is a few seconds old.
 *
 * A rank is one more than the number of higher scores. A total never falls, so the caller's own older score on the
 * board is never one of those, and the board need not know whose scores it holds.
 */
export function standingsFor(
  { scores, leaders, leaderIds, commonList }: Board,
  callerId: string,
  caller: Contender | undefined,
): Pick<Ranking, "entries" | "walkerCount" | "stepsToNextRank"> {
  const wasLeader = leaderIds.has(callerId);
  const others = wasLeader ? leaders.filter(({ walkerId }) => walkerId !== callerId) : leaders;
  const listOfOthers = wasLeader ? toList(others) : commonList;
  const unlistedCount = scores.length - leaders.length;
  if (!caller) return { entries: listOfOthers, walkerCount: others.length + unlistedCount, stepsToNextRank: null };

  const aheadCount = countAbove(scores, caller.steps);
  const rank = aheadCount + 1;
  const entries =
    rank > RANKING_LIST_LENGTH
      ? [...listOfOthers, { rank, nickname: caller.nickname, steps: caller.steps, isMe: true }]
      : toList(others.toSpliced(aheadCount, 0, caller), callerId);

  const nextScore = scores[aheadCount - 1];
  return {
    entries,
    // A caller whose first steps are newer than the board is missing from its scores.
    walkerCount: Math.max(scores.length, others.length + 1, rank),
    stepsToNextRank: nextScore === undefined ? null : nextScore - caller.steps,
  };
}
