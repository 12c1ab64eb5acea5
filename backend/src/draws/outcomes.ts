import type { DrawPlace, PlaceOutcome } from "@machiayumi/contract/admin/draws";

type DrawnPlace = Omit<DrawPlace, "outcome">;

/** The prizes go to the first places whose entries still stand. Only the order is stored, so this is never stale. */
export function withOutcomes(places: DrawnPlace[], winnerCount: number): DrawPlace[] {
  const standing = places.filter(({ entry }) => entry?.standing === "eligible");
  const winning = new Set(standing.slice(0, winnerCount));

  function outcomeOf(place: DrawnPlace): PlaceOutcome {
    if (!place.entry) return "withdrawn";
    if (place.entry.standing !== "eligible") return place.entry.standing;
    if (!winning.has(place)) return "reserve";
    return place.position <= winnerCount ? "winner" : "movedUp";
  }

  return places.map((place) => ({ ...place, outcome: outcomeOf(place) }));
}
