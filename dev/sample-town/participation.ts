import {
  addDays,
  type Campaign,
  campaignPeriod,
  datesIn,
  daysBetween,
  HOUR_MS,
  startOfCityDay,
} from "@machiayumi/contract";
import { chance, SAMPLE_WALKERS, sampleSteps, type SampleWalker } from "./walkers.ts";

const FAMILY_NAMES = [
  ["潮見", "シオミ"],
  ["凪野", "ナギノ"],
  ["浜風", "ハマカゼ"],
  ["磯辺", "イソベ"],
  ["入江", "イリエ"],
  ["帆足", "ホアシ"],
  ["汐田", "シオタ"],
  ["波多", "ハタ"],
  ["船越", "フナコシ"],
  ["炭谷", "スミタニ"],
  ["岬", "ミサキ"],
] as const;
const GIVEN_NAMES = [
  ["太郎", "タロウ"],
  ["花子", "ハナコ"],
  ["歩", "アユム"],
  ["道子", "ミチコ"],
  ["健一", "ケンイチ"],
  ["千里", "チサト"],
  ["進", "ススム"],
  ["洋子", "ヨウコ"],
  ["航", "ワタル"],
  ["七海", "ナナミ"],
] as const;
const DISTRICTS = ["港町", "本町", "山手", "浜町", "駅前", "新開"] as const;
const FAVOURITE_WALKS = [
  "夕凪海岸の遊歩道",
  "川沿いの桜並木",
  "灯台までの坂道",
  "駅から商店街まで",
  "みなと緑地を一周",
] as const;

/** Every 45th walker is the one before on a second phone, and every 70th lives with the one before. */
const SECOND_PHONE_EVERY = 45;
const HOUSEMATE_EVERY = 70;

function pick<Items extends readonly [unknown, ...unknown[]]>(items: Items, label: string): Items[number] {
  return items[Math.floor(chance(label) * items.length)] ?? items[0];
}

/** No postal code starts with 000, no mobile number with 090-0, and example.jp belongs to nobody. */
function answersOf(index: number, { entryFormFields }: Campaign): Record<string, string> {
  const person = index % SECOND_PHONE_EVERY === 1 ? index - 1 : index;
  const home = person % HOUSEMATE_EVERY === 3 ? person - 1 : person;
  const [family, familyKana] = pick(FAMILY_NAMES, `family ${home}`);
  const [given, givenKana] = pick(GIVEN_NAMES, `given name ${person}`);
  const district = pick(DISTRICTS, `district ${home}`);
  const known: Partial<Record<string, string>> = {
    name: `${family} ${given}`,
    kana: `${familyKana} ${givenKana}`,
    postalCode: `000-001${DISTRICTS.indexOf(district)}`,
    address: `潮凪市${district}${1 + (home % 5)}-${1 + (home % 13)}-${1 + (home % 23)}`,
    phone: `0900000${1000 + person * 23}`,
    email: `walker${person}@example.jp`,
  };
  return Object.fromEntries(
    entryFormFields.map((field) => [field, known[field] ?? pick(FAVOURITE_WALKS, `walk ${person}`)]),
  );
}

/** The end of the day on which the walker reaches the campaign's steps, or Infinity. */
function stepsReachedAt(walker: SampleWalker, campaign: Campaign): number {
  let total = 0;
  for (const date of datesIn(campaignPeriod(campaign))) {
    total += sampleSteps(walker, date, Infinity);
    if (total >= (campaign.requiredSteps ?? 0)) return startOfCityDay(addDays(date, 1));
  }
  return Infinity;
}

/** Most come early in the period, and fewer reach the later spots. Infinity for a spot that the walker never visits. */
function stampedAt({ key }: SampleWalker, { id, startsAt, endsAt }: Campaign, spotNumber: number): number {
  const luck = (label: string) => chance(key, id, String(spotNumber), label);
  if (luck("skips") < 0.04 + 0.06 * spotNumber) return Infinity;
  const setsOut = chance(key, id, "sets out") ** 3 * (daysBetween(startsAt, endsAt) - 3);
  const date = addDays(startsAt, Math.floor(setsOut + 3 * luck("day")));
  return startOfCityDay(date) + Math.round((9 + 8 * luck("hour")) * HOUR_MS);
}

/** What the sample walkers have done in a campaign by `now`. Whoever has entered has met its conditions. */
export function sampleParticipants(campaign: Campaign, now: number) {
  return SAMPLE_WALKERS.flatMap((walker, index) => {
    // Neighbours in the list join together, so that second phones and housemates do.
    if (chance(campaign.id, "joins", String(Math.floor(index / 4))) > 0.55) return [];

    const visits = campaign.requiredCheckins.map((spotId, number) => ({
      spotId,
      at: stampedAt(walker, campaign, number),
    }));
    const noticedStepsAt =
      stepsReachedAt(walker, campaign) + Math.round((7 + 14 * chance(walker.key, "enters")) * HOUR_MS);
    const enteredAt = Math.max(noticedStepsAt, ...visits.map(({ at }) => at + HOUR_MS));
    return {
      key: walker.key,
      stamps: visits.filter(({ at }) => at <= now),
      entry: enteredAt <= now ? { enteredAt, fields: answersOf(index, campaign) } : null,
    };
  });
}
