import type { Spot } from "@machiayumi/contract";
import type { Sql } from "@/services/database";

/** A city has thousands of spots and a handful with artwork, so only those are read. */
export async function listSpotsWithArtwork(sql: Sql): Promise<Spot[]> {
  const rows = await sql.read<{ item: string }>(
    `SELECT item FROM content
     WHERE kind = 'spots' AND id IN (SELECT item ->> 'spotId' FROM content WHERE kind = 'arAssets')`,
  );
  return rows.map(({ item }) => JSON.parse(item) as Spot);
}
