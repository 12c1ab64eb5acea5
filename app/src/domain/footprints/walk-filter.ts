import { haversineM, MINUTE_MS, SECOND_MS, type LatLng } from "@machiayumi/contract";
import type { Fix } from "@/services/location";
import type { FilterState, WalkPoint } from "@/storage/walk-points";
import { positionBetween } from "@/utils/position-between";

// docs/footprints.md gives the reason for each of these.
const WORST_ACCURACY_M = 50;
const POINT_EVERY_M = 10;
const POINT_EVERY_S = 30;
const SMOOTHING_S = 5;
const SHORTEST_LEASH_M = 20;
const LEASH_PER_ACCURACY = 2;
const ANCHOR_CREEP_M_PER_S = 0.15;
const TOP_PACE_M_PER_S = 3;
const STRAY_BELIEVED_AFTER_S = 20;
const LONGEST_BRIDGED_GAP_MS = 5 * MINUTE_MS;

const secondsBetween = (earlier: Fix, later: Fix) => (later.t - earlier.t) / SECOND_MS;

function isInReach(from: LatLng, fix: Fix, seconds: number): boolean {
  return haversineM(from, fix) <= SHORTEST_LEASH_M + fix.accuracyM + TOP_PACE_M_PER_S * seconds;
}

function stepTo(fix: Fix, from: WalkPoint): WalkPoint {
  return { ...fix, stretch: from.stretch, distanceM: from.distanceM + haversineM(from, fix) };
}

/** Where the stretch would end now: with the last few metres that thinning and smoothing still hold back. */
export function endPoint({ point, fix, isMoving }: FilterState): WalkPoint {
  return isMoving && fix.t > point.t ? stepTo(fix, point) : point;
}

/** Begins a stretch of path. No line and no distance join it to the point before. */
function beginStretch(fix: Fix, before?: WalkPoint): FilterState {
  const point = { ...fix, stretch: before ? before.stretch + 1 : 0, distanceM: before?.distanceM ?? 0 };
  return { point, fix, position: fix, anchor: fix, isMoving: false, stray: null };
}

/** A fix that nobody could have walked to is a glitch, unless the fixes after it stay there, as after a bus ride. */
function doubt(state: FilterState, fix: Fix): FilterState {
  const { stray } = state;
  if (!stray || !isInReach(stray, fix, secondsBetween(stray, fix))) return { ...state, stray: fix };
  return secondsBetween(stray, fix) >= STRAY_BELIEVED_AFTER_S ? beginStretch(fix, endPoint(state)) : state;
}

/** A running average of the last few seconds. It trails the walker a little, and so does its time. */
function smooth(position: Fix, fix: Fix, seconds: number): Fix {
  if (seconds >= SMOOTHING_S) return fix;
  const share = seconds / SMOOTHING_S;
  return { ...fix, ...positionBetween(position, fix, share), t: Math.ceil(position.t + (fix.t - position.t) * share) };
}

/**
 * Tells walking from rest. The walker drags an anchor on a leash, and the anchor also creeps towards them. Even a slow
 * walker keeps the leash taut; a position that only drifts about never does.
 */
function pullAnchor(anchor: LatLng, position: LatLng, leashM: number, seconds: number) {
  const gapM = haversineM(anchor, position);
  const nextGapM = Math.min(gapM, leashM) - ANCHOR_CREEP_M_PER_S * seconds;
  return {
    isMoving: gapM > leashM,
    anchor: nextGapM > 0 ? positionBetween(position, anchor, nextGapM / gapM) : position,
  };
}

function nextPoint(point: WalkPoint, fix: Fix, isMoving: boolean): WalkPoint {
  if (isMoving && haversineM(point, fix) >= POINT_EVERY_M) return stepTo(fix, point);
  // A point that is due by time alone repeats the last position, so it adds no distance.
  return secondsBetween(point, fix) >= POINT_EVERY_S ? { ...point, t: fix.t } : point;
}

function takeFix(state: FilterState, fix: Fix): FilterState {
  if (fix.t <= (state.stray ?? state.fix).t) return state;
  const seconds = secondsBetween(state.fix, fix);
  if (!isInReach(state.position, fix, seconds)) return doubt(state, fix);
  if (fix.t - state.fix.t > LONGEST_BRIDGED_GAP_MS) return beginStretch(fix, endPoint(state));

  const position = smooth(state.position, fix, seconds);
  const leashM = Math.max(SHORTEST_LEASH_M, LEASH_PER_ACCURACY * Math.max(state.point.accuracyM, fix.accuracyM));
  const { anchor, isMoving } = pullAnchor(state.anchor, position, leashM, seconds);
  const point = nextPoint(state.point, position, isMoving);
  return { point, fix, position, anchor, isMoving, stray: null };
}

function pointsBetween(state: FilterState | null, next: FilterState): WalkPoint[] {
  if (!state) return [next.point];
  const points = next.point.stretch === state.point.stretch ? [next.point] : [endPoint(state), next.point];
  return points.filter(({ t }) => t > state.point.t);
}

/** Turns a batch of fixes into the points to store. `before` is the state after the last batch, if there was one. */
export function filterFixes(before: FilterState | null, fixes: readonly Fix[]) {
  const usable = fixes.filter((fix) => fix.accuracyM <= WORST_ACCURACY_M).sort((a, b) => a.t - b.t);
  const points: WalkPoint[] = [];
  let state = before;
  for (const fix of usable) {
    const next = state ? takeFix(state, fix) : beginStretch(fix);
    points.push(...pointsBetween(state, next));
    state = next;
  }
  return { state, points };
}
