import { screen, userEvent } from "@testing-library/react-native";
import { listReadIds } from "@/storage/notice-marks";
import { aNotice } from "@/test/examples";
import { happen, launchApp, openApp, press, restartApp, TAB } from "@/test/open-app";
import { createTestPhone, onboard } from "@/test/test-phone";

const findHeading = (name) => screen.findByRole("heading", { name });

function phoneWithNotice() {
  const phone = createTestPhone();
  phone.server.publish("notices", aNotice({ id: "n7" }));
  return phone;
}

async function launchByTap(phone) {
  await onboard(phone);
  phone.push.tap("n7");
  await launchApp(phone);
}

test("a tap that starts the app fetches the notice, opens it and marks it read", async () => {
  const phone = phoneWithNotice();

  await launchByTap(phone);

  expect(await findHeading("Walking day")).toBeOnTheScreen();
  await happen();
  expect(await listReadIds(phone.db)).toEqual(["n7"]);
});

test("the launch after a tapped one shows Home", async () => {
  const phone = phoneWithNotice();
  await launchByTap(phone);
  await findHeading("Walking day");

  await restartApp(phone);
  await screen.findByRole("button", { name: /^Walking day/ });
  await happen();

  expect(screen.getByRole(TAB, { name: "Home", selected: true })).toBeOnTheScreen();
});

test("a tap brings the app back from the background at the notice", async () => {
  const phone = phoneWithNotice();
  await openApp(phone);
  await happen(() => phone.foreground.set(false));

  await happen(() => phone.push.tap("n7"));

  expect(await findHeading("Walking day")).toBeOnTheScreen();
});

test("a tap while another notice is open shows the tapped one", async () => {
  const phone = phoneWithNotice();
  await launchByTap(phone);
  await findHeading("Walking day");
  phone.server.publish("notices", aNotice({ id: "n8", titleEn: "Path closed" }));

  await happen(() => phone.push.tap("n8"));

  expect(await findHeading("Path closed")).toBeOnTheScreen();
});

test("a tap during onboarding opens the notice once onboarding is done", async () => {
  const phone = phoneWithNotice();
  await launchApp(phone);
  await press("I understand");

  await happen(() => phone.push.tap("n7"));
  for (const button of ["Continue", "Continue", "Continue", "Continue"]) await press(button);

  expect(await findHeading("Walking day")).toBeOnTheScreen();
});

test.each([
  ["a dialog", ["Settings", /^Nickname/]],
  ["a dialog over a sheet", [/^Ranking/, "Taking part", /^Nickname/]],
])("%s makes way for a tapped notice, and comes back with what was typed", async (_what, buttons) => {
  const phone = phoneWithNotice();
  await openApp(phone);
  for (const button of buttons) await press(button);
  await userEvent.paste(await screen.findByLabelText("Nickname"), "Umi");

  await happen(() => phone.push.tap("n7"));
  await findHeading("Walking day");
  await press("Back");

  expect(await screen.findByDisplayValue("Umi")).toBeOnTheScreen();
});

test("a tap on a notice that was withdrawn since says so, and leads to the list", async () => {
  const phone = phoneWithNotice();
  await openApp(phone);
  phone.server.withdraw("notices", "n7");

  await happen(() => phone.push.tap("n7"));

  expect(await findHeading("This notice has been withdrawn")).toBeOnTheScreen();
  await press("See all notices");
  expect(await findHeading("No notices yet")).toBeOnTheScreen();
});

test("a notice tapped offline is not called withdrawn, and opens when the connection returns", async () => {
  const phone = phoneWithNotice();
  phone.online.set(false);
  await launchByTap(phone);
  expect(await findHeading("Offline – try again later")).toBeOnTheScreen();

  await happen(() => phone.online.set(true));

  expect(await findHeading("Walking day")).toBeOnTheScreen();
});
