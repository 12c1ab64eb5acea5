import { isCurrent, splitStandings } from "../standings";

function podiumOf(ranks) {
  const entries = ranks.map((rank) => ({ rank }));
  return splitStandings(entries, { podiumPlaces: 3 }).podium.map(({ rank }) => rank);
}

test.each([
  { ranks: [1, 2, 3, 4], podium: [1, 2, 3] },
  { ranks: [1, 2, 2, 4], podium: [1, 2, 2] },
  { ranks: [1, 2, 3, 3], podium: [1, 2] },
  { ranks: [1, 1, 1, 1], podium: [] },
  { ranks: [1], podium: [1] },
  { ranks: [], podium: [] },
])("ranks $ranks put $podium on the podium", ({ ranks, podium }) => {
  expect(podiumOf(ranks)).toEqual(podium);
});

test("the walker's own row after the top 100 is not listed", () => {
  const entries = Array.from({ length: 101 }, (_, index) => ({ rank: index + 1 }));
  expect(splitStandings(entries, { podiumPlaces: 3 }).rest.at(-1)).toEqual({ rank: 100 });
});

test("a week's list is current until its Sunday ends", () => {
  const week = { period: "week", from: "2027-03-08", to: "2027-03-14" };
  expect([isCurrent(week, "2027-03-14"), isCurrent(week, "2027-03-15")]).toEqual([true, false]);
});
