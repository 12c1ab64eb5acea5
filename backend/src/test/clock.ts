import { instantOfCityDateTime } from "@machiayumi/contract";

/** A Wednesday. Each test starts at noon on it, city time. */
export const TODAY = "2027-03-10";

/** Stands still until it is moved. */
export function createTestClock() {
  let now = instantOfCityDateTime(`${TODAY}T12:00`);
  return {
    now: () => now,
    /** Takes the city's wall clock, as YYYY-MM-DDTHH:mm. */
    set(cityDateTime: string) {
      now = instantOfCityDateTime(cityDateTime);
    },
    advance(ms: number) {
      now += ms;
    },
  };
}
