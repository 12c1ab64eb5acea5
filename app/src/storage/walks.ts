import type { LatLng } from "@machiayumi/contract";
import type { Sql } from "@/services/database";
import { storedValue } from "./stored-values";

export interface Recording {
  id: string;
  startedAt: number;
}

export interface Walk extends Recording {
  endedAt: number;
  distanceM: number;
  /** True when the time limit ended it, and not the walker. */
  reachedLimit: boolean;
}

export const batteryWarningSeen = storedValue("batteryWarningSeen", false);

export async function findRecording(sql: Sql): Promise<Recording | null> {
  const [row] = await sql.read<Recording>("SELECT id, started_at AS startedAt FROM walks WHERE state = 'recording'");
  return row ?? null;
}

/** Does nothing while another walk is being recorded. */
export async function addRecording(sql: Sql, { id, startedAt }: Recording): Promise<void> {
  await sql.write(
    "walks",
    "INSERT INTO walks (id, state, started_at) VALUES (?, 'recording', ?) ON CONFLICT DO NOTHING",
    [id, startedAt],
  );
}

export async function saveFinishedWalk(sql: Sql, walk: Walk, outline: LatLng[][]): Promise<void> {
  await sql.write(
    "walks",
    "UPDATE walks SET state = 'finished', ended_at = ?, distance_m = ?, reached_limit = ?, outline = ? WHERE id = ?",
    [walk.endedAt, walk.distanceM, Number(walk.reachedLimit), JSON.stringify(outline), walk.id],
  );
}

/** The finished walks, newest first. */
export async function listWalks(sql: Sql): Promise<Walk[]> {
  const rows = await sql.read<Omit<Walk, "reachedLimit"> & { reachedLimit: number }>(
    `SELECT id, started_at AS startedAt, ended_at AS endedAt, distance_m AS distanceM, reached_limit AS reachedLimit
     FROM walks WHERE state = 'finished' ORDER BY started_at DESC`,
  );
  return rows.map((row) => ({ ...row, reachedLimit: row.reachedLimit === 1 }));
}

/** Just enough of a finished walk's path for its drawing in the list. */
export async function readOutline(sql: Sql, id: string): Promise<LatLng[][]> {
  const [row] = await sql.read<{ outline: string | null }>("SELECT outline FROM walks WHERE id = ?", [id]);
  return JSON.parse(row?.outline ?? "[]") as LatLng[][];
}

export async function deleteWalk(sql: Sql, id: string): Promise<void> {
  await sql.write("walks", "DELETE FROM walks WHERE id = ?", [id]);
}
