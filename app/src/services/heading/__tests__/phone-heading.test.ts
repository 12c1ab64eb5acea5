import { Accelerometer, DeviceMotion, MagnetometerUncalibrated } from "expo-sensors";
import { Platform } from "react-native";
import { poseOf, rollOf } from "@/domain/ar/pose";
import { letWorkFinish } from "@/test/test-phone";
import { phoneHeading } from "../phone-heading";

jest.mock("expo-sensors", () => {
  const sensor = () => ({ isAvailableAsync: jest.fn(), setUpdateInterval: jest.fn(), addListener: jest.fn() });
  return { Accelerometer: sensor(), DeviceMotion: sensor(), MagnetometerUncalibrated: sensor() };
});

const report = (sensor, event) => sensor.addListener.mock.calls[0][0](event);

function watchPhone({ hasCompass }) {
  const remove = jest.fn();
  const listener = jest.fn();
  MagnetometerUncalibrated.isAvailableAsync.mockResolvedValue(hasCompass);
  DeviceMotion.isAvailableAsync.mockResolvedValue(hasCompass || Platform.OS === "ios");
  for (const sensor of [Accelerometer, DeviceMotion]) sensor.addListener.mockReturnValue({ remove });
  return { listener, remove, stop: phoneHeading.watch(listener) };
}

test("a rotation is passed on with this platform's frame", async () => {
  const { listener } = watchPhone({ hasCompass: true });
  await letWorkFinish();
  report(DeviceMotion, { rotation: { alpha: 1, beta: 2, gamma: 3, timestamp: 4 } });
  const xAxis = Platform.select({ ios: "north", android: "east" });
  expect(listener).toHaveBeenCalledWith({ alpha: 1, beta: 2, gamma: 3, xAxis });
});

test("an early event with no rotation is passed over", async () => {
  const { listener } = watchPhone({ hasCompass: true });
  await letWorkFinish();
  report(DeviceMotion, { interval: 33, orientation: 0 });
  expect(listener).not.toHaveBeenCalled();
});

test("thirty readings a second are asked for", async () => {
  watchPhone({ hasCompass: true });
  await letWorkFinish();
  expect(DeviceMotion.setUpdateInterval).toHaveBeenCalledWith(33);
});

test.each([
  { held: "upright", ios: { x: 0, y: -1, z: 0 }, android: { x: 0, y: 1, z: 0 }, rollDeg: 0 },
  { held: "with its right edge down", ios: { x: 1, y: 0, z: 0 }, android: { x: -1, y: 0, z: 0 }, rollDeg: 90 },
])("without a compass, gravity tells that the phone is held $held", async (example) => {
  const { listener } = watchPhone({ hasCompass: false });
  await letWorkFinish();
  report(Accelerometer, example[Platform.OS]);
  const [attitude] = listener.mock.calls[0];
  expect(attitude.xAxis).toBeNull();
  expect(rollOf(poseOf(attitude, 0))).toBeCloseTo(example.rollDeg);
});

test("the sensor is released even when the watch ends before it has started", async () => {
  const { stop, remove } = watchPhone({ hasCompass: true });
  stop();
  await letWorkFinish();
  expect(remove).toHaveBeenCalledTimes(1);
});
