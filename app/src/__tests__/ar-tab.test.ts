import { screen, waitFor } from "@testing-library/react-native";
import { openArTab, phoneAtArSpot, southOfSpot } from "@/test/ar";
import { anArAsset, aSpot } from "@/test/examples";
import { happen, openApp, press } from "@/test/open-app";
import { createTestPhone } from "@/test/test-phone";

const startButton = () => screen.getByRole("button", { name: "Start AR" });

test("the first fix within the radius enables Start AR", async () => {
  const phone = phoneAtArSpot();
  phone.location.moveTo(southOfSpot(200));
  await openArTab(phone);
  await happen(() => phone.location.moveTo(southOfSpot(29)));
  expect(startButton()).toBeEnabled();
});

test("a rough fix at the spot says that the position is still being found", async () => {
  const phone = phoneAtArSpot();
  phone.location.moveTo(southOfSpot(5), 65);
  await openArTab(phone);
  expect(screen.getByText(/^Finding your location/)).toBeOnTheScreen();
  expect(startButton()).toBeDisabled();
});

test("a cached fix from the spot does not open the gate", async () => {
  const phone = phoneAtArSpot();
  phone.location.moveTo(southOfSpot(200));
  await openArTab(phone);
  await happen(() => phone.location.deliver({ ...southOfSpot(5), accuracyM: 5, t: phone.clock.now() - 60_000 }));
  expect(startButton()).toBeDisabled();
});

test("the gate closes when fixes stop coming", async () => {
  const phone = phoneAtArSpot();
  await openArTab(phone);
  expect(startButton()).toBeEnabled();
  await happen(() => phone.clock.advance(16_000));
  expect(startButton()).toBeDisabled();
});

test("the three permissions are explained first, and then asked for in turn", async () => {
  const phone = phoneAtArSpot();
  for (const name of ["location", "camera", "photos"]) phone.permissions[name].set("undetermined");
  await openArTab(phone);
  expect(phone.permissions.prompted).not.toContain("location");

  await press("Set up AR");

  await waitFor(() => expect(startButton()).toBeEnabled());
  expect(phone.permissions.prompted.slice(-3)).toEqual(["location", "camera", "photos"]);
});

test.each([
  ["Location is not allowed", (phone) => phone.permissions.location.set("denied")],
  ["Adding photos is not allowed", (phone) => phone.permissions.photos.set("denied")],
  ["Location is switched off", (phone) => phone.location.precisionSetting.set("off")],
  ["Precise location is needed", (phone) => phone.location.precisionSetting.set("approximate")],
])("“%s” keeps AR closed and offers the settings", async (reason, arrange) => {
  const phone = phoneAtArSpot();
  arrange(phone);
  await openArTab(phone);
  expect(await screen.findByText(reason)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Open settings" })).toBeOnTheScreen();
  expect(startButton()).toBeDisabled();
});

test("a permission given in the settings counts on return", async () => {
  const phone = phoneAtArSpot();
  phone.permissions.camera.set("denied");
  await openArTab(phone);
  await happen(() => phone.foreground.set(false));
  phone.permissions.camera.set("granted");
  await happen(() => phone.foreground.set(true));
  await waitFor(() => expect(startButton()).toBeEnabled());
});

test("another spot is listed with its distance, and opens its sheet", async () => {
  const phone = phoneAtArSpot();
  phone.server.publish("spots", aSpot({ id: "s2", nameEn: "Castle", descriptionEn: "A moat.", ...southOfSpot(1515) }));
  phone.server.publish("arAssets", anArAsset({ id: "a2", spotId: "s2" }));
  await openArTab(phone);
  await press("Castle, 1.50 km");
  expect(await screen.findByText("A moat.")).toBeOnTheScreen();
});

test("a second artwork within reach can be started from its sheet", async () => {
  const phone = phoneAtArSpot();
  phone.server.publish("arAssets", anArAsset({ id: "a2" }));
  await openArTab(phone);
  await press("Brick Bridge, 15 m");
  await press("Start AR");
  expect(await screen.findByText("Stop walking and check your surroundings")).toBeOnTheScreen();
});

test("the tab leads to QR Scan", async () => {
  const phone = phoneAtArSpot();
  await openArTab(phone);
  await press(/^Scan a QR code, /);
  await waitFor(() => expect(phone.camera.running.get()?.onCode).toBeDefined());
});

test("a city with no AR spots says so", async () => {
  await openArTab(createTestPhone());
  expect(await screen.findByText("No AR spots yet")).toBeOnTheScreen();
});

test("spots that have never been fetched are not taken for none", async () => {
  const phone = phoneAtArSpot();
  phone.online.set(false);
  await openArTab(phone);
  expect(await screen.findByText("Not downloaded yet")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();
});

test("the artwork is on the phone before the AR tab is ever opened", async () => {
  const phone = phoneAtArSpot();
  await openApp(phone);
  await waitFor(() => expect([...phone.pictures.kept]).toContainEqual(expect.stringContaining("locomotive")));
});
