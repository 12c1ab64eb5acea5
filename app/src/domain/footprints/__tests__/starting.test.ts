import { findRecording } from "@/storage/walks";
import { createWalkingPhone } from "@/test/walking-phone";
import { alignTracker, startRecording } from "../recording";

test("starting asks for location, and then for background location", async () => {
  const phone = createWalkingPhone();

  await startRecording(phone, "en");

  expect(phone.permissions.prompted).toEqual(["location", "backgroundLocation"]);
});

test("a walker who refused background location is not asked before every walk", async () => {
  const phone = createWalkingPhone();
  phone.permissions.backgroundLocation.set("denied");
  const request = jest.spyOn(phone.permissions.backgroundLocation, "request");

  await startRecording(phone, "en");

  expect(request).not.toHaveBeenCalled();
});

test.each([
  ["denied", (phone) => phone.permissions.answerWith(() => false)],
  ["approximate", (phone) => phone.location.precisionSetting.set("approximate")],
  ["off", (phone) => phone.location.precisionSetting.set("off")],
])("no walk begins while location is %s", async (obstacle, setUp) => {
  const phone = createWalkingPhone();
  setUp(phone);

  expect(await startRecording(phone, "en")).toBe(obstacle);
  expect(await findRecording(phone.db)).toBeNull();
});

test("starting twice at once begins one walk", async () => {
  const phone = createWalkingPhone();

  await Promise.all([startRecording(phone, "en"), startRecording(phone, "en")]);

  expect(await phone.db.read("SELECT id FROM walks")).toHaveLength(1);
});

test("a tracker that will not start leaves the switch off", async () => {
  const phone = createWalkingPhone();
  jest.spyOn(phone.tracker, "start").mockRejectedValue(new Error("refused"));

  await expect(startRecording(phone, "en")).rejects.toThrow("refused");

  expect(await findRecording(phone.db)).toBeNull();
});

test("the tracker waits until the app is back on screen", async () => {
  const phone = createWalkingPhone();
  phone.foreground.set(false);
  await startRecording(phone, "en");
  expect(phone.tracker.isRunning()).toBe(false);

  phone.foreground.set(true);
  await alignTracker(phone, "en");

  expect(phone.tracker.isRunning()).toBe(true);
});

test("withdrawing background location stops the tracker and keeps the walk", async () => {
  const phone = createWalkingPhone();
  await startRecording(phone, "en");

  phone.permissions.backgroundLocation.set("denied");
  await alignTracker(phone, "en");

  expect(phone.tracker.isRunning()).toBe(false);
  expect(await findRecording(phone.db)).not.toBeNull();
});
