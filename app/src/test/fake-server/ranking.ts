import { cityDateOf, datesIn, periodRange, RANKING_LIST_LENGTH, rankingQuerySchema } from "@machiayumi/contract";
import type { Clock } from "@/services/clock";
import { ok, type Handler } from "./transport";
import type { FakeWalkers } from "./walkers";

export function rankingHandler({ walkers }: FakeWalkers, clock: Clock): Handler {
  return ({ deviceId, params }) => {
    const { period } = rankingQuerySchema.parse(params);
    const range = periodRange(period, cityDateOf(clock.now()));
    const totals = [...walkers]
      .filter(([, { rankingOptOut }]) => !rankingOptOut)
      .map(([id, { nickname, days }]) => {
        const steps = datesIn(range).reduce((sum, date) => sum + (days[date] ?? 0), 0);
        return { nickname, steps, isMe: id === deviceId };
      })
      .filter(({ steps }) => steps > 0)
      .sort((a, b) => b.steps - a.steps);

    const ranked = totals.map((entry) => ({
      ...entry,
      rank: totals.findIndex(({ steps }) => steps === entry.steps) + 1,
    }));
    const me = ranked.find(({ isMe }) => isMe);
    const ahead = me && ranked[me.rank - 2];
    return ok({
      period,
      ...range,
      walkerCount: ranked.length,
      entries: ranked.filter(({ isMe }, index) => isMe || index < RANKING_LIST_LENGTH),
      stepsToNextRank: me && ahead ? ahead.steps - me.steps : null,
    });
  };
}
