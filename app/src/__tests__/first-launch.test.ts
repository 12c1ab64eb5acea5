import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { happen, launchApp, openApp, press, restartApp, TAB } from "@/test/open-app";
import { createTestPhone } from "@/test/test-phone";

const walkersOnServer = (phone) => [...phone.server.walkers.values()];

async function reachNicknamePage(phone = createTestPhone()) {
  await launchApp(phone);
  await press("I understand");
  return phone;
}

async function finishOnboarding() {
  for (let page = 0; page < 4; page++) await press("Continue");
  await screen.findByText("0 steps");
}

test("the first screen is in the phone's language and carries the safety notice", async () => {
  await launchApp(createTestPhone({ language: "ja" }));
  expect(await screen.findByText("歩きながら画面を見ないでください。")).toBeOnTheScreen();
});

test("health, motion and notifications are asked for in turn", async () => {
  const phone = await reachNicknamePage();
  await finishOnboarding();
  expect(phone.permissions.prompted).toEqual(["health", "motion", "notifications"]);
});

test("a nickname left empty becomes Walker and four digits", async () => {
  const phone = await reachNicknamePage();
  await finishOnboarding();
  await waitFor(() => expect(walkersOnServer(phone)[0].nickname).toMatch(/^Walker\d{4}$/));
});

test("the first thing that the city learns includes the opt-out", async () => {
  const phone = await reachNicknamePage();
  await userEvent.paste(screen.getByLabelText("Nickname"), " Ｈａｎａ ");
  await press("Leave me out of the ranking", "switch");
  await finishOnboarding();
  await happen();

  const firstWrite = phone.server.requests.find(({ line }) => line.startsWith("PUT"));
  expect(firstWrite.body).toMatchObject({ nickname: "Hana", rankingOptOut: true });
});

test("a nickname of 13 characters is refused beside the field", async () => {
  await reachNicknamePage();
  await userEvent.paste(screen.getByLabelText("Nickname"), "あいうえおかきくけこさしす");
  await press("Continue");
  expect(await screen.findByRole("alert")).toHaveTextContent("Use 12 characters or fewer.");
});

test("refusing all three still reaches Home, which says how to turn counting on", async () => {
  const phone = createTestPhone();
  phone.permissions.answerWith(() => false);
  await reachNicknamePage(phone);
  await finishOnboarding();

  await press("Turn counting on");
  await press("Allow the motion sensor");

  await waitFor(() => expect(phone.system.opened.get()).toEqual(["settings"]));
});

test("a first launch with no connection still counts steps", async () => {
  const phone = createTestPhone();
  phone.online.set(false);
  await reachNicknamePage(phone);
  await finishOnboarding();
  await happen(() => phone.walk(42));
  expect(await screen.findByText("42 steps")).toBeOnTheScreen();
});

test("onboarding is shown on the first launch only", async () => {
  const phone = await reachNicknamePage();
  await finishOnboarding();
  await restartApp(phone);
  expect(await screen.findByRole(TAB, { name: "Home" })).toBeOnTheScreen();
});

test("Health Connect's privacy link opens the privacy page, also during onboarding", async () => {
  const phone = await reachNicknamePage();
  await happen(() => phone.system.followLink("machiayumi://privacy"));
  expect(await screen.findByText("Only steps are read")).toBeOnTheScreen();
});

test("a launch that fails offers a way back, with the records intact", async () => {
  jest.spyOn(console, "error").mockImplementation();
  const phone = createTestPhone();
  await openApp(phone);
  await happen(() => phone.walk(500));
  jest.spyOn(phone.secureStore, "get").mockRejectedValueOnce(new Error("locked"));
  await restartApp(phone);

  await press("Back to the start");

  expect(await screen.findByText("500 steps")).toBeOnTheScreen();
});
