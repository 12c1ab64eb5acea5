import type { LatLng } from "@machiayumi/contract";
import type { Sql } from "@/services/database";
import type { Fix } from "@/services/location";

export interface WalkPoint extends Fix {
  /** Counts the breaks in the path before this point. Only points of one stretch are joined. */
  stretch: number;
  /** How far the walk had come. */
  distanceM: number;
}

/** All that the walk filter carries from one fix to the next. It does not grow with the walk. */
export interface FilterState {
  /** The latest stored point. */
  point: WalkPoint;
  /** The latest believed fix. */
  fix: Fix;
  /** Where the walker is, with the jitter smoothed out. */
  position: Fix;
  anchor: LatLng;
  isMoving: boolean;
  /** The first of the latest fixes that were too far off to believe. */
  stray: Fix | null;
}

export async function addWalkPoints(sql: Sql, walkId: string, points: WalkPoint[]): Promise<void> {
  await sql.write(
    "walk_points",
    `INSERT INTO walk_points (walk_id, t, lat, lng, accuracy_m, stretch, distance_m)
     SELECT ?, value ->> 't', value ->> 'lat', value ->> 'lng', value ->> 'accuracyM', value ->> 'stretch',
       value ->> 'distanceM'
     FROM json_each(?)`,
    [walkId, JSON.stringify(points)],
  );
}

/** The path, as one list of positions for each unbroken stretch. */
export async function readStretches(sql: Sql, walkId: string): Promise<LatLng[][]> {
  const rows = await sql.read<LatLng & { stretch: number }>(
    "SELECT lat, lng, stretch FROM walk_points WHERE walk_id = ? ORDER BY t",
    [walkId],
  );
  const stretches: LatLng[][] = [];
  for (const { lat, lng, stretch } of rows) (stretches[stretch] ??= []).push({ lat, lng });
  return stretches;
}

export async function findFilterState(sql: Sql, walkId: string): Promise<FilterState | null> {
  const [row] = await sql.read<{ state: string }>("SELECT state FROM walk_filters WHERE walk_id = ?", [walkId]);
  return row ? (JSON.parse(row.state) as FilterState) : null;
}

export async function saveFilterState(sql: Sql, walkId: string, state: FilterState): Promise<void> {
  await sql.write("walk_filters", "REPLACE INTO walk_filters (walk_id, state) VALUES (?, ?)", [
    walkId,
    JSON.stringify(state),
  ]);
}
