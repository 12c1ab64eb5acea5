import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { happen, openApp, press, restartApp, TAB } from "@/test/open-app";
import { createTestPhone } from "@/test/test-phone";

async function openSettings(phone = createTestPhone()) {
  await openApp(phone);
  await press("Settings");
  return phone;
}

async function typeNickname(nickname) {
  await press(/^Nickname/);
  await userEvent.paste(await screen.findByLabelText("Nickname"), nickname);
}

test("a new nickname reaches the city", async () => {
  const phone = await openSettings();
  await typeNickname("さくら");
  await press("Save");
  await waitFor(() => expect([...phone.server.walkers.values()]).toMatchObject([{ nickname: "さくら" }]));
});

test("a typed nickname is not thrown away without a question", async () => {
  await openSettings();
  await typeNickname("さくら");
  await press("Cancel");
  await press("Keep editing");
  expect(await screen.findByDisplayValue("さくら")).toBeOnTheScreen();
});

test("a nickname that cannot be stored says so and stays in its field", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const phone = await openSettings();
  await typeNickname("さくら");
  jest.spyOn(phone.db, "transaction").mockRejectedValueOnce(new Error("disk is full"));

  await press("Save");

  expect(await screen.findByRole("alert")).toHaveTextContent(/^That did not work/);
  expect(screen.getByDisplayValue("さくら")).toBeOnTheScreen();
});

test("the chosen language outlives a restart", async () => {
  const phone = await openSettings();
  await press("日本語", TAB);
  await screen.findByRole("heading", { name: "設定" });
  await restartApp(phone);
  expect(await screen.findByRole(TAB, { name: "ホーム" })).toBeOnTheScreen();
});

test("it shows how many days wait, and then when they reached the city", async () => {
  const phone = createTestPhone();
  phone.online.set(false);
  await openSettings(phone);
  await happen(() => phone.walk(100));
  expect(await screen.findByLabelText("Waiting to be sent, 1 day")).toBeOnTheScreen();

  await happen(() => phone.online.set(true));

  expect(await screen.findByLabelText("Last sent to the city, Mar 10 09:00")).toBeOnTheScreen();
});

test("connecting health data after a refusal leads to the health settings", async () => {
  const phone = createTestPhone();
  phone.permissions.health.set("denied");
  await openSettings(phone);
  await press(/^Link (Apple Health|Health Connect)/);
  await press("Open settings");
  await waitFor(() => expect(phone.system.opened.get()).toEqual(["settings"]));
});

test("the health store goes by the name that it has on this phone", async () => {
  const phone = await openSettings();
  await happen(() => phone.walk(100));
  await press("日本語", TAB);
  const name = { ios: "ヘルスケア", android: "ヘルスコネクト" }[Platform.OS];
  expect(await screen.findByLabelText(`歩数の取得元, ${name}`)).toBeOnTheScreen();
});

test("a health store that already gives the steps is not offered for linking", async () => {
  const phone = await openSettings();
  await screen.findByText(/^Link /);
  await happen(() => phone.walk(100));
  await waitFor(() => expect(screen.queryByText(/^Link /)).toBeNull());
});

test("Android's recorder can be switched off", async () => {
  const phone = await openSettings(createTestPhone({ os: "android" }));
  await waitFor(() => expect(phone.motion.recording.get()).toBe(true));
  await press("Record steps with the sensor", "switch");
  await waitFor(() => expect(phone.motion.recording.get()).toBe(false));
});

test("the terms name the city as the copyright holder", async () => {
  await openSettings();
  await press("Copyright and terms");
  expect(await screen.findByText(/except for the works of existing rights holders/)).toBeOnTheScreen();
});

test("Delete my data does nothing until it is confirmed", async () => {
  const phone = await openSettings();
  await press("Delete my data");
  await press("Cancel");
  expect(phone.server.walkers.size).toBe(1);
});

test("Delete my data returns to onboarding and removes the walker from the server", async () => {
  const phone = await openSettings();
  await press("Delete my data");
  await press("Delete everything");
  expect(await screen.findByText("Please walk safely")).toBeOnTheScreen();
  await waitFor(() => expect(phone.server.walkers.size).toBe(0));
});
