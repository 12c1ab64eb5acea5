import { city, offsetPosition } from "@machiayumi/contract";
import { blankCustomSpot, saveCustomSpot } from "@/domain/map/custom-spots";
import type { Services } from "@/services";
import type { CustomSpot } from "@/storage/custom-spots";

export const eastOfCentre = (eastM: number) => offsetPosition(city.centre, { eastM });

export function aCustomSpot(phone: Services, fields: Partial<CustomSpot> = {}): CustomSpot {
  return { ...blankCustomSpot(phone, city.centre), name: "Bench", icon: "bench", ...fields };
}

export async function addCustomSpots(phone: Services, count: number): Promise<void> {
  for (let number = 1; number <= count; number++) {
    await saveCustomSpot(phone, aCustomSpot(phone, { name: `Spot ${number}`, ...eastOfCentre(number * 10) }));
  }
}
