import { city } from "@machiayumi/contract";
import * as fc from "fast-check";
import { attitudeOf } from "@/test/fakes/ar";
import { turnBetween } from "../placement";
import { bearingOf, blendPoses, easeTowards, pitchOf, poseFacing, poseOf, rollOf } from "../pose";

const degrees = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((hundredths) => hundredths / 100);
const aims = fc.record({ bearingDeg: degrees(0, 360), pitchDeg: degrees(-85, 85), rollDeg: degrees(-180, 180) });
const radians = degrees(-180, 180).map((angle) => (angle * Math.PI) / 180);
const QUARTER_TURN = Math.PI / 2;

/** Carries one of the phone's own axes through the three turns, one at a time. */
function turnedAxis([x, y, z], { alpha, beta, gamma }) {
  const turn = (a, b, angle) => [a * Math.cos(angle) - b * Math.sin(angle), a * Math.sin(angle) + b * Math.cos(angle)];
  [z, x] = turn(z, x, gamma);
  [y, z] = turn(y, z, beta);
  [x, y] = turn(x, y, alpha);
  return [x, y, z];
}

describe.each([
  { os: "Android", xAxis: "east", inSensorFrame: ({ east, north, up }) => [east, north, up], uprightBearing: 0 },
  { os: "iOS", xAxis: "north", inSensorFrame: ({ east, north, up }) => [north, -east, up], uprightBearing: -90 },
])("in the sensor frame of $os", ({ xAxis, inSensorFrame, uprightBearing }) => {
  const sensed = (aim) => poseOf(attitudeOf(aim, xAxis), city.declinationDeg);

  test("a pose is the phone's back and top edge, turned about Z, X and Y", async () => {
    await fc.assert(
      fc.property(fc.record({ alpha: radians, beta: radians, gamma: radians }), (angles) => {
        const { facing, top } = poseOf({ ...angles, xAxis }, 0);
        const about = (axis) => turnedAxis(axis, angles).map((value) => expect.closeTo(value, 9));
        expect(inSensorFrame(facing)).toEqual(about([0, 0, -1]));
        expect(inSensorFrame(top)).toEqual(about([0, 1, 0]));
      }),
    );
  });

  test("a phone raised upright from rest looks a quarter turn left of its right edge", () => {
    expect(bearingOf(poseOf({ alpha: 0, beta: QUARTER_TURN, gamma: 0, xAxis }, 0))).toBeCloseTo(uprightBearing);
  });

  test("any way of holding the phone is read back from its sensors", async () => {
    await fc.assert(
      fc.property(aims, (aim) => {
        const pose = sensed(aim);
        expect(turnBetween(bearingOf(pose), aim.bearingDeg)).toBeCloseTo(0);
        expect(pitchOf(pose)).toBeCloseTo(aim.pitchDeg);
        expect(turnBetween(rollOf(pose), aim.rollDeg)).toBeCloseTo(0);
      }),
    );
  });

  test.each([-20, 0, 20])("a camera that faces east still does when tilted by %d°", (pitchDeg) => {
    expect(bearingOf(sensed({ bearingDeg: 90, pitchDeg, rollDeg: 2 }))).toBeCloseTo(90);
  });
});

test("a reading from an iPhone gives its known bearing and pitch", () => {
  const pose = poseOf({ alpha: -1.010544, beta: 0.508249, gamma: 1.128918, xAxis: "north" }, 0);
  expect(bearingOf(pose) + 360).toBeCloseTo(250.9, 1);
  expect(pitchOf(pose)).toBeCloseTo(-21.9, 1);
});

test("with a westerly declination, magnetic north lies west of true north", () => {
  const facingMagneticNorth = { alpha: 0, beta: QUARTER_TURN, gamma: 0, xAxis: "east" };
  expect(bearingOf(poseOf(facingMagneticNorth, -7.5))).toBeCloseTo(-7.5);
});

test("the average of 359° and 1° is north", () => {
  expect(bearingOf(blendPoses(poseFacing(359, 0), poseFacing(1, 0), 0.5))).toBeCloseTo(0);
});

test("smoothing reaches any sensed pose within a second", async () => {
  await fc.assert(
    fc.property(degrees(0, 360), fc.oneof(degrees(-180, 180), fc.constant(180)), (from, turn) => {
      let shown = poseFacing(from, 0);
      for (let frame = 0; frame < 60; frame++) shown = easeTowards(shown, poseFacing(from + turn, 0), 1000 / 60);
      expect(Math.abs(turnBetween(bearingOf(shown), from + turn))).toBeLessThan(0.1);
    }),
  );
});

test("smoothing keeps the same pace at 60 and at 120 frames a second", () => {
  const [from, to] = [poseFacing(0, 0), poseFacing(10, 0)];
  const inTwoFrames = easeTowards(easeTowards(from, to, 8), to, 8);
  expect(bearingOf(inTwoFrames)).toBeCloseTo(bearingOf(easeTowards(from, to, 16)), 1);
});
