import { periodRange, RANKING_LIST_LENGTH, type CityDate, type Ranking, type RankingEntry } from "@machiayumi/contract";

/** False for a cached list whose day, week or month has since ended. */
export function isCurrent(ranking: Ranking, today: CityDate): boolean {
  return ranking.from === periodRange(ranking.period, today).from;
}

/** A tie that does not fit on the podium goes to the list whole, so that equals always look alike. */
export function splitStandings(entries: RankingEntry[], { podiumPlaces }: { podiumPlaces: number }) {
  const listed = entries.slice(0, RANKING_LIST_LENGTH);
  const firstRankLeftOut = listed[podiumPlaces]?.rank ?? Infinity;
  const podium = listed.filter(({ rank }) => rank < firstRankLeftOut);
  return { podium, rest: listed.slice(podium.length) };
}
