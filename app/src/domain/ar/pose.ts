import type { Attitude } from "@/services/heading";
import { blend, cross, DEGREE, dot, type Vector } from "./vector";

/** Where the back camera faces and where the phone's top edge points, as unit vectors by true north. */
export interface Pose {
  facing: Vector;
  top: Vector;
}

/** Long enough to calm a shaking hand, and short enough not to be felt as lag. */
const SMOOTHING_MS = 90;

export function poseOf({ alpha, beta, gamma, xAxis }: Attitude, declinationDeg: number): Pose {
  const { sin, cos } = Math;
  // Anticlockwise, from where the right edge points to true east.
  const yaw = alpha + ((xAxis === "north" ? 90 : 0) - declinationDeg) * DEGREE;
  return {
    facing: {
      east: -cos(yaw) * sin(gamma) - sin(yaw) * sin(beta) * cos(gamma),
      north: cos(yaw) * sin(beta) * cos(gamma) - sin(yaw) * sin(gamma),
      up: -cos(beta) * cos(gamma),
    },
    top: { east: -sin(yaw) * cos(beta), north: cos(yaw) * cos(beta), up: sin(beta) },
  };
}

function directionAt(bearingDeg: number, pitchDeg: number): Vector {
  "worklet";
  const level = Math.cos(pitchDeg * DEGREE);
  return {
    east: Math.sin(bearingDeg * DEGREE) * level,
    north: Math.cos(bearingDeg * DEGREE) * level,
    up: Math.sin(pitchDeg * DEGREE),
  };
}

/** The pose of a phone that looks this way and leans to neither side. */
export function poseFacing(bearingDeg: number, pitchDeg: number): Pose {
  "worklet";
  return { facing: directionAt(bearingDeg, pitchDeg), top: directionAt(bearingDeg, pitchDeg + 90) };
}

export function rightOf({ facing, top }: Pose): Vector {
  "worklet";
  return cross(facing, top);
}

/** Degrees clockwise from true north, from -180 to 180. */
export function bearingOf({ facing }: Pose): number {
  "worklet";
  return Math.atan2(facing.east, facing.north) / DEGREE;
}

/** Degrees above the horizon. */
export function pitchOf({ facing }: Pose): number {
  "worklet";
  return Math.atan2(facing.up, Math.hypot(facing.east, facing.north)) / DEGREE;
}

/** Degrees that the phone is turned clockwise from upright, from -180 to 180. */
export function rollOf(pose: Pose): number {
  "worklet";
  return Math.atan2(-rightOf(pose).up, pose.top.up) / DEGREE;
}

/** Blends vectors and not angles, because angles leap at north and whenever the phone passes upright. */
export function blendPoses(from: Pose, to: Pose, share: number): Pose {
  "worklet";
  return { facing: blend(from.facing, to.facing, share), top: blend(from.top, to.top, share) };
}

/** One frame's step from the pose that is shown to the one that was sensed, at the same pace for any frame rate. */
export function easeTowards(shown: Pose, sensed: Pose, elapsedMs: number): Pose {
  "worklet";
  // Blending makes no headway towards the opposite direction, so a leap of over a quarter turn is taken at once.
  if (dot(shown.facing, sensed.facing) < 0 || dot(shown.top, sensed.top) < 0) return sensed;
  return blendPoses(shown, sensed, 1 - Math.exp(-elapsedMs / SMOOTHING_MS));
}

export function rolled(pose: Pose, rollDeg: number): Pose {
  const right = rightOf(pose);
  const along = (axis: keyof Vector) =>
    pose.top[axis] * Math.cos(rollDeg * DEGREE) + right[axis] * Math.sin(rollDeg * DEGREE);
  return { facing: pose.facing, top: { east: along("east"), north: along("north"), up: along("up") } };
}
