import { city, offsetPosition } from "@machiayumi/contract";
import { blankCustomSpot, MAX_CUSTOM_SPOTS } from "@/domain/map/custom-spots";
import type { Services } from "@/services";
import { putCustomSpot, type CustomSpot } from "@/storage/custom-spots";

export const eastOfCentre = (eastM: number) => offsetPosition(city.centre, { eastM });

export function aCustomSpot(phone: Services, fields: Partial<CustomSpot> = {}): CustomSpot {
  return { ...blankCustomSpot(phone, city.centre), name: "Bench", icon: "bench", ...fields };
}

export function addCustomSpots(phone: Services, count: number): Promise<void> {
  return phone.db.transaction(async (sql) => {
    for (let number = 1; number <= count; number++) {
      const spot = aCustomSpot(phone, { name: `Spot ${number}`, ...eastOfCentre(number * 10) });
      await putCustomSpot(sql, spot, { now: phone.clock.now(), limit: MAX_CUSTOM_SPOTS });
    }
  });
}
