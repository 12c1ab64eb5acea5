import { useAction } from "@/hooks/session/use-action";
import { useStored } from "@/hooks/session/use-stored";
import { findFilterState, readStretches } from "@/storage/walk-points";
import { deleteWalk, findRecording, listWalks, readOutline } from "@/storage/walks";

/** The walk being recorded, or null. */
export const useRecording = () => useStored("walks", ["recording"], findRecording);

export const useWalks = () => useStored("walks", ["finished"], listWalks);

export const useOutline = (walkId: string) =>
  useStored("walks", ["outline", walkId], (sql) => readOutline(sql, walkId));

/** `state` keeps a finished walk from opening with the part of its path that the live panel last read. */
export function useStretches(walkId: string, state: "recording" | "finished") {
  return useStored("walk_points", ["stretches", walkId, state], (sql) => readStretches(sql, walkId));
}

/** Null until the walk has a position. */
export function useLatestPoint(walkId: string) {
  return useStored(
    "walk_points",
    ["latest", walkId],
    async (sql) => (await findFilterState(sql, walkId))?.point ?? null,
  );
}

export const useDeleteWalk = () => useAction(({ db }, walkId: string) => deleteWalk(db, walkId));
