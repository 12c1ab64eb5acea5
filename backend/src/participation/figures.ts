import { addDays, type Campaign, type CityDate, periodRange, startOfCityDay } from "@machiayumi/contract";
import type { Participation, StepParticipation } from "@machiayumi/contract/admin/participation";
import { sql } from "kysely";
import type { Database } from "../database/database.ts";
import { getSummary, listStampSpots } from "./campaigns.ts";
import { selectCandidates } from "./entries.ts";
import { matchingEntries } from "./matches.ts";

const rowCount = sql<number>`count(*)`;

/** The check-ins that count as stamps. Staff can change the dates and the spots, so not every stored one does. */
function selectStamps(database: Database, { id, startsAt, endsAt, requiredCheckins }: Campaign) {
  return database
    .selectFrom("checkins")
    .where("campaignId", "=", id)
    .where("spotId", "=", sql<string>`any(${requiredCheckins})`)
    .where("checkedInAt", ">=", new Date(startOfCityDay(startsAt)))
    .where("checkedInAt", "<", new Date(startOfCityDay(addDays(endsAt, 1))));
}

async function countStampsBySpot(database: Database, campaign: Campaign): Promise<Participation["stampsBySpot"]> {
  const [spots, counts] = await Promise.all([
    listStampSpots(database, campaign),
    selectStamps(database, campaign)
      .select(["spotId", rowCount.as("stamps")])
      .groupBy("spotId")
      .execute(),
  ]);
  return spots.map((spot) => ({ spot, stamps: counts.find(({ spotId }) => spotId === spot.id)?.stamps ?? 0 }));
}

function countCards(database: Database, campaign: Campaign) {
  return database
    .selectFrom(selectStamps(database, campaign).select(rowCount.as("stamps")).groupBy("walkerId").as("cards"))
    .select(({ fn }) => [
      rowCount.as("walkersWithStamps"),
      fn.countAll<number>().filterWhere("stamps", "=", campaign.requiredCheckins.length).as("walkersWithAllStamps"),
    ])
    .executeTakeFirstOrThrow();
}

export async function getParticipation(database: Database, id: string, today: CityDate): Promise<Participation> {
  const summary = await getSummary(database, id, today);
  const [stampsBySpot, cards, candidates, matching] = await Promise.all([
    countStampsBySpot(database, summary.campaign),
    countCards(database, summary.campaign),
    selectCandidates(database, id).select(rowCount.as("candidateCount")).executeTakeFirstOrThrow(),
    database.selectFrom(matchingEntries(id)).select(rowCount.as("matchingCount")).executeTakeFirstOrThrow(),
  ]);
  return { ...summary, ...cards, ...candidates, ...matching, stampsBySpot };
}

/** Whole weeks come from the ranking's totals, which leaves only the days at either end to add up. */
export function getStepParticipation(database: Database, campaign: Campaign): Promise<StepParticipation> {
  const { startsAt, endsAt, requiredSteps = 0 } = campaign;
  const wholeWeeksFrom = periodRange("week", addDays(startsAt, 6)).from;
  const wholeWeeksTo = periodRange("week", addDays(endsAt, -6)).to;
  const totals = sql<{ steps: number }>`(
    select sum(steps) as steps from (
      select walker_id, steps from period_totals
      where period = 'week' and starts_on between ${wholeWeeksFrom} and ${wholeWeeksTo}
      union all
      select walker_id, steps from daily_steps
      where date between ${startsAt} and least(${endsAt}, ${wholeWeeksFrom}::date - 1)
         or date between greatest(${startsAt}, ${wholeWeeksTo}::date + 1) and ${endsAt}
    ) as parts
    where steps > 0 group by walker_id
  )`;
  return database
    .selectFrom(totals.as("totals"))
    .select(({ fn }) => [
      rowCount.as("walkersWithSteps"),
      fn.countAll<number>().filterWhere("steps", ">=", requiredSteps).as("walkersAtTarget"),
    ])
    .executeTakeFirstOrThrow();
}
