import { bearingOf, pitchOf, poseFacing, rightOf, rollOf, type Pose } from "./pose";
import { DEGREE, dot } from "./vector";

/** The size of the camera's picture on screen, in points. */
export interface Frame {
  width: number;
  height: number;
}

export interface Placement {
  /** From the frame's centre to the artwork's, in points to the right and down. */
  x: number;
  y: number;
  /** Clockwise. It keeps the artwork level when the phone is not. */
  turnDeg: number;
  /** False when none of the artwork is within the frame. */
  isShown: boolean;
}

export type Side = "left" | "right" | "up" | "down";

/** Along the long side of a usual main camera. Phones do not report their own. */
const FIELD_OF_VIEW_DEG = 65;
const EYE_HEIGHT_M = 1.5;
/** The artwork keeps this distance. At its real one, it would leap about with every error in the position. */
const ARTWORK_DISTANCE_M = 15;

/** The pose that looks straight at an artwork whose centre is `heightM` above the ground. */
export function anchorAt(bearingDeg: number, heightM: number): Pose {
  return poseFacing(bearingDeg, Math.atan2(heightM - EYE_HEIGHT_M, ARTWORK_DISTANCE_M) / DEGREE);
}

export function focalLength({ width, height }: Frame): number {
  "worklet";
  return Math.max(width, height) / 2 / Math.tan((FIELD_OF_VIEW_DEG / 2) * DEGREE);
}

/** The side of the square that the artwork is fitted into. */
export function artworkSide({ width, height }: Frame): number {
  "worklet";
  return Math.min(width, height) * 0.75;
}

export function placeArtwork(pose: Pose, anchor: Pose, frame: Frame): Placement {
  "worklet";
  const hidden = { x: 0, y: 0, turnDeg: 0, isShown: false };
  const depth = dot(anchor.facing, pose.facing);
  if (depth <= 0) return hidden;

  const right = rightOf(pose);
  const x = (focalLength(frame) * dot(anchor.facing, right)) / depth;
  const y = (-focalLength(frame) * dot(anchor.facing, pose.top)) / depth;
  const centreToCorner = artworkSide(frame) * Math.SQRT1_2;
  if (Math.abs(x) > frame.width / 2 + centreToCorner || Math.abs(y) > frame.height / 2 + centreToCorner) return hidden;

  return { x, y, turnDeg: Math.atan2(dot(anchor.top, right), dot(anchor.top, pose.top)) / DEGREE, isShown: true };
}

/** The shorter way round from one bearing to another. Positive is to the right. */
export function turnBetween(fromDeg: number, toDeg: number): number {
  "worklet";
  const turn = toDeg - fromDeg;
  return turn - 360 * Math.round(turn / 360);
}

/** The way to the artwork, or null once its centre is on screen. `arrowDeg` is clockwise from the screen's top. */
export function pointTo(pose: Pose, anchor: Pose, frame: Frame): { side: Side; arrowDeg: number } | null {
  "worklet";
  const { x, y, isShown } = placeArtwork(pose, anchor, frame);
  if (isShown && Math.abs(x) <= frame.width / 2 && Math.abs(y) <= frame.height / 2) return null;

  const turn = turnBetween(bearingOf(pose), bearingOf(anchor));
  const tilt = pitchOf(anchor) - pitchOf(pose);
  const arrowDeg = Math.atan2(turn, tilt) / DEGREE - rollOf(pose);
  if (Math.abs(turn) >= Math.abs(tilt)) return { side: turn > 0 ? "right" : "left", arrowDeg };
  return { side: tilt > 0 ? "up" : "down", arrowDeg };
}
