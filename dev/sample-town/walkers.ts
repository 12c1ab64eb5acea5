import { hash } from "node:crypto";
import { type CityDate, dateParts, DAY_MS, startOfCityDay, type StepSource } from "@machiayumi/contract";

export interface SampleWalker {
  /** Stands in for a device id. It is no UUID, so nobody can call the server as this walker. */
  key: string;
  nickname: string;
  rankingOptOut: boolean;
  source: StepSource;
  usualSteps: number;
}

const WALKER_COUNT = 340;

const words = (list: string) => list.trim().split(/\s+/);
const NAMES = words(`
  ひろ けい まさ ゆき とし かず みち よし のり たか あき さち えみ しげ きよ なお
  ふみ はる みつ てる じゅん くみ やす とも れい すみ いさお かよ たけ ちえ しん まり
`);
const ENDINGS = words("さん ちゃん じい ばあば ママ パパ りん べえ");
const PLACES = words("港の 駅前の 丘の上の 浜風の 朝活 夕焼け 週末 のんびり てくてく 健脚 早起き 三丁目の");
const THINGS = words(
  "かもめ みかん 柴犬 ねこ 散歩人 こむぎ だんご ひまわり 機関士 めじろ たぬき あじさい カメ ペンギン",
);
const ROMAN_NAMES = words("Ken Yumi Taka Mari Hiro Aya Sho Nao Emma Luis Minh Anna");

/** From 0 up to 1, and always the same for the same label, so that seeding again changes nobody. */
export function chance(...label: string[]): number {
  return hash("sha256", label.join(), "buffer").readUInt32BE() / 2 ** 32;
}

function nicknameFor(key: string): string {
  const pick = (list: string[]) => list[Math.floor(chance(key, ...list) * list.length)] ?? "";
  const digits = String(Math.floor(1000 + chance(key, "digits") * 9000));
  const style = chance(key, "style");
  if (style < 0.45) return pick(NAMES) + pick(ENDINGS);
  if (style < 0.8) return pick(PLACES) + pick(THINGS);
  if (style < 0.9) return pick(ROMAN_NAMES) + digits.slice(2);
  return `Walker${digits}`;
}

/** Around 7,000, with a long tail of keen walkers. */
function usualStepsFor(key: string): number {
  const bell = chance(key, "a") + chance(key, "b") + chance(key, "c") - 1.5;
  return 7000 * Math.exp(bell * 0.85);
}

export const SAMPLE_WALKERS: SampleWalker[] = Array.from({ length: WALKER_COUNT }, (_, index) => {
  const key = `sample walker ${index}`;
  return {
    key,
    nickname: nicknameFor(key),
    rankingOptOut: chance(key, "opt-out") < 0.05,
    source: chance(key, "source") < 0.75 ? "health" : "motion",
    usualSteps: usualStepsFor(key),
  };
});

/** Uploads from the week before seeding, which give the back office one flag of each kind to review. */
export const SUSPECT_DAYS = [
  { key: "sample walker 11", daysAfterMonday: 2, steps: 184_320 },
  { key: "sample walker 12", daysAfterMonday: 4, steps: 52_418 },
  { key: "sample walker 12", daysAfterMonday: 5, steps: 57_903 },
  { key: "sample walker 12", daysAfterMonday: 6, steps: 51_266 },
];

/** The walker's count for a day, as far as it has come by `now`. Zero when the phone stayed at home. */
export function sampleSteps({ key, usualSteps }: SampleWalker, date: CityDate, now: number): number {
  if (chance(key, date, "rest") < 0.07) return 0;
  const isWeekend = [0, 6].includes(dateParts(date).weekday);
  const weekendHabit = isWeekend ? 0.7 + 0.6 * chance(key, "weekend") : 1;
  const mood = 0.6 + 0.8 * chance(key, date);
  // A day starts part-way, so that today's ranking is worth a look at any hour.
  const dayGone = Math.min(1, Math.max(0.4, (now - startOfCityDay(date)) / DAY_MS));
  return Math.round(usualSteps * weekendHabit * mood * dayGone);
}
