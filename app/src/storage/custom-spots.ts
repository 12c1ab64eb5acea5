import type { LatLng } from "@machiayumi/contract";
import type { CustomSpotIcon } from "@/constants/pins";
import type { Sql } from "@/services/database";

export interface CustomSpot extends LatLng {
  id: string;
  /** Tells it from the city's spots, beside which it is listed. */
  category: "mySpot";
  name: string;
  icon: CustomSpotIcon;
  note: string;
}

export function listCustomSpots(sql: Sql): Promise<CustomSpot[]> {
  return sql.read("SELECT id, 'mySpot' AS category, name, icon, note, lat, lng FROM custom_spots ORDER BY created_at");
}

/** Adds the spot, or changes the one with its id. False, with nothing stored, when `limit` others exist. */
export async function putCustomSpot(sql: Sql, spot: CustomSpot, { now, limit }: { now: number; limit: number }) {
  const { id, name, icon, note, lat, lng } = spot;
  const changed = await sql.write(
    "custom_spots",
    `INSERT INTO custom_spots (id, name, icon, note, lat, lng, created_at, updated_at)
     SELECT ?, ?, ?, ?, ?, ?, ?, ? WHERE (SELECT count(*) FROM custom_spots WHERE id <> ?) < ?
     ON CONFLICT DO UPDATE
     SET name = excluded.name, icon = excluded.icon, note = excluded.note, updated_at = excluded.updated_at`,
    [id, name, icon, note, lat, lng, now, now, id, limit],
  );
  return changed === 1;
}

export async function removeCustomSpot(sql: Sql, id: string): Promise<void> {
  await sql.write("custom_spots", "DELETE FROM custom_spots WHERE id = ?", [id]);
}
