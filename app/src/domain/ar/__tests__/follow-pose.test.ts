import { createTestPhone } from "@/test/test-phone";
import { followPose } from "../follow-pose";
import { anchorAt } from "../placement";
import { bearingOf, rollOf } from "../pose";

const ANCHOR = anchorAt(90, 5);

function readingsOf(phone) {
  const readings = [];
  followPose(phone, ANCHOR, (reading) => readings.push(reading));
  return readings;
}

test("the direction that the walker starts in is not taken for north", () => {
  const phone = createTestPhone();
  phone.heading.turnTo({ bearingDeg: 135 });
  expect(bearingOf(readingsOf(phone)[0].pose)).toBeCloseTo(135);
});

test("a phone with no compass looks straight at the artwork", () => {
  const phone = createTestPhone();
  phone.heading.hasCompass.set(false);
  expect(readingsOf(phone)).toMatchObject([{ pose: { facing: ANCHOR.facing }, hasCompass: false }]);
});

test("a phone with no compass still knows that it is held sideways", () => {
  const phone = createTestPhone();
  phone.heading.hasCompass.set(false);
  phone.heading.turnTo({ rollDeg: -90 });
  expect(rollOf(readingsOf(phone)[0].pose)).toBeCloseTo(-90);
});

test("a compass that stays silent for three seconds counts as none", () => {
  const phone = createTestPhone();
  const readings = readingsOf({ ...phone, heading: { watch: () => () => undefined } });
  phone.clock.advance(3000);
  expect(readings).toEqual([{ pose: ANCHOR, hasCompass: false }]);
});

test("a compass that has answered is not given up on", () => {
  const phone = createTestPhone();
  const readings = readingsOf(phone);
  phone.clock.advance(3000);
  expect(readings).toMatchObject([{ hasCompass: true }]);
});
