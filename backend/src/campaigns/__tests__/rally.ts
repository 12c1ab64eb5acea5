import { city, offsetPosition } from "@machiayumi/contract";
import { addContent } from "../../test/content.ts";

export const PLACES = { s1: city.centre, s2: offsetPosition(city.centre, { eastM: 1000 }) };

/** Publishes c1, which runs through March and needs the stamps of s1 and s2. */
export async function addRally(backend, fields = {}, status = "published") {
  for (const [id, place] of Object.entries(PLACES)) await addContent(backend, "spots", { id, ...place });
  await addContent(
    backend,
    "campaigns",
    { requiredCheckins: ["s1", "s2"], entryFormFields: ["name"], ...fields },
    status,
  );
}

export const checkInAt = (phone, spotId, changes = {}) =>
  phone.post("/campaigns/c1/checkins", { spotId, ...PLACES[spotId], accuracyM: 10, ...changes });

export const sendEntry = (phone, fields = { name: "山田 花子" }) =>
  phone.post("/campaigns/c1/entry", { fields, consent: true });
