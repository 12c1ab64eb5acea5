import { HOUR_MS, MINUTE_MS, type LatLng } from "@machiayumi/contract";
import type { Services } from "@/services";
import type { Sql } from "@/services/database";
import type { Fix } from "@/services/location";
import { addWalkPoints, findFilterState, readStretches, saveFilterState } from "@/storage/walk-points";
import { deleteWalk, findRecording, saveFinishedWalk, type Recording, type Walk } from "@/storage/walks";
import { endPoint, filterFixes } from "./walk-filter";

const LONGEST_WALK_MS = 6 * HOUR_MS;
const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;
const OUTLINE_POINTS = 100;

/** No session and no screen: the background task has neither. */
type Store = Pick<Services, "db" | "clock">;

export const deadlineOf = ({ startedAt }: Recording) => startedAt + LONGEST_WALK_MS;

function outlineOf(stretches: LatLng[][]): LatLng[][] {
  const stride = Math.ceil(stretches.flat().length / OUTLINE_POINTS);
  return stretches.map((path) => path.filter((_, index) => index % stride === 0 || index === path.length - 1));
}

async function finish(sql: Sql, recording: Recording, now: number): Promise<Walk | null> {
  const state = await findFilterState(sql, recording.id);
  if (!state) {
    await deleteWalk(sql, recording.id);
    return null;
  }
  const last = endPoint(state);
  if (last !== state.point) await addWalkPoints(sql, recording.id, [last]);

  const reachedLimit = now >= deadlineOf(recording);
  const endedAt = reachedLimit ? last.t : Math.max(now, last.t);
  const walk = { ...recording, endedAt, distanceM: Math.round(last.distanceM), reachedLimit };
  await saveFinishedWalk(sql, walk, outlineOf(await readStretches(sql, recording.id)));
  return walk;
}

/** Ends the recording. Resolves to the saved walk, or to null when it never had a position and so is not kept. */
export function finishWalk({ db, clock }: Store): Promise<Walk | null> {
  return db.transaction(async (sql) => {
    const recording = await findRecording(sql);
    return recording && finish(sql, recording, clock.now());
  });
}

/** Adds fixes to the recording, and ends it once its time is up. Resolves to whether it goes on. */
export function storeFixes({ db, clock }: Store, fixes: readonly Fix[]): Promise<boolean> {
  return db.transaction(async (sql) => {
    const recording = await findRecording(sql);
    if (!recording) return false;

    const now = clock.now();
    // A fix stamped far in the future would make all the true ones after it look stale.
    const latest = Math.min(deadlineOf(recording), now + CLOCK_TOLERANCE_MS);
    const timely = fixes.filter(({ t }) => t >= recording.startedAt && t <= latest);
    const before = await findFilterState(sql, recording.id);
    const { state, points } = filterFixes(before, timely);
    if (points.length > 0) await addWalkPoints(sql, recording.id, points);
    if (state && state !== before) await saveFilterState(sql, recording.id, state);

    if (now < deadlineOf(recording)) return true;
    await finish(sql, recording, now);
    return false;
  });
}
