import { cityDateOf, cityDateTimeOf, type CityDate, type Language } from "@machiayumi/contract";
import { useLanguage } from "@/lib/language";

function formatsIn(locale: string, rangeMark: string) {
  // The city's wall clock is written as if it were UTC, so the computer's own zone never moves it.
  const dates = new Intl.DateTimeFormat(locale, { year: "numeric", month: "short", day: "numeric", timeZone: "UTC" });
  const monthDays = new Intl.DateTimeFormat(locale, { month: "short", day: "numeric", timeZone: "UTC" });
  const numbers = new Intl.NumberFormat(locale);
  const date = (day: CityDate) => dates.format(new Date(day));

  return {
    date,
    monthDay: (day: CityDate) => monthDays.format(new Date(day)),
    period: (from: CityDate, to: CityDate) => date(from) + rangeMark + date(to),
    number: (value: number) => numbers.format(value),
    /** The city's date at an ISO instant. */
    dateAt: (instant: string) => date(cityDateOf(Date.parse(instant))),
    /** An ISO instant, in city time. */
    dateTime(instant: string) {
      const wallClock = cityDateTimeOf(Date.parse(instant));
      return `${date(wallClock.slice(0, 10))} ${wallClock.slice(11)}`;
    },
    distance(metres: number) {
      return Math.round(metres) < 1000 ? `${Math.round(metres)}\u00a0m` : `${(metres / 1000).toFixed(2)}\u00a0km`;
    },
  };
}

const FORMATS = { ja: formatsIn("ja-JP", "〜"), en: formatsIn("en-GB", " – ") } satisfies Record<Language, unknown>;

export function useFormat() {
  return FORMATS[useLanguage()];
}
