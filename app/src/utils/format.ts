import {
  cityDateOf,
  cityDateTimeOf,
  dateParts,
  type CityDate,
  type DateRange,
  type Language,
} from "@machiayumi/contract";

const wholeNumber = new Intl.NumberFormat("en-US", { maximumFractionDigits: 0 });

export function formatCount(count: number): string {
  return wholeNumber.format(count);
}

/** Whole metres below 1 km, and kilometres to two decimals from there. */
export function distanceParts(metres: number): { value: string; unit: "m" | "km" } {
  const rounded = Math.round(metres);
  if (rounded < 1000) return { value: String(rounded), unit: "m" };
  return { value: (Math.round(metres / 10) / 100).toFixed(2), unit: "km" };
}

export function distanceText(metres: number): string {
  const { value, unit } = distanceParts(metres);
  return `${value} ${unit}`;
}

// Spelled out rather than left to Intl, whose output follows the phone's calendar and clock settings.
const WEEKDAYS = {
  ja: ["日", "月", "火", "水", "木", "金", "土"],
  en: ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"],
};
const MONTHS = ["Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec"];

/** Dates and times in the city's time zone. */
export function dateFormats(language: Language) {
  const ja = language === "ja";
  const weekday = (date: CityDate) => WEEKDAYS[language][dateParts(date).weekday] ?? "";
  const monthDay = (date: CityDate) => {
    const { month, day } = dateParts(date);
    return ja ? `${month}月${day}日` : `${MONTHS[month - 1] ?? ""} ${day}`;
  };
  const day = (date: CityDate) => (ja ? `${monthDay(date)}(${weekday(date)})` : `${weekday(date)}, ${monthDay(date)}`);
  const time = (instant: number) => cityDateTimeOf(instant).slice(11);

  return {
    weekday,
    monthDay,
    day,
    time,
    fullDay: (date: CityDate) =>
      ja ? `${dateParts(date).year}年${day(date)}` : `${day(date)}, ${dateParts(date).year}`,
    range: ({ from, to }: DateRange) => (from === to ? day(from) : [day(from), day(to)].join(ja ? "〜" : " – ")),
    dayTime: (instant: number) => `${monthDay(cityDateOf(instant))} ${time(instant)}`,
  };
}
